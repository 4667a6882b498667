import { accountData, refreshVessel, saveEdit, type QueuedEdit } from "@/services/offline";
import { addServiceNoteEdit } from "@/services/offline/ledger-edits";
import { newStamp } from "@/services/offline/stamp";
import { typedWords } from "./typed-words";

export const discardEdit = ({ id }: QueuedEdit): Promise<void> => accountData().ledger.queue.remove([id]);

/** Gives the edit as it stands afterwards, if it is still queued. */
export async function retryEdit(edit: QueuedEdit): Promise<QueuedEdit | undefined> {
  const { queue } = accountData().ledger;
  await queue.retry(edit);
  await refreshVessel(edit.vesselId);
  return queue.edits.find(({ id }) => id === edit.id);
}

/** A record that is locked, or someone else's, still takes notes; one that is out of reach does not. */
export const canBecomeNote = (edit: QueuedEdit): boolean =>
  edit.route === "updateServiceRecord" && edit.refusal?.status !== 404 && typedWords(edit) !== "";

/** The edit goes only once the note is safe, so a refused note loses nothing. */
export async function keepAsNote(edit: QueuedEdit): Promise<void> {
  const { id } = edit.input as { id: string };
  const record = { id, vesselId: edit.vesselId, description: edit.label };
  await saveEdit(addServiceNoteEdit(record, typedWords(edit), newStamp()));
  await discardEdit(edit);
}
