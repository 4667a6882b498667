import { useQuery } from "@tanstack/react-query";
import { Blank, ListPage, ListRow, Loaded, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useParams } from "@/lib/screens";
import { allPages, callApi } from "@/services/api";
import { workspaceKeys } from "@/services/api/workspaces";
import { useSeatWords } from "../hooks/use-seats";

export function SeatActivityScreen() {
  const t = useWords();
  const { moment } = useFormats();
  const { workspaceId } = useParams<"SeatActivity">();
  const { terms } = useSeatWords(workspaceId);
  const events = useQuery({
    queryKey: workspaceKeys.part(workspaceId, "events"),
    queryFn: () => allPages((paging) => callApi("listSeatEvents", { workspaceId, ...paging })),
  });
  const named = (name: string): string => name || t("seats.deletedAccount");
  return (
    <ListPage
      title={t("seats.activity")}
      rows={events.data ?? []}
      onRefresh={events.refetch}
      blank={<Loaded query={events}>{() => <Blank icon="time-outline" message={t("seats.noActivity")} />}</Loaded>}
      renderRow={(event) => (
        <ListRow
          card
          title={t(`seats.did.${event.action}`, { actor: named(event.actorName), subject: named(event.subjectName) })}
          detail={terms(event)}
        >
          <Text variant="caption" ink="muted">
            {moment(event.createdAt)}
          </Text>
        </ListRow>
      )}
    />
  );
}
