import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";

export function HomeTab() {
  const t = useWords();
  return (
    <Page>
      <Blank icon="boat-outline" message={t("common.tabs.vessel")} />
    </Page>
  );
}
