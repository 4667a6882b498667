import type { RequestHandler } from "express";
import { log } from "../lib/log";

/** Names the route's pattern and never the URL, whose path can hold a token and whose query can hold users' text. */
export const logRequest: RequestHandler = (request, response, next) => {
  const started = performance.now();
  response.once("close", () => {
    const { method, route } = request as { method: string; route?: { path: string } };
    const status = response.writableFinished ? response.statusCode : "aborted";
    const routine = method === "GET" && response.statusCode < 400;
    const ms = Math.round(performance.now() - started);
    log[routine ? "debug" : "info"]({ method, route: route?.path, status, ms }, "request");
  });
  next();
};
