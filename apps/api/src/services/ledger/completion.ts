import {
  afterDone,
  doneReadingTime,
  meterOf,
  momentOfDay,
  readingAt,
  watchFrom,
  type FieldTimes,
  type Task,
} from "@ledger/shared";
import { db, type Rows } from "../../lib/database";
import { editInstant } from "../edits";
import { logAround, logReading } from "./hour-log";
import { presentTask } from "./present";

export interface Completion {
  date: string;
  /** The meter at the time, which is logged. Left out, the last reading on or before the date is taken. */
  hours?: number | null;
  readingId?: string;
  doneAt?: string;
  editedAt?: string;
}

/**
 * Logs the meter and resets tasks of one item, inside the caller's transaction and with the vessel locked.
 * It makes no service record. Tasks that are deleted or belong to another item are passed over.
 */
export async function markTasksDone(equipmentId: string, taskIds: string[], done: Completion): Promise<Task[]> {
  const item = await db().equipment.findUnique({ where: { id: equipmentId, deletedAt: null } });
  if (!item) return [];
  const now = editInstant(done.editedAt);
  const doneAt = done.doneAt ? editInstant(done.doneAt) : momentOfDay(done.date, now);
  const known = await logAround(item, doneAt);
  const logged =
    typeof done.hours === "number"
      ? await logReading(
          item,
          { id: done.readingId, hours: done.hours, readAt: doneReadingTime(known, done.hours, doneAt, now) },
          "hours",
        )
      : undefined;
  const log = logged?.log ?? known;
  const reading = logged?.added ?? readingAt(known, doneAt);

  const tasks: Task[] = [];
  for (const row of await db().maintenanceTask.findMany({
    where: { id: { in: taskIds }, equipmentId, deletedAt: null },
  })) {
    const task = presentTask(row);
    const lastDone = afterDone(task, log, done.date, reading, logged !== undefined);
    const data = {
      ...lastDone,
      watchFrom: watchFrom({ ...task, ...lastDone }, meterOf(log)),
      fieldTimes: stamped(row, now),
    };
    tasks.push(presentTask(await db().maintenanceTask.update({ where: { id: row.id }, data })));
  }
  return tasks;
}

/** So that an older edit of "last done", arriving late, does not undo the completion. */
function stamped({ fieldTimes }: Rows.MaintenanceTask, now: string): FieldTimes {
  const times = fieldTimes as FieldTimes;
  const latest = (field: string): number => Math.max(times[field] ?? 0, Date.parse(now));
  return { ...times, lastDoneDate: latest("lastDoneDate"), lastDoneHours: latest("lastDoneHours") };
}
