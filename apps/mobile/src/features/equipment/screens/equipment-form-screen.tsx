import { EQUIPMENT_CATEGORIES, equipmentFields, type Equipment } from "@ledger/shared";
import { useWatch } from "react-hook-form";
import { FormChoice, FormDate, FormNumber, FormPage, FormText, useSchemaForm } from "@/components/form";
import { GonePage } from "@/components/ledger-parts";
import { Button, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { saveEdit, useRow } from "@/services/offline";
import { createEquipmentEdit, updateEquipmentEdit, type EquipmentValues } from "@/services/offline/ledger-edits";
import { newStamp } from "@/services/offline/stamp";
import { FluidFields } from "../components/fluid-fields";
import { SerialWarning } from "../components/serial-warning";

const BLANK = {
  name: "",
  maker: "",
  model: "",
  serial: "",
  specNumber: "",
  compartment: "",
  installDate: null,
  runHours: null,
  fluidCapacities: [],
  notes: "",
};

export function EquipmentFormScreen() {
  const t = useWords();
  const { vesselId, equipmentId } = useParams<"EquipmentForm">();
  const item = useRow("equipment", equipmentId);
  return equipmentId && !item ? (
    <GonePage title={t("items.edit")} />
  ) : (
    <EquipmentForm vesselId={vesselId} item={item} />
  );
}

function EquipmentForm({ vesselId, item }: { vesselId: string; item?: Equipment }) {
  const t = useWords();
  const go = useGo();
  const form = useSchemaForm(equipmentFields, item ?? BLANK);
  const [maker, model, serial] = useWatch({ control: form.control, name: ["maker", "model", "serial"] });
  const categories = EQUIPMENT_CATEGORIES.map((value) => ({ value, label: t(`equipment.categories.${value}`) }));

  async function save({ runHours, ...values }: EquipmentValues): Promise<void> {
    if (item) {
      await saveEdit(updateEquipmentEdit(item, form.changed(values)));
      return go.goBack();
    }
    const stamp = newStamp();
    await saveEdit(createEquipmentEdit(vesselId, { ...values, runHours }, stamp));
    go.replace("EquipmentDetail", { vesselId, equipmentId: stamp.id });
  }

  function fillUnknown(): void {
    for (const name of ["maker", "model"] as const) {
      if (!form.getValues(name).trim())
        form.setValue(name, t("items.unknown"), { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <FormPage title={t(item ? "items.edit" : "items.add")} form={form} onSubmit={save}>
      <FormChoice name="category" label={t("equipment.fields.category")} choices={categories} />
      <Panel title={t("items.nameplate")} icon="pricetag-outline">
        <FormText name="maker" label={t("equipment.fields.maker")} autoCorrect={false} />
        <FormText name="model" label={t("equipment.fields.model")} autoCorrect={false} />
        {!(maker && model) && <Button look="quiet" label={t("items.useUnknown")} onPress={fillUnknown} />}
        <FormText name="serial" label={t("equipment.fields.serial")} autoCapitalize="characters" autoCorrect={false} />
        <SerialWarning id={item?.id} maker={maker} serial={form.isSaving() ? "" : (serial ?? "")} />
        <FormText
          name="specNumber"
          label={t("equipment.fields.specNumber")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Panel>
      <Panel title={t("items.aboard")} icon="boat-outline">
        <FormText name="name" label={t("items.name")} hint={t("items.nameHint")} />
        <FormText name="compartment" label={t("equipment.fields.compartment")} />
        <FormDate name="installDate" label={t("equipment.fields.installDate")} />
        {!item && <FormNumber name="runHours" label={t("equipment.fields.runHours")} />}
        <FormText name="notes" label={t("items.notes")} hint={t("items.notesHint")} multiline />
      </Panel>
      <FluidFields />
    </FormPage>
  );
}
