import { documentFileName, equipmentLabel, roleMay, type VaultDocument, type Vessel } from "@ledger/shared";
import { useState } from "react";
import { ask, Button, Sheet, Text, toast } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { callApi, explain } from "@/services/api";
import { useMay, useVessel, useVessels } from "@/services/api/vessels";
import { useRows, writeOnline } from "@/services/offline";
import { forgetFile, shareServerFile, useKeptFiles } from "@/services/offline/downloads";
import { fileUrl, keepOffline, linkDocument } from "../hooks/document-actions";
import { useSuggestedLinks } from "../hooks/document-queries";

interface Props {
  document: VaultDocument;
  onClose(): void;
  onDeleted?(): void;
}

export function DocumentSheet({ document, onClose, onDeleted }: Props) {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const { workspaceId } = useVessel();
  const mayEdit = useMay("editLedger");
  const [copying, setCopying] = useState(false);
  const { id, vesselId, title, mimeType } = document;
  const url = fileUrl(document);
  const kept = useKeptFiles()(url);
  const suggestedIds = useSuggestedLinks(document, mayEdit).filter((itemId) => !document.equipmentIds.includes(itemId));
  const suggested = useRows("equipment").filter((item) => suggestedIds.includes(item.id));
  const sisters = (useVessels().data ?? []).filter(
    (other) => other.workspaceId === workspaceId && other.id !== vesselId && roleMay(other.role, "editLedger"),
  );

  /** A toast would lie under the sheet, so the sheet goes first. */
  const closing = (act: () => unknown) => (): void => {
    onClose();
    void Promise.resolve()
      .then(act)
      .catch((error: unknown) => toast(explain(error)));
  };

  async function copyTo(sister: Vessel): Promise<void> {
    await callApi("copyDocument", { id, vesselId: sister.id });
    toast(t("documents.copied", { vessel: sister.name }));
  }

  async function remove(): Promise<void> {
    if (!(await ask({ title: t("documents.deleteTitle"), body: title, yes: t("common.delete"), danger: true }))) return;
    await writeOnline(vesselId, () => callApi("deleteDocument", { id }));
    onDeleted?.();
  }

  if (copying) {
    return (
      <Sheet title={t("documents.copy")} onClose={onClose}>
        {sisters.map((sister) => (
          <Button
            key={sister.id}
            look="secondary"
            icon="boat-outline"
            label={sister.name}
            onPress={closing(() => copyTo(sister))}
          />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text
        variant="small"
        ink="muted"
      >{`${t(`documents.kind.${document.kind}`)} · ${formats.day(document.uploadedAt)}`}</Text>
      {suggested.map((item) => (
        <Button
          key={item.id}
          icon="link-outline"
          label={t("documents.linkTo", { item: equipmentLabel(item) })}
          onPress={closing(() => linkDocument(document, [item.id]))}
        />
      ))}
      {kept ? (
        <Button
          look="secondary"
          icon="remove-circle-outline"
          label={t("documents.offline.forget")}
          onPress={closing(() => forgetFile(vesselId, url))}
        />
      ) : (
        <Button
          look="secondary"
          icon="cloud-download-outline"
          label={t("documents.offline.keep")}
          onPress={closing(() => keepOffline([document]))}
        />
      )}
      <Button
        look="secondary"
        icon="share-outline"
        label={t("common.share")}
        onPress={closing(() => shareServerFile(vesselId, url, { name: documentFileName(document), mimeType }))}
      />
      {mayEdit && (
        <>
          <Button
            look="secondary"
            icon="create-outline"
            label={t("common.edit")}
            onPress={closing(() => go.navigate("DocumentForm", { vesselId, documentId: id }))}
          />
          {sisters.length > 0 && (
            <Button look="secondary" icon="copy-outline" label={t("documents.copy")} onPress={() => setCopying(true)} />
          )}
          <Button look="danger" icon="trash-outline" label={t("common.delete")} onPress={closing(remove)} />
        </>
      )}
    </Sheet>
  );
}
