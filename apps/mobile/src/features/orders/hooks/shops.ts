import type { Shop } from "@ledger/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { allPages, callApi } from "@/services/api";
import { KEPT_ON_DEVICE, queryClient } from "@/services/api/query-client";
import { useVessel } from "@/services/api/vessels";

const shopKeys = { of: (workspaceId: string) => ["shops", workspaceId] as const };

/** The directory of this vessel's workspace, by name. */
export function useShops(): UseQueryResult<Shop[]> {
  const { workspaceId } = useVessel();
  return useQuery({
    queryKey: shopKeys.of(workspaceId),
    queryFn: async () =>
      (await allPages((paging) => callApi("listShops", { workspaceId, ...paging }))).sort((a, b) =>
        a.name.localeCompare(b.name),
      ),
    meta: KEPT_ON_DEVICE,
  });
}

export const refreshShops = (workspaceId: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: shopKeys.of(workspaceId) });
