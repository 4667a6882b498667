import { DOCUMENT_KINDS, type VaultDocument } from "@ledger/shared";
import { useIsFocused } from "@react-navigation/native";
import { useRefreshWhile, useRows } from "@/services/offline";

const rank = ({ kind }: VaultDocument): number => DOCUMENT_KINDS.indexOf(kind);

/** This vessel's documents by kind and title, kept fresh while any is being read. */
export function useDocuments(): VaultDocument[] {
  const documents = useRows("documents");
  useRefreshWhile(useIsFocused() && documents.some(({ indexStatus }) => indexStatus === "pending"));
  return [...documents].sort((a, b) => rank(a) - rank(b) || a.title.localeCompare(b.title));
}
