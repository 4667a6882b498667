import { randomUUID } from "node:crypto";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import pg from "pg";

/** Creating a database takes seconds; copying one does not. */
export const EMPTY_DATABASE = fileURLToPath(
  new URL("../../../node_modules/.cache/marine-ledger/empty-database", import.meta.url),
);

async function onPostgres(sql) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Settings for a server with nothing stored: embedded, or on the PostgreSQL server of TEST_DATABASE_URL. */
export async function emptyStorage({ embedded = !process.env.TEST_DATABASE_URL } = {}) {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "ledger-test-"));
  const removeFolder = () => rmSync(DATA_DIR, { recursive: true, force: true });
  if (embedded) {
    cpSync(EMPTY_DATABASE, join(DATA_DIR, "database"), { recursive: true });
    return { settings: { DATA_DIR }, remove: async () => removeFolder() };
  }
  const url = new URL(process.env.TEST_DATABASE_URL);
  const name = `ledger_${randomUUID().replaceAll("-", "")}`;
  url.pathname = name;
  await onPostgres(`CREATE DATABASE ${name}`);
  return {
    settings: { DATA_DIR, DATABASE_URL: url.href },
    remove: () => onPostgres(`DROP DATABASE ${name} WITH (FORCE)`).then(removeFolder),
  };
}
