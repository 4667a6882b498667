import type { Part, Phrase } from "@ledger/shared";
import type { Context } from "../context";
import { firstOfEach } from "../manual/lines";
import { clip } from "../manual/pages";
import { phraseOf } from "../phrases";
import { partNamedIn, shortNameOf, toolsForPart } from "../playbook-facts";
import type { PlaybookOutcome } from "../playbooks";
import type { Conclusion, Lead, Progress } from "../progress";
import { pagesFor } from "./consult";
import { itemsNamedIn } from "./items";
import { lookUpPart } from "./questions";
import { readMessage } from "./read-message";

const MAX_PARTS = 4;
const RENEWAL = /inspect|damag|replac|renew|chang|cambi|sustitu|sostitu|substitu|remplac|ersetz|wechsel|tausch|troc/i;
const BASIC_TOOLS = ["tool.torch", "tool.multimeter", "tool.screwdrivers", "tool.spanners"];

export const basicTools = ({ language }: Context): Phrase[] => BASIC_TOOLS.map((key) => phraseOf(key, language));

function toolsFor(context: Context, partKey: string | null): Phrase[] {
  const keys = toolsForPart(partKey);
  return keys.length ? keys.map((key) => phraseOf(key, context.language)) : basicTools(context);
}

/** A part by name, with its number if this item's tasks or manuals give one beyond doubt. */
async function numbered(context: Context, { symptom }: Progress, key: string): Promise<Part[]> {
  const byName: Part = { partNo: null, desc: phraseOf(key, context.language).text, descKey: key, qty: 1, source: null };
  const [item, ...others] = itemsNamedIn(context, symptom);
  if (!item || others.length) return [byName];
  const narrowed = { ...context, item };
  const shortName = shortNameOf(key);
  const pages = await pagesFor(narrowed, `${byName.desc} ${shortName} ${context.t("assistant.partNumber")}`);
  const { parts } = lookUpPart(narrowed, byName.desc, pages, "exactly");
  const [only] = parts;
  if (only && parts.length === 1) return [{ ...byName, partNo: only.partNo, source: only.source }];
  // A shorter name is less sure, so what it finds keeps the name that it is listed under.
  const listed = only ? parts : lookUpPart({ ...narrowed, language: "en" }, shortName, pages, "exactly").parts;
  return listed.length === 1 || listed[0]?.source?.kind === "task" ? listed : [byName];
}

async function partsFor(context: Context, progress: Progress, keys: string[]): Promise<Part[]> {
  const parts: Part[] = [];
  for (const key of keys.slice(0, MAX_PARTS)) parts.push(...(await numbered(context, progress, key)));
  return distinctParts(parts);
}

export const distinctParts = (parts: Part[]): Part[] =>
  firstOfEach(parts, ({ partNo, descKey, desc }) => partNo || descKey || desc);

export async function fromPlaybook(
  context: Context,
  progress: Progress,
  outcome: PlaybookOutcome,
): Promise<Conclusion> {
  const { stepId, causeKey, remedyKey, needsSpecialist, parts, toolKeys, urgency } = outcome;
  const say = (key: string): Phrase => phraseOf(key, context.language);
  return {
    stepId,
    cause: say(causeKey),
    certainty: stepId ? "suspected" : "not_found",
    parts: await partsFor(
      context,
      progress,
      parts.map(({ key }) => key),
    ),
    tools: toolKeys.map(say),
    urgency,
    remedy: say(remedyKey).text,
    needsSpecialist,
    source: { kind: "playbook" },
  };
}

export async function fromLead(context: Context, progress: Progress, lead: Lead): Promise<Conclusion> {
  const { id: stepId, cause, remedy, forSpecialist, source, kind } = lead;
  const task = context.tasks.find(({ id }) => source.kind === "task" && id === source.taskId);
  const words = task?.title ?? (kind === "action" ? `${lead.text.text} ${remedy}` : `${cause.text} ${remedy}`);
  const needsPart =
    kind !== "general" && (kind === "model" || task || RENEWAL.test(words) || readMessage(words).finding);
  const partKey = needsPart ? partNamedIn(words, context.language) : null;
  const numbers = task?.partNumbers ?? [];
  const name = partKey && numbers.length === 1 ? phraseOf(partKey, context.language) : { text: words, key: null };
  const kept = numbers.map((partNo): Part => ({ partNo, desc: name.text, descKey: name.key, qty: 1, source }));
  return {
    stepId,
    cause,
    certainty: "suspected",
    parts: kept.length ? kept : await partsFor(context, progress, partKey ? [partKey] : []),
    tools: toolsFor(context, partKey),
    urgency: "normal",
    remedy,
    needsSpecialist: forSpecialist,
    source,
  };
}

/** What the crew saw with their own eyes. */
export async function fromFinding(context: Context, progress: Progress, finding: string): Promise<Conclusion> {
  const partKey = partNamedIn(finding, context.language);
  return {
    stepId: null,
    cause: { text: clip(finding) },
    certainty: "confirmed",
    parts: progress.parts.length || !partKey ? [] : await partsFor(context, progress, [partKey]),
    tools: toolsFor(context, partKey),
    urgency: "normal",
    remedy: "",
    needsSpecialist: false,
    source: { kind: "user" },
  };
}

/** Every check is done and none found the fault. The manual may still list causes that only a dealer can test. */
export function nothingFound(context: Context, { leads }: Progress): Conclusion {
  const left = leads.filter(({ forSpecialist }) => forSpecialist);
  const causes = [...new Set(left.filter(({ kind }) => kind === "cause").map(({ cause }) => cause.text))];
  const [first] = left;
  const text = causes.length
    ? context.t("assistant.outcome.left", { causes: causes.join("; ") })
    : context.t("assistant.outcome.none");
  return {
    stepId: null,
    cause: { text: clip(text, 600) },
    certainty: "not_found",
    parts: [],
    tools: basicTools(context),
    urgency: "normal",
    remedy: first?.remedy || phraseOf("advice.specialist", context.language).text,
    needsSpecialist: true,
    source: first?.source ?? { kind: "playbook" },
  };
}
