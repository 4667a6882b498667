import type { WordKey } from "@ledger/shared";
import { ApiError } from "../lib/api-error";
import { HOUR } from "../lib/clock";
import { db } from "../lib/database";
import type { Chore } from "../lib/jobs/queue";
import { sha256 } from "../lib/tokens";
import { countUpTo } from "../repositories/rate-counters.repository";

/** So many uses per subject in each window. Windows start at the epoch, so one of a day is a UTC day. */
export interface Allowance {
  name: string;
  limit: number;
  windowMs: number;
  words?: WordKey;
}

function counterOf({ name, windowMs }: Allowance, subject: string): { key: string; windowEnd: Date } {
  const end = (Math.floor(Date.now() / windowMs) + 1) * windowMs;
  return { key: `${name}:${end}:${sha256(subject)}`, windowEnd: new Date(end) };
}

/** Uses one, or refuses with 429. The result gives it back. */
export async function spend(allowance: Allowance, subject: string): Promise<() => Promise<void>> {
  const { key, windowEnd } = counterOf(allowance, subject);
  if (!(await countUpTo(key, allowance.limit, windowEnd))) {
    throw new ApiError(429, "rate_limited", allowance.words ?? "errors.tooManyRequests", {
      values: { limit: allowance.limit },
      retryAfterSeconds: Math.ceil((windowEnd.getTime() - Date.now()) / 1000),
    });
  }
  return async () => {
    await db().rateCounter.updateMany({ where: { key }, data: { count: { decrement: 1 } } });
  };
}

export async function remaining(allowance: Allowance, subject: string): Promise<number> {
  const counter = await db().rateCounter.findUnique({ where: { key: counterOf(allowance, subject).key } });
  return allowance.limit - (counter?.count ?? 0);
}

export const forgetOldCounters: Chore = {
  name: "rate-counters",
  everyMs: HOUR,
  run: () => db().rateCounter.deleteMany({ where: { windowEnd: { lt: new Date() } } }),
};
