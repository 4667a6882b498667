enum DocumentKind {
  manual
  brochure
  factory_guide
  schematic
  plumbing
  invoice
  warranty
  receipt
}

enum IndexStatus {
  pending
  ready
  unreadable
  skipped
}

enum UnreadableReason {
  password
  damaged
  too_long
  no_text
}

model Document {
  id               String            @id @default(uuid(7)) @db.Uuid
  vesselId         String            @db.Uuid
  equipmentIds     String[]          @default([]) @db.Uuid
  kind             DocumentKind
  title            String
  fileKey          String
  mimeType         String
  sizeBytes        Int
  sha256           String
  attachment       Boolean           @default(false)
  indexStatus      IndexStatus       @default(pending)
  unreadableReason UnreadableReason?
  pageCount        Int?
  pagesRead        Int               @default(0)
  uploadedBy       String?           @db.Uuid
  uploadedAt       DateTime          @default(now()) @db.Timestamptz(3)

  vessel Vessel @relation(fields: [vesselId], references: [id], onDelete: Cascade)

  pages DocumentPage[]
  index DocumentIndex?

  thumbnail DocumentThumbnail?

  @@index([vesselId, id])
}

/// A few kilobytes, drawn when first asked for.
model DocumentThumbnail {
  documentId String @id @db.Uuid
  jpeg       Bytes

  document Document @relation(fields: [documentId], references: [id], onDelete: Cascade)
}

/// A picture for a chat or a work order: always an upright JPEG with no metadata.
model Photo {
  /// What the API calls the photo's key.
  id        String   @id @default(uuid(7)) @db.Uuid
  vesselId  String   @db.Uuid
  fileKey   String
  width     Int
  height    Int
  /// A copy sized for a work order, so that issuing one resizes nothing.
  printKey  String
  createdAt DateTime @default(now()) @db.Timestamptz(3)

  vessel Vessel @relation(fields: [vesselId], references: [id], onDelete: Cascade)

  @@index([vesselId])
}
