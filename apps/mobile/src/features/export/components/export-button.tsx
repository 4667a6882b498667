import { Button, Column, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { today } from "@/lib/calendar";
import { urlOf } from "@/services/api";
import { forgetFile, shareServerFile } from "@/services/offline/downloads";

/** Downloads the workspace as a ZIP, and hands it to the share sheet or the browser. For admins. */
export function ExportButton({ workspaceId }: { workspaceId: string }) {
  const t = useWords();

  async function download(): Promise<void> {
    const url = urlOf("exportWorkspace", { id: workspaceId });
    // Downloads are kept by their address, but an export must be fresh each time and is too big to keep.
    const forget = () => forgetFile(workspaceId, url);
    await forget();
    const name = `${t("operations.exportName")} ${today()}.zip`;
    await shareServerFile(workspaceId, url, { name, mimeType: "application/zip" }).finally(forget);
  }

  return (
    <Column>
      <Text ink="muted">{t("operations.exportHint")}</Text>
      <Button look="secondary" icon="download-outline" label={t("operations.export")} onPress={download} />
    </Column>
  );
}
