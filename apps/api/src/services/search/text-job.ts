import { PDF_TYPE } from "@ledger/shared";
import { MINUTE } from "../../lib/clock";
import { db, type Rows } from "../../lib/database";
import type { JobKind } from "../../lib/jobs/queue";
import { PDF_REFUSALS } from "../../lib/pdf/pdfium";
import type { StoredPage } from "../../workers/pdf.worker";
import { queueOcr } from "./ocr-job";
import { markUnreadable, publish, whilePending } from "./progress";
import { loadFile, pdfWorkers, PDF_THREADS } from "./workers";

export const MAX_PAGES = 5000;
const TIME_LIMIT_MS = 5 * MINUTE;
/** Few enough that other documents, thumbnails and other transactions get their turn in between. */
const PAGES_AT_ONCE = 48;

const PICTURE: StoredPage = { page: 1, language: "en", blocks: "[]", awaitsOcr: true };

const pendingDocument = (id: string): Promise<Rows.Document | null> =>
  db().document.findUnique({ where: { id, indexStatus: "pending" } });

const store = (document: Rows.Document, pages: StoredPage[]): Promise<void> =>
  whilePending(document, () =>
    db().documentPage.createMany({
      data: pages.map((page) => ({ documentId: document.id, ...page })),
      skipDuplicates: true,
    }),
  );

async function readTextLayer(document: Rows.Document, signal: AbortSignal): Promise<void> {
  const pages: StoredPage[] = [];
  const stored: Promise<void>[] = [];
  const keep = (read: StoredPage[]): void => {
    pages.push(...read);
    // The workers go on while these are written; a failure is met below.
    const writing = store(document, read);
    writing.catch(() => undefined);
    stored.push(writing);
  };

  if (document.mimeType === PDF_TYPE) {
    const bytes = await loadFile(document.fileKey);
    const pageCount = await pdfWorkers.run("countPages", bytes, signal);
    if (pageCount > MAX_PAGES) return markUnreadable(document, "too_long", pageCount);
    const step = Math.min(PAGES_AT_ONCE, Math.ceil(pageCount / PDF_THREADS));
    let next = 1;
    const readOn = async (): Promise<void> => {
      while (next <= pageCount) {
        const from = next;
        next += step;
        keep(await pdfWorkers.run("readText", { bytes, from, to: Math.min(next - 1, pageCount) }, signal));
      }
    };
    await Promise.all(Array.from({ length: PDF_THREADS }, readOn));
  } else keep([PICTURE]);

  pages.sort((a, b) => a.page - b.page);
  const [index] = await Promise.all([pdfWorkers.run("buildIndex", pages, signal), ...stored]);
  await whilePending(document, async () => {
    const awaitingOcr = pages.filter(({ awaitsOcr }) => awaitsOcr).length;
    await publish(document, index, awaitingOcr);
    if (awaitingOcr) await queueOcr(document.vesselId);
  });
}

export const readTextJob: JobKind<{ documentId: string }> = {
  name: "read-text",
  concurrency: 3,
  maxAttempts: 3,
  async run({ documentId }, stopping) {
    const document = await pendingDocument(documentId);
    if (!document) return;
    const tooLong = AbortSignal.timeout(TIME_LIMIT_MS);
    try {
      await readTextLayer(document, AbortSignal.any([stopping, tooLong]));
    } catch (error) {
      const reason = tooLong.aborted
        ? "too_long"
        : PDF_REFUSALS.find((refusal) => refusal === (error as Error).message);
      if (!reason) throw error;
      await markUnreadable(document, reason);
    }
  },
  async giveUp({ documentId }) {
    const document = await pendingDocument(documentId);
    if (document) await markUnreadable(document, "damaged");
  },
};
