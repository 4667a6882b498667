enum SessionStatus {
  open
  resolved
  dispatched
  closed
}

enum MessageRole {
  user
  assistant
}

enum Grounding {
  manual
  not_in_manual
  no_manual
  manual_unreadable
}

enum ReplyEngine {
  built_in
  model
}

model DiagnosticSession {
  id          String        @id @default(uuid(7)) @db.Uuid
  vesselId    String        @db.Uuid
  equipmentId String?       @db.Uuid
  symptom     String
  faultCode   String?
  status      SessionStatus @default(open)
  resolution  String        @default("")
  resolvedAt  DateTime?     @db.Timestamptz(3)
  serviceRecordId String?   @db.Uuid
  createdBy   String?       @db.Uuid
  createdAt   DateTime      @default(now()) @db.Timestamptz(3)

  vessel     Vessel        @relation(fields: [vesselId], references: [id], onDelete: Cascade)
  messages   ChatMessage[]
  workOrders WorkOrder[]

  @@index([vesselId, id])
}

model ChatMessage {
  id        String      @id @default(uuid(7)) @db.Uuid
  vesselId  String      @db.Uuid
  sessionId String      @db.Uuid
  position  Int
  role      MessageRole
  text      String
  photoKeys String[]    @default([])
  answers   Json        @default("[]")
  choice    String?
  notEmergency Boolean  @default(false)
  replyTo   String?     @unique @db.Uuid
  blocks    Json        @default("[]")
  citations Json        @default("[]")
  grounding Grounding?
  engine    ReplyEngine?
  /// Of a reply: where the diagnosis stands after it.
  progress  Json?
  createdBy String?     @db.Uuid
  createdAt DateTime    @default(now()) @db.Timestamptz(3)

  session DiagnosticSession @relation(fields: [sessionId], references: [id], onDelete: Cascade)

  @@unique([sessionId, position])
}
