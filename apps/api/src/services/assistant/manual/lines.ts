import { blockText, type Block } from "../../search";
import { headingAbove, sentencesOf, type ManualPage } from "./pages";
import { coverage, type Subject } from "./subject";

/** A table row or a sentence: the least that can hold an answer. */
export interface Line {
  page: ManualPage;
  block: Block;
  text: string;
  /** The names of a row's columns. */
  header: string;
  /** The rest of its paragraph, and the block before. */
  near: string;
  heading: string;
}

const SHORT_BLOCK = 120;

export function linesOf(page: ManualPage): Line[] {
  return page.blocks.flatMap((block, index) => {
    const whole = blockText(block);
    const before = page.blocks[index - 1];
    const lead =
      before && !(before.kind === "row" && block.kind === "row" && before.cells.filter(Boolean).length > 1)
        ? blockText(before)
        : "";
    const common = { page, block, heading: headingAbove(page.blocks, index) };
    if (block.kind === "row") return { ...common, text: whole, header: block.header.join(" | "), near: lead };
    const sentences = whole.length < SHORT_BLOCK ? [whole] : sentencesOf(whole);
    return sentences.map((text) => ({ ...common, text, header: "", near: `${lead}\n${whole}` }));
  });
}

/** From 0 to 1: how much of the subject a line holds, with what stands around it. */
export function lineFit({ page: { termsOf }, text, header, near, heading }: Line, subject: Subject): number {
  return coverage(subject, [termsOf(text), 1], [termsOf(header), 0.9], [termsOf(heading), 0.75], [termsOf(near), 0.6]);
}

/** Puts the search's own judgement of a page beside the fit of a line on it. */
export const withStanding = (fit: number, { standing }: ManualPage): number => fit * (0.6 + 0.4 * standing);

/** The best of some scored things, then those nearly as good. */
export function leaders<Scored extends { score: number }>(scored: Scored[], share: number): Scored[] {
  const ranked = scored.toSorted((a, b) => b.score - a.score);
  return ranked.filter(({ score }) => score >= (ranked[0]?.score ?? 0) * share);
}

export function firstOfEach<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] {
  const keys = items.map(keyOf);
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}
