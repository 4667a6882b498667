import { LANGUAGES } from "@ledger/shared";
import { languageOf, tokensOf } from "../search";
import { CHECKS, PARTS } from "./playbooks/catalogue";

export { checkIdsOf } from "./playbooks/catalogue";

/** The answer to a playbook's check that finds a fault; `null` where it only chooses a branch. */
export const faultAnswerOf = (stepId: string): "yes" | "no" | null => CHECKS.get(stepId)?.fault?.on ?? null;

/** The keys of the playbooks' parts whose whole name stands in a text. "Fuel filter" is not also any "filter". */
export function partsNamedIn(text: string): string[] {
  const language = LANGUAGES.find((one) => one === languageOf(text, "en", 1)) ?? "en";
  const stemsOf = (words: string): string =>
    ` ${tokensOf(words, language)
      .map(({ stem }) => stem)
      .join(" ")} `;
  const said = stemsOf(text);
  const named = [...PARTS].flatMap(([id, { name, alsoCalled }]) => {
    const words = [name[language], ...alsoCalled].map(stemsOf).find((stems) => stems.trim() && said.includes(stems));
    return words ? { id, words } : [];
  });
  return named
    .filter(({ id, words }) => !named.some((other) => other.id !== id && other.words.includes(words)))
    .map(({ id }) => `part.${id}`);
}
