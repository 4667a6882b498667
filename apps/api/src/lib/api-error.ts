import type { WordKey, WordValues } from "@ledger/shared";

interface Extras {
  values?: WordValues;
  details?: unknown;
  /** Shows the message beside this field of a form. */
  field?: string;
  retryAfterSeconds?: number;
}

/** A refusal. It carries a word key, and the handler puts it into the caller's language. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly words: WordKey,
    readonly extras: Extras = {},
  ) {
    super(code);
  }
}

export const notFound = (): ApiError => new ApiError(404, "not_found", "errors.notFound");

export const forbidden = (): ApiError => new ApiError(403, "forbidden", "errors.forbidden");

export const invalid = (field: string, words: WordKey, values?: WordValues): ApiError =>
  new ApiError(400, "invalid", words, { field, values });
