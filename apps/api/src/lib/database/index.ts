import { AsyncLocalStorage } from "node:async_hooks";
import { PrismaPg } from "@prisma/adapter-pg";
import pg from "pg";
import { settings } from "../../config/settings";
import { Prisma, PrismaClient } from "../../generated/prisma/client";
import { MINUTE } from "../clock";
import { log } from "../log";
import { startEmbeddedDatabase } from "./embedded";
import { migrate } from "./migrate";

export { Prisma };
export type * as Rows from "../../generated/prisma/client";

interface OpenTransaction {
  client: Prisma.TransactionClient;
  locks: Set<string>;
  onCommit: (() => void)[];
}

const ambient = new AsyncLocalStorage<OpenTransaction>();
let prisma: PrismaClient;

/** Opens and migrates the database; the result closes it. */
export async function openDatabase(): Promise<() => Promise<void>> {
  const { DATABASE_URL, DATA_DIR } = settings();
  const embedded = DATABASE_URL ? undefined : await startEmbeddedDatabase(DATA_DIR);
  const pool = new pg.Pool(embedded?.poolConfig ?? { connectionString: DATABASE_URL });
  pool.on("error", (err) => log.warn({ err }, "database connection lost"));
  const close = async (): Promise<void> => {
    await pool.end();
    await embedded?.stop();
  };
  try {
    await migrate(pool);
  } catch (error) {
    await close();
    throw error;
  }
  prisma = new PrismaClient({ adapter: new PrismaPg(pool) });
  return close;
}

/** The transaction under way, if any. The embedded database has one connection, so going around it would hang. */
export const db = (): Prisma.TransactionClient => ambient.getStore()?.client ?? prisma;

export const inTransaction = (): boolean => ambient.getStore() !== undefined;

/** Joins the transaction under way, or opens one. Never hold it across an upload, mail, render or model call. */
export async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
  if (inTransaction()) return work();
  const onCommit: (() => void)[] = [];
  const result = await prisma.$transaction(
    // Prisma's queries are lazy: awaiting here starts one that `work` merely returns.
    (client) => ambient.run({ client, locks: new Set(), onCommit }, async () => await work()),
    { maxWait: MINUTE, timeout: MINUTE },
  );
  for (const callback of onCommit) callback();
  return result;
}

export function afterCommit(callback: () => void): void {
  const open = ambient.getStore();
  if (open) open.onCommit.push(callback);
  else callback();
}

/**
 * Makes other transactions that ask for the same name wait until this one ends; true if it was not held already.
 * To stay clear of deadlocks, take a workspace before its vessels.
 */
export async function lock(name: string): Promise<boolean> {
  const open = ambient.getStore();
  if (!open) throw new Error("A lock needs a transaction.");
  if (open.locks.has(name)) return false;
  await open.client.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
  open.locks.add(name);
  return true;
}

export const isUniqueViolation = (error: unknown): boolean =>
  error instanceof Prisma.PrismaClientKnownRequestError && error.code === "P2002";
