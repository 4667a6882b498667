import { EventEmitter } from "node:events";
import { afterCommit, db, type Prisma } from "../database";

export interface JobKind<Payload> {
  name: string;
  /** How many of this kind one process runs at once. */
  concurrency: number;
  maxAttempts: number;
  /** Must be safe to run twice. A throw retries it later. The signal fires when the process is stopping. */
  run(payload: Payload, signal: AbortSignal): Promise<void>;
  /** Runs in the transaction that removes a job which is out of attempts, or which threw `PermanentFailure`. */
  giveUp?(payload: Payload, error: unknown): Promise<void>;
}

/** Work that every process repeats on a schedule, and once at start; it must be safe to run in several at once. */
export interface Chore {
  name: string;
  everyMs: number;
  run(): Promise<unknown>;
}

/** Thrown by a job that trying again cannot help. */
export class PermanentFailure extends Error {}

export const jobEvents = new EventEmitter<{ queued: [] }>();

export async function enqueue<Payload extends Prisma.InputJsonValue>(
  kind: JobKind<Payload>,
  payload: Payload,
  about: { workspaceId?: string; subject?: string; runAt?: Date } = {},
): Promise<void> {
  await db().job.createMany({ data: { kind: kind.name, payload, ...about, runAt: about.runAt ?? new Date() } });
  if (!about.runAt) afterCommit(() => jobEvents.emit("queued"));
}

export async function withdraw(kind: JobKind<never>, subjects: string[]): Promise<number> {
  return (await db().job.deleteMany({ where: { kind: kind.name, subject: { in: subjects } } })).count;
}

/** What one area of the product runs in the background. */
export interface Background {
  jobs: JobKind<never>[];
  chores: Chore[];
}
