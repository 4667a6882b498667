import { wholeRecordFields, type ServiceRecord } from "@ledger/shared";
import { useWatch } from "react-hook-form";
import { EquipmentPicker } from "@/components/equipment-picker";
import { FormDate, FormPage, FormText, useSchemaForm } from "@/components/form";
import { GonePage } from "@/components/ledger-parts";
import { Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { today } from "@/lib/calendar";
import { useGo, useParams } from "@/lib/screens";
import { saveEdit, useRow } from "@/services/offline";
import { createServiceRecordEdit, updateServiceRecordEdit, type RecordValues } from "@/services/offline/ledger-edits";
import { newStamp } from "@/services/offline/stamp";
import { useAccount } from "@/store/account-store";
import { BillFields, useBlankBill } from "../components/bill-fields";

export function RecordFormScreen() {
  const t = useWords();
  const { recordId } = useParams<"RecordForm">();
  const record = useRow("serviceRecords", recordId);
  return recordId && !record ? <GonePage title={t("history.edit")} /> : <RecordForm record={record} />;
}

function RecordForm({ record }: { record?: ServiceRecord }) {
  const t = useWords();
  const go = useGo();
  const { vesselId, equipmentId = null } = useParams<"RecordForm">();
  const userId = useAccount(({ user }) => user?.id ?? "");
  const blank = { equipmentId, date: today(), description: "", ...useBlankBill() };
  const form = useSchemaForm(wholeRecordFields, record ?? blank);
  const chosenId = useWatch({ control: form.control, name: "equipmentId" });
  const item = useRow("equipment", chosenId);

  async function save(values: RecordValues): Promise<void> {
    await (record
      ? saveEdit(updateServiceRecordEdit(record, form.changed(values)))
      : saveEdit(createServiceRecordEdit(vesselId, item, values, userId, newStamp())));
    go.goBack();
  }

  return (
    <FormPage title={t(record ? "history.edit" : "history.add")} form={form} onSubmit={save}>
      <FormText name="description" label={t("history.description")} multiline />
      <FormDate name="date" label={t("history.date")} />
      <EquipmentPicker
        label={t("items.equipment")}
        noneLabel={t("history.wholeVessel")}
        chosenIds={chosenId ? [chosenId] : []}
        onChange={([id = null]) => form.setValue("equipmentId", id, { shouldDirty: true })}
      />
      <BillFields />
      <Text variant="small" ink="muted">
        {t("history.lockHint")}
      </Text>
    </FormPage>
  );
}
