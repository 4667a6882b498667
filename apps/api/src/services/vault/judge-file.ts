import { createHash } from "node:crypto";
import { fileTypeFromBuffer } from "file-type";
import { ApiError } from "../../lib/api-error";
import { streamOf, type IncomingFile } from "../../lib/incoming-files";

/** PDF readers accept a header anywhere in the first kilobyte, and some download portals put bytes before it. */
const HEAD_BYTES = 1024;
const PDF_END = "%%EOF";

export type FileFormat = "pdf" | "jpeg" | "png" | "heic";

const IMAGE_FORMATS: Record<string, FileFormat> = { jpg: "jpeg", png: "png", apng: "png", heic: "heic" };

interface Survey {
  head: Buffer;
  sizeBytes: number;
  sha256: string;
  hasPdfEnd: boolean;
}

/** One pass with flat memory. */
export async function survey(source: IncomingFile["source"]): Promise<Survey> {
  const hash = createHash("sha256");
  const found = { head: Buffer.alloc(0), sizeBytes: 0, hasPdfEnd: false };
  let seam = Buffer.alloc(0);
  for await (const chunk of streamOf(source) as AsyncIterable<Uint8Array>) {
    if (!found.sizeBytes) found.head = Buffer.from(chunk.subarray(0, HEAD_BYTES));
    found.sizeBytes += chunk.length;
    hash.update(chunk);
    const joined = Buffer.concat([seam, chunk]);
    found.hasPdfEnd ||= joined.includes(PDF_END);
    seam = joined.subarray(-PDF_END.length);
  }
  return { ...found, sha256: hash.digest("hex") };
}

/** A linearized PDF has an end mark near its start, but also states its length there. */
function isWholePdf({ head, sizeBytes, hasPdfEnd }: Survey): boolean {
  const stated = /\/Linearized\b[^>]*?\/L\s+(\d+)/.exec(head.toString("latin1"))?.[1];
  // The margin forgives a line end lost after the last mark.
  return hasPdfEnd && sizeBytes + 2 >= Number(stated ?? 0);
}

/** Judges a file by its bytes, never by its name or stated type. */
export async function judgeFile(source: IncomingFile["source"]): Promise<Survey & { format: FileFormat }> {
  const found = await survey(source);
  if (!found.sizeBytes) throw new ApiError(400, "empty", "vault.empty");
  const type = await fileTypeFromBuffer(found.head).catch(() => undefined);
  const isPdf = found.head.indexOf("%PDF-") === 0 || (!type && found.head.includes("%PDF-"));
  const format = isPdf ? "pdf" : IMAGE_FORMATS[type?.ext ?? ""];
  if (!format) throw new ApiError(415, "wrong_type", "vault.wrongType");
  if (isPdf && !isWholePdf(found)) throw new ApiError(400, "cut_off", "vault.cutOff");
  return { ...found, format };
}
