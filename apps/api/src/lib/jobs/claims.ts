import { randomUUID } from "node:crypto";
import { fromNow } from "../clock";
import { db, type Rows } from "../database";

/** A process that dies keeps its jobs this long. A living one renews the lease. */
export const LEASE_MS = 20_000;

export async function claimJob(kinds: string[]): Promise<Rows.Job | undefined> {
  const [job] = await db().$queryRaw<Rows.Job[]>`
    UPDATE "Job" SET "runAt" = ${fromNow(LEASE_MS)}, "claimId" = ${randomUUID()}::uuid, "attempts" = "attempts" + 1
    WHERE "id" = (
      SELECT "id" FROM "Job" WHERE "kind" = ANY(${kinds}) AND "runAt" <= ${new Date()}
      ORDER BY "runAt" LIMIT 1 FOR UPDATE SKIP LOCKED
    )
    RETURNING *`;
  return job;
}

const held = ({ id, claimId }: Rows.Job) => ({ id, claimId });

export async function renewClaim(job: Rows.Job): Promise<void> {
  await db().job.updateMany({ where: held(job), data: { runAt: fromNow(LEASE_MS) } });
}

export async function releaseClaim(job: Rows.Job, delayMs: number, attempts = job.attempts): Promise<void> {
  await db().job.updateMany({ where: held(job), data: { runAt: fromNow(delayMs), claimId: null, attempts } });
}

/** False if another process has taken the job over meanwhile. */
export async function finishJob(job: Rows.Job): Promise<boolean> {
  return (await db().job.deleteMany({ where: held(job) })).count > 0;
}

/** For a process that knows itself to be the only one: claims left by its predecessor are free at once. */
export async function releaseAllClaims(): Promise<void> {
  await db().job.updateMany({ where: { claimId: { not: null } }, data: { runAt: new Date(), claimId: null } });
}
