import { findFaultCodes, parseFaultCodes, type Language } from "@ledger/shared";
import { MEASURE_CONCEPTS, SYMPTOM_CONCEPTS } from "../../lib/manual-text/glossary";
import { languageOf } from "../../lib/manual-text/language-of";
import { TEXT_LANGUAGES, type TextLanguage } from "../../lib/manual-text/languages";
import type { Trait } from "../../lib/manual-text/page-traits";
import { codeTerm } from "../../lib/manual-text/postings";
import { stem } from "../../lib/manual-text/stem";
import { tokensOf, type Token } from "../../lib/manual-text/terms";
import { NOT } from "../../lib/manual-text/words";
import { longerForms, respellings } from "./near-words";
import type { Manual } from "./shelf";

/** One word or code of a question. */
export interface Clue {
  typed: string;
  isCode: boolean;
  /** Terms that may stand for it, each with its worth: how sure the match is, times how rare the term is. */
  terms: Map<string, number>;
  /** The worth of its best term; for a word that no manual holds, that of a term on one page. */
  worth: number;
}

export interface Question {
  language: TextLanguage;
  clues: Clue[];
  /** The kinds of page that answer such a question. */
  wants: Trait[];
  concepts: Set<string>;
  stems: Set<string>;
}

const MAX_CLUES = 60;
const SURENESS = { stem: 1, concept: 1, related: 0.5, respelt: 0.8, code: 3 };

const pagesWith = (manuals: Manual[], term: string): number =>
  manuals.reduce((sum, { postings }) => sum + postings.of(term).length / 2, 0);

function termsFor(tokens: Token[], index: number, language: TextLanguage, manuals: Manual[]): Map<string, number> {
  const terms = new Map<string, number>();
  const token = tokens[index];
  if (!token) return terms;
  const add = (more: string[], sureness: number): void => more.forEach((term) => terms.set(term, sureness));
  add(
    [...TEXT_LANGUAGES.map((other) => stem(token.word, other)), ...longerForms(token.stem, manuals)],
    SURENESS.related,
  );
  if (!token.concepts.length && !pagesWith(manuals, token.stem))
    add(respellings(token.stem, language, manuals), SURENESS.respelt);
  // "sea cock" may be printed "seacock", and "4471 02" as one part number.
  const joined = [`${tokens[index - 1]?.word ?? " "}${token.word}`, `${token.word}${tokens[index + 1]?.word ?? " "}`];
  add(
    joined.map((word) => stem(word, language)),
    SURENESS.related,
  );
  add(token.concepts, SURENESS.concept);
  return terms.set(token.stem, SURENESS.stem);
}

function wantedTraits(concepts: Set<string>, tokens: Token[], hasCode: boolean): Trait[] {
  const asksOf = (kind: Set<string>): boolean => [...concepts].some((concept) => kind.has(concept));
  if (concepts.has("#part-number") || concepts.has("#spare")) return ["parts"];
  if (hasCode || asksOf(SYMPTOM_CONCEPTS) || concepts.has("#fault") || tokens.some(({ word }) => word === NOT))
    return ["troubleshooting"];
  if (concepts.has("#interval")) return ["schedule"];
  return asksOf(MEASURE_CONCEPTS) ? ["specifications"] : [];
}

export function understand(text: string, faultCode: string, reader: Language, manuals: Manual[]): Question {
  const language = languageOf(text, reader);
  const tokens = tokensOf(`${faultCode}\n${text}`, language).slice(0, MAX_CLUES);
  const codes = [...parseFaultCodes(faultCode), ...findFaultCodes(text)];
  const pageCount = manuals.reduce((sum, { postings }) => sum + postings.pages.length, 0);
  const rarity = (pages: number): number => Math.log(1 + (pageCount - pages + 0.5) / (pages + 0.5));

  const clues = new Map<string, Clue>();
  const add = (key: string, typed: string, sureness: Map<string, number>, isCode: boolean): void => {
    const terms = new Map<string, number>();
    for (const [term, sure] of sureness) {
      const pages = pagesWith(manuals, term);
      if (pages) terms.set(term, sure * rarity(pages));
    }
    if (clues.size < MAX_CLUES)
      clues.set(key, { typed, isCode, terms, worth: terms.size ? Math.max(...terms.values()) : rarity(1) });
  };
  for (const { typed, normal } of codes)
    add(codeTerm(normal), typed, new Map([[codeTerm(normal), SURENESS.code]]), true);
  tokens.forEach((token, index) => add(token.stem, token.word, termsFor(tokens, index, language, manuals), false));

  const concepts = new Set(tokens.flatMap((token) => token.concepts));
  return {
    language,
    clues: [...clues.values()],
    concepts,
    stems: new Set(tokens.map((token) => token.stem)),
    wants: wantedTraits(concepts, tokens, codes.length > 0),
  };
}
