import { DOCUMENT_KINDS, type VaultDocument } from "@ledger/shared";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { urlOf } from "@/services/api";
import { useVessel } from "@/services/api/vessels";
import { useRefreshWhile, useRows } from "@/services/offline";
import { keepOnlyFiles } from "@/services/offline/downloads";
import { fileUrl, thumbnailUrl } from "./document-actions";

const rank = ({ kind }: VaultDocument): number => DOCUMENT_KINDS.indexOf(kind);

/** This vessel's documents by kind and title, kept fresh while any is being read. Deleted ones' files leave the device. */
export function useDocuments(): VaultDocument[] {
  const documents = useRows("documents");
  const { id: vesselId } = useVessel();
  useEffect(() => {
    const urls = documents.flatMap((document) => [fileUrl(document), thumbnailUrl(document)]);
    void keepOnlyFiles(vesselId, urlOf("listDocuments", {}), urls);
  }, [vesselId, documents]);
  useRefreshWhile(useIsFocused() && documents.some(({ indexStatus }) => indexStatus === "pending"));
  return [...documents].sort((a, b) => rank(a) - rank(b) || a.title.localeCompare(b.title));
}
