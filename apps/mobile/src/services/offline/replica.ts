import { SYNCED_TABLES, type Changes, type SyncedRow, type SyncedTable } from "@ledger/shared";

export type Tables = { [Table in SyncedTable]: ReadonlyMap<string, SyncedRow<Table>> };

/** A device's copy of one vessel, as the server last told it. */
export interface Replica {
  tables: Tables;
  cursor?: string;
  /** False until the first pull has run to its end. */
  whole: boolean;
}

export const tablesOf = (rowsOf: (table: SyncedTable) => ReadonlyMap<string, { id: string }>): Tables =>
  Object.fromEntries(SYNCED_TABLES.map((table) => [table, rowsOf(table)])) as Tables;

export const EMPTY_REPLICA: Replica = { tables: tablesOf(() => new Map()), whole: false };

/** A table that did not change keeps its identity, so that its screens do not draw again. */
export function applyChanges(replica: Replica, pages: Changes[]): Replica {
  const before = pages.some(({ restarted }) => restarted) ? EMPTY_REPLICA : replica;
  const tables = tablesOf((table) => {
    let rows: Map<string, { id: string }> | undefined;
    const copy = () => (rows ??= new Map<string, { id: string }>(before.tables[table]));
    for (const page of pages) {
      for (const row of page.rows[table]) copy().set(row.id, row);
      for (const gone of page.removed) if (gone.table === table) copy().delete(gone.id);
    }
    return rows ?? before.tables[table];
  });
  return { tables, cursor: pages.at(-1)?.cursor, whole: true };
}
