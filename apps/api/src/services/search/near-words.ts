import { distance } from "fastest-levenshtein";
import { phrasesIn } from "../../lib/manual-text/glossary";
import type { TextLanguage } from "../../lib/manual-text/languages";
import type { Manual } from "./shelf";

const SHORTEST = 4;
const MOST_MATCHES = 8;

const sorted = (word: string): string => [...word].sort().join("");

/** One slip of the finger, or two in a long word. Two letters swapped are one slip. */
function isSlip(typed: string, known: string): boolean {
  if (Math.abs(typed.length - known.length) > 2 || known.length < SHORTEST) return false;
  const edits = distance(typed, known);
  return edits === 1 || (edits === 2 && (typed.length > 7 || sorted(typed) === sorted(known)));
}

const isWord = (stem: string): boolean => stem.length >= SHORTEST && !/\d/.test(stem);

/** Terms of the manuals, and concepts of the glossary, of which `stem` may be a misspelling. Its first letter is trusted. */
export function respellings(stem: string, language: TextLanguage, manuals: Manual[]): string[] {
  if (!isWord(stem)) return [];
  const first = stem.charAt(0);
  const words = new Set(
    manuals.flatMap(({ postings }) => postings.startingWith(first).filter((term) => isSlip(stem, term))),
  );
  const concepts = [...phrasesIn(language)]
    .filter(([known]) => known.startsWith(first) && isSlip(stem, known))
    .flatMap(([, phrases]) => phrases.filter(({ stems }) => stems.length === 1).map(({ concept }) => concept));
  return [...concepts, ...[...words].slice(0, MOST_MATCHES)];
}

/** Terms that start with the word, as "synchronisation" does with "synchron", or with a part number cut short. */
export function longerForms(stem: string, manuals: Manual[]): string[] {
  if (stem.length <= SHORTEST) return [];
  return [...new Set(manuals.flatMap(({ postings }) => postings.startingWith(stem)))].slice(0, MOST_MATCHES);
}
