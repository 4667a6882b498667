import { SYNCED_TABLES, type Changes, type RouteInput, type SyncedRow, type SyncedTable } from "@ledger/shared";
import { requireVessel, type Caller } from "../access";
import { db } from "../lib/database";
import { loadMessages, loadSessions } from "./assistant/synced-rows";
import { loadWorkOrders } from "./dispatch/synced-rows";
import { loadEquipment, loadFaultCodes, loadServiceRecords, loadTasks } from "./ledger/synced-rows";
import { loadDocuments } from "./vault/synced-rows";

const CHANGES_PER_PAGE = 1000;

/** A row that its loader does not give back has been removed. */
const LOADERS: { [Table in SyncedTable]: (ids: string[]) => Promise<SyncedRow<Table>[]> } = {
  equipment: loadEquipment,
  faultCodes: loadFaultCodes,
  tasks: loadTasks,
  serviceRecords: loadServiceRecords,
  documents: loadDocuments,
  sessions: loadSessions,
  messages: loadMessages,
  workOrders: loadWorkOrders,
};

/** Where to go on from; null if the cursor is not of this database's history. */
async function readCursor(vesselId: string, history: string, cursor: string): Promise<number | null> {
  const [, cursorHistory, seq] = /^(.*):(\d+)$/.exec(cursor) ?? [];
  if (cursorHistory !== history) return null;
  // A database put back by other means than a restore keeps its history's name, but falls behind its devices.
  const latest = await db().change.findFirst({ where: { vesselId }, orderBy: { seq: "desc" } });
  return Number(seq) <= (latest?.seq ?? 0) ? Number(seq) : null;
}

export async function listChanges(
  caller: Caller,
  { id: vesselId, cursor }: RouteInput<"listChanges">,
): Promise<Changes> {
  await requireVessel(caller, vesselId, "read");
  const history = (await db().history.findFirst())?.id ?? "first";
  const after = cursor ? await readCursor(vesselId, history, cursor) : 0;
  const changes = await db().change.findMany({
    where: { vesselId, seq: { gt: after ?? 0 } },
    orderBy: { seq: "asc" },
    take: CHANGES_PER_PAGE,
  });

  const rows: Partial<Record<SyncedTable, { id: string }[]>> = {};
  const removed: Changes["removed"] = [];
  for (const table of SYNCED_TABLES) {
    const ids = changes.filter(({ tableName }) => tableName === table).map(({ rowId }) => rowId);
    const loaded = ids.length ? await LOADERS[table](ids) : [];
    const present = new Set(loaded.map(({ id }) => id));
    rows[table] = loaded;
    removed.push(...ids.filter((id) => !present.has(id)).map((id) => ({ table, id })));
  }
  return {
    rows: rows as Changes["rows"],
    removed,
    cursor: `${history}:${changes.at(-1)?.seq ?? after ?? 0}`,
    more: changes.length === CHANGES_PER_PAGE,
    restarted: after === null,
  };
}
