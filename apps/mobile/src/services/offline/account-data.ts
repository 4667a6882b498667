import { create } from "zustand";
import { deviceStorage } from "@/lib/device-storage";
import { newId } from "@/lib/ids";
import { Shelf } from "@/lib/key-value-store";
import { useAccount } from "@/store/account-store";
import { serverNow } from "@/store/clock-store";
import { useConnection } from "@/store/connection-store";
import { callApi, OfflineError } from "../api";
import { keepQueriesOn } from "../api/query-client";
import type { Call } from "../api/transport";
import { DeviceLedger } from "./device-ledger";

export interface AccountData {
  /** The server and the user, as one name. */
  scope: string;
  /** Where a feature keeps what is this account's; it goes at sign-out. */
  shelf: Shelf;
  ledger: DeviceLedger;
  close(): void;
}

export const useAccountData = create<{ data?: AccountData }>(() => ({}));

export const scopeOf = ({ origin, user }: { origin: string; user: { id: string } | null }): string | null =>
  user && `${encodeURIComponent(origin)}/${user.id}`;

export function accountData(): AccountData {
  const { data } = useAccountData.getState();
  if (!data) throw new Error("Nobody is signed in.");
  return data;
}

export async function openAccountData(scope: string): Promise<void> {
  closeAccountData();
  const shelf = new Shelf(deviceStorage, `${scope}/`);
  const isCurrent = (): boolean => scopeOf(useAccount.getState()) === scope;
  // One account's edits must never go out under another's token.
  const call: Call = (...request) => (isCurrent() ? callApi(...request) : Promise.reject(new OfflineError()));
  const ledger = new DeviceLedger({
    shelf,
    call,
    now: serverNow,
    newId,
    isOnline: () => useConnection.getState().online,
  });
  const [close] = await Promise.all([keepQueriesOn(shelf.within("queries")), ledger.queue.load()]);
  if (isCurrent()) useAccountData.setState({ data: { scope, shelf, ledger, close } });
  else close();
}

function closeAccountData(): void {
  useAccountData.getState().data?.close();
  useAccountData.setState({ data: undefined });
}

/** Leaves nothing of the signed-in account on the device, unsent edits included. */
export async function eraseAccountData(): Promise<void> {
  const { shelf, ledger } = accountData();
  useAccount.setState({ user: null, activeVesselId: null });
  closeAccountData();
  await shelf.clear();
  // A pull that was under way may still write.
  void ledger.settled().then(() => (useAccount.getState().user ? undefined : shelf.clear()));
}
