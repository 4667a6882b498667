import { toLanguage, type Language } from "@ledger/shared";
import { languageOf, tokensOf } from "../search";
import { CHECKS, PARTS } from "./playbooks/catalogue";

export { checkIdsOf } from "./playbooks/catalogue";

/** The answer to a playbook's check that finds a fault; `null` where it only chooses a branch. */
export const faultAnswerOf = (stepId: string): "yes" | "no" | null => CHECKS.get(stepId)?.fault?.on ?? null;

/** The key of the playbooks' part with the longest name that stands whole in a text: "fuel filter", not "filter". */
export function partNamedIn(text: string, reader: Language): string | null {
  const named = [...new Set([reader, toLanguage(languageOf(text, "en", 1))])].flatMap((language) => {
    const stemsOf = (words: string): string =>
      ` ${tokensOf(words, language)
        .map(({ stem }) => stem)
        .join(" ")} `;
    const said = stemsOf(text);
    return [...PARTS].flatMap(([id, { name, alsoCalled }]) =>
      [name[language], ...alsoCalled]
        .map(stemsOf)
        .filter((stems) => stems.trim() && said.includes(stems))
        .map((stems) => ({ id, length: stems.split(" ").length, at: said.indexOf(stems) })),
    );
  });
  // In "battery fuse" the last word is the thing.
  const [best] = named.sort((a, b) => b.length - a.length || b.at - a.at);
  return best ? `part.${best.id}` : null;
}

/** The keys of the tools that the playbooks call for where this part is renewed. */
export const toolsForPart = (partKey: string | null): string[] =>
  (
    [...CHECKS.values()].find(({ fault }) => fault?.parts.some((id) => `part.${id}` === partKey))?.fault?.tools ?? []
  ).map((id) => `tool.${id}`);

/** A part's everyday English name: "impeller" for the seawater pump impeller. */
export const shortNameOf = (partKey: string): string => PARTS.get(partKey.replace("part.", ""))?.alsoCalled[0] ?? "";
