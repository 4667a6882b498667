import { PDF_TYPE } from "@ledger/shared";
import { useState } from "react";
import { ServerFile } from "@/components/server-file";
import { IconButton, PageFrame } from "@/components/ui";
import { ZoomableImage } from "@/components/zoomable-image";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { useRow } from "@/services/offline";
import { DocumentSheet } from "../components/document-sheet";
import { PdfView } from "../components/pdf-view";
import { fileUrl } from "../hooks/document-actions";
import { GonePage } from "./gone-page";

export function ViewerScreen() {
  const t = useWords();
  const go = useGo();
  const { documentId, page, find } = useParams<"DocumentViewer">();
  const document = useRow("documents", documentId);
  const [menu, setMenu] = useState(false);
  if (!document) return <GonePage />;
  const { title, mimeType } = document;
  return (
    <PageFrame
      title={title}
      actions={<IconButton icon="ellipsis-vertical" label={t("documents.options")} onPress={() => setMenu(true)} />}
    >
      {mimeType === PDF_TYPE ? (
        <PdfView url={fileUrl(document)} label={title} page={Math.trunc(Number(page)) || 1} find={find} />
      ) : (
        <ServerFile url={fileUrl(document)}>{(uri) => <ZoomableImage uri={uri} label={title} />}</ServerFile>
      )}
      {menu && <DocumentSheet document={document} onClose={() => setMenu(false)} onDeleted={() => go.goBack()} />}
    </PageFrame>
  );
}
