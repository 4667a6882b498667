import { withLanguages } from "../lib/manual-text/language-of";
import type { TextLanguage } from "../lib/manual-text/languages";
import { packIndex, type PackedIndex, type PageContent } from "../lib/manual-text/postings";
import { layOut } from "../lib/page-layout";
import { blocksText, type Block } from "../lib/page-layout/blocks";
import { pageDrawing, type Drawing } from "../lib/pdf/page-drawing";
import { pageWords } from "../lib/pdf/page-words";
import { drawPage, withPage, withPdf, type Bitmap } from "../lib/pdf/pdfium";

/** As stored: blocks stay JSON between the workers and the database, so the event loop never parses a whole manual. */
export interface StoredPage {
  page: number;
  language: TextLanguage;
  blocks: string;
  awaitsOcr: boolean;
}

/** Little text beside a large picture or lettering drawn as outlines, or text in a font that maps to no letters. */
function needsOcr(text: string, { pictured, paths }: Drawing): boolean {
  const letters = text.replace(/[^\p{L}\p{N}]+/gu, "").length;
  const garbled = text.length > 200 && letters < text.length / 3 && !text.includes("…");
  return garbled || (letters < 150 && pictured > 0.4) || (letters < 20 && (pictured > 0.1 || paths > 100));
}

export const countPages = (bytes: Uint8Array): Promise<number> => withPdf(bytes, ({ pageCount }) => pageCount);

export function readText({ bytes, from, to }: { bytes: Uint8Array; from: number; to: number }): Promise<StoredPage[]> {
  return withPdf(bytes, (pdf) => {
    let language: TextLanguage = "en";
    return Array.from({ length: to - from + 1 }, (_, offset): StoredPage => {
      const read = withPage(pdf, from + offset, (page): { blocks: Block[]; drawing: Drawing } => {
        const { words, quarters, box } = pageWords(pdf, page);
        const drawing = pageDrawing(pdf, page, quarters);
        return { blocks: layOut(words, drawing.rules, box), drawing };
      });
      const marked = withLanguages(read?.blocks ?? [], language);
      language = marked.language;
      // A cover is a title over a photograph, and not worth keeping a whole manual pending for.
      const isCover = from + offset === 1 && pdf.pageCount > 2 && marked.blocks.length > 1;
      const awaitsOcr = read !== undefined && !isCover && needsOcr(blocksText(read.blocks), read.drawing);
      return { page: from + offset, language, blocks: JSON.stringify(marked.blocks), awaitsOcr };
    });
  });
}

export const buildIndex = (pages: StoredPage[]): PackedIndex =>
  packIndex(pages.map(({ page, language, blocks }): PageContent => ({ page, language, blocks: JSON.parse(blocks) })));

export const draw = ({ bytes, page, width }: { bytes: Uint8Array; page: number; width: number }): Promise<Bitmap> =>
  withPdf(bytes, (pdf) => drawPage(pdf, page, () => width));
