import type { VaultDocument } from "@ledger/shared";
import { Button, Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { useKeptFiles } from "@/services/offline/downloads";
import { useOnline } from "@/store/connection-store";
import { fileUrl, keepOffline } from "../hooks/document-actions";
import { useFileSize } from "../hooks/use-file-size";

const bytesOf = (documents: VaultDocument[]): number => documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

export function OfflineSummary({ documents }: { documents: VaultDocument[] }) {
  const t = useWords();
  const sizeOf = useFileSize();
  const online = useOnline();
  const isKept = useKeptFiles();
  const missing = documents.filter((document) => !isKept(fileUrl(document)));
  const values = {
    kept: documents.length - missing.length,
    total: documents.length,
    size: sizeOf(bytesOf(documents) - bytesOf(missing)),
  };
  return (
    <Notice
      tone={missing.length ? "neutral" : "good"}
      icon="phone-portrait-outline"
      message={t("documents.offline.summary", values)}
    >
      {missing.length > 0 && online && (
        <Button
          look="secondary"
          icon="cloud-download-outline"
          label={t("documents.offline.keepAll", { size: sizeOf(bytesOf(missing)) })}
          onPress={() => keepOffline(missing)}
        />
      )}
    </Notice>
  );
}
