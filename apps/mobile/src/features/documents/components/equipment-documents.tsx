import { useState } from "react";
import { Blank, Button, Column } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useMay, useVessel } from "@/services/api/vessels";
import { useDocuments } from "../hooks/use-documents";
import { DocumentRow } from "./document-row";
import { SearchField, SearchHits } from "./manual-search";
import { UploadList } from "./upload-list";

/** An item's Documents tab, for a scrolling page. */
export function EquipmentDocuments({ equipmentId }: { equipmentId: string }) {
  const t = useWords();
  const go = useGo();
  const { id: vesselId } = useVessel();
  const mayEdit = useMay("editLedger");
  const [typed, setTyped] = useState("");
  const isLinked = ({ equipmentIds }: { equipmentIds: string[] }): boolean => equipmentIds.includes(equipmentId);
  const documents = useDocuments().filter(isLinked);
  const searchable = documents.some(({ indexStatus }) => indexStatus === "ready");
  return (
    <Column>
      {searchable && <SearchField value={typed} onChange={setTyped} />}
      {searchable && typed.trim() ? (
        <SearchHits typed={typed} equipmentId={equipmentId} />
      ) : (
        <>
          <UploadList only={isLinked} />
          {documents.map((document) => (
            <DocumentRow key={document.id} card document={document} />
          ))}
          {!documents.length && <Blank icon="book-outline" message={t("documents.noneForItem")} />}
          {mayEdit && (
            <Button
              look="secondary"
              icon="cloud-upload-outline"
              label={t("documents.upload.title")}
              onPress={() => go.navigate("UploadDocuments", { vesselId, equipmentId })}
            />
          )}
          {mayEdit && searchable && (
            <Button
              look="secondary"
              icon="list-outline"
              label={t("documents.proposals.open")}
              onPress={() => go.navigate("ManualProposals", { vesselId, equipmentId })}
            />
          )}
        </>
      )}
    </Column>
  );
}
