import { useFieldArray } from "react-hook-form";
import { FormNumber, FormText } from "@/components/form";
import { Button, Column, IconButton, Line, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { space } from "@/theme";

export function FluidFields() {
  const t = useWords();
  const { fields, append, remove } = useFieldArray({ name: "fluidCapacities" });
  return (
    <Panel title={t("equipment.fields.fluidCapacities")} icon="water-outline">
      {fields.map(({ id }, index) => (
        <Line key={id} top>
          <Column grow style={{ flex: 3 }}>
            <FormText name={`fluidCapacities.${index}.fluid`} label={t("items.fluid")} />
          </Column>
          <Column grow style={{ flex: 2 }}>
            <FormNumber name={`fluidCapacities.${index}.litres`} label={t("items.litres")} />
          </Column>
          <Column style={{ paddingTop: space.page }}>
            <IconButton icon="close" label={t("common.remove")} onPress={() => remove(index)} />
          </Column>
        </Line>
      ))}
      <Button
        look="secondary"
        icon="add"
        label={t("items.addFluid")}
        onPress={() => append({ fluid: "", litres: null })}
      />
    </Panel>
  );
}
