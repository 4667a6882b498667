import type { Language } from "@ledger/shared";
import { blockText, languageOf, tokensOf } from "../../search";
import type { ManualPage } from "./pages";

interface Notion {
  /** Any of these says it. */
  terms: string[];
  weight: number;
}

/** What a question is about, word by word. */
export type Subject = Notion[];

const MAX_NOTIONS = 40;
/** A word that neither the glossary nor the pages know is more likely chatter than a missing subject. */
const STRANGE_WORD = 0.35;

/** Words that are rare on the pages at hand weigh most. Those that `ignore` picks say nothing of the subject. */
export function subjectOf(
  text: string,
  reader: Language,
  pages: ManualPage[],
  ignore: (word: string, terms: string[]) => boolean = () => false,
): Subject {
  const blocks = pages.flatMap((page) => page.blocks.map((block) => page.termsOf(blockText(block))));
  const rarity = (count: number): number => Math.log(2 + blocks.length / (count + 2));
  const pageLanguages = [...new Set(pages.map(({ language }) => language))];
  const notions = new Map<string, Notion>();
  for (const { word, stem, concepts } of tokensOf(text, languageOf(text, reader)).slice(0, MAX_NOTIONS)) {
    if (ignore(word, [stem, ...concepts])) continue;
    const foreignStems = pageLanguages.flatMap((language) =>
      tokensOf(word, language)
        .slice(0, 1)
        .map((token) => token.stem),
    );
    const terms = [...new Set([stem, ...foreignStems, ...concepts])];
    const count = blocks.filter((found) => terms.some((term) => found.has(term))).length;
    notions.set(stem, { terms, weight: rarity(count) * (count || concepts.length ? 1 : STRANGE_WORD) });
  }
  return [...notions.values()];
}

/** Terms, and how much it counts to find a word among them. */
export type Field = [terms: Set<string>, worth: number];

/** From 0 to 1: how much of the subject the fields hold. */
export function coverage(subject: Subject, ...fields: Field[]): number {
  let [held, total] = [0, 0];
  for (const { terms, weight } of subject) {
    total += weight;
    held +=
      weight * Math.max(0, ...fields.map(([found, worth]) => (terms.some((term) => found.has(term)) ? worth : 0)));
  }
  return total ? held / total : 0;
}

/** From 0 to 1: how much of a text is about the subject. "Motor" fits "motor" better than "Motor cover" does. */
export function focus(subject: Subject, text: string, { language }: ManualPage): number {
  const wanted = new Set(subject.flatMap(({ terms }) => terms));
  const words = tokensOf(text, language).filter(({ word }) => /^\p{L}{3}/u.test(word));
  return (
    words.filter(({ stem, concepts }) => wanted.has(stem) || concepts.some((one) => wanted.has(one))).length /
    (words.length || 1)
  );
}

/** From 0 to 1: how much of the shorter of two texts the other also says, in any two languages. */
export function likeness(one: string, other: string, reader: Language): number {
  const wordsOf = (text: string): string[][] =>
    tokensOf(text, languageOf(text, reader, 1)).map(({ stem, concepts }) => [stem, ...concepts]);
  const [shorter = [], longer = []] = [wordsOf(one), wordsOf(other)].sort((a, b) => a.length - b.length);
  const said = new Set(longer.flat());
  return shorter.filter((terms) => terms.some((term) => said.has(term))).length / (shorter.length || 1);
}
