import type { Vessel } from "@ledger/shared";
import { useState } from "react";
import { Button, Icon, Input, ListRow, Panel, Sheet, Tag, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useVessels } from "@/services/api/vessels";
import { useWorkspaces } from "@/services/api/workspaces";
import { chooseVessel } from "@/store/account-store";
import { useFleet } from "../hooks/use-fleet";
import { StandingTags } from "./standing-tags";

const SEARCH_FROM = 7;

const folded = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
const byName = (a: { name: string }, b: { name: string }): number => a.name.localeCompare(b.name);

export function VesselSwitcher({ active, onClose }: { active: Vessel; onClose(): void }) {
  const t = useWords();
  const go = useGo();
  const [search, setSearch] = useState("");
  const vessels = useVessels().data ?? [];
  const standings = new Map(useFleet().data?.map((standing) => [standing.vesselId, standing]));
  const known = useWorkspaces().data ?? [];
  // The two lists are fetched apart, and a vessel must show though its workspace has not come yet.
  const workspaces = new Map([
    ...vessels.map(
      ({ workspaceId, role }) => [workspaceId, { id: workspaceId, name: t("vessels.workspace"), role }] as const,
    ),
    ...known.map(({ id, name, role }) => [id, { id, name, role }] as const),
  ]);
  const groups = [...workspaces.values()]
    .sort(byName)
    .map((workspace) => ({
      workspace,
      found: vessels
        .filter(({ workspaceId }) => workspaceId === workspace.id)
        .filter(({ name, homePort }) => folded(`${name} ${homePort} ${workspace.name}`).includes(folded(search)))
        .sort(byName),
    }))
    .filter(({ workspace, found }) => found.length || (!search && workspace.role === "admin"));
  const closing = (then: () => void) => (): void => {
    onClose();
    then();
  };
  return (
    <Sheet
      title={t("vessels.switch")}
      onClose={onClose}
      footer={
        <Button
          look="secondary"
          icon="speedometer-outline"
          label={t("vessels.fleet")}
          onPress={closing(() => go.navigate("Fleet"))}
        />
      }
    >
      {vessels.length >= SEARCH_FROM && (
        <Input bare label={t("vessels.search")} value={search} onChangeText={setSearch} autoCorrect={false} />
      )}
      {!groups.length && <Text ink="muted">{t("vessels.noMatch")}</Text>}
      {groups.map(({ workspace, found }) => (
        <Panel
          key={workspace.id}
          flush
          title={workspace.name}
          aside={<Tag label={t(`fleet.roles.${workspace.role}`)} />}
        >
          {found.map(({ id, name, type, homePort }) => {
            const standing = standings.get(id);
            return (
              <ListRow
                key={id}
                title={name}
                detail={[id === active.id && t("vessels.current"), type, homePort].filter(Boolean).join(" · ")}
                picture={<Icon name={id === active.id ? "checkmark-circle" : "boat-outline"} size={26} />}
                tags={standing && <StandingTags standing={standing} />}
                onPress={closing(() => chooseVessel(id))}
              />
            );
          })}
          {workspace.role === "admin" && !search && (
            <ListRow
              title={t("vessels.add")}
              picture={<Icon name="add" size={26} />}
              onPress={closing(() => go.navigate("AddVessel", { workspaceId: workspace.id }))}
            />
          )}
        </Panel>
      ))}
    </Sheet>
  );
}
