import { roleMay, type Capability, type Vessel } from "@ledger/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createContext, useContext, useEffect } from "react";
import { chooseVessel, useAccount } from "@/store/account-store";
import { allPages, callApi } from "./index";
import { KEPT_ON_DEVICE } from "./query-client";

export const vesselKeys = { all: ["vessels"] } as const;

/** Every vessel that the user holds a seat on, across workspaces. */
export const useVessels = (): UseQueryResult<Vessel[]> =>
  useQuery({
    queryKey: vesselKeys.all,
    queryFn: () => allPages((paging) => callApi("listVessels", paging)),
    meta: KEPT_ON_DEVICE,
  });

/** The vessel that the tabs show: the one last chosen, or else the first. */
export function useActiveVessel(): Vessel | undefined {
  const { data: vessels } = useVessels();
  const chosenId = useAccount(({ activeVesselId }) => activeVesselId);
  const vessel = vessels?.find(({ id }) => id === chosenId) ?? vessels?.[0];
  useEffect(() => {
    if (vessel && !chosenId) chooseVessel(vessel.id);
  }, [vessel, chosenId]);
  return vessel;
}

export const VesselContext = createContext<Vessel | null>(null);

/** The vessel that this screen is about. */
export function useVessel(): Vessel {
  const vessel = useContext(VesselContext);
  if (!vessel) throw new Error("This screen needs a vesselId parameter.");
  return vessel;
}

export const useMay = (capability: Capability): boolean => roleMay(useVessel().role, capability);
