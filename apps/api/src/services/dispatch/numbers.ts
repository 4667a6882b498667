import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { orderNumber } from "@ledger/shared";
import { ApiError } from "../../lib/api-error";
import { fromNow } from "../../lib/clock";
import { db } from "../../lib/database";
import { leaseCounter } from "../../repositories/order-counters.repository";

/** Far longer than a render; it matters only when the holder has died. */
const LEASE_MS = 20_000;
const MAX_WAITS = 400;

/** Someone else changed what an issue was made from, so it must start again. */
export class Overtaken extends Error {}

export const busy = (): ApiError => new ApiError(409, "busy", "dispatch.errors.busy");

/**
 * Lends `work` the workspace's next number, with no transaction open. The number is used up only if `work` calls `keep`
 * in the transaction that stores it, so a failure leaves no gap.
 */
export async function withNextNumber<Result>(
  workspaceId: string,
  work: (number: string, keep: () => Promise<void>) => Promise<Result>,
): Promise<Result> {
  for (let waits = 0; waits < MAX_WAITS; waits++) {
    const lease = { workspaceId, year: new Date().getUTCFullYear(), leaseId: randomUUID() };
    const last = await leaseCounter(lease, fromNow(LEASE_MS));
    if (last === undefined) {
      await sleep(Math.random() * Math.min(20 + 10 * waits, 300));
      continue;
    }
    const release = (data: { last?: number }) =>
      db().workOrderCounter.updateMany({ where: lease, data: { ...data, leaseId: null } });
    try {
      return await work(orderNumber(lease.year, last + 1), async () => {
        if (!(await release({ last: last + 1 })).count) throw new Overtaken();
      });
    } catch (error) {
      await release({});
      throw error;
    }
  }
  throw busy();
}
