import type { Language, Source } from "@ledger/shared";
import {
  blockText,
  readPages,
  searchManuals,
  terms,
  type Block,
  type ManualHit,
  type TextLanguage,
} from "../../search";

export type ManualSource = Extract<Source, { kind: "manual" }>;

export interface ManualPage {
  source: ManualSource;
  hit: ManualHit;
  language: TextLanguage;
  blocks: Block[];
  /** From 0 to 1: its search score beside the best page's. */
  standing: number;
  /** The terms of a text on this page, worked out once. */
  termsOf: (text: string) => Set<string>;
  allTerms: Set<string>;
}

export interface Shelf {
  vesselId: string;
  documentIds: string[];
  language: Language;
}

function termReader(language: TextLanguage): ManualPage["termsOf"] {
  const known = new Map<string, Set<string>>();
  return (text) => {
    const found = known.get(text) ?? new Set(terms(text, language));
    known.set(text, found);
    return found;
  };
}

/** The top chunks for a question, each with its whole page, best first. */
export async function findPages(shelf: Shelf, q: string, faultCode?: string): Promise<ManualPage[]> {
  if (!shelf.documentIds.length) return [];
  const hits = await searchManuals({ ...shelf, q, faultCode });
  const pages: ManualPage[] = [];
  for (const documentId of new Set(hits.map((hit) => hit.documentId))) {
    const own = hits.filter((hit) => hit.documentId === documentId);
    const contents = await readPages(
      documentId,
      own.map(({ page }) => page),
    );
    for (const hit of own) {
      const { title, page, language, score } = hit;
      const blocks = contents.find((content) => content.page === page)?.blocks ?? [];
      const termsOf = termReader(language);
      pages.push({
        source: { kind: "manual", documentId, page, title: title.slice(0, 500) },
        hit,
        language,
        blocks,
        standing: score / (hits[0]?.score ?? score),
        termsOf,
        allTerms: new Set(blocks.flatMap((block) => [...termsOf(blockText(block))])),
      });
    }
  }
  return pages.filter(({ hit }) => !hit.traits.includes("contents")).sort((a, b) => b.standing - a.standing);
}

export const MAX_QUOTE_LENGTH = 320;

/** Short enough for a phone, cut at a sentence or a word. */
export function clip(text: string, length = MAX_QUOTE_LENGTH): string {
  if (text.length <= length) return text;
  const start = text.slice(0, length);
  const sentenceEnd = start.lastIndexOf(". ");
  return sentenceEnd > length / 2
    ? start.slice(0, sentenceEnd + 1)
    : `${start.replace(/\s\S*$/, "").replace(/\p{Cs}/gu, "")} …`;
}

export const unbulleted = (text: string): string => text.replace(/^(?:[•▪■●◦*»>-]\s*|\d{1,2}[.)°]\s+)+/, "").trim();

/** The sentences and list items of a text. */
export const sentencesOf = (text: string): string[] =>
  text
    .split(/\n|\s*[•▪■●◦]\s*|(?<=\p{L}{3}[.!?]|\)\.)\s+(?=\p{Lu})|(?:^|\s)\d{1,2}[.)]\s+(?=\p{Lu})/u)
    .map(unbulleted)
    .filter((sentence) => /\p{L}{2}/u.test(sentence));
