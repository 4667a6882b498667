import { blockText, type Block } from "../../search";
import { sentencesOf, type ManualPage } from "./pages";
import { coverage, type Subject } from "./subject";

/** A table row or a sentence: the least that can hold an answer. */
export interface Line {
  page: ManualPage;
  block: Block;
  /** The block's place on its page. */
  index: number;
  text: string;
  /** The names of a row's columns, if known. */
  names: string[];
  /** Those, and what the rows around it stand under. */
  header: string;
  /** The rest of its paragraph, and the block before. */
  near: string;
  heading: string;
}

const SHORT_BLOCK = 120;

export function linesOf(page: ManualPage): Line[] {
  let [heading, aboveTable] = ["", ""];
  let [columns, subheading]: [string[], string] = [[], ""];
  return page.blocks.flatMap((block, index) => {
    const whole = blockText(block);
    const before = page.blocks[index - 1];
    const lead = before ? blockText(before) : "";
    const common = { page, block, index, heading };
    if (block.kind === "heading") heading = whole;
    if (block.kind === "row") {
      if (before?.kind !== "row") [columns, subheading, aboveTable] = [[], "", lead];
      const names = block.header.length ? block.header : columns.length === block.cells.length ? columns : [];
      const line = {
        ...common,
        text: whole,
        names,
        header: [...names, subheading].filter(Boolean).join(" | "),
        near: aboveTable,
      };
      // A row with no figure in it names the columns, or the rows that follow.
      if (!/(?<![\p{L}\d(])\d/u.test(whole)) {
        if (block.cells.filter(Boolean).length === 1) subheading = whole;
        else if (before?.kind !== "row") columns = block.cells;
      }
      return line;
    }
    const sentences = whole.length < SHORT_BLOCK ? [whole] : sentencesOf(whole);
    return sentences.map((text) => ({ ...common, text, names: [], header: "", near: `${lead}\n${whole}` }));
  });
}

/** From 0 to 1: how much of the subject a line holds, with what stands around it. `onPage` is the worth of the rest. */
export function lineFit({ page, text, header, near, heading }: Line, subject: Subject, onPage = 0): number {
  const { termsOf, allTerms } = page;
  return coverage(
    subject,
    [termsOf(text), 1],
    [termsOf(header), 0.9],
    [termsOf(heading), 0.75],
    [termsOf(near), 0.6],
    [allTerms, onPage],
  );
}

/** Puts the search's own judgement of a page beside the fit of a line on it. */
export const withStanding = (fit: number, { standing }: ManualPage): number => fit * (0.45 + 0.55 * standing);

/** The best of some scored things, then those nearly as good. */
export function leaders<Scored extends { score: number }>(scored: Scored[], share: number): Scored[] {
  const ranked = scored.toSorted((a, b) => b.score - a.score);
  return ranked.filter(({ score }) => score >= (ranked[0]?.score ?? 0) * share);
}

export function firstOfEach<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] {
  const seen = new Set<unknown>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}
