import { translator, type Capability, type DiagnosticSession, type Page, type RouteInput } from "@ledger/shared";
import { requireRow, requireVessel, type Caller } from "../../access";
import { db, type Rows } from "../../lib/database";
import { addServiceRecord, requireEquipmentAboard } from "../ledger";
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

const hasIssuedOrder = async (sessionId: string): Promise<boolean> =>
  (await db().workOrder.count({ where: { sessionId, status: { notIn: ["draft", "cancelled"] } } })) > 0;

async function recordRepair(caller: Caller, session: Rows.DiagnosticSession, date: string): Promise<string> {
  const { vesselId, equipmentId, symptom, faultCode, resolution } = session;
  await requireVessel(caller, vesselId, "logService");
  const fault = translator(caller.language)("assistant.repairOf", {
    fault: faultCode ? `${symptom} (${faultCode})` : symptom,
  });
  const description = [resolution, fault].filter(Boolean).join("\n");
  return (await addServiceRecord({ vesselId, equipmentId, date, description, createdBy: caller.userId })).id;
}

export async function updateSession(
  caller: Caller,
  { id, status, resolution, serviceDate }: RouteInput<"updateSession">,
): Promise<DiagnosticSession> {
  const session = await requireSession(caller, id, "diagnose");
  const isResolved = status === "resolved";
  const data = {
    // A chat that was reopened after its work order went out is still dispatched.
    status: status === "open" && (await hasIssuedOrder(id)) ? ("dispatched" as const) : status,
    resolution: resolution ?? session.resolution,
    resolvedAt: isResolved ? (session.resolvedAt ?? new Date()) : null,
    serviceRecordId: session.serviceRecordId,
  };
  if (isResolved && serviceDate && !(session.status === "resolved" && session.serviceRecordId)) {
    data.serviceRecordId = await recordRepair(caller, { ...session, ...data }, serviceDate);
  }
  return presentSession(await db().diagnosticSession.update({ where: { id }, data }));
}
