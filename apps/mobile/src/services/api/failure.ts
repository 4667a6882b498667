export interface Refusal {
  status: number;
  code: string;
  message: string;
  details?: { fields?: Record<string, string> } & Record<string, unknown>;
}

/** Our server answered, and said no. The message is in the app's language. */
export class RefusedError extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

/** No answer came from our server. */
export class OfflineError extends Error {}

export const refusalOf = (error: unknown): Refusal | undefined =>
  error instanceof RefusedError ? error.refusal : undefined;

/** Only a body in the API's own form counts as an answer: a marina's login page comes with a 200 too. */
export function readAnswer(status: number, body: unknown): { data: unknown; nextCursor?: string | null } {
  const { data, error } = (body ?? {}) as { data?: unknown; error?: Omit<Refusal, "status"> };
  if (status >= 400 && typeof error?.code === "string") throw new RefusedError({ ...error, status });
  if (status >= 300 || data === undefined) throw new OfflineError();
  return body as { data: unknown };
}
