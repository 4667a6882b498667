import sharp from "sharp";
import { MINUTE } from "../../lib/clock";
import { db, transaction, type Rows } from "../../lib/database";
import { enqueue, withdraw, type JobKind } from "../../lib/jobs/queue";
import { log } from "../../lib/log";
import type { TextLanguage } from "../../lib/manual-text/languages";
import type { StoredPage } from "../../workers/pdf.worker";
import { markUnreadable, publish, whilePending } from "./progress";
import { drawnPage, loadFile, ocrWorkers, pdfWorkers, OCR_THREADS } from "./workers";

const PAGE_LIMIT_MS = 3 * MINUTE;
const PICTURE_SIDE = 3000;
/** The index is rebuilt, and progress reaches the devices, about this many times for a long scan. */
const UPDATES = 20;

/** The workspace's document with the fewest pages goes first, so a photographed schematic does not wait for a book. */
const nextDocument = (workspaceId: string): Promise<Rows.Document | null> =>
  db().document.findFirst({
    where: { vessel: { workspaceId }, indexStatus: "pending", index: { isNot: null } },
    orderBy: [{ pageCount: "asc" }, { id: "asc" }],
  });

async function recognisePage(
  document: Rows.Document,
  bytes: Uint8Array,
  page: number,
  expected: TextLanguage,
  stopping: AbortSignal,
) {
  try {
    const picture =
      document.mimeType === "application/pdf"
        ? await drawnPage(bytes, page)
        : sharp(Buffer.from(bytes))
            .resize(PICTURE_SIDE, PICTURE_SIDE, { fit: "inside" })
            .flatten({ background: "white" });
    const image = await picture.toColourspace("b-w").png({ compressionLevel: 1 }).toBuffer();
    const signal = AbortSignal.any([stopping, AbortSignal.timeout(PAGE_LIMIT_MS)]);
    const { blocks, language } = await ocrWorkers.run("recognise", { image, expected }, signal);
    return blocks.length ? { blocks: JSON.stringify(blocks), language } : {};
  } catch (err) {
    if (stopping.aborted) throw err;
    // One bad page must not cost the rest of the manual.
    log.warn({ err, documentId: document.id, page }, "page not recognised");
    return {};
  }
}

async function readSomePages(document: Rows.Document, stopping: AbortSignal): Promise<void> {
  const documentId = document.id;
  const waiting = { documentId, awaitsOcr: true };
  const turn = await db().documentPage.findMany({ where: waiting, orderBy: { page: "asc" }, take: OCR_THREADS });
  const before = await db().documentPage.findFirst({ where: { documentId, page: (turn[0]?.page ?? 0) - 1 } });
  const bytes = await loadFile(document.fileKey);
  await Promise.all(
    turn.map(async ({ page, language }) => {
      const read = await recognisePage(document, bytes, page, (before?.language ?? language) as TextLanguage, stopping);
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
