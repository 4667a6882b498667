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

model RepairShop {
  id          String  @id @default(uuid(7)) @db.Uuid
  workspaceId String  @db.Uuid
  name        String
  email       String?
  phone       String?

  workspace Workspace @relation(fields: [workspaceId], references: [id], onDelete: Cascade)

  @@index([workspaceId, id])
}

model WorkOrder {
  id           String          @id @default(uuid(7)) @db.Uuid
  vesselId     String          @db.Uuid
  sessionId    String          @db.Uuid
  shopId       String?         @db.Uuid
  number       String?
  faultSummary String
  rootCause    String          @default("")
  parts        Json            @default("[]")
  tools        String[]        @default([])
  photoKeys    String[]        @default([])
  urgency      Urgency         @default(normal)
  status       WorkOrderStatus @default(draft)
  pdfKey       String?
  fieldTimes   Json            @default("{}")
  createdAt    DateTime        @default(now()) @db.Timestamptz(3)
  updatedAt    DateTime        @updatedAt @db.Timestamptz(3)

  vessel  Vessel            @relation(fields: [vesselId], references: [id], onDelete: Cascade)
  session DiagnosticSession @relation(fields: [sessionId], references: [id], onDelete: Cascade)

  @@index([vesselId, id])
  @@index([sessionId])
}
