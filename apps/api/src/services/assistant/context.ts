import {
  dueState,
  translator,
  type DueState,
  type Equipment,
  type FaultCode,
  type Language,
  type Task,
  type Translate,
} from "@ledger/shared";
import { db, type Rows } from "../../lib/database";
import { presentEquipment, presentFaultCode, presentTask } from "../ledger";

const RECENT_SERVICES = 5;
const EARLIER_FAULTS = 20;
/** The kinds of document that can answer a question about a machine. */
const MANUAL_KINDS: Rows.DocumentKind[] = ["manual", "factory_guide", "brochure", "schematic", "plumbing"];

export type Manual = Pick<Rows.Document, "id" | "title" | "equipmentIds" | "indexStatus" | "kind">;

/** What the ledger knows that bears on a chat. Both engines work from it; it holds no access details. */
export interface Context {
  language: Language;
  t: Translate;
  session: Rows.DiagnosticSession;
  vessel: Pick<Rows.Vessel, "name" | "type" | "buildYear">;
  /** `null` for the whole vessel. */
  item: Equipment | null;
  /** The item, or everything aboard. */
  items: Equipment[];
  faultCodes: FaultCode[];
  tasks: (Task & { due: DueState })[];
  services: Pick<Rows.ServiceRecord, "date" | "description">[];
  earlier: Pick<Rows.DiagnosticSession, "id" | "symptom" | "faultCode" | "resolution" | "resolvedAt">[];
  manuals: Manual[];
  unlinked: Manual[];
}

export const dateOf = (instant: Date): string => instant.toISOString().slice(0, 10);

export async function loadContext(session: Rows.DiagnosticSession, language: Language): Promise<Context> {
  const { vesselId, equipmentId } = session;
  const inScope = { vesselId, equipmentId: equipmentId ?? undefined };
  const alive = { where: { ...inScope, deletedAt: null } };
  const [vessel, itemRows, faultCodes, taskRows, services, earlier, documents] = await Promise.all([
    db().vessel.findUniqueOrThrow({ where: { id: vesselId }, select: { name: true, type: true, buildYear: true } }),
    db().equipment.findMany({ where: equipmentId ? { id: equipmentId } : { vesselId, deletedAt: null } }),
    db().faultCode.findMany(alive),
    db().maintenanceTask.findMany(alive),
    db().serviceRecord.findMany({
      ...alive,
      orderBy: { date: "desc" },
      take: RECENT_SERVICES,
      select: { date: true, description: true },
    }),
    db().diagnosticSession.findMany({
      where: { vesselId, equipmentId, id: { not: session.id }, status: "resolved", resolution: { not: "" } },
      orderBy: { resolvedAt: "desc" },
      take: EARLIER_FAULTS,
    }),
    db().document.findMany({
      where: { vesselId, kind: { in: MANUAL_KINDS }, attachment: false },
      select: { id: true, title: true, equipmentIds: true, indexStatus: true, kind: true },
    }),
  ]);
  const items = new Map(itemRows.map((row) => [row.id, presentEquipment(row)]));
  const today = dateOf(new Date());
  return {
    language,
    t: translator(language),
    session,
    vessel,
    item: (equipmentId && items.get(equipmentId)) || null,
    items: [...items.values()],
    faultCodes: faultCodes.map(presentFaultCode),
    tasks: taskRows.map(presentTask).flatMap((task) => {
      const meter = items.get(task.equipmentId);
      return meter ? { ...task, due: dueState(task, meter, today) } : [];
    }),
    services,
    earlier,
    manuals: documents.filter(({ equipmentIds }) => !equipmentId || equipmentIds.includes(equipmentId)),
    unlinked: documents.filter(({ equipmentIds, kind }) => !equipmentIds.length && kind === "manual"),
  };
}
