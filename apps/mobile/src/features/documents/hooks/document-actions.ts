import type { VaultDocument } from "@ledger/shared";
import { callApi, urlOf } from "@/services/api";
import { writeOnline } from "@/services/offline";
import { fetchFile } from "@/services/offline/downloads";
import { keepViewer } from "../components/viewer-frame";

export const fileUrl = ({ id }: { id: string }): string => urlOf("getDocumentFile", { id });

export const thumbnailUrl = ({ id }: { id: string }): string => urlOf("getDocumentThumbnail", { id });

export async function keepOffline(documents: VaultDocument[]): Promise<void> {
  for (const document of documents) await fetchFile(document.vesselId, fileUrl(document));
  await keepViewer();
}

export const linkDocument = ({ id, vesselId, equipmentIds }: VaultDocument, more: string[]): Promise<VaultDocument> =>
  writeOnline(vesselId, () => callApi("updateDocument", { id, equipmentIds: [...equipmentIds, ...more] }));
