import { MEASURE_CONCEPTS, SYMPTOM_CONCEPTS } from "../../lib/manual-text/glossary";
import { fold } from "../../lib/manual-text/languages";
import type { Trait } from "../../lib/manual-text/page-traits";
import type { Token } from "../../lib/manual-text/terms";
import { NOT } from "../../lib/manual-text/words";

export type Wanted = Extract<Trait, "troubleshooting" | "parts" | "specifications" | "schedule">;

const anyOf = (phrases: string): RegExp => new RegExp(String.raw`\b(?:${phrases.split(/,\s+/).join("|")})\b`);

const HOW_MUCH = anyOf("how much, how many, cuant[ao]s?, quant[aeio]s?, combien, wie ?viele?");
const HOW_TO = anyOf(
  "how (?:do|to|can|should), como, come (?:si|faccio|posso), comment, wie (?!oft|lange|viel)\\w+ (?:ich|man|wir)",
);
const WANTS_TO_BUY =
  anyOf(`to order, i order, buy, purchase, need (?:a|an|new|the|just|another), a new, replacement, pedir, comprar,
  necesito una?, ordinare, comprare, mi serve, commander, acheter, il me faut, bestellen, kaufen, brauche, encomendar, preciso de uma?`);
const ASKS = anyOf(
  "how, what, which, when, where, can i, que, cual, cuando, donde, quale?, quando, dove, quel\\w*, quand, wie, was, welche\\w*, wann, wo, onde",
);
/** Fewer words than this are a look-up, not an account of what went wrong. */
const ACCOUNT_WORDS = 7;

export const asksHowMuch = (text: string): boolean => HOW_MUCH.test(fold(text));

/** The kind of page that answers such a question. */
export function wantedTrait(text: string, tokens: Token[], hasCode: boolean): Wanted | undefined {
  const folded = fold(text);
  const concepts = tokens.flatMap((token) => token.concepts);
  const hasSymptom =
    concepts.some((concept) => SYMPTOM_CONCEPTS.has(concept) || concept === "#fault") ||
    tokens.some(({ word }) => word === NOT);
  const hasMeasure = concepts.some((concept) => MEASURE_CONCEPTS.has(concept));
  if (hasCode) return "troubleshooting";
  if (concepts.includes("#part-number") || concepts.includes("#spare") || WANTS_TO_BUY.test(folded)) return "parts";
  if (HOW_TO.test(folded) && !hasSymptom) return undefined;
  if (ASKS.test(folded) && concepts.includes("#interval")) return "schedule";
  if (HOW_MUCH.test(folded) || (ASKS.test(folded) && hasMeasure && !hasSymptom)) return "specifications";
  if (hasSymptom) return "troubleshooting";
  if (concepts.includes("#interval")) return "schedule";
  if (hasMeasure) return "specifications";
  return !ASKS.test(folded) && !text.includes("?") && text.split(" ").length >= ACCOUNT_WORDS
    ? "troubleshooting"
    : undefined;
}
