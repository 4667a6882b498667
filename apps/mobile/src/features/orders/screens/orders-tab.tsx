import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";

export function OrdersTab() {
  const t = useWords();
  return (
    <Page>
      <Blank icon="clipboard-outline" message={t("common.tabs.orders")} />
    </Page>
  );
}
