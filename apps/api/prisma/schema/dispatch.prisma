enum Urgency {
  low
  normal
  urgent
}

enum WorkOrderStatus {
  draft
  issued
  sent
  in_progress
  completed
  cancelled
}

enum Certainty {
  suspected
  confirmed
  not_found
}

enum PaperSize {
  A4
  Letter
}

enum OrderRecordState {
  offered
  saved
  declined
}

model RepairShop {
  id          String    @id @default(uuid(7)) @db.Uuid
  workspaceId String    @db.Uuid
  name        String
  email       String?
  phone       String?
  language    String?
  deletedAt   DateTime? @db.Timestamptz(3)

  workspace Workspace   @relation(fields: [workspaceId], references: [id], onDelete: Cascade)
  orders    WorkOrder[]

  @@index([workspaceId, id])
}

model WorkOrder {
  id              String            @id @default(uuid(7)) @db.Uuid
  vesselId        String            @db.Uuid
  sessionId       String            @db.Uuid
  shopId          String?           @db.Uuid
  equipmentId     String?           @db.Uuid
  faultSummary    String
  codes           Json              @default("[]")
  checks          Json              @default("[]")
  rootCause       String            @default("")
  certainty       Certainty         @default(not_found)
  parts           Json              @default("[]")
  tools           String[]          @default([])
  photoKeys       String[]          @default([])
  urgency         Urgency           @default(normal)
  citations       Json              @default("[]")
  playbookPhrases Json              @default("[]")
  /// What the chat gave when it was last read, and in which language: whatever differs from it is the user's edit.
  drafted         Json              @default("{}")
  draftLanguage   String            @default("en")
  messagesRead    Int               @default(0)
  photosRead      Int               @default(0)
  location        String            @default("")
  accessNotes     String            @default("")
  contactName     String            @default("")
  contactPhone    String            @default("")
  contactEmail    String            @default("")
  approver        String            @default("")
  wantedBy        String?
  underWarranty   Boolean           @default(false)
  estimateFirst   Boolean           @default(false)
  withManualPages Boolean           @default(false)
  paper           PaperSize         @default(A4)
  status          WorkOrderStatus   @default(draft)
  number          String?
  revision        Int               @default(0)
  revising        Boolean           @default(false)
  /// Goes up with every change that a PDF rendered before it would miss.
  version         Int               @default(0)
  pdfKey          String?
  sentRevision    Int?
  /// The last mail to the shop, and how it fared.
  mail            Json?
  /// Not hashed, since each later revision and mail prints it again.
  linkToken       String?           @unique
  closedAt        DateTime?         @db.Timestamptz(3)
  shopReport      Json?
  recordState     OrderRecordState?
  serviceRecordId String?           @db.Uuid
  fieldTimes      Json              @default("{}")
  createdAt       DateTime          @default(now()) @db.Timestamptz(3)
  updatedAt       DateTime          @updatedAt @db.Timestamptz(3)

  vessel    Vessel              @relation(fields: [vesselId], references: [id], onDelete: Cascade)
  session   DiagnosticSession   @relation(fields: [sessionId], references: [id], onDelete: Cascade)
  shop      RepairShop?         @relation(fields: [shopId], references: [id], onDelete: SetNull)
  revisions WorkOrderRevision[]
  events    WorkOrderEvent[]

  @@index([vesselId, id])
  @@index([sessionId])
  @@index([shopId])
}

/// Never changes once written.
model WorkOrderRevision {
  orderId     String   @db.Uuid
  revision    Int
  pdfKey      String
  language    String
  /// The view model that the PDF was made from; the mail and the shop's page say the same.
  sheet       Json
  unprintable String
  issuedAt    DateTime @db.Timestamptz(3)

  order WorkOrder @relation(fields: [orderId], references: [id], onDelete: Cascade)

  @@id([orderId, revision])
}

model WorkOrderEvent {
  id       String   @id @default(uuid(7)) @db.Uuid
  orderId  String   @db.Uuid
  kind     String
  userId   String?  @db.Uuid
  /// Set where the shop acted, through its link.
  shopName String?
  revision Int
  detail   String   @default("")
  at       DateTime @default(now()) @db.Timestamptz(3)

  order WorkOrder @relation(fields: [orderId], references: [id], onDelete: Cascade)
  user  User?     @relation(fields: [userId], references: [id], onDelete: SetNull)

  @@index([orderId])
  @@index([userId])
}

/// The last number given in a year, and who may give the next.
model WorkOrderCounter {
  workspaceId String   @db.Uuid
  year        Int
  last        Int      @default(0)
  leaseId     String?  @db.Uuid
  leaseEndsAt DateTime @db.Timestamptz(3)

  workspace Workspace @relation(fields: [workspaceId], references: [id], onDelete: Cascade)

  @@id([workspaceId, year])
}
