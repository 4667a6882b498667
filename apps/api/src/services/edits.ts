import { editTime, mergeFields, type FieldTimes } from "@ledger/shared";

/** The part of an edit that wins over the row's earlier edits, ready to be written, with the new field times. */
export function winningFields<Fields extends object>(
  row: { fieldTimes: unknown },
  fields: Fields,
  editedAt: string | undefined,
): Partial<Fields> & { fieldTimes: FieldTimes } {
  return mergeFields(row.fieldTimes as FieldTimes, fields, editTime(editedAt, new Date()));
}

/** When an edit was made, in UTC. */
export const editInstant = (editedAt: string | undefined): string =>
  new Date(editTime(editedAt, new Date())).toISOString();
