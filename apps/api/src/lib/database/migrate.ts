import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { ClientBase } from "pg";
import { SetupError } from "../../config/settings";
import { MIGRATIONS_DIR } from "../paths";

export async function appliedMigrations(client: ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(`SELECT "name" FROM "_Migration"`);
  return rows.map(({ name }) => name).sort();
}

/**
 * Applies the migrations that are missing: all of them, or of those named. Call it in a transaction.
 * Under its lock, processes that start together apply each one once.
 */
export async function migrate(client: ClientBase, only?: string[]): Promise<void> {
  const known = (await readdir(MIGRATIONS_DIR)).sort();
  await client.query("SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))");
  await client.query(`CREATE TABLE IF NOT EXISTS "_Migration" ("name" text PRIMARY KEY)`);
  const applied = await appliedMigrations(client);
  const wanted = only ?? known;
  const unknown = [...applied, ...wanted].find((name) => !known.includes(name));
  if (unknown) {
    throw new SetupError(`This data was written by a newer release (migration ${unknown}). Upgrade to open it.`);
  }
  for (const name of wanted.filter((name) => !applied.includes(name))) {
    await client.query(await readFile(join(MIGRATIONS_DIR, name, "migration.sql"), "utf8"));
    await client.query(`INSERT INTO "_Migration" VALUES ($1)`, [name]);
  }
}
