import { PAPERWORK_KINDS, type DocumentKind } from "@ledger/shared";
import { useEffect, useRef, useState } from "react";
import { Button, Captioned, CheckRow, Column, IconButton, Notice, Sheet } from "@/components/ui";
import { useWords } from "@/i18n";
import type { PickedFile } from "@/lib/file-transfer";
import { newId } from "@/lib/ids";
import { useVessel } from "@/services/api/vessels";
import { useRows } from "@/services/offline";
import { useOnline } from "@/store/connection-store";
import { queueUpload, useUploads } from "../hooks/upload-queue";
import { DocumentRow } from "./document-row";
import { FileButtons, KindChips } from "./file-fields";
import { UploadList } from "./upload-list";

/** A service record's documents. An id with no document was deleted after the record locked. */
export function AttachedDocuments({ documentIds, onRemove }: { documentIds: string[]; onRemove?(id: string): void }) {
  const t = useWords();
  const documents = useRows("documents");
  return documentIds.map((id) => {
    const document = documents.find((row) => row.id === id);
    if (!document)
      return <Notice key={id} tone="neutral" icon="trash-outline" message={t("documents.attach.deleted")} />;
    const action = onRemove && <IconButton icon="close" label={t("common.remove")} onPress={() => onRemove(id)} />;
    return <DocumentRow key={id} card document={document} action={action} />;
  });
}

export function AttachmentPicker({ documentIds, onChange }: { documentIds: string[]; onChange(ids: string[]): void }) {
  const t = useWords();
  const { id: vesselId } = useVessel();
  const online = useOnline();
  const [kind, setKind] = useState<DocumentKind>("invoice");
  const [browsing, setBrowsing] = useState(false);
  const [ownIds, setOwnIds] = useState<string[]>([]);
  const sending = useUploads().uploads.some(({ draft, problem }) => !problem && ownIds.includes(draft.id));
  const paperwork = useRows("documents")
    .filter((row) => PAPERWORK_KINDS.includes(row.kind))
    .sort((a, b) => b.uploadedAt.localeCompare(a.uploadedAt));
  const toggle = (id: string, on: boolean): void =>
    onChange(on ? [...documentIds, id] : documentIds.filter((other) => other !== id));
  // An upload ends several renders after it began.
  const latestToggle = useRef(toggle);
  useEffect(() => void (latestToggle.current = toggle));

  function attach(files: PickedFile[]): void {
    const drafts = files.map((file) => ({
      id: newId(),
      vesselId,
      file,
      kind,
      title: file.name,
      equipmentIds: [],
      attachment: true,
    }));
    setOwnIds((ids) => [...ids, ...drafts.map(({ id }) => id)]);
    for (const draft of drafts) queueUpload(draft, (id) => latestToggle.current(id, true));
  }

  return (
    <Captioned
      label={t("documents.attach.label")}
      hint={!online ? t("documents.upload.needsConnection") : sending ? t("documents.attach.wait") : undefined}
    >
      <Column gap="sm">
        <AttachedDocuments documentIds={documentIds} onRemove={(id) => toggle(id, false)} />
        <UploadList only={({ id }) => ownIds.includes(id)} />
        <KindChips kinds={PAPERWORK_KINDS} value={kind} onChange={setKind} />
        <FileButtons disabled={!online} onPicked={attach} />
        {paperwork.length > 0 && (
          <Button look="quiet" label={t("documents.attach.existing")} onPress={() => setBrowsing(true)} />
        )}
      </Column>
      {browsing && (
        <Sheet
          title={t("documents.attach.existing")}
          onClose={() => setBrowsing(false)}
          footer={<Button label={t("common.done")} onPress={() => setBrowsing(false)} />}
        >
          {paperwork.map(({ id, title, kind }) => (
            <CheckRow
              key={id}
              label={title}
              detail={t(`documents.kind.${kind}`)}
              checked={documentIds.includes(id)}
              onChange={(on) => toggle(id, on)}
            />
          ))}
        </Sheet>
      )}
    </Captioned>
  );
}
