import { PDF_TYPE } from "@ledger/shared";
import { MINUTE } from "../../lib/clock";
import { db, transaction, type Rows } from "../../lib/database";
import { enqueue, withdraw, type JobKind } from "../../lib/jobs/queue";
import { log } from "../../lib/log";
import type { TextLanguage } from "../../lib/manual-text/languages";
import type { Scan } from "../../workers/ocr.worker";
import type { StoredPage } from "../../workers/pdf.worker";
import { markUnreadable, publish, whilePending } from "./progress";
import { loadFile, ocrWorkers, pdfWorkers, OCR_THREADS } from "./workers";

const PAGE_LIMIT_MS = 3 * MINUTE;
const TRIES = 2;
/** The index is rebuilt, and progress reaches the devices, about this many times for a long scan. */
const UPDATES = 20;

/** The workspace's document with the fewest pages goes first, so a photographed schematic does not wait for a book. */
const nextDocument = (workspaceId: string): Promise<Rows.Document | null> =>
  db().document.findFirst({
    where: { vessel: { workspaceId }, indexStatus: "pending", index: { isNot: null } },
    orderBy: [{ pageCount: "asc" }, { id: "asc" }],
  });

/** A page that fails twice is left as it was: one bad page must not cost the rest of the manual. */
async function recognisePage(scan: Scan, stopping: AbortSignal): Promise<Partial<StoredPage>> {
  for (let tries = 0; tries < TRIES; tries++) {
    try {
      const signal = AbortSignal.any([stopping, AbortSignal.timeout(PAGE_LIMIT_MS)]);
      const { blocks, language } = await ocrWorkers.run("recognise", scan, signal);
      return blocks.length ? { blocks: JSON.stringify(blocks), language } : {};
    } catch (err) {
      if (stopping.aborted) throw err;
      log.warn({ err, page: scan.page }, "page not recognised");
    }
  }
  return {};
}

async function readSomePages(document: Rows.Document, stopping: AbortSignal): Promise<void> {
  const documentId = document.id;
  const waiting = { documentId, awaitsOcr: true };
  const turn = await db().documentPage.findMany({ where: waiting, orderBy: { page: "asc" }, take: OCR_THREADS });
  const before = await db().documentPage.findFirst({ where: { documentId, page: (turn[0]?.page ?? 0) - 1 } });
  const bytes = await loadFile(document.fileKey);
  await Promise.all(
    turn.map(async ({ page, language }) => {
      const expected = (before?.language ?? language) as TextLanguage;
      const read = await recognisePage({ bytes, isPdf: document.mimeType === PDF_TYPE, page, expected }, stopping);
      await db().documentPage.updateMany({ where: { documentId, page }, data: { ...read, awaitsOcr: false } });
    }),
  );

  const left = await db().documentPage.count({ where: waiting });
  const pageCount = document.pageCount ?? 0;
  if (left && pageCount - left - document.pagesRead < pageCount / UPDATES) return;
  const pages = await db().documentPage.findMany({ where: { documentId }, orderBy: { page: "asc" } });
  const index = await pdfWorkers.run("buildIndex", pages as StoredPage[], stopping);
  await whilePending(document, () => publish(document, index, left));
}

const takeTurn = (workspaceId: string): Promise<void> =>
  transaction(async () => {
    await withdraw(ocrJob, [workspaceId]);
    await enqueue(ocrJob, { workspaceId }, { workspaceId, subject: workspaceId });
  });

/** A workspace has one such job. It reads a few pages and goes to the back of the queue, so workspaces take turns. */
export const ocrJob: JobKind<{ workspaceId: string }> = {
  name: "read-scans",
  concurrency: 1,
  maxAttempts: 5,
  async run({ workspaceId }, stopping) {
    const document = await nextDocument(workspaceId);
    if (!document) return;
    await readSomePages(document, stopping);
    await takeTurn(workspaceId);
  },
  async giveUp({ workspaceId }) {
    const document = await nextDocument(workspaceId);
    if (!document) return;
    await markUnreadable(document, "damaged");
    await takeTurn(workspaceId);
  },
};

export async function queueOcr(vesselId: string): Promise<void> {
  const { workspaceId } = await db().vessel.findUniqueOrThrow({
    where: { id: vesselId },
    select: { workspaceId: true },
  });
  await takeTurn(workspaceId);
}
