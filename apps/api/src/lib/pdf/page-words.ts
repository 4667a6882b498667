import { onOneLine, SOFT_HYPHEN, type Box, type Word } from "../page-layout/geometry";
import { heap, written, type OpenPdf } from "./pdfium";

/** How PDFium reports a hyphen at the end of a line. */
const LINE_END_HYPHENS = [0x02, 0xad, 0xfffe];
const FONT_NAME_BYTES = 128;
const MAX_PAGE_CHARACTERS = 100_000;

const isSpace = (code: number): boolean => code <= 0x20 || code === 0xa0 || (code >= 0x2000 && code <= 0x200b);

/** Turns a box in PDF space so that text which is turned by `quarters` reads left to right, with `y` downwards. */
export function upright(left: number, bottom: number, right: number, top: number, quarters: number): Box {
  if (quarters === 1) return { left: -top, right: -bottom, top: -right, bottom: -left };
  if (quarters === 2) return { left: -right, right: -left, top: bottom, bottom: top };
  if (quarters === 3) return { left: bottom, right: top, top: left, bottom: right };
  return { left, right, top: -top, bottom: -bottom };
}

function isBold(pdf: OpenPdf, text: number, index: number): boolean {
  const length = pdf.lib.FPDFText_GetFontInfo(text, index, pdf.scratch, FONT_NAME_BYTES, 0);
  const name = heap(pdf.lib).HEAPU8.subarray(pdf.scratch, pdf.scratch + Math.min(length, FONT_NAME_BYTES));
  return /bold|black|heavy|demi|medium|-bd/i.test(Buffer.from(name).toString("latin1"));
}

/** A page's words in the order they are drawn, and the quarter turn that most of them share. */
export function pageWords(pdf: OpenPdf, page: number): { words: Word[]; quarters: number; box: Box } {
  const { lib, scratch } = pdf;
  lib.FPDF_GetPageBoundingBox(page, scratch);
  const [pageLeft, pageTop, pageRight, pageBottom] = [
    written(pdf, 0),
    written(pdf, 1),
    written(pdf, 2),
    written(pdf, 3),
  ];
  const text = lib.FPDFText_LoadPage(page);
  const count = Math.min(lib.FPDFText_CountChars(text), MAX_PAGE_CHARACTERS);
  const words: Word[] = [];
  const turned = [0, 0, 0, 0];
  let style = { object: -1, bold: false, quarters: 0 };

  function addWord(letters: string, first: number, last: number): void {
    const object = lib.FPDFText_GetTextObject(text, first);
    if (object !== style.object) {
      const quarters = Math.round(lib.FPDFText_GetCharAngle(text, first) / (Math.PI / 2)) & 3;
      style = { object, quarters, bold: isBold(pdf, text, first) };
    }
    lib.FPDFText_GetLooseCharBox(text, first, scratch);
    lib.FPDFText_GetLooseCharBox(text, last, scratch + 16);
    const [x1, x2] = [Math.min(written(pdf, 0), written(pdf, 4)), Math.max(written(pdf, 2), written(pdf, 6))];
    const [y1, y2] = [Math.min(written(pdf, 3), written(pdf, 7)), Math.max(written(pdf, 1), written(pdf, 5))];
    // A page cut from a spread still holds the text of the page that faced it.
    if (x2 < pageLeft || x1 > pageRight || y2 < pageBottom || y1 > pageTop) return;
    const box = upright(x1, y1, x2, y2, style.quarters);
    const { left, top, right, bottom } = box;
    const before = words.at(-1);
    // Some fonts follow a ligature with a space that takes no room.
    if (
      before &&
      Math.abs(left - before.right) < before.size / 12 &&
      /(?:f[fil]|[\ufb00-\ufb04])$/.test(before.text) &&
      onOneLine(before, box)
    ) {
      Object.assign(before, { right, text: before.text + letters });
      return;
    }
    words.push({ left, top, right, bottom, text: letters, size: bottom - top, bold: style.bold });
    turned[style.quarters] = (turned[style.quarters] ?? 0) + 1;
  }

  let letters = "";
  let first = 0;
  for (let index = 0; index <= count; index++) {
    const code = index < count ? lib.FPDFText_GetUnicode(text, index) : 0;
    const breaks = LINE_END_HYPHENS.includes(code);
    if (!breaks && !isSpace(code)) {
      if (!letters) first = index;
      letters += String.fromCodePoint(Math.min(code, 0x10ffff));
    } else if (letters) {
      addWord(breaks ? letters + SOFT_HYPHEN : letters, first, index - 1);
      letters = "";
    }
  }
  lib.FPDFText_ClosePage(text);
  const quarters = turned.indexOf(Math.max(...turned));
  return { words, quarters, box: upright(pageLeft, pageBottom, pageRight, pageTop, quarters) };
}
