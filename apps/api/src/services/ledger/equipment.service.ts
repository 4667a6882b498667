import {
  equipmentLabel,
  translator,
  type Capability,
  type Equipment,
  type Page,
  type RouteInput,
  type SavedEquipment,
} from "@ledger/shared";
import { requireAll, requireRow, requireVessel, type Caller } from "../../access";
import { invalid } from "../../lib/api-error";
import { db, type Rows } from "../../lib/database";
import { editInstant, winningFields } from "../edits";
import { pageById } from "../paging";
import { logReading } from "./hour-log";
import { presentEquipment } from "./present";

const SEARCHED_FIELDS = ["name", "maker", "model", "serial"];

/** Prisma hands these to ILIKE, where `%` and `_` would be wildcards. */
const literally = (text: string): string => text.replace(/[\\%_]/g, "\\$&");

export async function requireEquipment(caller: Caller, id: string, capability: Capability): Promise<Rows.Equipment> {
  return (await requireRow(caller, capability, () => db().equipment.findUnique({ where: { id, deletedAt: null } })))
    .row;
}

/** For equipment ids inside a request. */
export const requireEquipmentAboard = (vesselId: string, equipmentIds: string[] | undefined): Promise<void> =>
  requireAll(equipmentIds, (ids) => db().equipment.count({ where: { vesselId, id: { in: ids }, deletedAt: null } }));

/** The filter of a list that belongs to an item or a whole vessel. A deleted item still has its history. */
export async function requireListAboard(
  caller: Caller,
  { vesselId, equipmentId }: { vesselId?: string; equipmentId?: string },
): Promise<{ vesselId: string; equipmentId?: string }> {
  if (!equipmentId) {
    if (!vesselId) throw invalid("vesselId", "validation.required");
    await requireVessel(caller, vesselId, "read");
    return { vesselId };
  }
  const { row } = await requireRow(caller, "read", () =>
    db().equipment.findUnique({ where: { id: equipmentId, vesselId } }),
  );
  return { vesselId: row.vesselId, equipmentId };
}

async function withWarnings(caller: Caller, row: Rows.Equipment): Promise<SavedEquipment> {
  const sameAs = (text: string) => ({ equals: literally(text), mode: "insensitive" }) as const;
  const where = {
    vesselId: row.vesselId,
    id: { not: row.id },
    deletedAt: null,
    maker: sameAs(row.maker),
    serial: sameAs(row.serial),
  };
  const twin = row.serial ? await db().equipment.findFirst({ where }) : null;
  const message = twin && translator(caller.language)("equipment.duplicateSerial", { item: equipmentLabel(twin) });
  return { ...presentEquipment(row), warnings: message ? [{ code: "duplicate_serial", message }] : [] };
}

export async function listEquipment(
  caller: Caller,
  { vesselId, category, q, ...paging }: RouteInput<"listEquipment">,
): Promise<Page<Equipment>> {
  await requireVessel(caller, vesselId, "read");
  const OR = q
    ? SEARCHED_FIELDS.map((field) => ({ [field]: { contains: literally(q), mode: "insensitive" } }))
    : undefined;
  return pageById(
    paging,
    (query) =>
      db().equipment.findMany({ ...query, where: { ...query.where, vesselId, category, deletedAt: null, OR } }),
    presentEquipment,
  );
}

export async function createEquipment(
  caller: Caller,
  { editedAt, runHours, ...data }: RouteInput<"createEquipment">,
): Promise<SavedEquipment> {
  await requireVessel(caller, data.vesselId, "editLedger");
  const row = await db().equipment.create({ data });
  if (typeof runHours !== "number") return withWarnings(caller, row);
  const first = { id: row.id, hours: runHours, readAt: editInstant(editedAt) };
  return withWarnings(caller, (await logReading(row, first, "runHours")).item);
}

export async function getEquipment(caller: Caller, { id }: RouteInput<"getEquipment">): Promise<Equipment> {
  return presentEquipment(await requireEquipment(caller, id, "read"));
}

export async function updateEquipment(
  caller: Caller,
  { id, editedAt, runHours, ...fields }: RouteInput<"updateEquipment">,
): Promise<SavedEquipment> {
  const row = await requireEquipment(caller, id, "editLedger");
  if (runHours === null && row.runHours !== null) throw invalid("runHours", "ledger.hoursStay");
  if (typeof runHours === "number")
    await logReading(row, { hours: runHours, readAt: editInstant(editedAt) }, "runHours");
  return withWarnings(
    caller,
    await db().equipment.update({ where: { id }, data: winningFields(row, fields, editedAt) }),
  );
}

export async function logRunHours(
  caller: Caller,
  { id, readingId, readAt, editedAt, ...fields }: RouteInput<"logRunHours">,
): Promise<Equipment> {
  const row = await requireEquipment(caller, id, "logService");
  const reading = { ...fields, id: readingId, readAt: editInstant(readAt ?? editedAt) };
  return presentEquipment((await logReading(row, reading, "hours")).item);
}

export async function deleteEquipment(
  caller: Caller,
  { id }: RouteInput<"deleteEquipment">,
): Promise<Record<string, never>> {
  const equipmentName = equipmentLabel(await requireEquipment(caller, id, "editLedger"));
  await db().serviceRecord.updateMany({
    where: { equipmentId: id, equipmentName: { not: equipmentName } },
    data: { equipmentName },
  });
  const gone = { deletedAt: new Date() };
  const itsOwn = { updateMany: { where: { deletedAt: null }, data: gone } };
  await db().equipment.update({ where: { id }, data: { ...gone, tasks: itsOwn, faultCodes: itsOwn } });
  return {};
}
