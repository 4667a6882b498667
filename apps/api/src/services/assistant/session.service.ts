import type { Capability, DiagnosticSession, Page, RouteInput } from "@ledger/shared";
import { requireRow, requireVessel, type Caller } from "../../access";
import { db, type Rows } from "../../lib/database";
import { requireEquipmentAboard } from "../ledger/equipment.service";
import { pageById } from "../paging";
import { presentSession } from "./present";

export async function requireSession(
  caller: Caller,
  id: string,
  capability: Capability,
): Promise<Rows.DiagnosticSession> {
  return (await requireRow(caller, capability, () => db().diagnosticSession.findUnique({ where: { id } }))).row;
}

export async function listSessions(
  caller: Caller,
  { vesselId, status, ...paging }: RouteInput<"listSessions">,
): Promise<Page<DiagnosticSession>> {
  await requireVessel(caller, vesselId, "read");
  return pageById(
    paging,
    (query) => db().diagnosticSession.findMany({ ...query, where: { ...query.where, vesselId, status } }),
    presentSession,
  );
}

export async function createSession(caller: Caller, input: RouteInput<"createSession">): Promise<DiagnosticSession> {
  await requireVessel(caller, input.vesselId, "diagnose");
  await requireEquipmentAboard(input.vesselId, input.equipmentId ? [input.equipmentId] : []);
  const data = { ...input, faultCode: input.faultCode || null, createdBy: caller.userId, createdAt: new Date() };
  return presentSession(await db().diagnosticSession.create({ data }));
}

export async function getSession(caller: Caller, { id }: RouteInput<"getSession">): Promise<DiagnosticSession> {
  return presentSession(await requireSession(caller, id, "read"));
}

export async function updateSession(
  caller: Caller,
  { id, status, resolution }: RouteInput<"updateSession">,
): Promise<DiagnosticSession> {
  const session = await requireSession(caller, id, "diagnose");
  const resolvedAt = status === "resolved" ? (session.resolvedAt ?? new Date()) : null;
  return presentSession(
    await db().diagnosticSession.update({ where: { id }, data: { status, resolution, resolvedAt } }),
  );
}
