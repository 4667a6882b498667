import { db } from "../lib/database";

/** Adds one to a counter unless that would pass the limit. Atomic, so it holds across requests and processes. */
export async function countUpTo(key: string, limit: number, windowEnd: Date): Promise<boolean> {
  const changed = await db().$executeRaw`
    INSERT INTO "RateCounter" AS c ("key", "count", "windowEnd") VALUES (${key}, 1, ${windowEnd})
    ON CONFLICT ("key") DO UPDATE SET "count" = c."count" + 1 WHERE c."count" < ${limit}`;
  return changed > 0;
}
