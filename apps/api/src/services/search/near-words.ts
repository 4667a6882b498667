import { normalizeFaultCode } from "@ledger/shared";
import { distance } from "fastest-levenshtein";
import { phrasesIn } from "../../lib/manual-text/glossary";
import type { TextLanguage } from "../../lib/manual-text/languages";
import { codeTerm } from "../../lib/manual-text/postings";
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

/** What a number or code may also be printed as: 13 as 013, `1000c` as 0x0001000C, SPN 110 with any FMI. */
export function otherNumberings(word: string, manuals: Manual[]): string[] {
  if (/^\d{1,3}$/.test(word)) return [1, 2, 3].map((width) => String(Number(word)).padStart(width, "0"));
  if (/^\d[\da-f]{3,}$/.test(word)) return [codeTerm(normalizeFaultCode(word))];
  if (!/^(?:spn|p?[ps]id)\d/.test(word)) return [];
  const family = codeTerm(word.replace(/ fmi\d+$/, ""));
  return [family, ...manuals.flatMap(({ postings }) => postings.startingWith(`${family} `))];
}
