import { findFaultCodes, MAX_HIT_LENGTH, type SearchHit } from "@ledger/shared";
import type { TextLanguage } from "../../lib/manual-text/languages";
import { codeTerm, type PageContent } from "../../lib/manual-text/postings";
import { tokensOf } from "../../lib/manual-text/terms";
import { NOT } from "../../lib/manual-text/words";
import { blocksText, blockText } from "../../lib/page-layout/blocks";
import { wantsCodes, type Clue } from "./question";

type Marks = SearchHit["marks"];

function marksIn(text: string, language: TextLanguage, clues: Clue[]): Marks {
  const wanted = new Set(clues.filter(({ kind }) => kind !== "vague").flatMap(({ terms }) => [...terms.keys()]));
  const found: Marks = wantsCodes(clues)
    ? findFaultCodes(text).filter(({ normal }) => wanted.has(codeTerm(normal)))
    : [];
  for (const { 0: line, index } of text.matchAll(/.+/g)) {
    for (const { stem, concepts, start, end } of tokensOf(line, language)) {
      const matches = (stem !== NOT && wanted.has(stem)) || concepts.some((concept) => wanted.has(concept));
      if (matches && end - start > 1) found.push({ start: index + start, end: index + end });
    }
  }
  const marks: Marks = [];
  for (const { start, end } of found.sort((a, b) => a.start - b.start)) {
    const last = marks.at(-1);
    if (last && start <= last.end + 1) last.end = Math.max(last.end, end);
    else marks.push({ start, end });
  }
  return marks;
}

/** The best block and as many whole blocks after it as fit, under their heading. */
export function excerptOf(content: PageContent, best: number, clues: Clue[]): Pick<SearchHit, "text" | "marks"> {
  const { blocks } = content;
  const language = blocks[best]?.language ?? content.language;
  const heading =
    blocks[best]?.kind === "heading" ? undefined : blocks.slice(0, best).findLast(({ kind }) => kind === "heading");
  const chosen = [...(heading ? [heading] : []), ...blocks.slice(best, best + 1)];
  let text = blocksText(chosen);
  for (const block of blocks.slice(best + 1)) {
    if (text.length + blockText(block).length >= MAX_HIT_LENGTH) break;
    chosen.push(block);
    text = blocksText(chosen);
  }
  if (text.length > MAX_HIT_LENGTH) {
    const firstMark = marksIn(text, language, clues)[0]?.start ?? 0;
    const start = text.lastIndexOf(" ", Math.min(firstMark, text.length - MAX_HIT_LENGTH)) + 1;
    text = text.slice(start, start + MAX_HIT_LENGTH).replace(/\p{Cs}/gu, "");
  }
  return { text, marks: marksIn(text, language, clues) };
}
