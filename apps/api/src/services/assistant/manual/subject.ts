import type { Language } from "@ledger/shared";
import { blockText, languageOf, tokensOf } from "../../search";
import type { ManualPage } from "./pages";

interface Notion {
  stem: string;
  /** The terms that say it, each with how surely: a broad synonym counts for less than the word itself. */
  terms: Map<string, number>;
  weight: number;
  /** It follows a "not". */
  isDenied: boolean;
}

/** What a question is about, word by word. */
export type Subject = Notion[];

const MAX_NOTIONS = 40;
/** A word that the glossary does not know is more likely chatter than the subject, the more so if no page has it. */
const WEIGHT = { marine: { present: 1, missing: 0.75 }, ordinary: { present: 0.6, missing: 0.3 } };
const OF_ANY_FAULT = ["#not-work", "#fault", "#problem"];
const SHARED_ROOT = 6;
const SYNONYM = 0.9;

/** Words that are rare on the pages at hand weigh most. Those that `ignore` picks say nothing of the subject. */
export function subjectOf(
  text: string,
  reader: Language,
  pages: ManualPage[],
  ignore: (word: string, terms: string[]) => boolean = () => false,
): Subject {
  const blocks = pages.flatMap((page) => page.blocks.map((block) => page.termsOf(blockText(block))));
  const rarity = (count: number): number => Math.log(2 + blocks.length / (count + 2));
  const vocabulary = [...new Set(blocks.flatMap((found) => [...found]))];
  const pageLanguages = [...new Set(pages.map(({ language }) => language))];
  const notions = new Map<string, Notion>();
  const tokens = tokensOf(text, languageOf(text, reader)).slice(0, MAX_NOTIONS);
  for (const [index, { word, stem, concepts }] of tokens.entries()) {
    if (ignore(word, [stem, ...concepts])) continue;
    const foreignStems = pageLanguages.flatMap((language) =>
      tokensOf(word, language)
        .slice(0, 1)
        .map((token) => token.stem),
    );
    // Stemmers leave "terminating" and "terminator" apart.
    const kin =
      stem.length < SHARED_ROOT
        ? []
        : vocabulary.filter(
            (term) =>
              term.startsWith(stem.slice(0, Math.max(SHARED_ROOT, stem.length - 1))) && term.length < stem.length + 4,
          );
    const counts = [...new Set([stem, ...foreignStems, ...kin, ...concepts])].map((term) => ({
      term,
      count: blocks.filter((found) => found.has(term)).length,
    }));
    const present = counts.filter(({ count }) => count);
    const rarest = rarity(present.length ? Math.min(...present.map(({ count }) => count)) : 0);
    const weight =
      rarest *
      WEIGHT[concepts.some((concept) => !OF_ANY_FAULT.includes(concept)) ? "marine" : "ordinary"][
        present.length ? "present" : "missing"
      ];
    const sureness = counts.map(({ term, count }): [string, number] => [
      term,
      term === stem ? 1 : SYNONYM * Math.min(1, rarity(count) / rarest) ** 0.5,
    ]);
    notions.set(stem, { stem, terms: new Map(sureness), weight, isDenied: tokens[index - 1]?.word === "not" });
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
    let best = 0;
    for (const [term, sureness] of terms) {
      for (const [found, worth] of fields) if (found.has(term)) best = Math.max(best, sureness * worth);
    }
    held += weight * best;
  }
  return total ? held / total : 0;
}

/** From 0 to 1: how much of a text is about the subject. "Motor" fits "motor" better than "Motor cover" does. */
export function focus(subject: Subject, text: string, { language }: ManualPage): number {
  const wanted = new Set(subject.flatMap(({ terms }) => [...terms.keys()]));
  const words = tokensOf(text, language).filter(({ word }) => /^\p{L}{3}/u.test(word));
  return (
    words.filter(({ stem, concepts }) => wanted.has(stem) || concepts.some((one) => wanted.has(one))).length /
    (words.length || 1)
  );
}

/** Whether a text denies the same thing as the subject: "won't start" is not "won't stop". `null` if either denies nothing. */
export function deniesTheSame(subject: Subject, text: string, { language }: ManualPage): boolean | null {
  const denied = subject.filter(({ isDenied }) => isDenied);
  const tokens = tokensOf(text, language);
  const alsoDenied = tokens.filter((_, index) => tokens[index - 1]?.word === "not");
  if (!denied.length || !alsoDenied.length) return null;
  return alsoDenied.some(({ stem, concepts }) =>
    denied.some(({ terms }) => [stem, ...concepts].some((term) => terms.has(term))),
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
