import { Blank, Button, IconButton, ListRow, Loaded, Page, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useVessels } from "@/services/api/vessels";
import { useWorkspaces } from "@/services/api/workspaces";
import { DeletionNotices } from "./deletion-notices";
import { WorkspaceForm } from "./workspace-form";

/** In place of the tabs while the user has no vessel. */
export function FirstRun() {
  const t = useWords();
  const go = useGo();
  const vessels = useVessels();
  const workspaces = useWorkspaces();
  const settings = (
    <IconButton icon="settings-outline" label={t("settings.title")} onPress={() => go.navigate("Settings")} />
  );
  const addVessel = (workspaceId: string): void => go.navigate("AddVessel", { workspaceId });
  if (workspaces.data?.length === 0) return <WorkspaceForm actions={settings} onCreated={addVessel} />;
  const own = workspaces.data?.find(({ role }) => role === "admin");
  return (
    <Page
      title={t("common.appName")}
      actions={settings}
      onRefresh={() => Promise.all([vessels.refetch(), workspaces.refetch()])}
    >
      <Loaded query={workspaces}>
        {(list) => (
          <>
            <DeletionNotices workspaceId={list.find(({ purgeAt }) => purgeAt)?.id} />
            <Blank icon="boat-outline" message={t(own ? "vessels.none" : "vessels.noneAssigned")}>
              {own && <Button icon="add" label={t("vessels.addFirst")} onPress={() => addVessel(own.id)} />}
            </Blank>
            <Panel flush title={t("settings.workspaces")} icon="business-outline">
              {list.map(({ id, name, role }) => (
                <ListRow
                  key={id}
                  title={name}
                  detail={t(`fleet.roles.${role}`)}
                  onPress={() => go.navigate("Workspace", { workspaceId: id })}
                />
              ))}
            </Panel>
          </>
        )}
      </Loaded>
    </Page>
  );
}
