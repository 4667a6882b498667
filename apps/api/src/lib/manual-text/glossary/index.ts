import { LANGUAGES, type Language } from "@ledger/shared";
import type { TextLanguage } from "../languages";
import { stem } from "../stem";
import { CHAIN, wordsIn } from "../words";
import { ACTIONS } from "./actions";
import { DOMESTIC } from "./domestic";
import { ELECTRICS } from "./electrics";
import { MACHINERY } from "./machinery";
import { MEASURES } from "./measures";
import { SUBJECTS } from "./subjects";
import { SYMPTOMS } from "./symptoms";

export interface Phrase {
  stems: string[];
  concept: string;
}

/** A line is one concept: its words in each of the app's languages, in their order, parted by `|`. */
const entries = (lines: string): string[][][] =>
  lines
    .trim()
    .split("\n")
    .map((line) => line.split("|").map((words) => words.split(",").map((word) => word.trim())));

/** A concept is named for its first English word: `#fuel-filter`. */
const conceptOf = (entry: string[][]): string => `#${entry[0]?.[0]?.replaceAll(" ", "-")}`;

export const GLOSSARY = [SUBJECTS, SYMPTOMS, MEASURES, ACTIONS, MACHINERY, ELECTRICS, DOMESTIC].flatMap(entries);
export const SYMPTOM_CONCEPTS = new Set(entries(SYMPTOMS).map(conceptOf));
export const MEASURE_CONCEPTS = new Set(entries(MEASURES).map(conceptOf));

function phrasesOf(language: Language): Map<string, Phrase[]> {
  const byFirstStem = new Map<string, Phrase[]>();
  for (const entry of GLOSSARY) {
    const concept = conceptOf(entry);
    for (const phrase of entry[LANGUAGES.indexOf(language)] ?? []) {
      const stems = (phrase.match(CHAIN) ?? [])
        .flatMap((chain) => wordsIn(chain, language))
        .map(({ word }) => stem(word, language));
      const known = byFirstStem.get(stems[0] ?? "") ?? [];
      const isRepeat = known.some((other) => other.concept === concept && other.stems.join() === stems.join());
      if (stems[0] && !isRepeat) byFirstStem.set(stems[0], [...known, { stems, concept }]);
    }
  }
  return byFirstStem;
}

const compiled = new Map<Language, Map<string, Phrase[]>>();

/** The glossary's phrases by their first stem. Text in a language that it lacks is tried as English. */
export function phrasesIn(textLanguage: TextLanguage): Map<string, Phrase[]> {
  const language = textLanguage === "other" ? "en" : textLanguage;
  const phrases = compiled.get(language) ?? phrasesOf(language);
  compiled.set(language, phrases);
  return phrases;
}
