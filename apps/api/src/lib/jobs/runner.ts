import { HOUR } from "../clock";
import { transaction, type Rows } from "../database";
import { log } from "../log";
import { outageOf } from "../outage";
import { claimJob, finishJob, LEASE_MS, releaseClaim, renewClaim } from "./claims";
import { jobEvents, PermanentFailure, type Chore, type JobKind } from "./queue";

const POLL_MS = 1000;
const OUTAGE_RETRY_MS = 5000;

const retryDelay = (attempts: number): number => Math.min(1000 * 3 ** attempts, HOUR);

async function perform(kind: JobKind<never>, job: Rows.Job, signal: AbortSignal): Promise<void> {
  const payload = job.payload as never;
  const heartbeat = setInterval(
    () => void renewClaim(job).catch((err) => log.warn({ err }, "job lease not renewed")),
    LEASE_MS / 4,
  );
  try {
    // A job that kills its process never reaches the catch below, so its attempts are checked here too.
    if (job.attempts > kind.maxAttempts) throw new PermanentFailure("out of attempts");
    await kind.run(payload, signal);
    await finishJob(job);
  } catch (err) {
    if (signal.aborted) return await releaseClaim(job, 0, job.attempts - 1);
    log.warn({ err, job: kind.name, attempt: job.attempts }, "job failed");
    // An outage is not the job's fault, so it costs no attempt.
    if (outageOf(err)) return await releaseClaim(job, OUTAGE_RETRY_MS, job.attempts - 1);
    if (job.attempts < kind.maxAttempts && !(err instanceof PermanentFailure))
      return await releaseClaim(job, retryDelay(job.attempts));
    await transaction(async () => {
      if (await finishJob(job)) await kind.giveUp?.(payload, err);
    });
  } finally {
    clearInterval(heartbeat);
  }
}

/** Runs jobs and chores until the function that it returns is called. */
export function startJobRunner(kinds: JobKind<never>[], chores: Chore[]): () => Promise<void> {
  const stopping = new AbortController();
  const underWay = new Map<Promise<unknown>, string>();
  const choreRanAt = new Map<Chore, number>();
  let claiming = false;
  let wokenMeanwhile = false;

  const running = (name: string): number => [...underWay.values()].filter((other) => other === name).length;

  function track(name: string, work: Promise<unknown>): void {
    const settled = work
      .catch((err) => log[outageOf(err) ? "warn" : "error"]({ err, job: name }, "background work failed"))
      .finally(() => underWay.delete(settled));
    underWay.set(settled, name);
  }

  async function claimWhileFree(): Promise<void> {
    while (!stopping.signal.aborted) {
      wokenMeanwhile = false;
      const free = kinds.filter(({ name, concurrency }) => running(name) < concurrency);
      const job = await claimJob(free.map(({ name }) => name));
      const kind = free.find(({ name }) => name === job?.kind);
      if (job && kind)
        track(
          kind.name,
          perform(kind, job, stopping.signal).finally(() => setImmediate(wake)),
        );
      else if (!wokenMeanwhile) return;
    }
  }

  function wake(): void {
    wokenMeanwhile = true;
    if (claiming) return;
    claiming = true;
    track(
      "claim",
      claimWhileFree().finally(() => (claiming = false)),
    );
  }

  function tick(): void {
    wake();
    for (const chore of chores) {
      if (running(chore.name) || Date.now() - (choreRanAt.get(chore) ?? 0) < chore.everyMs) continue;
      choreRanAt.set(chore, Date.now());
      track(chore.name, chore.run());
    }
  }

  const poll = setInterval(tick, POLL_MS);
  jobEvents.on("queued", wake);
  tick();

  return async () => {
    stopping.abort();
    clearInterval(poll);
    jobEvents.off("queued", wake);
    while (underWay.size) await Promise.all(underWay.keys());
  };
}
