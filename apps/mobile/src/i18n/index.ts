import "./plural-rules";
import {
  createDictionary,
  sharedWords,
  toLanguage,
  translateWith,
  type KeysOf,
  type Language,
  type Translate,
  type WordKey,
} from "@ledger/shared";
import { getLocales } from "expo-localization";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { de } from "@/locales/de";
import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { fr } from "@/locales/fr";
import { it } from "@/locales/it";
import { pt } from "@/locales/pt";
import { usePreferences } from "@/store/preferences-store";

export type AppWordKey = WordKey | KeysOf<typeof en>;
export type Words = Translate<AppWordKey>;

const appWords = { en, es, it, fr, de, pt };
const dictionary = createDictionary((language) => ({ ...sharedWords[language], ...appWords[language] }));

/** Call again when the app returns to the front: Android changes language without restarting it. */
export function followLanguage(): void {
  const language = usePreferences.getState().language ?? toLanguage(getLocales()[0]?.languageTag);
  if (language !== dictionary.language) void dictionary.changeLanguage(language);
}
followLanguage();
usePreferences.subscribe(followLanguage);

export const currentLanguage = (): Language => toLanguage(dictionary.language);

export const useLanguage = (): Language => toLanguage(useTranslation(undefined, { i18n: dictionary }).i18n.language);

export function useWords(): Words {
  const language = useLanguage();
  return useMemo(() => translateWith(dictionary, language), [language]);
}

/** For code outside a component. */
export const say: Words = (key, values) => translateWith(dictionary, currentLanguage())(key, values);
