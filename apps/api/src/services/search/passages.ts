import { codesOf } from "../../lib/manual-text/block-codes";
import { codeTerm, type PageContent } from "../../lib/manual-text/postings";
import { tokensOf, type Token } from "../../lib/manual-text/terms";
import { blockText } from "../../lib/page-layout/blocks";
import { wantsCodes, type Clue } from "./question";

export interface Passage {
  /** Its place among the page's blocks. */
  block: number;
  score: number;
  /** What each clue is worth here. */
  worths: number[];
}

const sum = (values: number[] = []): number => values.reduce((total, value) => total + value, 0);

/** How much a clue counts when it is not in the block itself. */
const NEARBY = { heading: 1, header: 0.7, neighbour: 0.5 };
/** Longer blocks hold more of any question by chance. */
const USUAL_BLOCK_LENGTH = 300;

const PHRASE_BONUS = 0.3;

type Claim = { clue: number; worth: number };

const NONE: Claim[] = [];

interface Match {
  worths: number[];
  /** The worth of words that follow each other here as they do in the question. */
  inOrder: number;
}

function matcher(clues: Clue[]): (tokens: Token[], codes?: string[]) => Match {
  const claims = new Map<string, Claim[]>();
  clues.forEach(({ terms }, clue) =>
    terms.forEach((worth, term) => claims.set(term, [...(claims.get(term) ?? []), { clue, worth }])),
  );
  const withClaimsOf = (known: Claim[], term: string): Claim[] => claims.get(term)?.concat(known) ?? known;
  return (tokens, codes = []) => {
    const worths = clues.map(() => 0);
    const pairs = clues.map(() => 0);
    let before: Claim[] = [];
    const note = (here: Claim[]): void => {
      for (const { clue, worth } of here) {
        worths[clue] = Math.max(worths[clue] ?? 0, worth);
        for (const last of before)
          if (last.clue === clue - 1) pairs[clue] = Math.max(pairs[clue] ?? 0, worth + last.worth);
      }
      before = here;
    };
    for (const { stem, concepts } of tokens) note(concepts.reduce(withClaimsOf, claims.get(stem) ?? NONE));
    note(codes.reduce(withClaimsOf, NONE));
    return { worths, inOrder: sum(pairs) };
  };
}

/** A page's blocks, best first, by how much of the question each holds together with its heading and neighbours. */
export function passagesOf({ blocks, language }: PageContent, clues: Clue[]): Passage[] {
  const match = matcher(clues);
  const withCodes = wantsCodes(clues);
  const texts = blocks.map(blockText);
  const matches = blocks.map((block, index) => {
    const text = texts[index] ?? "";
    const codes = withCodes ? codesOf(block).map(codeTerm) : [];
    return match(tokensOf(text, block.language ?? language), codes);
  });
  const own = matches.map(({ worths }) => worths);
  const headers = new Map<string, number[]>();
  let heading: number[] = [];
  return blocks
    .map((block, index): Passage => {
      if (block.kind === "heading") heading = own[index] ?? [];
      const names = block.kind === "row" ? block.header.join(" | ") : "";
      const header = headers.get(names) ?? match(tokensOf(names, language)).worths;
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
      const dilution = Math.max(1, (texts[index]?.length ?? 0) / USUAL_BLOCK_LENGTH) ** 0.2;
      // Among the blocks under a matching heading, the one that matches by itself comes first.
      return {
        block: index,
        worths,
        score: (sum(worths) * 0.9 + sum(own[index]) * 0.1 + (matches[index]?.inOrder ?? 0) * PHRASE_BONUS) / dilution,
      };
    })
    .sort((a, b) => b.score - a.score);
}
