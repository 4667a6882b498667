import type { Proposals, SearchHit, VaultDocument } from "@ledger/shared";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useLanguage } from "@/i18n";
import { callApi } from "@/services/api";
import { useRows } from "@/services/offline";

/** Changes whenever what the server has read, or what it is linked to, does. */
const useReadingState = (): string =>
  useRows("documents")
    .map(({ id, indexStatus, equipmentIds }) => `${id}${indexStatus}${equipmentIds.length}`)
    .join();

export function useManualSearch(input: {
  vesselId: string;
  equipmentId?: string;
  q: string;
}): UseQueryResult<SearchHit[]> {
  return useQuery({
    queryKey: ["manual-search", input, useLanguage(), useReadingState()],
    queryFn: ({ signal }) => callApi("search", input, { signal }),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
  });
}

export const useProposals = (id: string): UseQueryResult<Proposals> =>
  useQuery({
    queryKey: ["proposals", id, useReadingState()],
    queryFn: () => callApi("listProposals", { id }),
    gcTime: 0,
  });

export const useSuggestedLinks = ({ id, indexStatus }: VaultDocument, enabled: boolean): string[] =>
  useQuery({
    queryKey: ["suggested-links", id, indexStatus],
    queryFn: () => callApi("suggestDocumentLinks", { id }),
    enabled,
  }).data?.equipmentIds ?? [];
