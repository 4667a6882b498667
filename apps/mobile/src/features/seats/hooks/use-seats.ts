import type { Seat, Vessel } from "@ledger/shared";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { allPages, callApi } from "@/services/api";
import { useVessels } from "@/services/api/vessels";
import { workspaceKeys } from "@/services/api/workspaces";

export const useSeats = (workspaceId: string): UseQueryResult<Seat[]> =>
  useQuery({
    queryKey: workspaceKeys.part(workspaceId, "seats"),
    queryFn: () => allPages((paging) => callApi("listSeats", { workspaceId, ...paging })),
    refetchOnMount: "always",
  });

export const useVesselsOf = (workspaceId: string): Vessel[] =>
  (useVessels().data ?? [])
    .filter((vessel) => vessel.workspaceId === workspaceId)
    .sort((a, b) => a.name.localeCompare(b.name));

export function useSeatWords(workspaceId: string) {
  const t = useWords();
  const { day } = useFormats();
  const vessels = useVesselsOf(workspaceId);
  return {
    who: ({ holder, inviteEmail }: Seat): string =>
      holder?.displayName || holder?.email || inviteEmail || t("seats.deletedAccount"),
    terms({ role, vesselIds, endsAt }: Pick<Seat, "role" | "vesselIds" | "endsAt">): string {
      const names = vessels.filter(({ id }) => vesselIds.includes(id)).map(({ name }) => name);
      const scope = vesselIds.length ? names.join(", ") || t("seats.noVessels") : t("seats.allVessels");
      return [t(`fleet.roles.${role}`), scope, endsAt && t("seats.until", { date: day(endsAt) })]
        .filter(Boolean)
        .join(" · ");
    },
  };
}
