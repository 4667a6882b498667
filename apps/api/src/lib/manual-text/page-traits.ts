import { blockText, type Block } from "../page-layout/blocks";
import type { TextLanguage } from "./languages";
import { terms } from "./terms";

export type Trait = "contents" | "legal" | "troubleshooting" | "specifications" | "parts" | "schedule";

const PAGE_REFERENCE = /(?:…|\p{L}\)?(?: \||,)?) (?:\p{Lu}{0,2}-?\d{1,3}(?:-\d{1,3})?)$/u;
const MEASURE = /\d ?(?:mm|cm|kg|lbs?|k?W|VA|V|A|Ah|Hz|rpm|°[CF]|bar|psi|kPa|N[·.]?m|l|L|in|ft|%)\b/g;
const PART_NUMBER = /\b(?=[A-Z\d.-]{6,20}\b)[A-Z]{0,4}-?\d[A-Z\d.-]*\d{2}[A-Z\d-]*/g;

const count = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** What kind of page this is, from its titles, its shape and `tally`, how often it holds each term. */
export function traitsOf(blocks: Block[], language: TextLanguage, tally: Map<string, number>): Trait[] {
  const lines = blocks.map(blockText);
  const text = lines.join("\n");
  const titles = new Set(blocks.flatMap((block) => (block.kind === "row" ? block.header : block.kind === "heading" ? [block.text] : [])));
  const titled = new Set(terms([...titles].join("\n"), language));
  const times = (term: string): number => tally.get(term) ?? 0;
  const references = lines.filter((line) => PAGE_REFERENCE.test(line.slice(-20))).length;
  const leaders = count(text, /… (?:\| )?\d{1,3}(?![\d.,]| ?\p{L}{1,3}\b)/gu);

  const found: Record<Trait, boolean> = {
    contents: leaders > 5 || (titled.has("#contents") && references > 4),
    legal: times("#warranty") > 4,
    troubleshooting:
      titled.has("#troubleshooting") || (titled.has("#cause") && (times("#remedy") > 0 || times("#problem") > 0)) || (titled.has("#fault") && times("#fault") > 3),
    specifications: titled.has("#specification") || count(text, MEASURE) > Math.max(12, text.length / 100),
    parts: (titled.has("#part-number") || titled.has("#spare") || times("#part-number") > 0) && count(text, PART_NUMBER) > 2,
    schedule: times("#interval") > 2 && times("#maintenance") > 0,
  };
  return (Object.keys(found) as Trait[]).filter((trait) => found[trait]);
}
