import { availableParallelism } from "node:os";
import sharp from "sharp";
import { MINUTE } from "../../lib/clock";
import { fileStore } from "../../lib/file-store";
import { processPool, workerPool } from "../../lib/worker-pool";

/** One core is left for requests. OCR takes fewer, since it runs for long and needs much memory. */
export const PDF_THREADS = Math.max(1, Math.min(availableParallelism() - 1, 3));
export const OCR_THREADS = Math.min(PDF_THREADS, 2);

export const pdfWorkers = workerPool<typeof import("../../workers/pdf.worker")>("pdf", {
  maxThreads: PDF_THREADS,
  idleTimeout: MINUTE / 2,
});

export const ocrWorkers = processPool<typeof import("../../workers/ocr.worker")>("ocr", {
  maxThreads: OCR_THREADS,
  idleTimeout: MINUTE / 6,
});

const DRAWING_LIMIT_MS = MINUTE;

/** In shared memory, so that handing it to workers copies nothing. */
export async function loadFile(fileKey: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(new SharedArrayBuffer(await fileStore().size(fileKey)));
  let filled = 0;
  for await (const chunk of (await fileStore().read(fileKey)) as AsyncIterable<Buffer>) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}

export async function renderPage(fileKey: string, page: number, width: number): Promise<Buffer> {
  const task = { bytes: await loadFile(fileKey), page, width };
  const { data, ...raw } = await pdfWorkers.run("draw", task, AbortSignal.timeout(DRAWING_LIMIT_MS));
  return sharp(data, { raw }).removeAlpha().jpeg({ quality: 80 }).toBuffer();
}
