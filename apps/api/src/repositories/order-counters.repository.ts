import { db } from "../lib/database";

/** Takes the lease on a year's next number unless someone holds it, and gives the last number used. */
export async function leaseCounter(
  { workspaceId, year, leaseId }: { workspaceId: string; year: number; leaseId: string },
  endsAt: Date,
): Promise<number | undefined> {
  const [counter] = await db().$queryRaw<{ last: number }[]>`
    INSERT INTO "WorkOrderCounter" AS c ("workspaceId", "year", "last", "leaseId", "leaseEndsAt")
    VALUES (${workspaceId}::uuid, ${year}, 0, ${leaseId}::uuid, ${endsAt})
    ON CONFLICT ("workspaceId", "year") DO UPDATE SET "leaseId" = EXCLUDED."leaseId", "leaseEndsAt" = EXCLUDED."leaseEndsAt"
    WHERE c."leaseId" IS NULL OR c."leaseEndsAt" < ${new Date()}
    RETURNING "last"`;
  return counter?.last;
}
