import pg, { type ClientBase } from "pg";

const ROWS_PER_FETCH = 200;
const CHARACTERS_PER_INSERT = 1_000_000;

const quoted = pg.escapeIdentifier;

/** Every table of the product's data. */
export async function listTables(client: ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = current_schema() AND tablename <> '_Migration' ORDER BY 1`,
  );
  return rows.map(({ name }) => name);
}

/** A table's rows in batches, each row as PostgreSQL's own text for it, which reads back exactly in any version. */
export async function* readRows(client: ClientBase, table: string): AsyncGenerator<string[]> {
  await client.query(`DECLARE table_rows NO SCROLL CURSOR FOR SELECT ROW(t.*)::text AS text FROM ${quoted(table)} t`);
  for (;;) {
    const { rows } = await client.query<{ text: string }>(`FETCH ${ROWS_PER_FETCH} FROM table_rows`);
    if (!rows.length) break;
    yield rows.map(({ text }) => text);
  }
  await client.query("CLOSE table_rows");
}

async function insertRows(client: ClientBase, table: string, rows: AsyncIterable<string>): Promise<void> {
  const insert = (batch: string[]) =>
    client.query(`INSERT INTO ${quoted(table)} SELECT * FROM unnest($1::text[]::${quoted(table)}[])`, [batch]);
  let batch: string[] = [];
  let characters = 0;
  for await (const row of rows) {
    batch.push(row);
    characters += row.length;
    if (characters < CHARACTERS_PER_INSERT) continue;
    await insert(batch);
    batch = [];
    characters = 0;
  }
  await insert(batch);
}

/**
 * Puts rows from `readRows` in place of all that there are. Triggers are off meanwhile, and foreign keys are set
 * aside and checked at the end, so tables go in any order; neither needs more than owning them.
 */
export async function replaceRows(client: ClientBase, rowsOf: (table: string) => AsyncIterable<string>): Promise<void> {
  const { rows: keys } = await client.query<{ owner: string; name: string; definition: string }>(
    `SELECT conrelid::regclass::text AS owner, conname AS name, pg_get_constraintdef(oid) AS definition
     FROM pg_constraint WHERE contype = 'f' AND connamespace = (SELECT oid FROM pg_namespace WHERE nspname = current_schema())`,
  );
  for (const { owner, name } of keys) await client.query(`ALTER TABLE ${owner} DROP CONSTRAINT ${quoted(name)}`);
  for (const table of await listTables(client)) {
    await client.query(`TRUNCATE ${quoted(table)}; ALTER TABLE ${quoted(table)} DISABLE TRIGGER USER`);
    await insertRows(client, table, rowsOf(table));
    await client.query(`ALTER TABLE ${quoted(table)} ENABLE TRIGGER USER; ANALYZE ${quoted(table)}`);
  }
  for (const { owner, name, definition } of keys) {
    await client.query(`ALTER TABLE ${owner} ADD CONSTRAINT ${quoted(name)} ${definition}`);
  }
}
