import { Progress } from "@/components/server-file";
import { Button, Column, IconButton, ListRow, Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { objectionTo } from "@/services/api/upload";
import { useVessel } from "@/services/api/vessels";
import { useRow } from "@/services/offline";
import { space } from "@/theme";
import { linkDocument } from "../hooks/document-actions";
import { dropUpload, queueUpload, useUploads, type DocumentDraft, type Upload } from "../hooks/upload-queue";
import { useFileSize } from "../hooks/use-file-size";

function UploadRow({ upload: { draft, share, problem, twinId, onStored } }: { upload: Upload }) {
  const t = useWords();
  const sizeOf = useFileSize();
  const twin = useRow("documents", twinId);

  async function linkTwin(): Promise<void> {
    if (twin && draft.equipmentIds.length) await linkDocument(twin, draft.equipmentIds);
    dropUpload(draft.id);
  }

  return (
    <ListRow
      card
      title={draft.title || draft.file.name}
      detail={sizeOf(draft.file.size)}
      action={<IconButton icon="close" label={t("documents.upload.cancel")} onPress={() => dropUpload(draft.id)} />}
    >
      <Column gap="sm" style={{ paddingTop: space.xs }}>
        {problem ? (
          <Notice tone={twinId ? "info" : "danger"} message={problem} />
        ) : (
          <Progress share={share} label={t("documents.upload.sending")} />
        )}
        {twin && <Button label={t("documents.upload.useExisting")} onPress={linkTwin} />}
        {twinId && (
          <Button
            look="secondary"
            label={t("documents.upload.anyway")}
            onPress={() => queueUpload({ ...draft, refuseDuplicate: false }, onStored)}
          />
        )}
        {problem && !twinId && !objectionTo(draft.file) ? (
          <Button look="secondary" label={t("common.retry")} onPress={() => queueUpload(draft, onStored)} />
        ) : null}
      </Column>
    </ListRow>
  );
}

/** This vessel's uploads that are under way or need a decision. */
export function UploadList({ only }: { only?(draft: DocumentDraft): boolean }) {
  const vessel = useVessel();
  return useUploads()
    .uploads.filter(({ draft }) => draft.vesselId === vessel.id && (only?.(draft) ?? true))
    .map((upload) => <UploadRow key={upload.draft.id} upload={upload} />);
}
