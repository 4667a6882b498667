import { translator, type Language, type Phrase } from "@ledger/shared";
import { sayPlaybookText } from "./playbooks";

/** What is worth checking on any machine, when neither a manual nor a playbook knows the fault. */
export const GENERAL_CHECKS = ["supply", "damage", "change"] as const;

const GENERAL_KEYS = GENERAL_CHECKS.flatMap((id) => [`general.${id}.check`, `general.${id}.cause`] as const);

function sayKey(key: string, language: Language): string | null {
  const general = GENERAL_KEYS.find((known) => known === key);
  return general ? translator(language)(`assistant.${general}`) : sayPlaybookText(key, language);
}

export const phraseOf = (key: string, language: Language): Phrase => ({ key, text: sayKey(key, language) ?? key });

/** A keyed phrase in another language. Typed and quoted words stay as they are. */
export const sayPhrase = (phrase: Phrase, language: Language): Phrase => ({
  ...phrase,
  text: (phrase.key && sayKey(phrase.key, language)) || phrase.text,
});
