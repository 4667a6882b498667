import { hasBody, type InputOf, type ReplyOf, type Route } from "@ledger/shared";
import type { Request, RequestHandler, Response } from "express";
import { assertChecked, type Caller, type Visitor } from "../access";
import { invalid, notFound } from "../lib/api-error";
import { sha256 } from "../lib/tokens";
import { bearerTokenOf, visitorOf } from "../middlewares/visitor";
import { identify } from "../services/accounts/sign-in.service";
import { commit, Repeat, stopIfRepeat } from "../services/commit.service";

const MAX_IDEMPOTENCY_KEY_LENGTH = 255;

export interface Exchange {
  request: Request;
  response: Response;
}

type CallerOf<R extends Route> = R extends { access: "public" } ? Visitor : Caller;

/** A handler that writes the response itself (a file, a stream, a page) has nothing sent for it. */
type Handler<R extends Route> = R extends { upload: true }
  ? // The fields of an upload arrive with its file, so the handler reads them, then calls `accept`.
    (
      caller: CallerOf<R>,
      accept: (fields: object, fileHash: string) => InputOf<R>,
      exchange: Exchange,
    ) => Promise<ReplyOf<R>>
  : (caller: CallerOf<R>, input: InputOf<R>, exchange: Exchange) => Promise<ReplyOf<R>>;

export type Handlers<Routes extends Record<string, Route>> = { [Name in keyof Routes]: Handler<Routes[Name]> };

export type AnyHandler = (caller: Visitor, input: unknown, exchange: Exchange) => Promise<unknown>;

function parseInput(route: Route, request: Request, fields: unknown): object {
  if (Array.isArray(fields)) throw invalid("", "errors.unreadableBody");
  const parsed = route.input.safeParse({ ...(fields as object), ...request.params }, { reportInput: true });
  if (parsed.success) return parsed.data;
  throw parsed.error.issues.some(({ path }) => String(path[0]) in request.params) ? notFound() : parsed.error;
}

function noteIdempotency(caller: Caller, route: Route, request: Request, content: unknown): void {
  const key = request.get("idempotency-key");
  if (!key || route.method === "GET") return;
  if (key.length > MAX_IDEMPOTENCY_KEY_LENGTH)
    throw invalid("Idempotency-Key", "validation.tooLong", { limit: MAX_IDEMPOTENCY_KEY_LENGTH });
  caller.idempotency = {
    key,
    requestHash: sha256(JSON.stringify([route.method, route.path, content])),
    secret: route.secret === true,
  };
}

async function serve(route: Route, handler: AnyHandler, exchange: Exchange): Promise<unknown> {
  const { request } = exchange;
  const visitor = visitorOf(request);
  const caller = route.access === "public" ? undefined : await identify(visitor, bearerTokenOf(request));
  const accept = (fields: unknown, fileHash?: string): object => {
    const input = parseInput(route, request, fields);
    if (caller) noteIdempotency(caller, route, request, [input, fileHash]);
    return input;
  };
  const input = route.upload ? accept : accept(hasBody(route) ? request.body : request.query);
  if (!caller) return handler(visitor, input, exchange);

  caller.mustCheck = route.access === "public" || route.access === "account" ? undefined : route.access;
  if (route.method !== "GET" && !route.slow) return commit(caller, () => handler(caller, input, exchange));
  // A stream's service replays a repeat itself, as a stream.
  if (route.reply !== "stream") await stopIfRepeat(caller);
  const reply = await handler(caller, input, exchange);
  assertChecked(caller);
  return reply;
}

/** Signs in, validates, and wraps a write in its transaction, all as the route's contract says. */
export function bind(route: Route, handler: AnyHandler): RequestHandler {
  return async (request, response) => {
    response.set("Cache-Control", "no-store");
    const reply = await serve(route, handler, { request, response }).catch((error: unknown) => {
      if (error instanceof Repeat) return error.reply;
      throw error;
    });
    if (response.headersSent) return;
    // Devices correct their edit times by this; the Date header has whole seconds only.
    response.set("Server-Time", String(Date.now()));
    response.status(route.creates ? 201 : 200).json(route.reply === "page" ? reply : { data: reply });
  };
}
