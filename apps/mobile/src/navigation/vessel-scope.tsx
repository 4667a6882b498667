import type { Vessel } from "@ledger/shared";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import { Blank, Failed, Loaded, Loading, Page } from "@/components/ui";
import { useWords } from "@/i18n";
import { useVessels, VesselContext } from "@/services/api/vessels";
import { accountData, refreshVessel } from "@/services/offline";
import { chooseVessel } from "@/store/account-store";

/** Draws its children only once the vessel's rows are at hand, and anew for another vessel, so that the two never mix. */
export function VesselScope({ vessel, title, children }: { vessel: Vessel; title?: string; children: ReactNode }) {
  const { copies } = accountData().ledger;
  const whole = useStore(copies, (all) => all[vessel.id]?.replica.whole);
  const error = useStore(copies, (all) => (whole ? undefined : all[vessel.id]?.error));
  useFocusEffect(useCallback(() => void refreshVessel(vessel.id), [vessel.id]));
  return (
    <VesselContext key={vessel.id} value={vessel}>
      {whole ? (
        children
      ) : (
        <Page title={title}>
          {error ? <Failed error={error} onRetry={() => refreshVessel(vessel.id)} /> : <Loading />}
        </Page>
      )}
    </VesselContext>
  );
}

/** For a screen that names its vessel. Opening it makes that vessel the active one. */
export function LinkedVessel({ vesselId, children }: { vesselId: string; children: ReactNode }) {
  const t = useWords();
  const vessels = useVessels();
  const vessel = vessels.data?.find(({ id }) => id === vesselId);
  const found = vessel !== undefined;
  useEffect(() => {
    if (found) chooseVessel(vesselId);
  }, [found, vesselId]);
  if (vessel)
    return (
      <VesselScope vessel={vessel} title={t("common.appName")}>
        {children}
      </VesselScope>
    );
  return (
    <Page title={t("common.appName")}>
      <Loaded query={vessels}>
        {() => (vessels.isFetching ? <Loading /> : <Blank icon="boat-outline" message={t("common.vesselGone")} />)}
      </Loaded>
    </Page>
  );
}
