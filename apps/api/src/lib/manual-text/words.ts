import { fold, NEGATIONS, STOP_WORDS, type TextLanguage } from "./languages";

export interface TextWord {
  /** Folded. Every negation is `not`, and a number or part number has lost its separators. */
  word: string;
  start: number;
  end: number;
}

export const NOT = "not";

/** A word, or several that hyphens or a number's separators hold together. */
export const CHAIN =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:(?:-|(?<=\d)[.,/](?=\d)|(?<=[nN])['’](?=[tT]\b))[\p{L}\p{M}\p{N}]+)*/gu;
const PIECE = /\d+(?:[.,]\d+)?|[\p{L}\p{M}]+/gu;
/** Printed with a hyphen or without: "anti-freeze", "re-start". */
const PREFIXED = /^(?:anti|auto|bio|de|multi|non|over|pre|re|semi|sub|under)-\p{L}+$/iu;
const MAX_WORD_LENGTH = 48;

/** The words in a chain that carry meaning. `TW-4471-02` gives itself as `tw447102`, then its pieces. */
export function wordsIn(chain: string, language: TextLanguage): TextWord[] {
  const whole = { word: fold(chain).replace(/[-.,/'’]/g, ""), start: 0, end: chain.length };
  const pieces = /[\d-]/.test(chain)
    ? [...chain.matchAll(PIECE)].map(({ 0: piece, index }) => ({
        word: fold(piece).replace(",", "."),
        start: index,
        end: index + piece.length,
      }))
    : [whole];
  const isOneWord = pieces.length > 1 && (/\d/.test(chain) || PREFIXED.test(chain));
  return (isOneWord ? [whole, ...pieces] : pieces)
    .filter(({ word }) => !STOP_WORDS[language].has(word) && word.length <= MAX_WORD_LENGTH)
    .map((found) => (NEGATIONS[language].has(found.word) ? { ...found, word: NOT } : found));
}
