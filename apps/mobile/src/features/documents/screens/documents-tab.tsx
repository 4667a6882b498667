import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";

export function DocumentsTab() {
  const t = useWords();
  return (
    <Page>
      <Blank icon="documents-outline" message={t("common.tabs.documents")} />
    </Page>
  );
}
