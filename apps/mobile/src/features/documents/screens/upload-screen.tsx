import { itemsNamedIn, MAX_NAME_LENGTH, MAX_UPLOAD_MEGABYTES } from "@ledger/shared";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { useLeaveGuard, useSchemaForm } from "@/components/form";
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

/** Nothing in a draft can be invalid; the form is there to ask before what was typed is left behind. */
const draftsSchema = z.custom<{ drafts: DocumentDraft[] }>();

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
  const form = useSchemaForm(draftsSchema, { drafts: [] });
  const drafts = useWatch({ control: form.control, name: "drafts" });
  useLeaveGuard(form);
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

  function replace(id: string, changed?: DocumentDraft): void {
    const after = drafts.flatMap((draft) => (draft.id === id ? (changed ?? []) : draft));
    form.setValue("drafts", after, { shouldDirty: true });
  }

  async function upload(): Promise<void> {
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
            onPress={() => form.submit(upload)}
          />
        )
      }
    >
      {!online && <Notice tone="warning" message={t("documents.upload.needsConnection")} />}
      {!drafts.length && (
        <Blank icon="cloud-upload-outline" message={t("documents.upload.hint", { limit: MAX_UPLOAD_MEGABYTES })} />
      )}
      {drafts.map((draft) => (
        <DraftCard key={draft.id} draft={draft} onChange={(changed) => replace(draft.id, changed)} />
      ))}
      <FileButtons onPicked={(files) => form.setValue("drafts", [...drafts, ...files.map(draftOf)])} />
    </Page>
  );
}
