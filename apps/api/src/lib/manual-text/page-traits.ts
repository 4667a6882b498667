import { blockText, type Block } from "../page-layout/blocks";
import { SYMPTOM_CONCEPTS } from "./glossary";
import type { TextLanguage } from "./languages";
import { terms } from "./terms";

export type Trait = "contents" | "legal" | "safety" | "troubleshooting" | "specifications" | "parts" | "schedule";

const PAGE_REFERENCE = /(?:…|\p{L}\)?(?: \||,)?) (?:\p{Lu}{0,2}-?\d{1,3}(?:-\d{1,3})?)$/u;
const MEASURE = /\d ?(?:mm|cm|kg|lbs?|k?W|VA|V|A|Ah|Hz|rpm|°[CF]|bar|psi|kPa|N[·.]?m|l|L|in|ft|%)\b/g;
const PART_NUMBER = /\b(?=(?:[A-Z.-]{0,4}\d){4})[A-Z\d][A-Z\d.-]{4,19}\b/g;

const MAX_TITLE_LENGTH = 80;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** What kind of page this is, from its titles, its shape, how often it holds each term, and the page `before`. */
export function traitsOf(
  blocks: Block[],
  language: TextLanguage,
  tally: Map<string, number>,
  before: Trait[],
): Trait[] {
  const lines = blocks.map(blockText);
  const text = lines.join("\n");
  const titles = new Set(
    blocks
      .map((block) => (block.kind === "row" ? block.header.join(" | ") : block.text))
      .filter((title) => title.length < MAX_TITLE_LENGTH && !title.endsWith(".")),
  );
  const titled = new Set(terms([...titles].join("\n"), language));
  const times = (term: string): number => tally.get(term) ?? 0;
  const references = lines.filter((line) => PAGE_REFERENCE.test(line.slice(-20))).length;
  const leaders = count(text, /… (?:\| )?\d{1,3}(?![\d.,]| ?\p{L}{1,3}\b)/gu);

  const symptoms = [...SYMPTOM_CONCEPTS].filter(times).length;
  const partNumbers = new Set(text.match(PART_NUMBER)).size;

  const found: Record<Trait, boolean> = {
    contents: leaders > 5 || (titled.has("#contents") && references > 4),
    legal: times("#warranty") > Math.max(4, text.length / 500),
    safety: times("#warning") > Math.max(6, text.length / 150),
    troubleshooting:
      (titled.has("#troubleshooting") && symptoms > 0) ||
      (titled.has("#cause") &&
        (titled.has("#remedy") || titled.has("#problem") || titled.has("#fault") || titled.has("#code"))) ||
      ((titled.has("#fault") || titled.has("#problem")) && times("#fault") > 3 && symptoms > 2),
    specifications: titled.has("#specification") || count(text, MEASURE) > Math.max(12, text.length / 100),
    parts:
      (titled.has("#part-number") || titled.has("#spare")) &&
      (partNumbers > 2 || (partNumbers > 0 && times("#warranty") === 0)),
    schedule: times("#interval") > 2 && times("#hour") + times("#month") + times("#year") > 2,
  };
  // A table that runs on from the page before has no title of its own.
  const rows = blocks.filter((block) => block.kind === "row");
  const runsOn =
    rows.length > 2 && blocks.slice(0, 3).some((block) => block.kind === "row") && rows.length > blocks.length / 2;
  const inherited = runsOn && !Object.values(found).includes(true) ? before : [];
  return (Object.keys(found) as Trait[]).filter((trait) => found[trait] || inherited.includes(trait));
}
