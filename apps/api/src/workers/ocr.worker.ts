import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import type { Language } from "@ledger/shared";
import sharp, { type Sharp } from "sharp";
import { createWorker, OEM, PSM, type Line, type Worker } from "tesseract.js";
import { languageOf, withLanguages } from "../lib/manual-text/language-of";
import type { TextLanguage } from "../lib/manual-text/languages";
import { layOut } from "../lib/page-layout";
import { blocksText, type Block } from "../lib/page-layout/blocks";
import type { Word } from "../lib/page-layout/geometry";
import { drawPage, withPdf } from "../lib/pdf/pdfium";

export interface Scan {
  bytes: Uint8Array;
  isPdf: boolean;
  page: number;
  /** The language of the page before. */
  expected: TextLanguage;
}

interface Attempt {
  blocks: Block[];
  /** Letters in words that were read with confidence, and in all words. */
  sure: number;
  letters: number;
  degrees: number;
}

const MODELS: Record<Language, string> = { en: "eng", es: "spa", it: "ita", fr: "fra", de: "deu", pt: "por" };
const SURE = 70;
const NOISE = 25;
/** Fewer sure letters than this, and the page may be a drawing with scattered labels. */
const SPARSE = 200;

const DOTS_PER_POINT = 200 / 72;
const LONG_SIDE = { least: 2000, picture: 3000, most: 3600 };

// Tesseract's thread would keep this process alive after a server that was killed.
process.on("disconnect", () => process.exit());

let engine: { language: Language; worker: Worker } | undefined;

/** One model at a time: each costs memory, and several at once read slower. */
async function engineFor(language: Language): Promise<Worker> {
  if (engine?.language === language) return engine.worker;
  await engine?.worker.terminate();
  const data = dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${MODELS[language]}`));
  const worker = await createWorker(MODELS[language], OEM.LSTM_ONLY, {
    langPath: join(data, "4.0.0_best_int"),
    cacheMethod: "none",
  });
  await worker.setParameters({ user_defined_dpi: "200", debug_file: "/dev/null" });
  engine = { language, worker };
  return worker;
}

/** Every word takes its line's height, as a word in a text layer does. */
function wordsOfLine({ words, bbox, rowAttributes }: Line): Word[] {
  const size = Math.max(rowAttributes.rowHeight, 1) * 1.2;
  const middle = (bbox.y0 + bbox.y1) / 2;
  return words
    .filter(({ text, confidence }) => text !== "|" && (confidence > NOISE || /\p{L}{4}/u.test(text)))
    .map(({ text, bbox: { x0, x1 } }) => ({
      left: x0,
      top: middle - size / 2,
      right: x1,
      bottom: middle + size / 2,
      text,
      size,
      bold: false,
    }));
}

async function attempt(image: Uint8Array, language: Language, degrees: number, mode = PSM.AUTO): Promise<Attempt> {
  const worker = await engineFor(language);
  await worker.setParameters({ tessedit_pageseg_mode: mode });
  const turned = degrees
    ? await sharp(image).rotate(degrees).png({ compressionLevel: 1 }).toBuffer()
    : Buffer.from(image);
  const { data } = await worker.recognize(turned, {}, { text: false, blocks: true });
  const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs.flatMap((paragraph) => paragraph.lines));
  const all = lines.flatMap(({ words }) => words).filter(({ text }) => text.length > 2);
  // Tesseract can read a line that runs down the page, but then its boxes are of no use for the layout.
  const sure = all.filter(({ confidence, bbox }) => confidence > SURE && bbox.x1 - bbox.x0 > bbox.y1 - bbox.y0);
  const letters = (words: typeof all): number => words.reduce((sum, { text }) => sum + text.length, 0);
  const { width, height } = await sharp(turned).metadata();
  const blocks = layOut(lines.flatMap(wordsOfLine), [], { left: 0, top: 0, right: width, bottom: height });
  return { blocks, sure: letters(sure), letters: letters(all), degrees };
}

const better = (a: Attempt, b: Attempt): Attempt => (b.sure > a.sure ? b : a);
const readsWell = ({ sure, letters }: Attempt): boolean => sure > 20 && sure > letters * 0.4;

async function pictureOf({ bytes, isPdf, page }: Scan): Promise<Sharp> {
  if (!isPdf)
    return sharp(bytes)
      .resize(LONG_SIDE.picture, LONG_SIDE.picture, { fit: "inside" })
      .flatten({ background: "white" });
  const { data, ...raw } = await withPdf(bytes, (pdf) =>
    drawPage(pdf, page, (across, down) => {
      const long = Math.max(across, down);
      return (across / long) * Math.min(Math.max(long * DOTS_PER_POINT, LONG_SIDE.least), LONG_SIDE.most);
    }),
  );
  return sharp(data, { raw }).removeAlpha();
}

/** Reads a page whichever way up it lies. */
export async function recognise(scan: Scan): Promise<{ blocks: Block[]; language: TextLanguage }> {
  const { expected } = scan;
  const image = await (await pictureOf(scan)).toColourspace("b-w").png({ compressionLevel: 1 }).toBuffer();
  const model = expected === "other" ? "en" : expected;
  let best = await attempt(image, model, 0);
  for (const degrees of [90, 270, 180]) if (!readsWell(best)) best = better(best, await attempt(image, model, degrees));
  if (best.sure < SPARSE) best = better(best, await attempt(image, model, best.degrees, PSM.SPARSE_TEXT));
  const language = languageOf(blocksText(best.blocks), expected, 3);
  if (language !== model && language !== "other") best = better(await attempt(image, language, best.degrees), best);
  return withLanguages(best.sure ? best.blocks : [], language);
}
