import type { RouteName, RouteReply, SyncedRow, SyncedTable } from "@ledger/shared";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { say } from "@/i18n";
import { ExplainedError, RefusedError } from "../api";
import { useVessel } from "../api/vessels";
import { accountData } from "./account-data";
import { withEdits, type Edit, type LedgerRow, type QueuedEdit } from "./edit";
import { EMPTY_REPLICA } from "./replica";

export { accountData, eraseAccountData } from "./account-data";
export type { Edit, Effect, LedgerRow, QueuedEdit } from "./edit";

export const useQueuedEdits = (): QueuedEdit[] => useStore(accountData().ledger.queue.store, ({ edits }) => edits);

/** A table of this screen's vessel, unsent edits included, in no particular order. It never waits for the network. */
export function useRows<Table extends SyncedTable>(table: Table): LedgerRow<Table>[] {
  const { id } = useVessel();
  const stored: ReadonlyMap<string, SyncedRow<Table>> = useStore(
    accountData().ledger.copies,
    (copies) => (copies[id]?.replica ?? EMPTY_REPLICA).tables[table],
  );
  const edits = useQueuedEdits();
  return useMemo(
    () =>
      withEdits(
        table,
        stored,
        edits.filter(({ vesselId }) => vesselId === id),
      ),
    [table, stored, edits, id],
  );
}

export function useRow<Table extends SyncedTable>(
  table: Table,
  id: string | null | undefined,
): LedgerRow<Table> | undefined {
  const rows = useRows(table);
  return useMemo(() => rows.find((row) => row.id === id), [rows, id]);
}

/**
 * The one write path for whatever can be edited offline. Gives the server's reply, or undefined if the edit is
 * only on the device so far. Throws a refusal that comes while the user is still waiting.
 */
export const saveEdit = <Name extends RouteName>(edit: Edit<Name>): Promise<RouteReply<Name> | undefined> =>
  accountData()
    .ledger.save(edit)
    .catch((error: unknown) => {
      throw error instanceof RefusedError ? error : new ExplainedError(say("offline.storageFull"));
    });

/** Call after a plain write, so that its result is in the rows. It does not throw: the write has been made. */
export const refreshVessel = (vesselId: string): Promise<void> =>
  accountData()
    .ledger.sync(vesselId)
    .catch(() => {});

/** For a request that is not queued: first sends the edits that it may refer to, and afterwards brings in its result. */
export async function writeOnline<Result>(vesselId: string, write: () => Promise<Result>): Promise<Result> {
  await accountData().ledger.queue.flush();
  const result = await write();
  await refreshVessel(vesselId);
  return result;
}

/** Refreshes this screen's vessel often while something on the server is under way. */
export function useRefreshWhile(active: boolean, everyMs = 1000): void {
  const { id } = useVessel();
  useEffect(() => {
    if (!active) return;
    let stopped = false;
    const again = (): void => void setTimeout(() => stopped || refreshVessel(id).then(again), everyMs);
    again();
    return () => void (stopped = true);
  }, [active, everyMs, id]);
}
