import { describeIssue, translator, type Translate } from "@ledger/shared";
import type { ErrorRequestHandler } from "express";
import { ZodError } from "zod";
import { ApiError } from "../lib/api-error";
import { isUniqueViolation } from "../lib/database";
import { log } from "../lib/log";
import { outageOf, refusalFor } from "../lib/outage";
import { visitorOf } from "./visitor";

const MAX_ISSUES_SHOWN = 20;

interface Failure {
  status: number;
  error: { code: string; message: string; details?: unknown };
  retryAfterSeconds?: number;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const outage = outageOf(error);
  if (outage) {
    log.warn({ err: error, outage }, "request refused");
    return refusalFor(outage);
  }
  if (isUniqueViolation(error)) return new ApiError(409, "already_exists", "errors.alreadyExists");
  // Express and its body parser mark what is the client's fault with a status.
  const { status } = error as { status?: number };
  if (status === 413) return new ApiError(413, "too_large", "errors.bodyTooLarge");
  if (status && status < 500) return new ApiError(status, "invalid", "errors.unreadableBody");
  log.error({ err: error }, "request failed");
  return new ApiError(500, "internal", "errors.internal");
}

/** `details.fields` maps each faulty field's dotted path to its message, for forms. */
export function describeFailure(error: unknown, t: Translate): Failure {
  if (error instanceof ZodError) {
    const fields = error.issues
      .slice(0, MAX_ISSUES_SHOWN)
      .map((issue) => [issue.path.join("."), describeIssue(issue, t)]);
    const message = fields.map((pair) => pair.filter(Boolean).join(": ")).join(" ");
    return {
      status: 400,
      error: { code: "invalid", message, details: { fields: Object.fromEntries(fields.reverse()) } },
    };
  }
  const { status, code, words, extras } = toApiError(error);
  const message = t(words, extras.values);
  const details = extras.field ? { fields: { [extras.field]: message } } : extras.details;
  return { status, error: { code, message, details }, retryAfterSeconds: extras.retryAfterSeconds };
}

export const answerWithFailure: ErrorRequestHandler = (thrown, request, response, _next) => {
  if (response.headersSent) return void response.destroy();
  const { status, error, retryAfterSeconds } = describeFailure(thrown, translator(visitorOf(request).language));
  if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));
  // A handler may have named a file's type before it failed, and `json` would keep that.
  response.status(status).type("json").json({ error });
};
