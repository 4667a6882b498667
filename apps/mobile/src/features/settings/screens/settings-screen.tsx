import { LANGUAGE_NAMES, LANGUAGES, PLAN_NAMES, type Language } from "@ledger/shared";
import { useState } from "react";
import { Button, Captioned, CheckRow, Chips, ListRow, Page, Panel } from "@/components/ui";
import { OpenInApp, PasswordSheet, signOut } from "@/features/auth";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { HOME_PATH } from "@/lib/start-path";
import { callApi } from "@/services/api";
import { useWorkspaces } from "@/services/api/workspaces";
import { useAccount } from "@/store/account-store";
import { usePreferences } from "@/store/preferences-store";
import { RenameSheet } from "../components/rename-sheet";
import { noteProfile } from "../hooks/use-profile-sync";

export function SettingsScreen() {
  const t = useWords();
  const go = useGo();
  const { language, helm } = usePreferences();
  const user = useAccount((account) => account.user);
  const workspaces = useWorkspaces();
  const [editing, setEditing] = useState<"name" | "password">();
  const close = (): void => setEditing(undefined);
  const languages = [
    { value: null, label: t("settings.automatic") },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  return (
    <Page title={t("settings.title")} onRefresh={workspaces.refetch}>
      <Panel title={t("settings.display")} icon="sunny-outline">
        <CheckRow
          label={t("settings.helm")}
          detail={t("settings.helmHint")}
          checked={helm}
          onChange={(on) => usePreferences.setState({ helm: on })}
        />
        <Captioned label={t("settings.language")}>
          <Chips<Language | null>
            label={t("settings.language")}
            choices={languages}
            isChosen={(value) => value === language}
            onChoose={(value) => usePreferences.setState({ language: value })}
          />
        </Captioned>
      </Panel>
      <Panel flush title={t("settings.workspaces")} icon="business-outline">
        {workspaces.data?.map(({ id, name, role, plan }) => (
          <ListRow
            key={id}
            icon="boat-outline"
            title={name}
            detail={`${t(`fleet.roles.${role}`)} · ${PLAN_NAMES[plan]}`}
            onPress={() => go.navigate("Workspace", { workspaceId: id })}
          />
        ))}
        <ListRow icon="add" title={t("vessels.createWorkspace")} onPress={() => go.navigate("CreateWorkspace")} />
      </Panel>
      <Panel flush title={t("settings.account")} icon="person-circle-outline">
        <ListRow
          icon="person-outline"
          title={user?.displayName || t("auth.name")}
          detail={user?.email}
          onPress={() => setEditing("name")}
        />
        <ListRow icon="key-outline" title={t("auth.setPassword")} onPress={() => setEditing("password")} />
        <ListRow icon="qr-code-outline" title={t("settings.scan")} onPress={() => go.navigate("ScanQr")} />
        <ListRow icon="trash-outline" title={t("settings.deletion")} onPress={() => go.navigate("Deletion")} />
      </Panel>
      <Button look="secondary" icon="log-out-outline" label={t("settings.signOut")} onPress={() => signOut()} />
      <OpenInApp path={HOME_PATH} />
      {editing === "password" && <PasswordSheet onClose={close} />}
      {editing === "name" && (
        <RenameSheet
          label={t("auth.name")}
          name={user?.displayName ?? ""}
          onClose={close}
          onSave={(displayName) => callApi("updateMe", { displayName }).then(noteProfile)}
        />
      )}
    </Page>
  );
}
