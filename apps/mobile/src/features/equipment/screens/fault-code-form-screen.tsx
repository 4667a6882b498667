import { equipmentLabel, faultCodeFields, type Equipment, type FaultCode } from "@ledger/shared";
import { FormPage, FormText, useSchemaForm } from "@/components/form";
import { GonePage } from "@/components/ledger-parts";
import { ask, IconButton, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { saveEdit, useRow } from "@/services/offline";
import {
  createFaultCodeEdit,
  deleteFaultCodeEdit,
  updateFaultCodeEdit,
  type FaultCodeValues,
} from "@/services/offline/ledger-edits";
import { newStamp } from "@/services/offline/stamp";

export function FaultCodeFormScreen() {
  const t = useWords();
  const { equipmentId, faultCodeId } = useParams<"FaultCodeForm">();
  const item = useRow("equipment", equipmentId);
  const code = useRow("faultCodes", faultCodeId);
  return !item || (faultCodeId && !code) ? (
    <GonePage title={t("items.codes.edit")} />
  ) : (
    <FaultCodeForm item={item} code={code} />
  );
}

function FaultCodeForm({ item, code }: { item: Equipment; code?: FaultCode }) {
  const t = useWords();
  const go = useGo();
  const form = useSchemaForm(faultCodeFields, code ?? { code: "", meaning: "" });

  async function save(values: FaultCodeValues): Promise<void> {
    await (code
      ? saveEdit(updateFaultCodeEdit(code, form.changed(values)))
      : saveEdit(createFaultCodeEdit(item, values, newStamp())));
    go.goBack();
  }

  async function remove(doomed: FaultCode): Promise<void> {
    if (!(await ask({ title: t("items.deleteTitle", { name: doomed.code }), yes: t("common.delete"), danger: true })))
      return;
    await saveEdit(deleteFaultCodeEdit(doomed));
    go.goBack();
  }

  return (
    <FormPage
      title={t(code ? "items.codes.edit" : "items.codes.add")}
      actions={code && <IconButton icon="trash-outline" label={t("common.delete")} onPress={() => remove(code)} />}
      form={form}
      onSubmit={save}
    >
      <Text variant="strong">{equipmentLabel(item)}</Text>
      <FormText name="code" label={t("items.codes.code")} autoCapitalize="characters" autoCorrect={false} />
      <FormText name="meaning" label={t("items.codes.meaning")} multiline />
    </FormPage>
  );
}
