import { mkdir, rm } from "node:fs/promises";
import { db } from "../../lib/database";
import { incomingFolder } from "../../lib/incoming-files";
import { releaseAllClaims } from "../../lib/jobs/claims";
import { discardUnclaimedFiles } from "../files.service";

/**
 * For the one process of an embedded set-up, at its start. Whatever is claimed or half stored belongs to a process
 * that has died, so nothing has to wait for a lease to run out.
 */
export async function takeOverFromLastProcess(): Promise<void> {
  await releaseAllClaims();
  await discardUnclaimedFiles();
  await db().workOrderCounter.updateMany({ where: { leaseId: { not: null } }, data: { leaseId: null } });
  await rm(incomingFolder(), { recursive: true, force: true });
  await mkdir(incomingFolder());
}
