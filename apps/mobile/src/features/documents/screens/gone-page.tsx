import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";

export function GonePage() {
  const t = useWords();
  return (
    <Page title={t("common.tabs.documents")}>
      <Blank icon="document-outline" message={t("common.gone")} />
    </Page>
  );
}
