import { vesselFields, type Workspace } from "@ledger/shared";
import { useFormState } from "react-hook-form";
import { FormPage, useSchemaForm } from "@/components/form";
import { Page, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { callApi } from "@/services/api";
import { changeFleet } from "@/services/api/workspaces";
import { chooseVessel } from "@/store/account-store";
import { LimitNotice, PlanMeter } from "../components/plan-usage";
import { VesselFields } from "../components/vessel-fields";
import { WorkspaceScope } from "../components/workspace-scope";

function AddVessel({ workspace }: { workspace: Workspace }) {
  const t = useWords();
  const go = useGo();
  const form = useSchemaForm(vesselFields, {
    name: "",
    type: "",
    lengthM: null,
    buildYear: null,
    hullId: "",
    homePort: "",
  });
  const { isDirty } = useFormState({ control: form.control });
  if (workspace.vesselsUsed >= workspace.vesselLimit && !isDirty)
    return (
      <Page title={t("vessels.add")}>
        <Panel title={workspace.name} icon="business-outline">
          <PlanMeter workspace={workspace} limited="vessels" />
          <LimitNotice workspace={workspace} limited="vessels" />
        </Panel>
      </Page>
    );
  return (
    <FormPage
      title={t("vessels.add")}
      form={form}
      onSubmit={async (fields) => {
        const { id } = await changeFleet(callApi("createVessel", { ...fields, workspaceId: workspace.id }));
        chooseVessel(id);
        go.popTo("Tabs", { screen: "Home" });
      }}
    >
      <VesselFields />
    </FormPage>
  );
}

export function AddVesselScreen() {
  const t = useWords();
  return (
    <WorkspaceScope workspaceId={useParams<"AddVessel">().workspaceId} title={t("vessels.add")} adminOnly>
      {(workspace) => <AddVessel workspace={workspace} />}
    </WorkspaceScope>
  );
}
