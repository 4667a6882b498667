import { phrasesIn, type Phrase } from "./glossary";
import type { TextLanguage } from "./languages";
import { stem } from "./stem";
import { CHAIN, wordsIn, type TextWord } from "./words";

export interface Token extends TextWord {
  stem: string;
  /** Glossary concepts that it stands for, alone or in a phrase: `#fuel` and `#fuel-filter`. */
  concepts: string[];
}

const SHORTEST_PART = 4;
/** German compounds are also made of these, which would be found by chance in the middle of a word. */
const SHORT_PARTS = /^(?:ol|see|gas|bug)/;
const BORROWED_VERB = /ier(?:t|en)$/;

type Part = TextWord & { stem: string; phrases: Phrase[] };

const MAX_REMEMBERED = 10_000;
const remembered = new Map<TextLanguage, Map<string, Part[]>>();

/** The glossary words that a German compound is made of, longest first. */
function compoundParts(word: string): string[] {
  const known = phrasesIn("de");
  const parts: string[] = [];
  for (let start = 0; start < word.length - 1; start++) {
    const shortest = Math.min(SHORT_PARTS.exec(start ? "" : word)?.[0].length ?? Infinity, SHORTEST_PART);
    for (let end = start ? word.length : stem(word, "de").length - 3; end - start >= shortest; end--) {
      const part = stem(word.slice(start, end), "de");
      if (!known.get(part)?.some(({ stems }) => stems.length === 1)) continue;
      parts.push(part);
      start += part.length - 1;
      break;
    }
  }
  if (word.endsWith("ol") && parts.length) parts.push("ol");
  // One known word with a few letters about it is an inflection, or chance.
  return parts.length > 1 || stem(word, "de").length - parts.join("").length >= SHORTEST_PART ? parts : [];
}

function partsOf(chain: string, language: TextLanguage): Part[] {
  return wordsIn(chain, language).flatMap(({ word, start, end }) => {
    const compound = language === "de" && word.length > 6 && !BORROWED_VERB.test(word) ? compoundParts(word) : [];
    const stems = [...new Set([stem(word, language), ...compound])];
    return stems.map((part) => ({ word, start, end, stem: part, phrases: phrasesIn(language).get(part) ?? [] }));
  });
}

/** The words of a text with their stems and concepts. A compound gives a token for itself and for each part. */
export function tokensOf(text: string, language: TextLanguage): Token[] {
  const known = remembered.get(language) ?? new Map<string, Part[]>();
  remembered.set(language, known);
  if (known.size > MAX_REMEMBERED) known.clear();

  const tokens: Token[] = [];
  const openings: Phrase[][] = [];
  let at = 0;
  for (const chain of text.match(CHAIN) ?? []) {
    at = text.indexOf(chain, at);
    let parts = known.get(chain);
    if (!parts) known.set(chain, (parts = partsOf(chain, language)));
    for (const part of parts) {
      tokens.push({ word: part.word, start: at + part.start, end: at + part.end, stem: part.stem, concepts: [] });
      openings.push(part.phrases);
    }
    at += chain.length;
  }
  openings.forEach((phrases, index) => {
    for (const { stems, concept } of phrases) {
      let length = 1;
      while (length < stems.length && tokens[index + length]?.stem === stems[length]) length += 1;
      if (length < stems.length) continue;
      for (const { concepts } of tokens.slice(index, index + length))
        if (!concepts.includes(concept)) concepts.push(concept);
    }
  });
  return tokens;
}

/** Stems and concepts. Texts in two languages, or in lay and in makers' words, share their concepts. */
export const terms = (text: string, language: TextLanguage): string[] =>
  tokensOf(text, language).flatMap((token) => [token.stem, ...token.concepts]);
