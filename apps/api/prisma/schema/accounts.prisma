model User {
  id           String   @id @default(uuid(7)) @db.Uuid
  email        String   @unique
  passwordHash String?
  displayName  String   @default("")
  locale       String?
  helmTheme    Boolean  @default(false)
  /// Set by the first magic link; signing up proves nothing.
  emailProven Boolean @default(false)
  /// Set while the account is marked for deletion.
  purgeAt DateTime? @db.Timestamptz(3)
  createdAt    DateTime @default(now()) @db.Timestamptz(3)

  signIns           SignIn[]
  seats             Seat[]
  seatEvents SeatEvent[]
  orderEvents       WorkOrderEvent[]
  idempotentReplies IdempotentReply[]
}

model SignIn {
  tokenHash  String   @id
  userId     String   @db.Uuid
  /// When a magic link opened it. For a while after, it may set a password without knowing the old one.
  mailedAt DateTime? @db.Timestamptz(3)
  lastUsedAt DateTime @default(now()) @db.Timestamptz(3)

  user User @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model MagicLink {
  tokenHash String @id
  email String
  expiresAt DateTime @db.Timestamptz(3)

  @@index([email])
}
