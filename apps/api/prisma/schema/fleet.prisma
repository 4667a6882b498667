enum Plan {
  free
  pro
  fleet
}

enum Role {
  admin
  member
  contractor
}

enum SeatStatus {
  invited
  active
  revoked
}

enum SeatAction {
  invited
  resent
  accepted
  changed
  cancelled
  revoked
  left
}

model Workspace {
  id        String    @id @default(uuid(7)) @db.Uuid
  name      String
  plan      Plan      @default(free)
  /// Set while the workspace is marked for deletion.
  purgeAt   DateTime? @db.Timestamptz(3)
  createdAt DateTime  @default(now()) @db.Timestamptz(3)

  vessels           Vessel[]
  seats             Seat[]
  shops             RepairShop[]
  orderCounters     WorkOrderCounter[]
  idempotentReplies IdempotentReply[]
}

model Vessel {
  id          String    @id @default(uuid(7)) @db.Uuid
  workspaceId String    @db.Uuid
  name        String
  type        String    @default("")
  lengthM     Float?
  buildYear   Int?
  hullId      String    @default("")
  homePort    String    @default("")
  fieldTimes  Json      @default("{}")
  createdAt   DateTime  @default(now()) @db.Timestamptz(3)
  deletedAt   DateTime? @db.Timestamptz(3)

  workspace         Workspace           @relation(fields: [workspaceId], references: [id], onDelete: Cascade)
  changes           Change[]
  idempotentReplies IdempotentReply[]
  equipment         Equipment[]
  serviceRecords    ServiceRecord[]
  qrCodes           QrAccess[]
  documents         Document[]
  photos            Photo[]
  sessions          DiagnosticSession[]
  workOrders        WorkOrder[]

  @@index([workspaceId])
}

model Seat {
  id          String     @id @default(uuid(7)) @db.Uuid
  workspaceId String     @db.Uuid
  userId      String?    @db.Uuid
  inviteEmail String
  role        Role
  /// Empty means all. A deleted vessel's id stays here, so that the list never empties by itself.
  vesselIds   String[]   @default([]) @db.Uuid
  status      SeatStatus
  /// After this the seat counts as revoked.
  endsAt      DateTime?  @db.Timestamptz(3)
  inviteTokenHash String? @unique
  inviteExpiresAt DateTime? @db.Timestamptz(3)
  /// The seat of the admin who made the present link.
  inviterSeatId String? @db.Uuid
  mailFailed Boolean @default(false)
  createdAt   DateTime   @default(now()) @db.Timestamptz(3)

  workspace Workspace @relation(fields: [workspaceId], references: [id], onDelete: Cascade)
  user      User?     @relation(fields: [userId], references: [id], onDelete: SetNull)
  events SeatEvent[]

  @@index([workspaceId])
  @@index([userId])
}

/// Holds no names, so that a deleted account leaves none here.
model SeatEvent {
  id String @id @default(uuid(7)) @db.Uuid
  seatId String @db.Uuid
  actorId String? @db.Uuid
  action SeatAction
  role Role
  vesselIds String[] @db.Uuid
  endsAt DateTime? @db.Timestamptz(3)
  createdAt DateTime @default(now()) @db.Timestamptz(3)

  seat Seat @relation(fields: [seatId], references: [id], onDelete: Cascade)
  actor User? @relation(fields: [actorId], references: [id], onDelete: SetNull)

  @@index([seatId])
}
