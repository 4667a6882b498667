import type { Vessel } from "@ledger/shared";
import { useEffect, useRef, useState } from "react";
import { Button, Sheet, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { queryClient } from "@/services/api/query-client";
import { useVessels } from "@/services/api/vessels";
import { workspaceKeys } from "@/services/api/workspaces";
import { accountData } from "@/services/offline";
import { forgetFiles } from "@/services/offline/downloads";
import { useAccount } from "@/store/account-store";

const expected = new Set<string>();

/** For a vessel or workspace that the user is giving up themselves, and need not be told about. */
export const expectToLose = (id: string): void => void expected.add(id);

async function dropFromDevice(kept: Vessel[], lost: Vessel[]): Promise<void> {
  const keptIds = kept.map(({ id }) => id);
  if (!keptIds.includes(useAccount.getState().activeVesselId ?? "")) useAccount.setState({ activeVesselId: null });
  const vesselIds = new Set([...lost.map(({ id }) => id), ...(await accountData().ledger.keepOnly(keptIds))]);
  if (!vesselIds.size) return;
  for (const id of vesselIds) await forgetFiles(id);
  const mentioned = [...vesselIds, ...lost.map(({ workspaceId }) => workspaceId)];
  queryClient.removeQueries({
    type: "inactive",
    predicate: ({ queryHash }) => mentioned.some((id) => queryHash.includes(id)),
  });
  queryClient.removeQueries({ type: "inactive", queryKey: workspaceKeys.fleet });
  await queryClient.invalidateQueries({ queryKey: workspaceKeys.all });
}

/** Takes off the device whatever the user may no longer see, and says so. Their unsent edits stay. */
export function LostVessels() {
  const t = useWords();
  const { data: vessels, dataUpdatedAt } = useVessels();
  const fromServer = dataUpdatedAt > 0;
  const known = useRef(vessels);
  const [names, setNames] = useState<string[]>([]);
  useEffect(() => {
    if (!vessels || !fromServer) return;
    const lost = (known.current ?? []).filter(({ id }) => !vessels.some((vessel) => vessel.id === id));
    known.current = vessels;
    const surprising = lost.filter(({ id, workspaceId }) => !expected.has(id) && !expected.has(workspaceId));
    if (lost.length) expected.clear();
    void dropFromDevice(vessels, lost).finally(() => {
      if (surprising.length) setNames((before) => [...before, ...surprising.map(({ name }) => name)]);
    });
  }, [vessels, fromServer]);
  if (!names.length) return null;
  return (
    <Sheet title={t("vessels.lostTitle")} onClose={() => setNames([])}>
      <Text variant="strong">{t("vessels.lost", { names: names.join(", ") })}</Text>
      <Text ink="muted">{t("vessels.lostWhy")}</Text>
      <Button label={t("common.done")} onPress={() => setNames([])} />
    </Sheet>
  );
}
