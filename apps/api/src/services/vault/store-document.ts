import { MAX_NAME_LENGTH, PDF_TYPE, type DocumentKind, type VaultDocument } from "@ledger/shared";
import { db, transaction } from "../../lib/database";
import { fileStore } from "../../lib/file-store";
import { streamOf, type IncomingFile } from "../../lib/incoming-files";
import { keepFile, withNewFile } from "../files.service";
import { startReading } from "../search";
import { images, unlessRefused } from "./images";
import { judgeFile, survey } from "./judge-file";
import { presentDocument } from "./synced-rows";

export interface NewDocument {
  id?: string;
  workspaceId: string;
  vesselId: string;
  file: IncomingFile;
  kind: DocumentKind;
  /** Left out, it is the file's name. */
  title?: string;
  equipmentIds?: string[];
  attachment?: boolean;
  uploadedBy?: string | null;
}

const titleFrom = (name: string): string =>
  Buffer.from(
    name
      .replace(/\p{Cc}/gu, " ")
      .normalize()
      .trim()
      .slice(0, MAX_NAME_LENGTH),
  ).toString() || "?";

async function toStoredForm({ source }: IncomingFile) {
  const { format, ...received } = await judgeFile(source);
  if (format === "pdf") return { ...received, source, mimeType: PDF_TYPE };
  const { bytes } = unlessRefused(await images.run("cleanDrawing", { source, format }));
  return { ...(await survey(bytes)), source: bytes, mimeType: format === "png" ? "image/png" : "image/jpeg" };
}

/**
 * Judges, cleans and stores a file. It checks no access. `finish` opens the transaction (with `transaction` or `commit`)
 * and calls `insert` in it, beside whatever else must be committed with the document. If it throws, nothing is left.
 */
export async function storeDocument<Reply = VaultDocument>(
  { workspaceId, file, title, ...fields }: NewDocument,
  finish: (insert: () => Promise<VaultDocument>) => Promise<Reply> = (insert) => transaction(insert) as Promise<Reply>,
): Promise<Reply> {
  const { source, mimeType, sizeBytes, sha256 } = await toStoredForm(file);
  return withNewFile({ workspaceId, vesselId: fields.vesselId }, async (fileKey) => {
    await fileStore().write(fileKey, streamOf(source));
    return finish(async () => {
      await keepFile(fileKey);
      const data = { ...fields, title: title || titleFrom(file.name), fileKey, mimeType, sizeBytes, sha256 };
      return presentDocument(await startReading(await db().document.create({ data })));
    });
  });
}
