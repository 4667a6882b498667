import type { Capability, FaultCode, Page, RouteInput } from "@ledger/shared";
import { requireRow, type Caller } from "../../access";
import { db, type Rows } from "../../lib/database";
import { winningFields } from "../edits";
import { pageById } from "../paging";
import { requireEquipment, requireListAboard } from "./equipment.service";
import { presentFaultCode } from "./present";

const requireFaultCode = async (caller: Caller, id: string, capability: Capability): Promise<Rows.FaultCode> =>
  (await requireRow(caller, capability, () => db().faultCode.findUnique({ where: { id, deletedAt: null } }))).row;

export async function listFaultCodes(caller: Caller, input: RouteInput<"listFaultCodes">): Promise<Page<FaultCode>> {
  const aboard = await requireListAboard(caller, input);
  return pageById(
    input,
    (query) => db().faultCode.findMany({ ...query, where: { ...query.where, ...aboard, deletedAt: null } }),
    presentFaultCode,
  );
}

export async function createFaultCode(
  caller: Caller,
  { editedAt, ...fields }: RouteInput<"createFaultCode">,
): Promise<FaultCode> {
  const { vesselId } = await requireEquipment(caller, fields.equipmentId, "editLedger");
  return presentFaultCode(await db().faultCode.create({ data: { ...fields, vesselId } }));
}

export async function getFaultCode(caller: Caller, { id }: RouteInput<"getFaultCode">): Promise<FaultCode> {
  return presentFaultCode(await requireFaultCode(caller, id, "read"));
}

export async function updateFaultCode(
  caller: Caller,
  { id, editedAt, ...fields }: RouteInput<"updateFaultCode">,
): Promise<FaultCode> {
  const row = await requireFaultCode(caller, id, "editLedger");
  return presentFaultCode(await db().faultCode.update({ where: { id }, data: winningFields(row, fields, editedAt) }));
}

export async function deleteFaultCode(
  caller: Caller,
  { id }: RouteInput<"deleteFaultCode">,
): Promise<Record<string, never>> {
  await requireFaultCode(caller, id, "editLedger");
  await db().faultCode.update({ where: { id }, data: { deletedAt: new Date() } });
  return {};
}
