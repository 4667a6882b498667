import { GRACE_DAYS, type User, type Workspace } from "@ledger/shared";
import { useState, type ReactNode } from "react";
import { Button, Loaded, Notice, Page, Panel, Text } from "@/components/ui";
import { ExportButton } from "@/features/export";
import { ConfirmByName } from "@/features/vessels";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { callApi } from "@/services/api";
import { changeFleet, useWorkspaces } from "@/services/api/workspaces";
import { useAccount } from "@/store/account-store";
import { noteProfile } from "../hooks/use-profile-sync";

interface Props {
  kind: "workspace" | "account";
  name: string;
  purgeAt: string | null;
  onRequest(): Promise<unknown>;
  onCancel(): Promise<unknown>;
  children?: ReactNode;
}

function DeletionPanel({ kind, name, purgeAt, onRequest, onCancel, children }: Props) {
  const t = useWords();
  const { day } = useFormats();
  const [confirming, setConfirming] = useState(false);
  const action = t(`settings.delete.${kind}`);
  const consequences = t(`settings.deleteBody.${kind}`, { days: GRACE_DAYS });
  return (
    <Panel title={name} icon={kind === "account" ? "person-circle-outline" : "business-outline"}>
      {purgeAt ? (
        <Notice tone="danger" message={t(`vessels.${kind}Purge`, { name, date: day(purgeAt) })} />
      ) : (
        <Text ink="muted">{consequences}</Text>
      )}
      {children}
      {purgeAt ? (
        <Button label={t("settings.cancelDeletion")} onPress={onCancel} />
      ) : (
        <Button look="danger" label={action} onPress={() => setConfirming(true)} />
      )}
      {confirming && (
        <ConfirmByName
          action={action}
          consequences={consequences}
          name={name}
          onConfirm={async () => void (await onRequest())}
          onClose={() => setConfirming(false)}
        />
      )}
    </Panel>
  );
}

const WorkspaceDeletion = ({ workspace: { id, name, purgeAt } }: { workspace: Workspace }) => (
  <DeletionPanel
    kind="workspace"
    name={name}
    purgeAt={purgeAt}
    onRequest={() => changeFleet(callApi("requestWorkspaceDeletion", { id }))}
    onCancel={() => changeFleet(callApi("cancelWorkspaceDeletion", { id }))}
  >
    <ExportButton workspaceId={id} />
  </DeletionPanel>
);

const AccountDeletion = ({ user: { email, purgeAt } }: { user: User }) => (
  <DeletionPanel
    kind="account"
    name={email}
    purgeAt={purgeAt}
    onRequest={() => callApi("requestAccountDeletion", {}).then(noteProfile)}
    onCancel={() => callApi("cancelAccountDeletion", {}).then(noteProfile)}
  />
);

export function DeletionScreen() {
  const t = useWords();
  const user = useAccount((account) => account.user);
  const workspaces = useWorkspaces();
  return (
    <Page title={t("settings.deletion")} onRefresh={workspaces.refetch}>
      <Loaded query={workspaces}>
        {(all) =>
          all
            .filter(({ role }) => role === "admin")
            .map((workspace) => <WorkspaceDeletion key={workspace.id} workspace={workspace} />)
        }
      </Loaded>
      {user && <AccountDeletion user={user} />}
    </Page>
  );
}
