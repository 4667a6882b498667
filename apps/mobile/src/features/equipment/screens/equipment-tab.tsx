import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";

export function EquipmentTab() {
  const t = useWords();
  return (
    <Page>
      <Blank icon="construct-outline" message={t("common.tabs.equipment")} />
    </Page>
  );
}
