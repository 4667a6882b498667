import type { VesselStanding } from "@ledger/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { today } from "@/lib/calendar";
import { callApi } from "@/services/api";
import { KEPT_ON_DEVICE } from "@/services/api/query-client";
import { workspaceKeys } from "@/services/api/workspaces";

/** Worst first. */
export const useFleet = (): UseQueryResult<VesselStanding[]> =>
  useQuery({
    queryKey: workspaceKeys.fleet,
    queryFn: async () => (await callApi("getFleet", { today: today() })).vessels,
    meta: KEPT_ON_DEVICE,
    refetchOnMount: "always",
  });
