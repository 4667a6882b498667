import { z } from "zod";
import { id, instant, requiredText } from "./primitives";

export const MAX_UPLOAD_MEGABYTES = 50;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const PDF_TYPE = "application/pdf";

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

/** What a service record carries, and all that a contractor may upload. */
export const PAPERWORK_KINDS: readonly DocumentKind[] = ["invoice", "receipt", "warranty"];

export const linkedEquipment = z
  .array(id)
  .max(500)
  .nullable()
  .transform((ids) => [...new Set(ids)]);

export const documentFields = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  title: requiredText(),
  equipmentIds: linkedEquipment,
});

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

export const photoSchema = z.object({ key: id, vesselId: id, width: z.int(), height: z.int() });
export type Photo = z.infer<typeof photoSchema>;
