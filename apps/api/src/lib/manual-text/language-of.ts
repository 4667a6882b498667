import { LANGUAGES } from "@ledger/shared";
import { blockText, type Block } from "../page-layout/blocks";
import { GLOSSARY } from "./glossary";
import { fold, NEGATIONS, STOP_WORDS, TEXT_LANGUAGES, type TextLanguage } from "./languages";

let speakers: Map<string, Set<TextLanguage>> | undefined;

/** Who uses each word. Tables and short questions have few small words, so the glossary's count too. */
function wordSpeakers(): Map<string, Set<TextLanguage>> {
  const found = new Map<string, Set<TextLanguage>>();
  const add = (word: string, language: TextLanguage): void =>
    void found.set(word, (found.get(word) ?? new Set<TextLanguage>()).add(language));
  for (const language of TEXT_LANGUAGES) {
    for (const word of [...STOP_WORDS[language], ...NEGATIONS[language]]) if (word.length > 1) add(word, language);
  }
  LANGUAGES.forEach((language, column) => {
    const words = GLOSSARY.flatMap((entry) => entry[column] ?? []).flatMap((phrase) => fold(phrase).split(" "));
    for (const word of words) if (word.length > 3) add(word, language);
  });
  return found;
}

type Tally = Record<TextLanguage, number>;

const emptyTally = (): Tally => ({ en: 0, es: 0, it: 0, fr: 0, de: 0, pt: 0, other: 0 });

function tallyOf(text: string): Tally {
  speakers ??= wordSpeakers();
  const tally = emptyTally();
  for (const word of fold(text).split(/[^a-z]+/)) speakers.get(word)?.forEach((language) => (tally[language] += 1));
  return tally;
}

const winner = (tally: Tally, expected: TextLanguage, margin: number): TextLanguage =>
  TEXT_LANGUAGES.reduce(
    (best, other) => (tally[other] > tally[best] && tally[other] >= tally[expected] + margin ? other : best),
    expected,
  );

/** The language of `text`. It stays `expected` unless another has `margin` more known words there. */
export const languageOf = (text: string, expected: TextLanguage, margin = 2): TextLanguage =>
  winner(tallyOf(text), expected, margin);

/** A page's language, and its blocks with those in another language marked. `expected` is that of the page before. */
export function withLanguages(blocks: Block[], expected: TextLanguage): { language: TextLanguage; blocks: Block[] } {
  const tallied = blocks.map((block) => ({ block, tally: tallyOf(blockText(block)) }));
  const total = emptyTally();
  for (const { tally } of tallied) for (const language of TEXT_LANGUAGES) total[language] += tally[language];
  const language = winner(total, expected, 2);
  return {
    language,
    blocks: tallied.map(({ block, tally }) => {
      const own = winner(tally, language, 3);
      return own === language ? block : { ...block, language: own };
    }),
  };
}
