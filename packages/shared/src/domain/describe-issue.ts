import type { z } from "zod";
import type { Translate, WordKey } from "../locales";

const FORMAT_WORDS: Record<string, WordKey> = { email: "validation.email", date: "validation.date" };

/**
 * Puts a schema's complaint into the reader's language, for a form and for the API alike.
 * Parse with `reportInput`, which tells a missing value from a wrong one. A refinement's message is a word key.
 */
export function describeIssue(issue: z.core.$ZodIssue, t: Translate): string {
  if (issue.code === "custom") return t(issue.message as WordKey);
  if (issue.input === undefined || issue.input === null || issue.input === "") return t("validation.required");
  switch (issue.code) {
    case "too_small":
      if (issue.origin === "string") return t("validation.tooShort", { limit: Number(issue.minimum) });
      if (issue.origin === "array") return t("validation.required");
      return t(issue.inclusive ? "validation.atLeast" : "validation.above", { limit: Number(issue.minimum) });
    case "too_big":
      if (issue.origin === "string") return t("validation.tooLong", { limit: Number(issue.maximum) });
      return t(issue.origin === "array" ? "validation.tooMany" : "validation.atMost", { limit: Number(issue.maximum) });
    case "invalid_format":
      return t(FORMAT_WORDS[issue.format] ?? "validation.invalid");
    case "invalid_value":
      return t("validation.oneOf", { values: issue.values.join(", ") });
    case "invalid_type":
      if (issue.expected === "int") return t("validation.wholeNumber");
      return t(issue.expected === "number" ? "validation.number" : "validation.invalid");
    default:
      return t("validation.invalid");
  }
}
