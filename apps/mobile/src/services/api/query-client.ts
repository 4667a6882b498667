import { QueryClient, type QueryKey } from "@tanstack/react-query";
import type { Shelf } from "@/lib/key-value-store";

/** Give a query this `meta` to have it open offline. Never for one whose data holds a token. */
export const KEPT_ON_DEVICE = { keptOnDevice: true };

export const queryClient = new QueryClient({
  defaultOptions: {
    // Being online is judged by real requests, so requests are always tried; everything refetches on reconnecting.
    queries: { networkMode: "always", retry: false, gcTime: Infinity, staleTime: 5000 },
    mutations: { networkMode: "always" },
  },
});

/** Loads an account's kept queries, and keeps them up to date until the result is called. */
export async function keepQueriesOn(shelf: Shelf): Promise<() => void> {
  for (const [hash, data] of await shelf.all())
    queryClient.setQueryData(JSON.parse(hash) as QueryKey, data, { updatedAt: 0 });
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, meta, state } = event.query;
    if (event.type === "removed") void shelf.remove([queryHash]);
    // A full store only means that this query will not open offline.
    if (event.type === "updated" && event.action.type === "success" && meta?.keptOnDevice)
      shelf.put({ [queryHash]: state.data }).catch(() => {});
  });
  return () => {
    unsubscribe();
    queryClient.clear();
  };
}
