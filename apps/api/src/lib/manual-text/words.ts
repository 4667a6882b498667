import { fold, NEGATIONS, STOP_WORDS, type TextLanguage } from "./languages";

export interface TextWord {
  /** Folded. Every negation is `not`, and a number or part number has lost its separators. */
  word: string;
  start: number;
  end: number;
}

export const NOT = "not";

const CHAIN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:(?:-|(?<=\d)[.,/](?=\d)|(?<=[nN])['’](?=[tT]\b))[\p{L}\p{M}\p{N}]+)*/gu;
const PIECE = /\d+(?:[.,]\d+)?|[\p{L}\p{M}]+/gu;
/** Printed with a hyphen or without: "anti-freeze", "re-start". */
const PREFIXED = /^(?:anti|auto|bio|de|multi|non|over|pre|re|semi|sub|under)-\p{L}+$/iu;
const MAX_WORD_LENGTH = 48;

/** The words that carry meaning. `TW-4471-02` gives itself as `tw447102`, then its pieces. */
export function wordsOf(text: string, language: TextLanguage): TextWord[] {
  const words: TextWord[] = [];
  const add = (word: string, start: number, length: number): void => {
    if (STOP_WORDS[language].has(word) || word.length > MAX_WORD_LENGTH) return;
    words.push({ word: NEGATIONS[language].has(word) ? NOT : word, start, end: start + length });
  };
  for (const { 0: chain, index } of text.matchAll(CHAIN)) {
    if (!/[\d-]/.test(chain)) {
      add(fold(chain).replace(/['’]/, ""), index, chain.length);
      continue;
    }
    const pieces = [...chain.matchAll(PIECE)];
    if (pieces.length > 1 && (/\d/.test(chain) || PREFIXED.test(chain)))
      add(fold(chain).replace(/[-.,/]/g, ""), index, chain.length);
    for (const piece of pieces) add(fold(piece[0]).replace(",", "."), index + piece.index, piece[0].length);
  }
  return words;
}
