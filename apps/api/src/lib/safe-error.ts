const MAX_MESSAGE_LENGTH = 300;

export interface SafeError {
  type: string;
  code?: string;
  message: string;
  /** The call sites alone. */
  stack: string;
  cause?: SafeError;
}

/**
 * What may be logged or reported of an error. Libraries put the values that they were given into their errors:
 * in properties, in quotes, and (Prisma) in the lines before the last. All of those are left out.
 */
export function safeError(thrown: unknown): SafeError {
  const error: NodeJS.ErrnoException = thrown instanceof Error ? thrown : new Error("not an Error");
  const lastLine = error.message.trim().split("\n").at(-1) ?? "";
  const lines = (error.stack ?? "").replace(error.message, "").split("\n");
  return {
    type: error.name,
    code: error.code,
    message: lastLine
      .slice(0, MAX_MESSAGE_LENGTH)
      .replace(/["'].*/, "…")
      .replace(/\S+(@|:\/\/)\S+/g, "…"),
    stack: lines.filter((line) => line.startsWith("    at ")).join("\n"),
    cause: error.cause ? safeError(error.cause) : undefined,
  };
}
