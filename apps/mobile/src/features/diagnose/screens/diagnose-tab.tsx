import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";

export function DiagnoseTab() {
  const t = useWords();
  return (
    <Page>
      <Blank icon="chatbubbles-outline" message={t("common.tabs.diagnose")} />
    </Page>
  );
}
