import {
  dueList,
  orderIsClosed,
  WORK_ORDER_STATUSES,
  type DueTask,
  type Reading,
  type RouteInput,
  type VesselSummary,
} from "@ledger/shared";
import { requireVessel, type Caller } from "../../access";
import { db } from "../../lib/database";

/** Due tasks and then those due soon, of any number of vessels, in two queries. The caller checks access. */
export async function dueTasksOf(vesselIds: string[], today: string): Promise<DueTask[]> {
  const watched = { vesselId: { in: vesselIds }, deletedAt: null, watchFrom: { lte: today } };
  const tasks = await db().maintenanceTask.findMany({
    where: watched,
    omit: { torqueSpecs: true, partNumbers: true, procedure: true, fieldTimes: true, createdAt: true },
  });
  const items = await db().equipment.findMany({
    where: { tasks: { some: watched } },
    select: { id: true, name: true, maker: true, model: true, runHours: true, readings: true },
  });
  return dueList(
    tasks.map((task) => ({ ...task, lastDoneHoursAt: task.lastDoneHoursAt?.toISOString() ?? null })),
    items.map((item) => ({ ...item, readings: item.readings as Reading[] })),
    today,
  );
}

export async function getVesselSummary(
  caller: Caller,
  { id: vesselId, today = new Date().toISOString().slice(0, 10) }: RouteInput<"getVesselSummary">,
): Promise<VesselSummary> {
  await requireVessel(caller, vesselId, "read");
  const [equipment, documents, openWorkOrders, maintenance] = await Promise.all([
    db().equipment.count({ where: { vesselId, deletedAt: null } }),
    db().document.count({ where: { vesselId } }),
    db().workOrder.count({ where: { vesselId, status: { notIn: WORK_ORDER_STATUSES.filter(orderIsClosed) } } }),
    dueTasksOf([vesselId], today),
  ]);
  return { counts: { equipment, documents, openWorkOrders }, maintenance };
}
