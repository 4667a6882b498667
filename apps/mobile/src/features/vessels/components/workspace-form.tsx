import { PLAN_LIMITS, workspaceFields } from "@ledger/shared";
import type { ReactNode } from "react";
import { FormPage, FormText, useSchemaForm } from "@/components/form";
import { Notice, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { callApi } from "@/services/api";
import { changeFleet } from "@/services/api/workspaces";

export function WorkspaceForm({ actions, onCreated }: { actions?: ReactNode; onCreated(workspaceId: string): void }) {
  const t = useWords();
  const form = useSchemaForm(workspaceFields, { name: "" });
  return (
    <FormPage
      title={t("vessels.createWorkspace")}
      submitLabel={t("vessels.createWorkspace")}
      actions={actions}
      form={form}
      onSubmit={async (fields) => onCreated((await changeFleet(callApi("createWorkspace", fields))).id)}
    >
      <Panel title={t("vessels.workspace")} icon="business-outline">
        <Text ink="muted">{t("vessels.aboutWorkspace", PLAN_LIMITS.free)}</Text>
        <FormText name="name" label={t("vessels.workspaceName")} />
      </Panel>
      <Notice message={t("vessels.invitedInstead")} />
    </FormPage>
  );
}
