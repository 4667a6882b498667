model DocumentPage {
  documentId String  @db.Uuid
  /// From 1.
  page       Int
  language   String
  /// Headings, paragraphs and table rows, as JSON.
  blocks     String
  awaitsOcr  Boolean

  document Document @relation(fields: [documentId], references: [id], onDelete: Cascade)

  @@id([documentId, page])
}

/// A document's postings, packed. A row never changes: a new index has a new id, so servers may cache by it.
model DocumentIndex {
  id         String @id @db.Uuid
  documentId String @unique @db.Uuid
  terms      String
  postings   Bytes
  pages      Json

  document Document @relation(fields: [documentId], references: [id], onDelete: Cascade)
}
