import { findFaultCodes, parseFaultCodes } from "@ledger/shared";
import { TEXT_LANGUAGES, VAGUE_WORDS, type TextLanguage } from "../../lib/manual-text/languages";
import { codeTerm } from "../../lib/manual-text/postings";
import { stem } from "../../lib/manual-text/stem";
import { tokensOf, type Token } from "../../lib/manual-text/terms";
import { namesOf, type Item } from "./named-items";
import { longerForms, otherNumberings, respellings } from "./near-words";
import { asksHowMuch, wantedTrait, type Wanted } from "./question-kind";
import type { Manual } from "./shelf";

/** One word or code of a question. */
export interface Clue {
  typed: string;
  /** A `name` is the maker or model of an item, which says which manual is meant more than which page. */
  kind: "word" | "vague" | "code" | "name";
  /** Terms that may stand for it, each with its worth: how sure the match is, times how rare the term is. */
  terms: Map<string, number>;
  /** The worth of its best term; for a word that no manual holds, that of a term on one page. */
  worth: number;
}

export interface Question {
  clues: Clue[];
  tokens: Token[];
  wants: Wanted | undefined;
}

export interface Asked {
  text: string;
  faultCode: string;
  language: TextLanguage;
}

const MAX_WORDS = 60;
const MAX_CODES = 10;
const SURENESS = { same: 1, concept: 1, respelt: 0.8, related: 0.5 };
const WEIGHT = { word: 1, code: 3, name: 0.3, piece: 0.3, vague: 0.3 };
/** In text that is not a fault-code field, `L100` or `M8` is more likely a model or a bolt. */
const SURELY_A_CODE = /^(?![a-df-z][a-z]{0,2}\d{1,3}$)/;

export const wantsCodes = (clues: Clue[]): boolean =>
  clues.some(({ terms }) => [...terms.keys()].some((term) => term.startsWith(codeTerm(""))));

const isHeld = (manuals: Manual[], term: string): boolean => manuals.some(({ postings }) => postings.of(term).length);

/** BM25's inverse document frequency, among the pages in the language that each manual is read in. */
function rarityIn(manuals: Manual[]): (term?: string) => number {
  const counted = ({ postings, language }: Manual, place: number): boolean =>
    !language || postings.pages[place]?.language === language;
  const total = manuals.reduce(
    (sum, manual) => sum + manual.postings.pages.filter((_, place) => counted(manual, place)).length,
    0,
  );
  const allPages = manuals.reduce((sum, { postings }) => sum + postings.pages.length, 0);
  return (term = "") => {
    let [pages, anyLanguage] = [0, 0];
    for (const manual of manuals) {
      const list = manual.postings.of(term);
      anyLanguage += list.length / 2;
      for (let index = 0; index < list.length; index += 2) if (counted(manual, list[index] ?? 0)) pages += 1;
    }
    pages = Math.max(pages, anyLanguage / (allPages / total));
    return Math.log(1 + (total - pages + 0.5) / (Math.max(pages, 1) + 0.5));
  };
}

function termsFor(
  token: Token,
  beside: (Token | undefined)[],
  language: TextLanguage,
  manuals: Manual[],
): Map<string, number> {
  const terms = new Map<string, number>();
  const add = (more: string[], sureness: number): void => more.forEach((term) => terms.set(term, sureness));
  // "sea cock" may be printed "seacock", and "4471 02" as one part number.
  const [before, after] = beside.map((other) => other?.word ?? " ");
  add([stem(before + token.word, language), stem(token.word + after, language)], SURENESS.related);
  add(
    [...TEXT_LANGUAGES.map((other) => stem(token.word, other)), ...longerForms(token.stem, manuals)],
    SURENESS.related,
  );
  if (!token.concepts.length && !isHeld(manuals, token.stem))
    add(respellings(token.stem, language, manuals), SURENESS.respelt);
  add(otherNumberings(token.word, manuals), SURENESS.respelt);
  add(token.concepts, SURENESS.concept);
  return terms.set(token.stem, SURENESS.same);
}

export function understand({ text, faultCode, language }: Asked, manuals: Manual[], items: Item[]): Question {
  const tokens = tokensOf(`${faultCode}\n${text}`, language).slice(0, MAX_WORDS);
  const names = new Set(items.flatMap(namesOf));
  const rarity = rarityIn(manuals);
  const clues = new Map<string, Clue>();

  function add(key: string, typed: string, kind: Clue["kind"], weight: number, sureness: Map<string, number>): void {
    const held = [...sureness].filter(([term]) => isHeld(manuals, term));
    const terms = new Map(held.map(([term, sure]) => [term, weight * sure * rarity(term)]));
    const worth = terms.size ? Math.max(...terms.values()) : weight * rarity();
    if (worth > (clues.get(key)?.worth ?? 0)) clues.set(key, { typed, kind, terms, worth });
  }

  const inText = findFaultCodes(text).filter(({ normal }) => SURELY_A_CODE.test(normal) && !names.has(normal));
  // A named alarm, such as "Low oil", is searched by its words.
  const codes = [...parseFaultCodes(faultCode), ...inText].filter(
    ({ normal }) => /\d/.test(normal) || normal.length <= 3,
  );
  for (const { typed, normal } of codes.slice(0, MAX_CODES)) {
    add(codeTerm(normal), typed, "code", WEIGHT.code, new Map([[codeTerm(normal), 1]]));
    // Kept apart from the code itself, so that a near miss is never reported as a match.
    const kin = otherNumberings(normal, manuals).map((term): [string, number] => [term, SURENESS.related]);
    if (kin.some(([term]) => isHeld(manuals, term))) add(`~${normal}`, "", "word", WEIGHT.word, new Map(kin));
  }

  tokens.forEach((token, index) => {
    const whole = tokens.find(
      (other) => other.word !== token.word && other.start <= token.start && other.end >= token.end,
    );
    const isName = [token, whole].some((other) => other && names.has(other.word) && !other.concepts.length);
    const isVague = VAGUE_WORDS.has(token.word) && !token.concepts.length;
    const weight =
      (isName ? WEIGHT.name : isVague ? WEIGHT.vague : WEIGHT.word) *
      (whole && /\d/.test(whole.word) ? WEIGHT.piece : 1);
    add(
      token.stem,
      token.word,
      isName ? "name" : isVague ? "vague" : "word",
      weight,
      termsFor(token, [tokens[index - 1], tokens[index + 1]], language, manuals),
    );
  });
  if (asksHowMuch(text) && isHeld(manuals, "#capacity"))
    add("#capacity", "", "word", SURENESS.related, new Map([["#capacity", 1]]));

  return { clues: [...clues.values()], tokens, wants: wantedTrait(text, tokens, faultCode !== "" || codes.length > 0) };
}
