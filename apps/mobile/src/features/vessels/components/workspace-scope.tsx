import type { Workspace } from "@ledger/shared";
import type { ReactNode } from "react";
import { Blank, Loaded, Page } from "@/components/ui";
import { useWords } from "@/i18n";
import { useWorkspaces } from "@/services/api/workspaces";

interface Props {
  workspaceId: string;
  title: string;
  adminOnly?: boolean;
  children(workspace: Workspace): ReactNode;
}

/** For a screen about one workspace, which a link or a change of role may have put out of the user's reach. */
export function WorkspaceScope({ workspaceId, title, adminOnly, children }: Props) {
  const t = useWords();
  const workspaces = useWorkspaces();
  const workspace = workspaces.data?.find(({ id }) => id === workspaceId);
  if (workspace && (!adminOnly || workspace.role === "admin")) return children(workspace);
  return (
    <Page title={title}>
      <Loaded query={workspaces}>
        {() => <Blank icon="lock-closed-outline" message={t(workspace ? "errors.forbidden" : "errors.notFound")} />}
      </Loaded>
    </Page>
  );
}
