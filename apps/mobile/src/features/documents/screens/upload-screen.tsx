import { itemsNamedIn, MAX_NAME_LENGTH, MAX_UPLOAD_MEGABYTES } from "@ledger/shared";
import { useState } from "react";
import { Blank, Button, Captioned, IconButton, Input, Notice, Page, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import type { PickedFile } from "@/lib/file-transfer";
import { newId } from "@/lib/ids";
import { useGo, useParams } from "@/lib/screens";
import { objectionTo } from "@/services/api/upload";
import { useRows } from "@/services/offline";
import { useOnline } from "@/store/connection-store";
import { FileButtons, KindChips, LinkPicker } from "../components/file-fields";
import { queueUpload, type DocumentDraft } from "../hooks/upload-queue";

function DraftCard({ draft, onChange }: { draft: DocumentDraft; onChange(draft?: DocumentDraft): void }) {
  const t = useWords();
  const objection = objectionTo(draft.file);
  return (
    <Panel
      title={draft.file.name}
      icon="document-outline"
      aside={<IconButton icon="close" label={t("common.remove")} onPress={() => onChange()} />}
    >
      {objection ? (
        <Notice tone="danger" message={objection} />
      ) : (
        <>
          <Input
            label={t("documents.fields.title")}
            maxLength={MAX_NAME_LENGTH}
            value={draft.title}
            onChangeText={(title) => onChange({ ...draft, title })}
          />
          <Captioned label={t("documents.fields.kind")}>
            <KindChips value={draft.kind} onChange={(kind) => onChange({ ...draft, kind })} />
          </Captioned>
          <LinkPicker value={draft.equipmentIds} onChange={(equipmentIds) => onChange({ ...draft, equipmentIds })} />
        </>
      )}
    </Panel>
  );
}

export function UploadScreen() {
  const t = useWords();
  const go = useGo();
  const online = useOnline();
  const { vesselId, equipmentId } = useParams<"UploadDocuments">();
  const items = useRows("equipment");
  const [drafts, setDrafts] = useState<DocumentDraft[]>([]);
  const sendable = drafts.filter(({ file }) => !objectionTo(file));

  const draftOf = (file: PickedFile): DocumentDraft => ({
    id: newId(),
    vesselId,
    file,
    kind: /\.(jpe?g|png|hei[cf])$/i.test(file.name) ? "schematic" : "manual",
    title: file.name.slice(0, MAX_NAME_LENGTH),
    equipmentIds: [...new Set([equipmentId ?? [], itemsNamedIn(file.name, items).map(({ id }) => id)].flat())],
    refuseDuplicate: true,
  });

  function upload(): void {
    for (const draft of sendable)
      queueUpload({ ...draft, title: draft.title.trim() || draft.file.name.slice(0, MAX_NAME_LENGTH) });
    go.goBack();
  }

  return (
    <Page
      title={t("documents.upload.title")}
      footer={
        sendable.length > 0 && (
          <Button
            icon="cloud-upload-outline"
            label={t("documents.upload.send", { count: sendable.length })}
            disabled={!online}
            onPress={upload}
          />
        )
      }
    >
      {!online && <Notice tone="warning" message={t("documents.upload.needsConnection")} />}
      {!drafts.length && (
        <Blank icon="cloud-upload-outline" message={t("documents.upload.hint", { limit: MAX_UPLOAD_MEGABYTES })} />
      )}
      {drafts.map((draft) => (
        <DraftCard
          key={draft.id}
          draft={draft}
          onChange={(changed) =>
            setDrafts((all) => all.flatMap((other) => (other.id === draft.id ? (changed ?? []) : other)))
          }
        />
      ))}
      <FileButtons onPicked={(files) => setDrafts([...drafts, ...files.map(draftOf)])} />
    </Page>
  );
}
