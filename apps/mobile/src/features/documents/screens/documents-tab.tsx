import { useState } from "react";
import { Blank, Button, Column, ListPage, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useMay, useVessel } from "@/services/api/vessels";
import { DocumentRow } from "../components/document-row";
import { SearchField, SearchHits } from "../components/manual-search";
import { OfflineSummary } from "../components/offline-summary";
import { UploadList } from "../components/upload-list";
import { useDocuments } from "../hooks/use-documents";

const MOST_TITLE_MATCHES = 3;

export function DocumentsTab() {
  const t = useWords();
  const go = useGo();
  const { id: vesselId } = useVessel();
  const mayEdit = useMay("editLedger");
  const documents = useDocuments();
  const [typed, setTyped] = useState("");
  const sought = typed.trim().toLowerCase();
  const rows = documents.map((document, index) => ({
    id: document.id,
    document,
    opensGroup: documents[index - 1]?.kind !== document.kind,
  }));
  return (
    <ListPage
      rows={sought ? [] : rows}
      header={
        <>
          {(documents.length > 0 || typed !== "") && <SearchField value={typed} onChange={setTyped} />}
          <UploadList />
          {documents.length > 0 && !sought && <OfflineSummary documents={documents} />}
        </>
      }
      renderRow={({ document, opensGroup }) => (
        <Column gap="sm">
          {opensGroup && (
            <Text variant="subheading" role="heading">
              {t(`documents.group.${document.kind}`)}
            </Text>
          )}
          <DocumentRow card document={document} />
        </Column>
      )}
      blank={
        sought ? (
          <Column>
            {documents
              .filter(({ title }) => title.toLowerCase().includes(sought))
              .slice(0, MOST_TITLE_MATCHES)
              .map((document) => (
                <DocumentRow key={document.id} card document={document} />
              ))}
            <SearchHits typed={typed} />
          </Column>
        ) : (
          <Blank icon="documents-outline" message={t("documents.none")} />
        )
      }
      footer={
        mayEdit &&
        !sought && (
          <Button
            icon="cloud-upload-outline"
            label={t("documents.upload.title")}
            onPress={() => go.navigate("UploadDocuments", { vesselId })}
          />
        )
      }
    />
  );
}
