model DocumentPage {
  documentId String @db.Uuid
  /// From 1.
  page       Int
  text       String

  document Document @relation(fields: [documentId], references: [id], onDelete: Cascade)

  @@id([documentId, page])
}
