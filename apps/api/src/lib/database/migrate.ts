import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Pool } from "pg";
import { SetupError } from "../../config/settings";
import { MIGRATIONS_DIR } from "../paths";

/** All or nothing, and under a lock, so that processes which start together apply each migration once. */
export async function migrate(pool: Pool): Promise<void> {
  const known = (await readdir(MIGRATIONS_DIR)).sort();
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    await client.query("SELECT pg_advisory_xact_lock(hashtextextended('migrations', 0))");
    await client.query(`CREATE TABLE IF NOT EXISTS "_Migration" ("name" text PRIMARY KEY)`);
    const applied = (await client.query<{ name: string }>(`SELECT "name" FROM "_Migration"`)).rows.map(
      ({ name }) => name,
    );
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown)
      throw new SetupError(`This data was written by a newer release (migration ${unknown}). Upgrade to open it.`);
    for (const name of known.filter((name) => !applied.includes(name))) {
      await client.query(await readFile(join(MIGRATIONS_DIR, name, "migration.sql"), "utf8"));
      await client.query(`INSERT INTO "_Migration" VALUES ($1)`, [name]);
    }
    await client.query("COMMIT");
  } catch (error) {
    await client.query("ROLLBACK");
    throw error;
  } finally {
    client.release();
  }
}
