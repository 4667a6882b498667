import { Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { useOnline } from "@/store/connection-store";

export function SyncBanner() {
  const t = useWords();
  return useOnline() ? null : <Notice tone="warning" icon="cloud-offline-outline" message={t("offline.offline")} />;
}
