import type { Edit } from "@/services/offline";

/** Fields that the app fills in, or that are picked from a list. */
const NOT_TYPED = /^(id|category|source)$|(Id|Ids|At)$/;

function valuesIn(value: unknown): string[] {
  if (typeof value === "string" || typeof value === "number") return value === "" ? [] : [String(value)];
  if (typeof value !== "object" || !value) return [];
  return Object.entries(value).flatMap(([field, inner]) => (NOT_TYPED.test(field) ? [] : valuesIn(inner)));
}

/** What the user entered, one value a line. It needs only the edit, so it outlasts their seat on the vessel. */
export const typedWords = ({ input }: Edit): string => valuesIn(input).join("\n");
