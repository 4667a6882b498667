import { createInstance, type i18n } from "i18next";
import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { pt } from "./pt";

export const LANGUAGES = ["en", "es", "it", "fr", "de", "pt"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in its own words, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  it: "Italiano",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
};

/** The words that server and app both print. */
export const sharedWords = { en, es, it, fr, de, pt };

/** The dotted keys of a tree of words, with plural forms folded into their stem. */
export type KeysOf<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${"one" | "other"}`
      ? Stem
      : Key
    : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & string];

export type WordKey = KeysOf<typeof en>;
export type WordValues = Record<string, string | number>;
export type Translate<Key extends string = WordKey> = (key: Key, values?: WordValues) => string;

/** `pt-BR` is Portuguese; a language that we do not have is English. */
export function toLanguage(tag: string | null | undefined): Language {
  const base = tag?.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language === base) ?? "en";
}

/** Its words come out as plain text: whoever puts them into HTML escapes them there. */
export function createDictionary(wordsIn: (language: Language) => object): i18n {
  const dictionary = createInstance();
  void dictionary.init({
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: wordsIn(language) }])),
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return dictionary;
}

export function translateWith<Key extends string>(dictionary: i18n, language: Language): Translate<Key> {
  return (key, values) => {
    const count = typeof values?.count === "number" ? values.count : undefined;
    // Some of the languages have a `many` form for millions, which reads the same as `other` here.
    return dictionary.t([key, `${key}_other`], { lng: language, replace: values, count });
  };
}

const sharedDictionary = createDictionary((language) => sharedWords[language]);

export const translator = (language: Language): Translate => translateWith(sharedDictionary, language);
