import { z } from "zod";
import { LANGUAGES } from "../locales";
import { email, id, requiredText, text } from "./primitives";

/** A form sends an empty field as "", which means none. */
const blankAsNull = z
  .string()
  .trim()
  .transform((value) => value || null);

export const shopFields = z.object({
  name: requiredText(),
  email: blankAsNull.pipe(email.nullable()).nullish(),
  phone: blankAsNull.pipe(text(60).nullable()).nullish(),
  /** The language of its orders. With none they are in the sender's. */
  language: z.enum(LANGUAGES).nullish(),
});

export const shopSchema = z.object({
  id,
  workspaceId: id,
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES).nullable(),
});
export type Shop = z.infer<typeof shopSchema>;
