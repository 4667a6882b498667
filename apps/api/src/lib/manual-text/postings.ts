import { blockText, type Block } from "../page-layout/blocks";
import { codesOf } from "./block-codes";

import type { TextLanguage } from "./languages";
import { traitsOf, type Trait } from "./page-traits";
import { tokensOf } from "./terms";

export interface PageContent {
  page: number;
  language: TextLanguage;
  blocks: Block[];
}

// A type, not an interface, so that Prisma accepts it as JSON.
export type PageFacts = { page: number; language: TextLanguage; length: number; traits: Trait[] };

export interface PackedIndex {
  /** Sorted, one a line. */
  terms: string;
  /** 16-bit numbers. For each term in turn: how many pages hold it, then each one's place in `pages` and its count. */
  postings: Uint8Array<ArrayBuffer>;
  pages: PageFacts[];
}

const HEADING_WEIGHT = 3;

export const codeTerm = (normal: string): string => `@${normal}`;

function tallyPage({ blocks, language }: PageContent): { tally: Map<string, number>; length: number } {
  const tally = new Map<string, number>();
  let length = 0;
  const add = (term: string, weight: number): void => void tally.set(term, (tally.get(term) ?? 0) + weight);
  const addText = (text: string, weight: number, own = language): void => {
    for (const { stem, concepts } of tokensOf(text, own)) {
      length += 1;
      add(stem, weight);
      for (const concept of concepts) add(concept, weight);
    }
  };
  for (const block of blocks) {
    addText(blockText(block), block.kind === "heading" ? HEADING_WEIGHT : 1, block.language);
    for (const code of codesOf(block)) add(codeTerm(code), 1);
  }
  for (const header of new Set(blocks.map((block) => (block.kind === "row" ? block.header.join(" | ") : ""))))
    addText(header, 1);
  return { tally, length };
}

export function packIndex(contents: PageContent[]): PackedIndex {
  const lists = new Map<string, number[]>();
  let traits: Trait[] = [];
  const pages = contents.map((content, place): PageFacts => {
    const { tally, length } = tallyPage(content);
    for (const [term, count] of tally) {
      const list = lists.get(term);
      if (list) list.push(place, Math.min(count, 0xffff));
      else lists.set(term, [place, Math.min(count, 0xffff)]);
    }
    traits = traitsOf(content.blocks, content.language, tally, traits);
    return { page: content.page, language: content.language, length, traits };
  });
  const terms = [...lists.keys()].sort();
  const packed: number[] = [];
  for (const term of terms) {
    const list = lists.get(term) ?? [];
    packed.push(list.length / 2, ...list);
  }
  return { terms: terms.join("\n"), postings: new Uint8Array(Uint16Array.from(packed).buffer), pages };
}

/** One document's index, ready for look-ups. */
export class Postings {
  readonly pages: PageFacts[];
  private readonly terms: string[];
  private readonly numbers: Uint16Array;
  private readonly starts: Uint32Array;

  constructor({ terms, postings, pages }: PackedIndex) {
    this.pages = pages;
    this.terms = terms ? terms.split("\n") : [];
    this.numbers = new Uint16Array(Uint8Array.from(postings).buffer);
    this.starts = new Uint32Array(this.terms.length + 1);
    for (let index = 0, start = 0; index < this.terms.length; index++) {
      start += 1 + 2 * (this.numbers[start] ?? 0);
      this.starts[index + 1] = start;
    }
  }

  get bytes(): number {
    return 1 + this.numbers.byteLength + this.terms.length * 40 + this.pages.length * 100;
  }

  private firstFrom(term: string): number {
    let [low, high] = [0, this.terms.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((this.terms[middle] ?? "") < term) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Pairs of a page's place in `pages` and how often the term is on it. */
  of(term: string): Uint16Array {
    const index = this.firstFrom(term);
    if (this.terms[index] !== term) return this.numbers.subarray(0, 0);
    return this.numbers.subarray((this.starts[index] ?? 0) + 1, this.starts[index + 1]);
  }

  startingWith(prefix: string): string[] {
    return this.terms.slice(this.firstFrom(prefix), this.firstFrom(`${prefix}\uffff`));
  }
}
