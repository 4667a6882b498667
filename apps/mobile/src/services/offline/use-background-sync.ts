import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useAccount } from "@/store/account-store";
import { useConnection } from "@/store/connection-store";
import { refusalOf } from "../api";
import { queryClient } from "../api/query-client";
import { vesselKeys } from "../api/vessels";
import { accountData } from "./account-data";

const STEADY_MS = 30_000;
const FIRST_RETRY_MS = 1000;

// Only the link's state is wanted from NetInfo. Left alone, it would probe a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: true });

/** Keeps the queue moving and the active vessel fresh, backing off while the server cannot be reached. */
export function useBackgroundSync(): void {
  useEffect(() => {
    const { ledger } = accountData();
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;
    let stopped = false;

    function schedule(delay: number): void {
      clearTimeout(timer);
      if (!stopped) timer = setTimeout(sync, delay);
    }

    async function sync(): Promise<void> {
      await ledger.queue.flush().catch(() => {});
      const edited = ledger.queue.edits.filter(({ state }) => state === "sent").map(({ vesselId }) => vesselId);
      const vesselIds = new Set([useAccount.getState().activeVesselId ?? [], edited].flat());
      await Promise.all([
        queryClient.refetchQueries({ queryKey: vesselKeys.all }, { cancelRefetch: false }),
        ...[...vesselIds].map((id) => ledger.pull(id).catch(() => {})),
      ]);
      const behind = !useConnection.getState().online || ledger.queue.edits.some(({ state }) => state === "waiting");
      failures = behind ? failures + 1 : 0;
      schedule(behind ? Math.min(FIRST_RETRY_MS * 2 ** failures, STEADY_MS) : STEADY_MS);
    }

    const foreground = AppState.addEventListener("change", (state) => state === "active" && schedule(0));
    const unsubscribes = [
      () => foreground.remove(),
      NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected === false) useConnection.setState({ online: false });
        schedule(0);
      }),
      useConnection.subscribe(({ online }, before) => {
        if (online === before.online) return;
        if (online) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        schedule(online ? 0 : FIRST_RETRY_MS);
      }),
      // A refused pull means that the seat or the vessel has gone, which the list of vessels will show.
      ledger.copies.subscribe((copies, before) => {
        const refused = Object.entries(copies).some(
          ([id, copy]) => refusalOf(copy?.error) && !refusalOf(before[id]?.error),
        );
        if (refused) void queryClient.invalidateQueries({ queryKey: vesselKeys.all });
      }),
    ];
    schedule(0);
    return () => {
      stopped = true;
      clearTimeout(timer);
      for (const unsubscribe of unsubscribes) unsubscribe();
    };
  }, []);
}
