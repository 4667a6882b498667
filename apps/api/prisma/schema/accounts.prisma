model User {
  id           String   @id @default(uuid(7)) @db.Uuid
  email        String   @unique
  passwordHash String?
  displayName  String   @default("")
  locale       String?
  helmTheme    Boolean  @default(false)
  createdAt    DateTime @default(now()) @db.Timestamptz(3)

  signIns           SignIn[]
  seats             Seat[]
  idempotentReplies IdempotentReply[]
}

model SignIn {
  tokenHash  String   @id
  userId     String   @db.Uuid
  lastUsedAt DateTime @default(now()) @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}
