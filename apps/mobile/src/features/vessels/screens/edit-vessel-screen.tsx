import { GRACE_DAYS, vesselFields } from "@ledger/shared";
import { useState } from "react";
import { FormPage, useSchemaForm } from "@/components/form";
import { Blank, Button, Page, toast } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { callApi } from "@/services/api";
import { useMay, useVessel } from "@/services/api/vessels";
import { changeFleet } from "@/services/api/workspaces";
import { ConfirmByName } from "../components/confirm-by-name";
import { expectToLose } from "../components/lost-vessels";
import { VesselFields } from "../components/vessel-fields";

export function EditVesselScreen() {
  const t = useWords();
  const go = useGo();
  const { id, name, type, lengthM, buildYear, hullId, homePort } = useVessel();
  const form = useSchemaForm(vesselFields, { name, type, lengthM, buildYear, hullId, homePort });
  const [deleting, setDeleting] = useState(false);

  async function remove(confirmName: string): Promise<void> {
    expectToLose(id);
    await changeFleet(callApi("deleteVessel", { id, confirmName }));
    toast(t("vessels.deleted", { name }));
    form.reset();
    go.popTo("Tabs", { screen: "Home" });
  }

  if (!useMay("administer"))
    return (
      <Page title={t("vessels.edit")}>
        <Blank icon="lock-closed-outline" message={t("errors.forbidden")} />
      </Page>
    );
  return (
    <FormPage
      title={t("vessels.edit")}
      form={form}
      onSubmit={async (fields) => {
        await changeFleet(callApi("updateVessel", { id, ...form.changed(fields) }));
        go.goBack();
      }}
    >
      <VesselFields />
      <Button look="danger" icon="trash-outline" label={t("vessels.delete")} onPress={() => setDeleting(true)} />
      {deleting && (
        <ConfirmByName
          action={t("vessels.delete")}
          consequences={t("vessels.deleteBody", { days: GRACE_DAYS })}
          name={name}
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormPage>
  );
}
