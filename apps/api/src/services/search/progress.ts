import { db, lock, transaction, type Rows } from "../../lib/database";
import type { PackedIndex } from "../../lib/manual-text/postings";
import { removeReading, replaceIndex } from "../../repositories/readings.repository";

/** Runs a write only if the document still waits to be read: it may have been deleted, or filed as an invoice. */
export function whilePending({ id, vesselId }: Rows.Document, write: () => Promise<unknown>): Promise<void> {
  return transaction(async () => {
    await lock(vesselId);
    if (await db().document.count({ where: { id, indexStatus: "pending" } })) await write();
  });
}

export function markUnreadable(
  document: Rows.Document,
  unreadableReason: Rows.Document["unreadableReason"],
  pageCount?: number,
): Promise<void> {
  return whilePending(document, async () => {
    await removeReading(document.id);
    await db().document.update({
      where: { id: document.id },
      data: { indexStatus: "unreadable", unreadableReason, pageCount },
    });
  });
}

/** Makes what has been read searchable. With no page left for OCR, the document is done. */
export async function publish(document: Rows.Document, index: PackedIndex, awaitingOcr: number): Promise<void> {
  const pageCount = index.pages.length;
  if (!awaitingOcr && !index.terms) return markUnreadable(document, "no_text", pageCount);
  await replaceIndex(document.id, index);
  await db().document.update({
    where: { id: document.id },
    data: { pageCount, pagesRead: pageCount - awaitingOcr, indexStatus: awaitingOcr ? "pending" : "ready" },
  });
}
