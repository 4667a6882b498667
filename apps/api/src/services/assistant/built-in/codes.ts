import { findFaultCodes, parseFaultCodes, sameFaultCode, type Equipment, type Findings } from "@ledger/shared";
import type { Context } from "../context";
import { firstOfEach, leaders } from "../manual/lines";
import { clip, type ManualPage } from "../manual/pages";
import { coverage, subjectOf } from "../manual/subject";
import { topicFit, topicsOf, type Topic } from "../manual/topics";
import { marksOf, namesVariant } from "../manual/variants";

export interface Code {
  typed: string;
  /** `null` for an alarm that is known by its wording, such as "Low oil" or a pattern of lights. */
  normal: string | null;
}

export type ExplainedCode = Findings["codes"][number] & { topics: Topic[] };

const MAX_CODES = 5;
const LEAST_WORDING_FIT = 0.66;
const CODE_WORD =
  /\b(?:codes?|c[oó]digo|codice|err\w*|fault|fehler\w*|alarm\w*|allarme|shows?|display\w*|dtc|spn|fmi)\b|flash|blink|0x/i;

/** The codes of the chat's field, or else those in a message. A model's name has the shape of a code, and is none. */
export function codesIn({ items }: Context, field: string, text: string): Code[] {
  const typed = parseFaultCodes(field);
  const isWorded = ({ normal }: { normal: string }): boolean => /^\p{L}{5}/u.test(normal);
  if (typed.length && typed.some(isWorded) && !findFaultCodes(field).length) return [{ typed: field, normal: null }];
  const models = items.map(({ model }) => model).join(" ");
  const written = findFaultCodes(text).filter(
    (code) =>
      (CODE_WORD.test(text) || code.typed.length >= text.trim().length - 1 || /^[EFP]-?\d/.test(code.typed)) &&
      !(/^\p{L}+\d/u.test(code.typed) && namesVariant(marksOf(code.typed), models)),
  );
  return firstOfEach(typed.length ? typed : written, ({ normal }) => normal)
    .slice(0, MAX_CODES)
    .map((code) => ({ typed: code.typed, normal: isWorded(code) ? null : code.normal }));
}

function topicsFor({ language }: Context, { typed, normal }: Code, pages: ManualPage[]): Topic[] {
  const topics = pages.flatMap(topicsOf);
  const printed = topics.filter(({ codes }) => normal && codes.includes(normal));
  if (printed.length || (normal && /\d/.test(normal))) {
    // A passage that defines the code comes before a table that only lists it beside a symptom.
    return printed
      .filter(({ page }) => page.language === printed[0]?.page.language)
      .sort((a, b) => Number(!!a.items[0]?.cause) - Number(!!b.items[0]?.cause));
  }
  // Two or three letters are a code only in capitals: HE is not "he".
  if (normal && normal.length < 4)
    return topics.filter(({ title }) => title.split(/[^\p{L}]+/u).includes(normal.toUpperCase())).slice(0, 1);
  const subject = subjectOf(typed, language, pages);
  const worded = topics.filter(({ title, page }) => coverage(subject, [page.termsOf(title), 1]) >= LEAST_WORDING_FIT);
  return leaders(
    worded.map((topic) => ({ topic, score: topicFit(topic, subject) + topic.page.standing / 10 })),
    1,
  )
    .slice(0, 1)
    .map(({ topic }) => topic);
}

/** The meaning that a topic gives a code: its title, or what follows a title that is only the code. */
function meaningIn({ title, items }: Topic, { normal }: Code): string {
  const words = findFaultCodes(title.replace(/[()]/g, "")).reduce(
    (rest, { typed }) => rest.replace(typed, ""),
    title.replace(/[()]/g, ""),
  );
  const [first, second] = items.map(({ cause, remedy }) => cause || remedy);
  if (!normal) return clip([title, items[0]?.cause || (items.length === 1 ? first : "")].filter(Boolean).join(" · "));
  return clip(/\p{L}{3}/u.test(words) ? title : [first, second].filter(Boolean).join(" "));
}

/** A code's meaning, from this item's ledger or manuals and from nowhere else. */
export function explainCode(context: Context, item: Equipment, code: Code, pages: ManualPage[]): ExplainedCode {
  const kept = context.faultCodes.find(
    (entry) => entry.equipmentId === item.id && sameFaultCode(entry.code, code.typed),
  );
  const topics = topicsFor(context, code, pages).filter((topic) => meaningIn(topic, code));
  const [topic] = topics;
  if (kept) return { code: code.typed, meaning: clip(kept.meaning, 1000), source: { kind: "ledger" }, topics };
  return {
    code: code.typed,
    meaning: topic ? meaningIn(topic, code) : null,
    source: topic?.page.source ?? null,
    topics,
  };
}
