import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";

export interface OpenPdf {
  lib: WrappedPdfiumModule;
  handle: number;
  pageCount: number;
  /** Room in PDFium's memory for the numbers that its calls write out. */
  scratch: number;
}

export interface Bitmap {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 4;
}

/** Only the message survives the trip from a worker thread, so the message is the reason. */
export const PDF_REFUSALS = ["password", "damaged"] as const;

const PASSWORD_ERRORS = [4, 5];
const SCRATCH_BYTES = 512;
const WITH_ANNOTATIONS_AS_RGBA = 0x01 | 0x10;
const WHITE = 0xffffffff;
const MAX_BITMAP_PIXELS = 16_000_000;

let loading: Promise<WrappedPdfiumModule> | undefined;

async function load(): Promise<WrappedPdfiumModule> {
  const wasm = readFileSync(createRequire(import.meta.url).resolve("@embedpdf/pdfium/pdfium.wasm"));
  const lib = await init({ wasmBinary: new Uint8Array(wasm).buffer });
  lib.PDFiumExt_Init();
  // The wrappers convert strings, at several times the cost of a call. Only numbers are passed here.
  return { ...lib, ...lib.pdfium.wasmExports };
}

/** The views are replaced whenever PDFium's memory grows, so they are never kept. */
export const heap = ({ pdfium }: WrappedPdfiumModule) =>
  pdfium as unknown as { HEAPU8: Uint8Array; HEAPF32: Float32Array };

/** A float that the last call wrote to the scratch room. */
export const written = ({ lib, scratch }: OpenPdf, index: number): number =>
  heap(lib).HEAPF32[scratch / 4 + index] ?? 0;

export async function withPdf<Result>(bytes: Uint8Array, work: (pdf: OpenPdf) => Result): Promise<Result> {
  const lib = await (loading ??= load());
  const scratch = lib.pdfium.wasmExports.malloc(SCRATCH_BYTES + bytes.length);
  heap(lib).HEAPU8.set(bytes, scratch + SCRATCH_BYTES);
  const handle = lib.FPDF_LoadMemDocument(scratch + SCRATCH_BYTES, bytes.length, "");
  try {
    if (!handle) throw new Error(PASSWORD_ERRORS.includes(lib.FPDF_GetLastError()) ? "password" : "damaged");
    return work({ lib, handle, scratch, pageCount: lib.FPDF_GetPageCount(handle) });
  } finally {
    lib.FPDF_CloseDocument(handle);
    lib.pdfium.wasmExports.free(scratch);
  }
}

/** Pages count from 1. One that will not load gives `undefined`. */
export function withPage<Result>(pdf: OpenPdf, number: number, work: (page: number) => Result): Result | undefined {
  const page = pdf.lib.FPDF_LoadPage(pdf.handle, number - 1);
  if (!page) return undefined;
  try {
    return work(page);
  } finally {
    pdf.lib.FPDF_ClosePage(page);
  }
}

/** `widthFor` is given the page's size in points. */
export function drawPage(pdf: OpenPdf, number: number, widthFor: (width: number, height: number) => number): Bitmap {
  const { lib } = pdf;
  const drawn = withPage(pdf, number, (page): Bitmap => {
    const [across, down] = [lib.FPDF_GetPageWidthF(page), lib.FPDF_GetPageHeightF(page)];
    const scale = Math.min(widthFor(across, down) / across, Math.sqrt(MAX_BITMAP_PIXELS / (across * down)));
    const [width, height] = [Math.max(1, Math.round(across * scale)), Math.max(1, Math.round(down * scale))];
    const bitmap = lib.FPDFBitmap_Create(width, height, 1);
    lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    lib.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, WITH_ANNOTATIONS_AS_RGBA);
    const start = lib.FPDFBitmap_GetBuffer(bitmap);
    const data = heap(lib).HEAPU8.slice(start, start + width * height * 4);
    lib.FPDFBitmap_Destroy(bitmap);
    return { data, width, height, channels: 4 };
  });
  if (!drawn) throw new Error("damaged");
  return drawn;
}
