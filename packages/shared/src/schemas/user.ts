import { z } from "zod";
import { LANGUAGES } from "../locales";
import { email, id, instant, optionalText, requiredText } from "./primitives";

export const MIN_PASSWORD_LENGTH = 8;
const BCRYPT_BYTE_LIMIT = 72;

const utf8Length = (value: string): number =>
  [...value].reduce((sum, character) => {
    const point = character.codePointAt(0) ?? 0;
    return sum + (point < 0x80 ? 1 : point < 0x800 ? 2 : point < 0x10000 ? 3 : 4);
  }, 0);

const hashablePassword = z
  .string()
  .refine((value) => utf8Length(value) <= BCRYPT_BYTE_LIMIT, "validation.longPassword");

export const newPassword = hashablePassword.min(MIN_PASSWORD_LENGTH);

export const userSchema = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  locale: z.enum(LANGUAGES).nullable(),
  helmTheme: z.boolean(),
  hasPassword: z.boolean(),
  /** Set while the account is marked for deletion. */
  purgeAt: instant.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const signUpFields = z.object({ email, password: newPassword, displayName: optionalText() });
export const signInFields = z.object({ email, password: hashablePassword.min(1) });

export const magicLinkFields = z.object({ email });
export const linkTokenFields = z.object({ token: requiredText() });

export const passwordFields = z.object({
  password: newPassword,
  /** Not needed for an hour after coming in by magic link, or where there is none. */
  currentPassword: hashablePassword.nullish(),
});

export const profileFields = z.object({
  displayName: optionalText(),
  locale: z.enum(LANGUAGES).nullish(),
  helmTheme: z
    .boolean()
    .nullable()
    .transform((on) => on ?? false)
    .optional(),
});

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
