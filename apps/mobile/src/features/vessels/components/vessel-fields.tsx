import { FormNumber, FormText } from "@/components/form";
import { Panel } from "@/components/ui";
import { useWords } from "@/i18n";

export function VesselFields() {
  const t = useWords();
  return (
    <Panel title={t("vessels.particulars")} icon="boat-outline">
      <FormText name="name" label={t("vessels.name")} autoCapitalize="words" />
      <FormText name="type" label={t("vessels.type")} hint={t("vessels.typeHint")} />
      <FormNumber name="lengthM" label={t("vessels.length")} />
      <FormNumber name="buildYear" label={t("vessels.buildYear")} whole />
      <FormText name="hullId" label={t("vessels.hullId")} autoCapitalize="characters" autoCorrect={false} />
      <FormText name="homePort" label={t("vessels.homePort")} autoCapitalize="words" />
    </Panel>
  );
}
