import {
  equipmentLabel,
  translator,
  type Capability,
  type Equipment,
  type FluidCapacity,
  type Page,
  type RouteInput,
  type SavedEquipment,
} from "@ledger/shared";
import { requireAll, requireRow, requireVessel, type Caller } from "../../access";
import { db, type Rows } from "../../lib/database";
import { winningFields } from "../edits";
import { pageById } from "../paging";

const SEARCHED_FIELDS = ["name", "maker", "model", "serial"];

/** Prisma hands these to ILIKE, where `%` and `_` would be wildcards. */
const literally = (text: string): string => text.replace(/[\\%_]/g, "\\$&");

export function presentEquipment({ fieldTimes, deletedAt, ...row }: Rows.Equipment): Equipment {
  return {
    ...row,
    fluidCapacities: row.fluidCapacities as FluidCapacity[],
    runHoursAt: row.runHoursAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function requireEquipment(caller: Caller, id: string, capability: Capability): Promise<Rows.Equipment> {
  return (await requireRow(caller, capability, () => db().equipment.findUnique({ where: { id, deletedAt: null } })))
    .row;
}

/** For equipment ids inside a request. */
export const requireEquipmentAboard = (vesselId: string, equipmentIds: string[] | undefined): Promise<void> =>
  requireAll(equipmentIds, (ids) => db().equipment.count({ where: { vesselId, id: { in: ids }, deletedAt: null } }));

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
  { editedAt, ...data }: RouteInput<"createEquipment">,
): Promise<SavedEquipment> {
  await requireVessel(caller, data.vesselId, "editLedger");
  return withWarnings(caller, await db().equipment.create({ data }));
}

export async function getEquipment(caller: Caller, { id }: RouteInput<"getEquipment">): Promise<Equipment> {
  return presentEquipment(await requireEquipment(caller, id, "read"));
}

export async function updateEquipment(
  caller: Caller,
  { id, editedAt, ...fields }: RouteInput<"updateEquipment">,
): Promise<SavedEquipment> {
  const row = await requireEquipment(caller, id, "editLedger");
  return withWarnings(
    caller,
    await db().equipment.update({ where: { id }, data: winningFields(row, fields, editedAt) }),
  );
}

export async function deleteEquipment(
  caller: Caller,
  { id }: RouteInput<"deleteEquipment">,
): Promise<Record<string, never>> {
  await requireEquipment(caller, id, "editLedger");
  const gone = { deletedAt: new Date() };
  const itsOwn = { updateMany: { where: { deletedAt: null }, data: gone } };
  await db().equipment.update({ where: { id }, data: { ...gone, tasks: itsOwn, faultCodes: itsOwn } });
  return {};
}
