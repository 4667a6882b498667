import { randomUUID } from "node:crypto";
import { fromNow, HOUR, MINUTE } from "../lib/clock";
import { db } from "../lib/database";
import { fileStore } from "../lib/file-store";
import { enqueue, withdraw, type JobKind } from "../lib/jobs/queue";

/** Longer than any upload takes. */
const UNCLAIMED_FILE_MS = 3 * HOUR;

export const removeFileJob: JobKind<{ key: string }> = {
  name: "remove-file",
  concurrency: 2,
  maxAttempts: 1000,
  async run({ key }) {
    // A backup under way may hold rows that still name the file.
    const held = await db().backupHold.count({ where: { until: { gt: new Date() } } });
    await (held ? enqueue(removeFileJob, { key }, { runAt: fromNow(MINUTE) }) : fileStore().remove(key));
  },
};

/**
 * Lends `work` a new key to write to. It must call `keepFile` in the transaction that stores the key.
 * If it fails the file goes at once; if the process dies first, a job already queued removes it.
 */
export async function withNewFile<Result>(
  { workspaceId, vesselId }: { workspaceId: string; vesselId: string },
  work: (key: string) => Promise<Result>,
): Promise<Result> {
  const key = `${workspaceId}/${vesselId}/${randomUUID()}`;
  await enqueue(removeFileJob, { key }, { subject: key, runAt: fromNow(UNCLAIMED_FILE_MS) });
  try {
    return await work(key);
  } catch (error) {
    // With no job left to withdraw, the commit went through after all and the file is in use.
    if (await withdraw(removeFileJob, [key])) await fileStore().remove(key);
    throw error;
  }
}

export async function keepFile(key: string): Promise<void> {
  if (!(await withdraw(removeFileJob, [key]))) throw new Error("The file was removed before it was claimed.");
}

/** Call in the transaction that drops the last reference. A key that ends in `/` takes everything below it. */
export const discardFile = (key: string): Promise<void> => enqueue(removeFileJob, { key });

/** For a process that knows itself to be the only one: what its predecessor left half stored can go at once. */
export async function discardUnclaimedFiles(): Promise<void> {
  await db().job.updateMany({ where: { kind: removeFileJob.name }, data: { runAt: new Date() } });
}
