import { PDF_TYPE, type RouteInput } from "@ledger/shared";
import type { Caller } from "../../access";
import { notFound } from "../../lib/api-error";
import { db, transaction, type Rows } from "../../lib/database";
import { readWholeFile } from "../../lib/file-store";
import { renderPage } from "../search";
import { requireDocument } from "./document.service";
import { images, THUMBNAIL_EDGE } from "./images";

const PAGE_WIDTH = 200;

async function draw({ fileKey, mimeType }: Rows.Document): Promise<Uint8Array> {
  if (mimeType === PDF_TYPE) return renderPage(fileKey, 1, PAGE_WIDTH).catch(() => Promise.reject(notFound()));
  return (await images.run("shrink", { bytes: await readWholeFile(fileKey), edge: THUMBNAIL_EDGE })).bytes;
}

/** Drawn when first asked for, so that it never delays reading. */
export async function getDocumentThumbnail(
  caller: Caller,
  { id }: RouteInput<"getDocumentThumbnail">,
): Promise<Buffer> {
  const { row } = await requireDocument(caller, id, "read");
  const kept = await db().documentThumbnail.findUnique({ where: { documentId: id } });
  if (kept) return Buffer.from(kept.jpeg);
  const jpeg = Buffer.from(await draw(row));
  await transaction(async () => {
    await requireDocument(caller, id, "read");
    await db().documentThumbnail.createMany({ data: { documentId: id, jpeg }, skipDuplicates: true });
  });
  return jpeg;
}
