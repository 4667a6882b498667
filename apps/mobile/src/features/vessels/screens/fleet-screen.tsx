import type { VesselStanding } from "@ledger/shared";
import { Blank, ListPage, ListRow, Loaded, Tag, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useVessels } from "@/services/api/vessels";
import { useWorkspaces } from "@/services/api/workspaces";
import { chooseVessel } from "@/store/account-store";
import { serverNow } from "@/store/clock-store";
import { StandingTags } from "../components/standing-tags";
import { useFleet } from "../hooks/use-fleet";

const DAY_MS = 86_400_000;
/** Past this, what is due by hours is little more than a guess. */
const STALE_DAYS = 30;

function ReadingAge({ standing: { oldestReadingAt } }: { standing: VesselStanding }) {
  const t = useWords();
  if (!oldestReadingAt) return <Tag icon="speedometer-outline" label={t("vessels.standing.noReadings")} />;
  const count = Math.floor((serverNow() - Date.parse(oldestReadingAt)) / DAY_MS);
  const label = count < 1 ? t("vessels.standing.readToday") : t("vessels.standing.readAgo", { count });
  return <Tag icon="speedometer-outline" tone={count > STALE_DAYS ? "warning" : "neutral"} label={label} />;
}

export function FleetScreen() {
  const t = useWords();
  const go = useGo();
  const fleet = useFleet();
  const vessels = new Map(useVessels().data?.map((vessel) => [vessel.id, vessel]));
  const workspaceNames = new Map(useWorkspaces().data?.map(({ id, name }) => [id, name]));
  const rows = (fleet.data ?? []).flatMap((standing) => {
    const vessel = vessels.get(standing.vesselId);
    return vessel ? { ...vessel, standing } : [];
  });
  const count = rows.filter(({ standing }) => standing.dueTasks || standing.urgentOrders).length;
  return (
    <ListPage
      title={t("vessels.fleet")}
      rows={rows}
      onRefresh={fleet.refetch}
      header={
        rows.length > 0 && (
          <Text variant="heading">{count ? t("vessels.needAttention", { count }) : t("vessels.allWell")}</Text>
        )
      }
      blank={<Loaded query={fleet}>{() => <Blank icon="boat-outline" message={t("vessels.none")} />}</Loaded>}
      renderRow={({ id, name, workspaceId, homePort, standing }) => (
        <ListRow
          card
          icon="boat-outline"
          title={name}
          detail={[workspaceNames.get(workspaceId), homePort].filter(Boolean).join(" · ")}
          tags={
            <>
              <StandingTags standing={standing} />
              <ReadingAge standing={standing} />
            </>
          }
          onPress={() => {
            chooseVessel(id);
            go.popTo("Tabs", { screen: "Home" });
          }}
        />
      )}
    />
  );
}
