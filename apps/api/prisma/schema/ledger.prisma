// Calendar dates and money are text, so that neither a time zone nor a float ever touches them.

enum EquipmentCategory {
  propulsion
  generator
  hvac_chiller
  bilge
  inverter_electrical
  navigation_radar
  thruster
  watermaker
  plumbing
  other
}

model Equipment {
  id              String            @id @default(uuid(7)) @db.Uuid
  vesselId        String            @db.Uuid
  category        EquipmentCategory
  name            String            @default("")
  maker           String
  model           String
  serial          String            @default("")
  specNumber      String            @default("")
  compartment     String            @default("")
  installDate     String?
  runHours        Float?
  runHoursAt      DateTime?         @db.Timestamptz(3)
  /// The part of `log` that devices need.
  readings Json @default("[]")
  fluidCapacities Json              @default("[]")
  notes           String            @default("")
  fieldTimes      Json              @default("{}")
  createdAt       DateTime          @default(now()) @db.Timestamptz(3)
  deletedAt       DateTime?         @db.Timestamptz(3)

  vessel     Vessel            @relation(fields: [vesselId], references: [id], onDelete: Cascade)
  faultCodes FaultCode[]
  tasks      MaintenanceTask[]
  log        HourReading[]

  @@index([vesselId, id])
  @@index([vesselId, category, id])
}

model HourReading {
  id            String    @id @default(uuid(7)) @db.Uuid
  equipmentId   String    @db.Uuid
  hours         Float
  readAt        DateTime  @db.Timestamptz(3)
  meterReplaced Boolean   @default(false)
  withdrawnAt   DateTime? @db.Timestamptz(3)

  equipment Equipment @relation(fields: [equipmentId], references: [id], onDelete: Cascade)

  @@index([equipmentId, readAt])
}

model FaultCode {
  id          String    @id @default(uuid(7)) @db.Uuid
  vesselId    String    @db.Uuid
  equipmentId String    @db.Uuid
  code        String
  meaning     String
  fieldTimes  Json      @default("{}")
  createdAt   DateTime  @default(now()) @db.Timestamptz(3)
  deletedAt   DateTime? @db.Timestamptz(3)

  equipment Equipment @relation(fields: [equipmentId], references: [id], onDelete: Cascade)

  @@index([vesselId, id])
  @@index([equipmentId])
}

model MaintenanceTask {
  id             String    @id @default(uuid(7)) @db.Uuid
  vesselId       String    @db.Uuid
  equipmentId    String    @db.Uuid
  title          String
  intervalHours  Float?
  intervalMonths Int?
  torqueSpecs    String    @default("")
  partNumbers    String[]  @default([])
  procedure      String    @default("")
  lastDoneDate   String?
  lastDoneHours  Float?
  lastDoneHoursAt DateTime? @db.Timestamptz(3)
  /// The first day on which the task is due or soon; empty if it is so whatever the day. Spares reading the others.
  watchFrom String @default("")
  fieldTimes     Json      @default("{}")
  createdAt      DateTime  @default(now()) @db.Timestamptz(3)
  deletedAt      DateTime? @db.Timestamptz(3)

  equipment Equipment @relation(fields: [equipmentId], references: [id], onDelete: Cascade)

  @@index([vesselId, id])
  @@index([vesselId, watchFrom])
  @@index([equipmentId])
}

model ServiceRecord {
  id          String    @id @default(uuid(7)) @db.Uuid
  vesselId    String    @db.Uuid
  equipmentId String?   @db.Uuid
  equipmentName String @default("")
  date        String
  vendor      String    @default("")
  description String
  cost        String?
  currency    String?
  documentIds String[]  @default([]) @db.Uuid
  notes       String[]  @default([])
  noteStamps Json @default("[]")
  fieldTimes  Json      @default("{}")
  createdBy   String?   @db.Uuid
  createdAt   DateTime  @default(now()) @db.Timestamptz(3)
  deletedAt   DateTime? @db.Timestamptz(3)

  vessel Vessel @relation(fields: [vesselId], references: [id], onDelete: Cascade)

  @@index([vesselId, date, id])
  @@index([equipmentId, date, id])
}

enum QrScope {
  specs
  specs_docs
}

model QrAccess {
  id         String    @id @default(uuid(7)) @db.Uuid
  vesselId   String    @db.Uuid
  token      String    @unique
  scope      QrScope
  expiresAt  DateTime? @db.Timestamptz(3)
  revokedAt  DateTime? @db.Timestamptz(3)
  lastScanAt DateTime? @db.Timestamptz(3)
  createdAt  DateTime  @default(now()) @db.Timestamptz(3)

  vessel Vessel @relation(fields: [vesselId], references: [id], onDelete: Cascade)

  @@index([vesselId, id])
}
