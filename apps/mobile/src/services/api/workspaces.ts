import type { Workspace } from "@ledger/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { allPages, callApi } from "./index";
import { KEPT_ON_DEVICE, queryClient } from "./query-client";
import { vesselKeys } from "./vessels";

const REFRESH_MS = 60_000;

/** Whatever is about workspaces has its key below `all`, so that one call refreshes it. */
export const workspaceKeys = {
  all: ["workspaces"],
  list: ["workspaces", "list"],
  fleet: ["workspaces", "fleet"],
  part: (workspaceId: string, part: "seats" | "events" | "deleted-vessels") => ["workspaces", workspaceId, part],
} as const;

export const useWorkspaces = (): UseQueryResult<Workspace[]> =>
  useQuery({
    queryKey: workspaceKeys.list,
    queryFn: () => allPages((paging) => callApi("listWorkspaces", paging)),
    meta: KEPT_ON_DEVICE,
    refetchInterval: REFRESH_MS,
    refetchOnMount: "always",
  });

/** For a write to workspaces, vessels or seats. A refusal refreshes them too: it means that they were out of date. */
export const changeFleet = <Result>(write: Promise<Result>): Promise<Result> =>
  write.finally(() =>
    Promise.all([vesselKeys.all, workspaceKeys.all].map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  );
