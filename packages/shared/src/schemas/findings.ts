import { z } from "zod";
import { id, text } from "./primitives";

/**
 * Words that can be said again in another language while `key` names the playbook text they came from.
 * Typed, edited and quoted words have no key and always print as they stand.
 */
export const phraseSchema = z.object({ text: text(4000), key: text().nullish() });
export type Phrase = z.infer<typeof phraseSchema>;

export const sourceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("manual"), documentId: id, page: z.int().min(1).max(100_000), title: text(500) }),
  z.object({ kind: z.literal("task"), taskId: id, title: text(500) }),
  z.object({ kind: z.literal("ledger") }),
  z.object({ kind: z.literal("playbook") }),
  z.object({ kind: z.literal("user") }),
]);
export type Source = z.infer<typeof sourceSchema>;

export const citationSchema = z.object({ documentId: id, page: z.int().min(1).max(100_000) });
export type Citation = z.infer<typeof citationSchema>;

export const STEP_ANSWERS = ["yes", "no", "unknown"] as const;
export type StepAnswer = (typeof STEP_ANSWERS)[number];

export const URGENCIES = ["low", "normal", "urgent"] as const;
export const CERTAINTIES = ["suspected", "confirmed", "not_found"] as const;

export const codeFindingSchema = z.object({
  code: text(),
  meaning: text(4000).nullable(),
  source: sourceSchema.nullable(),
});

export const checkFindingSchema = z.object({
  id: text(),
  check: phraseSchema,
  answer: z.enum(STEP_ANSWERS).nullable(),
  /** What the crew said in their own words, if more than a tap. */
  remark: text(4000),
  source: sourceSchema,
});

export const partSchema = z.object({
  partNo: text().nullish(),
  desc: text(500),
  descKey: text().nullish(),
  qty: z.number().positive().max(100_000),
  /** Where the number came from. */
  source: sourceSchema.nullish(),
});
export type Part = z.infer<typeof partSchema>;

/** What a diagnostic chat has established so far; a work order is drafted from it. */
export const findingsSchema = z.object({
  codes: z.array(codeFindingSchema),
  checks: z.array(checkFindingSchema),
  cause: phraseSchema.nullable(),
  certainty: z.enum(CERTAINTIES),
  parts: z.array(partSchema),
  tools: z.array(phraseSchema),
  urgency: z.enum(URGENCIES),
  citations: z.array(citationSchema),
});
export type Findings = z.infer<typeof findingsSchema>;
