import { LRUCache } from "lru-cache";
import { phrasesIn } from "./glossary";
import type { TextLanguage } from "./languages";
import { stem } from "./stem";
import { wordsOf, type TextWord } from "./words";

export interface Token extends TextWord {
  stem: string;
  /** Glossary concepts that it stands for, alone or in a phrase: `#fuel` and `#fuel-filter`. */
  concepts: string[];
}

const SHORTEST_PART = 4;
/** German compounds are also made of these, which would be found by chance in the middle of a word. */
const SHORT_PARTS = /^(?:ol|see|gas|bug|not)/;

const remembered = new LRUCache<string, string[]>({ max: 50_000 });

/** The glossary words that a German compound is made of, longest first. */
function compoundParts(word: string): string[] {
  const known = phrasesIn("de");
  const parts: string[] = [];
  for (let start = 0; start < word.length - 1; start++) {
    const shortest = Math.min(SHORT_PARTS.exec(start ? "" : word)?.[0].length ?? Infinity, SHORTEST_PART);
    for (let end = word.length - (start ? 0 : 3); end - start >= shortest; end--) {
      const part = stem(word.slice(start, end), "de");
      if (!known.get(part)?.some(({ stems }) => stems.length === 1)) continue;
      parts.push(part);
      start += part.length - 1;
      break;
    }
  }
  return parts;
}

function stemsOf(word: string, language: TextLanguage): string[] {
  if (word.length < 4 || /\d/.test(word)) return [word];
  const key = language + word;
  const known = remembered.get(key);
  if (known) return known;
  const stems = [...new Set([stem(word, language), ...(language === "de" && word.length > 6 ? compoundParts(word) : [])])];
  remembered.set(key, stems);
  return stems;
}

/** The words of a text with their stems and concepts. A compound gives a token for itself and for each part. */
export function tokensOf(text: string, language: TextLanguage): Token[] {
  const tokens: Token[] = [];
  for (const { word, start, end } of wordsOf(text, language)) {
    for (const part of stemsOf(word, language)) tokens.push({ word, start, end, stem: part, concepts: [] });
  }
  const phrases = phrasesIn(language);
  tokens.forEach((token, index) => {
    for (const { stems, concept } of phrases.get(token.stem) ?? []) {
      if (!stems.every((wanted, offset) => tokens[index + offset]?.stem === wanted)) continue;
      for (const { concepts } of tokens.slice(index, index + stems.length))
        if (!concepts.includes(concept)) concepts.push(concept);
    }
  });
  return tokens;
}

/** Stems and concepts. Texts in two languages, or in lay and in makers' words, share their concepts. */
export const terms = (text: string, language: TextLanguage): string[] =>
  tokensOf(text, language).flatMap((token) => [token.stem, ...token.concepts]);
