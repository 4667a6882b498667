import { z } from "zod";
import { calendarDate, hours, id, instant, MAX_PROSE_LENGTH, optionalText, requiredText } from "./primitives";

/** Exact, so it is kept as text. */
export const money = z
  .union([z.string().trim(), z.number().transform(String)])
  .refine((amount) => /^\d{1,12}(\.\d{1,3})?$/.test(amount), "ledger.money");

export const currencyCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => /^([A-Z]{3})?$/.test(code), "ledger.currency")
  .transform((code) => code || null);

export const serviceRecordFields = z.object({
  equipmentId: id.nullish(),
  date: calendarDate,
  vendor: optionalText(),
  description: requiredText(MAX_PROSE_LENGTH),
  cost: money.nullish(),
  currency: currencyCode.nullish(),
  documentIds: z
    .array(id)
    .max(50)
    .nullable()
    .transform((ids) => [...new Set(ids)])
    .optional(),
});

export const costHasCurrency = ({ cost, currency }: { cost?: string | null; currency?: string | null }): boolean =>
  !cost || Boolean(currency);

const NEEDS_CURRENCY = { path: ["currency"], error: "ledger.needsCurrency" };

export const wholeRecordFields = serviceRecordFields.refine(costHasCurrency, NEEDS_CURRENCY);

/** The record that marking a task done makes. Its description is the task's title unless one is given. */
export const taskDoneFields = serviceRecordFields
  .omit({ equipmentId: true })
  .extend({ description: optionalText(MAX_PROSE_LENGTH), hours: hours.nullish() })
  .refine(costHasCurrency, NEEDS_CURRENCY);

export const MAX_NOTES = 200;

export const noteFields = z.object({ text: requiredText(MAX_PROSE_LENGTH) });

export const serviceRecordSchema = z.object({
  id,
  vesselId: id,
  equipmentId: id.nullable(),
  /** Keeps the record readable once its item has been deleted. */
  equipmentName: z.string(),
  date: calendarDate,
  vendor: z.string(),
  description: z.string(),
  cost: z.string().nullable(),
  currency: z.string().nullable(),
  documentIds: z.array(id),
  notes: z.array(z.string()),
  /** One for each note, in the same order. */
  noteStamps: z.array(z.object({ id, at: instant })),
  createdBy: id.nullable(),
  createdAt: instant,
  /** A deleted record stays as a tombstone: its dates and its item, and nothing else. */
  deletedAt: instant.nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;

export const BLANK_RECORD = {
  vendor: "",
  description: "",
  cost: null,
  currency: null,
  documentIds: [],
  notes: [],
  noteStamps: [],
} satisfies Partial<ServiceRecord>;
