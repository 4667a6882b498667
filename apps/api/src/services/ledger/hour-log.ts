import { randomUUID } from "node:crypto";
import {
  addReading,
  afterCorrection,
  inTimeOrder,
  meterOf,
  RECENT_READINGS,
  watchFrom,
  type LoggedReading,
  type NewReading,
  type Reading,
} from "@ledger/shared";
import { ApiError } from "../../lib/api-error";
import { db, type Rows } from "../../lib/database";
import { presentTask } from "./present";

/** As much of an item's log as the rules need at an instant, however long the whole of it is. */
export async function logAround(item: Rows.Equipment, at: string): Promise<Reading[]> {
  const before = await db().hourReading.findMany({
    where: { equipmentId: item.id, withdrawnAt: null, readAt: { lte: at } },
    orderBy: { readAt: "desc" },
    take: RECENT_READINGS,
  });
  const readings = [
    ...(item.readings as Reading[]),
    ...before.map(({ id, hours, readAt, meterReplaced }) => ({
      id,
      hours,
      readAt: readAt.toISOString(),
      meterReplaced,
    })),
  ];
  return inTimeOrder([...new Map(readings.map((reading) => [reading.id, reading])).values()]);
}

async function followMeter(equipmentId: string, logged: LoggedReading): Promise<void> {
  const where = { equipmentId, deletedAt: null, intervalHours: { not: null } };
  for (const row of await db().maintenanceTask.findMany({ where })) {
    const task = presentTask(row);
    const mended = afterCorrection(task, logged);
    const data = { ...mended, watchFrom: watchFrom({ ...task, ...mended }, meterOf(logged.log)) };
    if (data.watchFrom !== row.watchFrom || "lastDoneHours" in mended) {
      await db().maintenanceTask.update({ where: { id: row.id }, data });
    }
  }
}

/** Call with the vessel locked. A refusal is shown beside `field`. */
export async function logReading(
  item: Rows.Equipment,
  { id = randomUUID(), ...entry }: Omit<NewReading, "id"> & { id?: string },
  field: string,
): Promise<LoggedReading & { item: Rows.Equipment }> {
  const logged = addReading(await logAround(item, entry.readAt), { ...entry, id });
  if ("lowerThan" in logged) {
    throw new ApiError(409, "hours_lower", "ledger.hoursLower", { field, values: { hours: logged.lowerThan.hours } });
  }
  await db().hourReading.createMany({ data: { ...logged.added, equipmentId: item.id } });
  if (logged.withdrawn) {
    await db().hourReading.update({ where: { id: logged.withdrawn.id }, data: { withdrawnAt: new Date() } });
  }
  await followMeter(item.id, logged);
  return { ...logged, item: await db().equipment.update({ where: { id: item.id }, data: meterOf(logged.log) }) };
}
