import { z } from "zod";

export const MAX_NAME_LENGTH = 200;
export const MAX_PROSE_LENGTH = 20_000;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export const id = z.guid().toLowerCase();
export const instant = z.iso.datetime({ offset: true });

/** `YYYY-MM-DD`. It stays text from form to database, so no time zone can move it. */
export const calendarDate = z.iso.date().refine((date) => date >= "1800" && date < "2200", "validation.date");

export const text = (max = MAX_NAME_LENGTH) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), "validation.characters");

export const requiredText = (max = MAX_NAME_LENGTH) => text(max).min(1);

/** Text that may be left out; `null` clears it. */
export const optionalText = (max = MAX_NAME_LENGTH) =>
  text(max)
    .nullable()
    .transform((value) => value ?? "")
    .optional();

export const email = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());

/** An hour meter shows tenths. */
export const hours = z
  .number()
  .min(0)
  .max(999_999)
  .transform((value) => Math.round(value * 10) / 10);

export const byId = z.object({ id });

/** A create may bring its own id, so that things made offline can refer to each other. */
export const creation = { id: id.optional(), editedAt: instant.optional() };

/** An edit names its row, and may say when it was made, for last-write-wins. */
export const edit = { id, editedAt: instant.optional() };

export const paging = {
  limit: z.coerce.number<number>().int().min(1).max(1000).default(100),
  cursor: text(1000).optional(),
};
export type Paging = z.output<z.ZodObject<typeof paging>>;

export interface Page<Row> {
  data: Row[];
  nextCursor: string | null;
}

export const nothing = z.object({});
