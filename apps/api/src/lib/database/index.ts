import { AsyncLocalStorage } from "node:async_hooks";
import { PrismaPg } from "@prisma/adapter-pg";
import pg from "pg";
import { blame, settings } from "../../config/settings";
import { Prisma, PrismaClient } from "../../generated/prisma/client";
import { MINUTE } from "../clock";
import { log } from "../log";
import { startEmbeddedDatabase } from "./embedded";

export { Prisma };
export type * as Rows from "../../generated/prisma/client";

interface OpenTransaction {
  client: Prisma.TransactionClient;
  locks: Set<string>;
  onCommit: (() => void)[];
}

const ambient = new AsyncLocalStorage<OpenTransaction>();
let pool: pg.Pool;
let prisma: PrismaClient;

/** Opens the database as it is, unmigrated; the result closes it. */
export async function openDatabase(): Promise<() => Promise<void>> {
  const { DATABASE_URL, DATA_DIR } = settings();
  const embedded = DATABASE_URL ? undefined : await startEmbeddedDatabase(DATA_DIR).catch(blame("DATA_DIR"));
  const opened = new pg.Pool(
    embedded?.poolConfig ?? { connectionString: DATABASE_URL, connectionTimeoutMillis: MINUTE / 2, keepAlive: true },
  );
  // An error with no listener would end the process. The pool replaces a broken connection by itself.
  opened.on("error", () => undefined);
  opened.on("connect", (client) => client.on("error", (err) => log.warn({ err }, "database connection lost")));
  await opened.query("SELECT 1").catch(blame(DATABASE_URL ? "DATABASE_URL" : "DATA_DIR"));
  pool = opened;
  prisma = new PrismaClient({ adapter: new PrismaPg(opened) });
  return async () => {
    await opened.end();
    await embedded?.stop();
  };
}

/** A transaction in plain SQL, for work on the schema or on every table. Use no `db()` inside it. */
export async function sqlTransaction<Result>(work: (client: pg.ClientBase) => Promise<Result>): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    // Where even this fails, the connection is gone, and its transaction with it.
    await client.query("ROLLBACK").catch(() => undefined);
    throw error;
  } finally {
    client.release();
  }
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
