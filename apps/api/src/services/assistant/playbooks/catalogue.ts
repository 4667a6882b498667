import type { Language } from "@ledger/shared";
import type { z } from "zod";
import advice from "./data/advice.json" with { type: "json" };
import bilge from "./data/bilge.json" with { type: "json" };
import cooling from "./data/cooling.json" with { type: "json" };
import deck from "./data/deck.json" with { type: "json" };
import drive from "./data/drive.json" with { type: "json" };
import electrical from "./data/electrical.json" with { type: "json" };
import engine from "./data/engine.json" with { type: "json" };
import navigation from "./data/navigation.json" with { type: "json" };
import parts from "./data/parts.json" with { type: "json" };
import starting from "./data/starting.json" with { type: "json" };
import tools from "./data/tools.json" with { type: "json" };
import water from "./data/water.json" with { type: "json" };
import { partListSchema, systemSchema, wordListSchema, type Check, type playbookSchema, type Words } from "./schema";

export type Playbook = z.infer<typeof playbookSchema> & { id: string; titleKey: string };

const systems = [engine, drive, starting, electrical, cooling, bilge, deck, water, navigation].map((system) =>
  systemSchema.parse(system),
);

/** In order of precedence: of two faults that a symptom fits equally, the earlier is worked through. */
export const PLAYBOOKS: Playbook[] = systems.flatMap((system) =>
  Object.entries(system.playbooks).map(([id, playbook]) => ({ ...playbook, id, titleKey: `title.${id}` })),
);
export const CHECKS = new Map<string, Check>(systems.flatMap((system) => Object.entries(system.checks)));
export const PARTS = new Map(Object.entries(partListSchema.parse(parts)));

/** Work orders store these keys, so a key keeps its meaning for good. */
export const TEXTS = new Map<string, Words>();
for (const { id, title, titleKey, remaining } of PLAYBOOKS)
  TEXTS.set(titleKey, title).set(`remaining.${id}`, remaining);
for (const [id, { question, fault }] of CHECKS) {
  TEXTS.set(`check.${id}`, question);
  if (fault) TEXTS.set(`cause.${id}`, fault.cause);
}
for (const [id, { name }] of PARTS) TEXTS.set(`part.${id}`, name);
for (const [id, name] of Object.entries(wordListSchema.parse(tools))) TEXTS.set(`tool.${id}`, name);
for (const [id, text] of Object.entries(wordListSchema.parse(advice))) TEXTS.set(`advice.${id}`, text);

export const findPlaybook = (id: string): Playbook | null => PLAYBOOKS.find((playbook) => playbook.id === id) ?? null;

/** `null` for a key that no playbook has, since keys also arrive in users' edits. */
export const sayPlaybookText = (key: string, language: Language): string | null => TEXTS.get(key)?.[language] ?? null;

export function lookUp<Entry>(entries: Map<string, Entry>, id: string): Entry {
  const entry = entries.get(id);
  if (!entry) throw new Error(`The playbooks refer to "${id}", which they do not define`);
  return entry;
}

/** Every check of a playbook, on whichever branch. */
export const checkIdsOf = (playbook: Playbook): string[] => [
  ...new Set(playbook.steps.flatMap((step) => (typeof step === "string" ? step : [step.ask, ...step.yes, ...step.no]))),
];
