import { vesselFields } from "@ledger/shared";
import { FormNumber, FormPage, FormText, useSchemaForm } from "@/components/form";
import { Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { callApi } from "@/services/api";
import { useVessels } from "@/services/api/vessels";

export function FirstRun() {
  const t = useWords();
  const vessels = useVessels();
  const form = useSchemaForm(vesselFields, { name: "", lengthM: null });
  return (
    <FormPage
      title={t("vessels.addFirst")}
      form={form}
      onSubmit={async (fields) => {
        const workspace = await callApi("createWorkspace", { name: fields.name });
        await callApi("createVessel", { ...fields, workspaceId: workspace.id });
        await vessels.refetch();
      }}
    >
      <Panel>
        <FormText name="name" label={t("vessels.name")} />
        <FormNumber name="lengthM" label={t("vessels.length")} />
      </Panel>
    </FormPage>
  );
}
