import { GRACE_DAYS } from "@ledger/shared";
import { useQuery } from "@tanstack/react-query";
import { Button, ListRow, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { allPages, callApi } from "@/services/api";
import { changeFleet, workspaceKeys } from "@/services/api/workspaces";

export function DeletedVessels({ workspaceId }: { workspaceId: string }) {
  const t = useWords();
  const { day } = useFormats();
  const { data: vessels } = useQuery({
    queryKey: workspaceKeys.part(workspaceId, "deleted-vessels"),
    queryFn: () => allPages((paging) => callApi("listDeletedVessels", { id: workspaceId, ...paging })),
  });
  if (!vessels?.length) return null;
  return (
    <Panel flush title={t("settings.deletedVessels")} icon="trash-outline">
      {vessels.map(({ id, name, deletedAt }) => (
        <ListRow
          key={id}
          title={name}
          detail={deletedAt ? t("settings.deletedOn", { date: day(deletedAt), days: GRACE_DAYS }) : undefined}
        >
          <Button
            look="secondary"
            label={t("settings.restore", { name })}
            onPress={() => changeFleet(callApi("restoreVessel", { id }))}
          />
        </ListRow>
      ))}
    </Panel>
  );
}
