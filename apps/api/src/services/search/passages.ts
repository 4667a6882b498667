import { codesOf } from "../../lib/manual-text/block-codes";
import { blockLanguage, codeTerm, type PageContent } from "../../lib/manual-text/postings";
import { terms } from "../../lib/manual-text/terms";
import { blockText } from "../../lib/page-layout/blocks";
import type { Clue } from "./question";

export interface Passage {
  /** Its place among the page's blocks. */
  block: number;
  score: number;
  /** What each clue is worth here. */
  worths: number[];
}

/** How much a clue counts when it is not in the block itself. */
const NEARBY = { heading: 1, header: 0.7, neighbour: 0.5 };
/** Longer blocks hold more of any question by chance. */
const USUAL_BLOCK_LENGTH = 300;

const worthsIn = (found: Set<string>, clues: Clue[]): number[] =>
  clues.map((clue) => {
    let best = 0;
    for (const [term, worth] of clue.terms) if (worth > best && found.has(term)) best = worth;
    return best;
  });

/** A page's blocks, best first, by how much of the question each holds together with its heading and neighbours. */
export function passagesOf({ blocks, language }: PageContent, clues: Clue[]): Passage[] {
  const wantsCodes = clues.some(({ isCode }) => isCode);
  const texts = blocks.map(blockText);
  const own = blocks.map((block, index) => {
    const text = texts[index] ?? "";
    const codes = wantsCodes ? codesOf(block).map(codeTerm) : [];
    return worthsIn(new Set([...terms(text, blockLanguage(text, language)), ...codes]), clues);
  });
  const headers = new Map<string, number[]>();
  let heading: number[] = [];
  return blocks
    .map((block, index): Passage => {
      if (block.kind === "heading") heading = own[index] ?? [];
      const names = block.kind === "row" ? block.header.join(" | ") : "";
      const header = headers.get(names) ?? worthsIn(new Set(terms(names, language)), clues);
      headers.set(names, header);
      const neighbours = block.kind === "row" ? [] : [own[index - 1], own[index + 1]];
      const worths = (own[index] ?? []).map((worth, clue) =>
        Math.max(
          worth,
          (heading[clue] ?? 0) * NEARBY.heading,
          (header[clue] ?? 0) * NEARBY.header,
          ...neighbours.map((other) => (other?.[clue] ?? 0) * NEARBY.neighbour),
        ),
      );
      const sum = (values: number[] = []): number => values.reduce((total, value) => total + value, 0);
      const dilution = Math.max(1, (texts[index]?.length ?? 0) / USUAL_BLOCK_LENGTH) ** 0.2;
      // Among the blocks under a matching heading, the one that matches by itself comes first.
      return { block: index, worths, score: (sum(worths) * 0.9 + sum(own[index]) * 0.1) / dilution };
    })
    .sort((a, b) => b.score - a.score);
}
