import { settings } from "../../config/settings";
import { MINUTE } from "../../lib/clock";
import { db } from "../../lib/database";
import type { Background, Chore } from "../../lib/jobs/queue";

const STALE_ROWS = 50;
const STALE_SHARE = 0.1;

/** The embedded database has no autovacuum. Going a table at a time lets requests in between. */
export const vacuumDatabase: Chore = {
  name: "vacuum",
  everyMs: 5 * MINUTE,
  async run() {
    if (settings().DATABASE_URL) return;
    await db().$executeRaw`SELECT pg_stat_force_next_flush()`;
    const stale = await db().$queryRaw<{ name: string }[]>`
      SELECT relid::regclass::text AS "name" FROM pg_stat_user_tables
      WHERE greatest(n_dead_tup, n_mod_since_analyze) > ${STALE_ROWS}::int + ${STALE_SHARE}::float * n_live_tup`;
    for (const { name } of stale) await db().$executeRawUnsafe(`VACUUM (ANALYZE) ${name}`);
    // Nor has it a checkpointer. This keeps the log, and the recovery after a crash, short.
    if (stale.length) await db().$executeRaw`CHECKPOINT`;
  },
};

export const operationsBackground: Background = { jobs: [], chores: [vacuumDatabase] };
