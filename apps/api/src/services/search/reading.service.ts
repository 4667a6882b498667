import type { DocumentKind } from "@ledger/shared";
import { db, type Rows } from "../../lib/database";
import { enqueue } from "../../lib/jobs/queue";
import type { TextLanguage } from "../../lib/manual-text/languages";
import type { PageContent } from "../../lib/manual-text/postings";
import { duplicateReading, removeReading, storedPages, type PageKey } from "../../repositories/readings.repository";
import { queueOcr } from "./ocr-job";
import { readTextJob } from "./text-job";

/** Paperwork holds no answer to a fault, and its prices should not surface in a chat. */
const UNREAD_KINDS: DocumentKind[] = ["invoice", "warranty", "receipt"];

export async function startReading(document: Rows.Document): Promise<Rows.Document> {
  const where = { id: document.id };
  if (UNREAD_KINDS.includes(document.kind)) {
    await removeReading(document.id);
    return db().document.update({ where, data: { indexStatus: "skipped", unreadableReason: null, pagesRead: 0 } });
  }
  if (document.indexStatus === "skipped")
    document = await db().document.update({ where, data: { indexStatus: "pending" } });
  const begun =
    document.indexStatus !== "pending" || (await db().documentIndex.count({ where: { documentId: document.id } }));
  if (!begun) await enqueue(readTextJob, { documentId: document.id }, { subject: document.id });
  return document;
}

export async function copyReading(from: Rows.Document, to: Rows.Document): Promise<Rows.Document> {
  const { indexStatus, unreadableReason, pageCount, pagesRead } = from;
  const copy = await db().document.update({
    where: { id: to.id },
    data: { indexStatus, unreadableReason, pageCount, pagesRead },
  });
  if ((await duplicateReading(from.id, to.id)) && indexStatus === "pending") await queueOcr(to.vesselId);
  return startReading(copy);
}

export async function contentsOf(keys: PageKey[]): Promise<(PageContent & PageKey)[]> {
  return (await storedPages(keys)).map((row) => ({
    ...row,
    language: row.language as TextLanguage,
    blocks: JSON.parse(row.blocks),
  }));
}

export const readPages = (documentId: string, pages: number[]): Promise<PageContent[]> =>
  contentsOf([...new Set(pages)].map((page) => ({ documentId, page })));
