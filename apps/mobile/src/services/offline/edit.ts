import type { RouteName, RouteRequest, SyncedRow, SyncedTable } from "@ledger/shared";
import type { Refusal } from "../api/failure";

/** What an edit will do to a row, to be shown until the server's own version of it arrives. */
export type Effect = {
  [Table in SyncedTable]: { table: Table; id: string } & (
    | { create: SyncedRow<Table> }
    | { set: Partial<SyncedRow<Table>> }
    | { append: Partial<SyncedRow<Table>> }
    | { remove: true }
  );
}[SyncedTable];

export interface Edit<Name extends RouteName = RouteName> {
  vesselId: string;
  route: Name;
  /** `editedAt` is filled in for routes that take it. */
  input: RouteRequest<Name>;
  effects: Effect[];
  /** Names the edit in the list of unsent ones. */
  label: string;
}

export interface QueuedEdit extends Edit {
  /** Also its Idempotency-Key. */
  id: string;
  /** By the server's clock, and later than the edit before it; the queue goes in this order. */
  madeAt: number;
  /** A sent edit stays until a pull has brought its result. */
  state: "waiting" | "sent" | "refused";
  refusal?: Refusal;
}

export type LedgerRow<Table extends SyncedTable> = SyncedRow<Table> & { unsent?: true };

type AnyRow = Record<string, unknown>;

const defined = (fields: object): AnyRow =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

function applyEffect(row: AnyRow | undefined, effect: Effect): AnyRow | undefined {
  if ("create" in effect) return row ?? effect.create;
  if (!row || "remove" in effect) return undefined;
  if ("set" in effect) return { ...row, ...defined(effect.set) };
  const longer = Object.entries(effect.append).map(([field, items]) => [field, [row[field], items].flat()]);
  return { ...row, ...Object.fromEntries(longer) };
}

/** The server's rows with the queue laid over them, so that a refetch never hides an unsent edit. */
export function withEdits<Table extends SyncedTable>(
  table: Table,
  stored: ReadonlyMap<string, SyncedRow<Table>>,
  edits: QueuedEdit[],
): LedgerRow<Table>[] {
  const rows = new Map<string, AnyRow>(stored);
  for (const { effects, state } of edits.filter(({ state }) => state !== "refused")) {
    for (const effect of effects.filter((effect) => effect.table === table)) {
      const row = applyEffect(rows.get(effect.id), effect);
      if (row) rows.set(effect.id, state === "waiting" ? { ...row, unsent: true } : row);
      else rows.delete(effect.id);
    }
  }
  return [...rows.values()] as unknown as LedgerRow<Table>[];
}
