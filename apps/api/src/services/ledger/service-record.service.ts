import { randomUUID } from "node:crypto";
import {
  calendarDate,
  costHasCurrency,
  equipmentLabel,
  id as idSchema,
  MAX_NOTES,
  recordIsLocked,
  BLANK_RECORD,
  type Capability,
  type Page,
  type RouteInput,
  type ServiceRecord,
} from "@ledger/shared";
import { requireRow, requireVessel, type Caller } from "../../access";
import { ApiError, invalid, notFound } from "../../lib/api-error";
import { db, type Prisma, type Rows } from "../../lib/database";
import { editInstant, winningFields } from "../edits";
import { toPage } from "../paging";
import { requireDocumentsAboard } from "../vault/document.service";
import { requireEquipmentAboard, requireListAboard } from "./equipment.service";
import { presentServiceRecord } from "./present";

export type NewServiceRecord = Omit<RouteInput<"createServiceRecord">, "editedAt"> & { createdBy: string | null };

const requireRecord = async (caller: Caller, id: string, capability: Capability): Promise<Rows.ServiceRecord> =>
  (await requireRow(caller, capability, () => db().serviceRecord.findUnique({ where: { id } }))).row;

function refuseTombstone({ deletedAt }: Rows.ServiceRecord): void {
  if (deletedAt) throw new ApiError(409, "record_deleted", "ledger.recordDeleted");
}

async function equipmentNameOf(vesselId: string, id: string | null | undefined): Promise<string> {
  if (!id) return "";
  const item = await db().equipment.findUnique({ where: { id, vesselId } });
  if (!item) throw notFound();
  return equipmentLabel(item);
}

/** Adds a record inside the caller's transaction, with the vessel locked. Its item may have been deleted since the work. */
export async function addServiceRecord(entry: NewServiceRecord): Promise<ServiceRecord> {
  await requireDocumentsAboard(entry.vesselId, entry.documentIds);
  const equipmentName = await equipmentNameOf(entry.vesselId, entry.equipmentId);
  return presentServiceRecord(
    await db().serviceRecord.create({ data: { ...entry, equipmentName, createdAt: new Date() } }),
  );
}

function olderThan(cursor: string | undefined): Prisma.ServiceRecordWhereInput {
  if (!cursor) return {};
  const [date, id] = cursor.split("_");
  if (!calendarDate.safeParse(date).success || !idSchema.safeParse(id).success)
    throw invalid("cursor", "validation.invalid");
  return { date: { lte: date }, OR: [{ date: { lt: date } }, { id: { lt: id } }] };
}

export async function listServiceRecords(
  caller: Caller,
  input: RouteInput<"listServiceRecords">,
): Promise<Page<ServiceRecord>> {
  const rows = await db().serviceRecord.findMany({
    where: { ...(await requireListAboard(caller, input)), ...olderThan(input.cursor) },
    orderBy: [{ date: "desc" }, { id: "desc" }],
    take: input.limit + 1,
  });
  return toPage(rows, input.limit, presentServiceRecord, ({ date, id }) => `${date}_${id}`);
}

export async function createServiceRecord(
  caller: Caller,
  { editedAt, ...fields }: RouteInput<"createServiceRecord">,
): Promise<ServiceRecord> {
  await requireVessel(caller, fields.vesselId, "logService");
  if (fields.equipmentId) await requireEquipmentAboard(fields.vesselId, [fields.equipmentId]);
  return addServiceRecord({ ...fields, createdBy: caller.userId });
}

export async function getServiceRecord(caller: Caller, { id }: RouteInput<"getServiceRecord">): Promise<ServiceRecord> {
  return presentServiceRecord(await requireRecord(caller, id, "read"));
}

export async function updateServiceRecord(
  caller: Caller,
  { id, editedAt, ...fields }: RouteInput<"updateServiceRecord">,
): Promise<ServiceRecord> {
  const row = await requireRecord(caller, id, "logService");
  if (row.createdBy !== caller.userId) await requireVessel(caller, row.vesselId, "editAnyRecord");
  refuseTombstone(row);
  // By the time of arrival: an edit's own time is the device's word, and would open any lock.
  if (recordIsLocked(row.createdAt, new Date())) throw new ApiError(409, "record_locked", "ledger.recordLocked");

  const won = winningFields(row, fields, editedAt);
  const { equipmentId, documentIds, ...merged } = { ...row, ...won };
  if (!costHasCurrency(merged)) throw invalid("currency", "ledger.needsCurrency");
  await requireDocumentsAboard(
    row.vesselId,
    documentIds.filter((documentId) => !row.documentIds.includes(documentId)),
  );
  const equipmentName = await equipmentNameOf(row.vesselId, equipmentId);
  return presentServiceRecord(await db().serviceRecord.update({ where: { id }, data: { ...won, equipmentName } }));
}

export async function addServiceNote(
  caller: Caller,
  { id, text, noteId = randomUUID(), editedAt }: RouteInput<"addServiceNote">,
): Promise<ServiceRecord> {
  const row = await requireRecord(caller, id, "logService");
  refuseTombstone(row);
  const record = presentServiceRecord(row);
  if (record.noteStamps.some((stamp) => stamp.id === noteId)) return record;
  if (record.notes.length >= MAX_NOTES) throw invalid("text", "validation.tooMany", { limit: MAX_NOTES });
  const data = { notes: { push: text }, noteStamps: [...record.noteStamps, { id: noteId, at: editInstant(editedAt) }] };
  return presentServiceRecord(await db().serviceRecord.update({ where: { id }, data }));
}

export async function deleteServiceRecord(
  caller: Caller,
  { id }: RouteInput<"deleteServiceRecord">,
): Promise<ServiceRecord> {
  const { deletedAt } = await requireRecord(caller, id, "deleteRecord");
  return presentServiceRecord(
    await db().serviceRecord.update({ where: { id }, data: { ...BLANK_RECORD, deletedAt: deletedAt ?? new Date() } }),
  );
}
