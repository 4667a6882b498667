import { statfsSync } from "node:fs";
import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { settings } from "../config/settings";
import { ApiError } from "../lib/api-error";
import { MINUTE } from "../lib/clock";
import { refusalFor } from "../lib/outage";

/** Kept free for the embedded database's log, so that reading goes on when writing cannot. */
const RESERVE_BYTES = 64 * 1024 * 1024;

/** A flood guard for each client address. It spares the database, so it counts in this process alone. */
export const limitRate = (): RequestHandler =>
  rateLimit({
    windowMs: MINUTE,
    limit: settings().REQUESTS_PER_MINUTE,
    legacyHeaders: false,
    validate: false,
    handler: (_request, _response, next) =>
      next(new ApiError(429, "rate_limited", "errors.tooManyRequests", { retryAfterSeconds: MINUTE / 1000 })),
  });

/** Signing in and deleting still go through: they are how room is made. */
export const requireDiskSpace: RequestHandler = ({ method, path }, _response, next) => {
  if ((method !== "POST" && method !== "PATCH") || path === "/auth/login") return next();
  const { bavail, bsize, blocks } = statfsSync(settings().DATA_DIR);
  // Some network file systems report no size at all.
  next(blocks > 0 && bavail * bsize < RESERVE_BYTES ? refusalFor("disk_full") : undefined);
};
