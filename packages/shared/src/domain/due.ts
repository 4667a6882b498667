import type { Equipment } from "../schemas/equipment";
import type { DueTask, Task } from "../schemas/task";
import { equipmentLabel } from "./equipment-label";
import { onPresentMeter, toTenths } from "./hour-meter";

const SOON_DAYS = 14;
const SOON_PERCENT = 10;
const DAY_MS = 86_400_000;
const NEVER = "9999-12-31";

export type TaskTiming = Pick<
  Task,
  "intervalHours" | "intervalMonths" | "lastDoneDate" | "lastDoneHours" | "lastDoneHoursAt"
>;
export type Meter = Pick<Equipment, "runHours" | "readings">;
export type DueState = Pick<DueTask, "hoursLeft" | "daysLeft" | "missing"> & { status: DueTask["status"] | "ok" };

// Dates are worked out in UTC alone, where every day is as long as the next.
const dateAt = (milliseconds: number): string => new Date(milliseconds).toISOString().slice(0, 10);

/** Clamps: 31 January and one month is the last day of February. */
export function addMonths(date: string, months: number): string {
  const start = new Date(date);
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + months];
  return dateAt(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

const dueDateOf = ({ intervalMonths, lastDoneDate }: TaskTiming): string | null =>
  intervalMonths && lastDoneDate ? addMonths(lastDoneDate, intervalMonths) : null;

function hoursLeftOf({ intervalHours, lastDoneHours, lastDoneHoursAt }: TaskTiming, meter: Meter): number | null {
  if (!intervalHours || lastDoneHours === null || meter.runHours === null) return null;
  const dueAt = toTenths(onPresentMeter(meter.readings, lastDoneHours, lastDoneHoursAt)) + toTenths(intervalHours);
  return (dueAt - toTenths(meter.runHours)) / 10;
}

const hoursAreSoon = ({ intervalHours }: TaskTiming, hoursLeft: number | null): boolean =>
  hoursLeft !== null && toTenths(hoursLeft) * 100 <= toTenths(intervalHours ?? 0) * SOON_PERCENT;

/** The due rule. A condition that lacks a value is skipped; if none can be worked out, the task is due. */
export function dueState(task: TaskTiming, meter: Meter, today: string): DueState {
  const dueDate = dueDateOf(task);
  const daysLeft = dueDate === null ? null : (Date.parse(dueDate) - Date.parse(today)) / DAY_MS;
  const hoursLeft = hoursLeftOf(task, meter);
  const missing: DueState["missing"] = [];
  if (task.intervalHours && meter.runHours === null) missing.push("runHours");
  if (task.intervalHours && task.lastDoneHours === null) missing.push("lastDoneHours");
  if (task.intervalMonths && task.lastDoneDate === null) missing.push("lastDoneDate");

  const known = [hoursLeft, daysLeft].filter((left) => left !== null);
  const due = !known.length || known.some((left) => left <= 0);
  const soon = hoursAreSoon(task, hoursLeft) || (daysLeft !== null && daysLeft <= SOON_DAYS);
  return { status: due ? "due" : soon ? "soon" : "ok", hoursLeft, daysLeft, missing };
}

/** The first day on which the task is due or soon if the meter stands still; empty if it is so on any day. */
export function watchFrom(task: TaskTiming, meter: Meter): string {
  const dueDate = dueDateOf(task);
  const hoursLeft = hoursLeftOf(task, meter);
  if (hoursAreSoon(task, hoursLeft)) return "";
  if (dueDate) return dateAt(Date.parse(dueDate) - SOON_DAYS * DAY_MS);
  return hoursLeft === null ? "" : NEVER;
}

/** The share of an interval that is left, so that hours and days can be ranked together. Unknown ranks as just due. */
function shareLeft({ intervalHours, intervalMonths }: TaskTiming, { hoursLeft, daysLeft }: DueState): number {
  const shares = [
    ...(hoursLeft !== null && intervalHours ? [hoursLeft / intervalHours] : []),
    ...(daysLeft !== null && intervalMonths ? [daysLeft / (intervalMonths * 30)] : []),
  ];
  return shares.length ? Math.min(...shares) : 0;
}

/** Due tasks and then those due soon, the furthest gone first. */
export function dueList(
  tasks: (TaskTiming & Pick<Task, "id" | "vesselId" | "equipmentId" | "title">)[],
  equipment: (Meter & Pick<Equipment, "id" | "name" | "maker" | "model">)[],
  today: string,
): DueTask[] {
  const items = new Map(equipment.map((item) => [item.id, item]));
  const ranked = tasks.flatMap((task) => {
    const item = items.get(task.equipmentId);
    const state = item && dueState(task, item, today);
    if (!state || state.status === "ok") return [];
    const { id: taskId, vesselId, equipmentId, title } = task;
    const entry = {
      taskId,
      vesselId,
      equipmentId,
      title,
      equipmentName: equipmentLabel(item),
      ...state,
      status: state.status,
    };
    return [{ entry, rank: shareLeft(task, state) }];
  });
  return ranked.sort((a, b) => a.rank - b.rank || (a.entry.taskId < b.entry.taskId ? -1 : 1)).map(({ entry }) => entry);
}
