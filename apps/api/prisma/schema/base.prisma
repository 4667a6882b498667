generator client {
  provider     = "prisma-client"
  output       = "../../src/generated/prisma"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
}

/// Slow or retried work, written in the same transaction as its cause.
model Job {
  id          String    @id @default(uuid(7)) @db.Uuid
  kind        String
  /// What the job is about, so that it can be found and withdrawn.
  subject     String?
  workspaceId String?   @db.Uuid
  payload     Json
  /// When it may next be claimed. A claim moves this forward, which is the lease.
  runAt       DateTime  @db.Timestamptz(3)
  claimId     String?   @db.Uuid
  attempts    Int       @default(0)

  @@index([kind, runAt])
  @@index([subject])
}

model RateCounter {
  key       String   @id
  count     Int
  windowEnd DateTime @db.Timestamptz(3)
}

model IdempotentReply {
  userId      String   @db.Uuid
  key         String
  requestHash String
  /// JSON text; null where the reply held a token.
  reply       String?
  /// What was checked the first time, to be checked again on a repeat.
  grants      Json
  workspaceId String?  @db.Uuid
  vesselId    String?  @db.Uuid
  createdAt   DateTime @default(now()) @db.Timestamptz(3)

  user      User       @relation(fields: [userId], references: [id], onDelete: Cascade)
  workspace Workspace? @relation(fields: [workspaceId], references: [id], onDelete: Cascade)
  vessel    Vessel?    @relation(fields: [vesselId], references: [id], onDelete: Cascade)

  @@id([userId, key])
  @@index([createdAt])
}

/// The latest change to each synced row, kept by triggers. It outlives the row, and is then its tombstone.
model Change {
  vesselId  String @db.Uuid
  tableName String
  rowId     String @db.Uuid
  seq       Int

  vessel Vessel @relation(fields: [vesselId], references: [id], onDelete: Cascade)

  @@id([vesselId, tableName, rowId])
  @@unique([vesselId, seq])
}
