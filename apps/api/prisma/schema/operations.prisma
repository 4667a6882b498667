/// Empty until a restore, which writes one new row. Change cursors carry its id, so devices know to start over.
model History {
  id String @id @db.Uuid
}

/// While one lasts, no file is removed. A backup renews its hold, so that of a dead one runs out.
model BackupHold {
  id    String   @id @default(uuid(7)) @db.Uuid
  until DateTime @db.Timestamptz(3)
}
