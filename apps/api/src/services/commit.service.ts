import { assertChecked, requireVessel, requireWorkspace, type Caller, type Grant } from "../access";
import { ApiError } from "../lib/api-error";
import { DAY, fromNow, HOUR } from "../lib/clock";
import { db, lock, transaction, type Prisma } from "../lib/database";
import type { Chore } from "../lib/jobs/queue";

const REPLY_KEPT_MS = 90 * DAY;

/** Unwinds a request that has been carried out before, bringing the first answer. */
export class Repeat extends Error {
  constructor(readonly reply: unknown) {
    super("repeated request");
  }
}

export async function stopIfRepeat(caller: Caller): Promise<void> {
  if (!caller.idempotency) return;
  const { key, requestHash } = caller.idempotency;
  const first = await db().idempotentReply.findUnique({ where: { userId_key: { userId: caller.userId, key } } });
  if (!first) return;
  if (first.requestHash !== requestHash) throw new ApiError(409, "idempotency_mismatch", "errors.keyReused");
  for (const { workspaceId, vesselId, capability } of first.grants as unknown as Grant[]) {
    if (vesselId) await requireVessel(caller, vesselId, capability);
    else requireWorkspace(caller, workspaceId, capability);
  }
  if (first.reply === null) throw new ApiError(409, "already_done", "errors.alreadyDone");
  throw new Repeat(JSON.parse(first.reply));
}

/** The transaction of a write. `work` gives the request's reply, which is committed with it for idempotent repeats. */
export function commit<Reply>(caller: Caller, work: () => Promise<Reply>): Promise<Reply> {
  return transaction(async () => {
    const { userId, idempotency, grants } = caller;
    if (idempotency) await lock(`${userId}:${idempotency.key}`);
    await stopIfRepeat(caller);
    const reply = await work();
    assertChecked(caller);
    if (idempotency) {
      await db().idempotentReply.createMany({
        data: {
          userId,
          key: idempotency.key,
          requestHash: idempotency.requestHash,
          reply: idempotency.secret ? null : JSON.stringify(reply),
          grants: grants as unknown as Prisma.InputJsonValue,
          workspaceId: grants.at(-1)?.workspaceId,
          vesselId: grants.at(-1)?.vesselId,
        },
      });
    }
    return reply;
  });
}

export const forgetOldReplies: Chore = {
  name: "idempotent-replies",
  everyMs: HOUR,
  run: () => db().idempotentReply.deleteMany({ where: { createdAt: { lt: fromNow(-REPLY_KEPT_MS) } } }),
};
