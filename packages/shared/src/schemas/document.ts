import { z } from "zod";
import { id, instant } from "./primitives";

export const MAX_UPLOAD_BYTES = 50 * 1024 * 1024;

export const DOCUMENT_KINDS = [
  "manual",
  "brochure",
  "factory_guide",
  "schematic",
  "plumbing",
  "invoice",
  "warranty",
  "receipt",
] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const documentSchema = z.object({
  id,
  vesselId: id,
  equipmentIds: z.array(id),
  kind: z.enum(DOCUMENT_KINDS),
  title: z.string(),
  fileKey: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  sha256: z.string(),
  /** Uploaded for a service record or by a shop; a QR code never shows these. */
  attachment: z.boolean(),
  indexStatus: z.enum(["pending", "ready", "unreadable", "skipped"]),
  unreadableReason: z.enum(["password", "damaged", "too_long", "no_text"]).nullable(),
  pageCount: z.int().nullable(),
  pagesRead: z.int(),
  uploadedBy: id.nullable(),
  uploadedAt: instant,
});
export type VaultDocument = z.infer<typeof documentSchema>;
