import type { z } from "zod";
import type { Capability } from "../domain/capabilities";
import type { Page } from "../schemas/primitives";

export interface Route {
  summary: string;
  method: "GET" | "POST" | "PATCH" | "DELETE";
  path: string;
  /** `public` needs no sign-in, `account` any user; a capability must be held on what the request touches. */
  access: "public" | "account" | Capability;
  /** Path parameters together with the query (GET, DELETE) or the body. */
  input: z.ZodObject;
  /** The reply's `data`, or one row of a page. Left out where the reply is a file or a stream. */
  output?: z.ZodType;
  reply?: "page" | "file" | "stream";
  /** The body is multipart, with a `file` part. */
  upload?: true;
  /** Succeeds with 201. */
  creates?: true;
  /** Does slow work, so the service opens its own transaction with `commit` instead of running inside one. */
  slow?: true;
  /** The reply holds a token, so it is never stored for an idempotent repeat. */
  secret?: true;
}

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes): Routes => routes;

/** What a client sends. */
export type RequestOf<R extends Route> = z.input<R["input"]>;
/** What a service receives. */
export type InputOf<R extends Route> = z.output<R["input"]>;
export type ReplyOf<R extends Route> = R extends { output: infer Output extends z.ZodType }
  ? R extends { reply: "page" }
    ? Page<z.output<Output>>
    : z.output<Output>
  : void;

export const hasBody = ({ method }: Route): boolean => method === "POST" || method === "PATCH";

/** Fills a route's path from an input, and gives back the fields that the path did not use. */
export function splitInput(route: Route, input: object): { path: string; fields: Record<string, unknown> } {
  const fields: Record<string, unknown> = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(fields[name]));
    delete fields[name];
    return value;
  });
  return { path, fields };
}
