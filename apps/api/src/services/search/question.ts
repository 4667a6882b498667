import { findFaultCodes, parseFaultCodes, type Language } from "@ledger/shared";
import { languageOf, TEXT_LANGUAGES, type TextLanguage } from "../../lib/manual-text/languages";
import type { Trait } from "../../lib/manual-text/page-traits";
import { codeTerm } from "../../lib/manual-text/postings";
import { stem } from "../../lib/manual-text/stem";
import { tokensOf, type Token } from "../../lib/manual-text/terms";
import { NOT } from "../../lib/manual-text/words";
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
}

const MAX_CLUES = 60;
const SURENESS = { stem: 1, concept: 1, foreignStem: 0.5, code: 3 };

const pagesWith = (manuals: Manual[], term: string): number =>
  manuals.reduce((sum, { postings }) => sum + postings.of(term).length / 2, 0);

function termsFor(token: Token): Map<string, number> {
  const terms = new Map(TEXT_LANGUAGES.map((language) => [stem(token.word, language), SURENESS.foreignStem]));
  for (const concept of token.concepts) terms.set(concept, SURENESS.concept);
  return terms.set(token.stem, SURENESS.stem);
}

function wantedTraits(concepts: Set<string>, tokens: Token[], hasCode: boolean): Trait[] {
  if (concepts.has("#part-number") || concepts.has("#spare")) return ["parts"];
  if (concepts.has("#interval")) return ["schedule"];
  return hasCode || tokens.some(({ word }) => word === NOT) ? ["troubleshooting"] : [];
}

export function understand(text: string, faultCode: string, reader: Language, manuals: Manual[]): Question {
  const language = languageOf(text, reader);
  const tokens = tokensOf(`${text}\n${faultCode}`, language);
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
    if (clues.size < MAX_CLUES) clues.set(key, { typed, isCode, terms, worth: terms.size ? Math.max(...terms.values()) : rarity(1) });
  };
  for (const { typed, normal } of codes) add(codeTerm(normal), typed, new Map([[codeTerm(normal), SURENESS.code]]), true);
  for (const token of tokens) add(token.stem, token.word, termsFor(token), false);

  const concepts = new Set(tokens.flatMap((token) => token.concepts));
  return { language, clues: [...clues.values()], concepts, wants: wantedTraits(concepts, tokens, codes.length > 0) };
}
