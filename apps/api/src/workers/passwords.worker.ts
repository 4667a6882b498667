import { compareSync, hashSync } from "bcryptjs";

const COST = 10;

export const hash = (password: string): string => hashSync(password, COST);

/** Takes as long without a stored hash as with one, so that timing does not tell who has an account. */
export function matches({ password, stored }: { password: string; stored: string | null }): boolean {
  if (stored) return compareSync(password, stored);
  hash(password);
  return false;
}
