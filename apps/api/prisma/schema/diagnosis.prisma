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

model DiagnosticSession {
  id          String        @id @default(uuid(7)) @db.Uuid
  vesselId    String        @db.Uuid
  equipmentId String?       @db.Uuid
  symptom     String
  faultCode   String?
  status      SessionStatus @default(open)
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
  role      MessageRole
  text      String
  photoKeys String[]    @default([])
  createdAt DateTime    @default(now()) @db.Timestamptz(3)

  session DiagnosticSession @relation(fields: [sessionId], references: [id], onDelete: Cascade)

  @@index([sessionId])
}
