import { LANGUAGES } from "@ledger/shared";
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

/** The language of `text`. It stays `expected` unless another has `margin` more known words there. */
export function languageOf(text: string, expected: TextLanguage, margin = 2): TextLanguage {
  speakers ??= wordSpeakers();
  const tally = new Map<TextLanguage, number>([[expected, margin - 0.5]]);
  for (const word of fold(text).split(/[^a-z]+/)) {
    for (const language of speakers.get(word) ?? []) tally.set(language, (tally.get(language) ?? 0) + 1);
  }
  return [...tally].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0];
}
