import { OPEN_ORDER_STATUSES, type RouteInput, type RouteReply, type VesselStanding } from "@ledger/shared";
import { liveMemberships, type Caller } from "../../access";
import { db } from "../../lib/database";
import { dueTasksOf } from "../ledger";

const readAt = ({ oldestReadingAt }: VesselStanding): number =>
  oldestReadingAt ? Date.parse(oldestReadingAt) : Number.MAX_SAFE_INTEGER;

const worstFirst = (a: VesselStanding, b: VesselStanding): number =>
  b.urgentOrders - a.urgentOrders ||
  b.dueTasks - a.dueTasks ||
  b.soonTasks - a.soonTasks ||
  b.openOrders - a.openOrders ||
  readAt(a) - readAt(b);

/** Four queries, however many vessels. */
export async function getFleet(
  caller: Caller,
  { today = new Date().toISOString().slice(0, 10) }: RouteInput<"getFleet">,
): Promise<RouteReply<"getFleet">> {
  const ids = liveMemberships(caller)
    .flatMap(({ vesselIds }) => vesselIds)
    .sort();
  const vesselId = { in: ids };
  const [tasks, orders, readings] = await Promise.all([
    dueTasksOf(ids, today),
    db().workOrder.groupBy({
      by: ["vesselId", "urgency"],
      where: { vesselId, status: { in: OPEN_ORDER_STATUSES } },
      _count: true,
    }),
    db().equipment.groupBy({ by: ["vesselId"], where: { vesselId, deletedAt: null }, _min: { runHoursAt: true } }),
  ]);
  const standings = new Map<string, VesselStanding>(
    ids.map((id) => [
      id,
      { vesselId: id, dueTasks: 0, soonTasks: 0, openOrders: 0, urgentOrders: 0, oldestReadingAt: null },
    ]),
  );
  const of = (row: { vesselId: string }): VesselStanding => standings.get(row.vesselId) as VesselStanding;
  for (const task of tasks) of(task)[task.status === "due" ? "dueTasks" : "soonTasks"] += 1;
  for (const group of orders) {
    of(group).openOrders += group._count;
    if (group.urgency === "urgent") of(group).urgentOrders = group._count;
  }
  for (const group of readings) of(group).oldestReadingAt = group._min.runHoursAt?.toISOString() ?? null;
  return { vessels: [...standings.values()].sort(worstFirst) };
}
