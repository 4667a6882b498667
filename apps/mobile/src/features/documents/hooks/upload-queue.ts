import type { DocumentKind } from "@ledger/shared";
import { create } from "zustand";
import type { PickedFile } from "@/lib/file-transfer";
import { explain, refusalOf } from "@/services/api";
import { uploadFile } from "@/services/api/upload";
import { writeOnline } from "@/services/offline";
import { useAccountData } from "@/services/offline/account-data";

export interface DocumentDraft {
  /** Becomes the document's id. */
  id: string;
  vesselId: string;
  file: PickedFile;
  kind: DocumentKind;
  title: string;
  equipmentIds: string[];
  attachment?: boolean;
  refuseDuplicate?: boolean;
}

export interface Upload {
  draft: DocumentDraft;
  share: number;
  problem?: string;
  /** The document that has the same bytes. */
  twinId?: string;
  onStored?(documentId: string): void;
  stop: AbortController;
}

/** Outlives screens, so that an upload goes on, to its own vessel, while the user moves about. */
export const useUploads = create<{ uploads: Upload[] }>(() => ({ uploads: [] }));

let lastInLine: Promise<void> = Promise.resolve();

const change = (id: string, fields: Partial<Upload>): void =>
  useUploads.setState(({ uploads }) => ({
    uploads: uploads.map((upload) => (upload.draft.id === id ? { ...upload, ...fields } : upload)),
  }));

export function dropUpload(id: string): void {
  const { uploads } = useUploads.getState();
  uploads.find(({ draft }) => draft.id === id)?.stop.abort();
  useUploads.setState({ uploads: uploads.filter(({ draft }) => draft.id !== id) });
}

async function send({ draft: { file, ...input }, stop: { signal }, onStored }: Upload): Promise<void> {
  if (signal.aborted) return;
  try {
    const onProgress = (share: number): void => change(input.id, { share });
    await writeOnline(input.vesselId, () => uploadFile("createDocument", input, file, { signal, onProgress }));
    if (!signal.aborted) onStored?.(input.id);
    dropUpload(input.id);
  } catch (error) {
    const twinId = refusalOf(error)?.details?.documentId as string | undefined;
    if (!signal.aborted) change(input.id, { problem: explain(error), twinId });
  }
}

/** One at a time, so that on a thin connection the first file is usable soonest. Queuing it again retries it. */
export function queueUpload(draft: DocumentDraft, onStored?: Upload["onStored"]): void {
  dropUpload(draft.id);
  const upload = { draft, onStored, share: 0, stop: new AbortController() };
  useUploads.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
  lastInLine = lastInLine.then(() => send(upload));
}

// One account's files must never go out under another's token.
useAccountData.subscribe(() => useUploads.getState().uploads.forEach(({ draft }) => dropUpload(draft.id)));
