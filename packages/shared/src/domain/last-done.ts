import type { Reading } from "../schemas/equipment";
import type { Task } from "../schemas/task";
import { onPresentMeter, readingAt, shiftInstant, type LoggedReading } from "./hour-meter";

export type LastDone = Pick<Task, "lastDoneDate" | "lastDoneHours" | "lastDoneHoursAt">;

/** Where a calendar date falls in the log when the device's time zone is not known: at its end, but not after `now`. */
export function momentOfDay(date: string, now: string): string {
  const end = `${date}T23:59:59.999Z`;
  return end < now ? end : now;
}

/** When to log the figure given for work done at `doneAt`. One above all that the meter has shown since is news of it now. */
export function doneReadingTime(log: Reading[], hours: number, doneAt: string, now: string): string {
  const since = log.filter(({ readAt }) => readAt > doneAt && readAt <= now);
  return since.length && since.every((reading) => !reading.meterReplaced && reading.hours < hours) ? now : doneAt;
}

/** Which meter a typed "last done" figure is from: by its date, and failing that by whether the meter has got that far. */
export function typedHoursTime(log: Reading[], hours: number | null, date: string | null, now: string): string | null {
  if (hours === null) return null;
  const at = date ? momentOfDay(date, now) : now;
  const fitted = log.filter(({ meterReplaced, readAt }) => meterReplaced && readAt <= at).at(-1);
  const dateSettlesIt = fitted && date && date > fitted.readAt.slice(0, 10);
  const outOfReach = hours > (readingAt(log, at)?.hours ?? 0);
  return fitted && !dateSettlesIt && outOfReach ? shiftInstant(fitted.readAt, -1) : at;
}

/** A completion never moves "last done" backwards. `given` tells a reading taken for this work from an earlier one. */
export function afterDone(
  task: LastDone,
  log: Reading[],
  date: string,
  reading: Reading | undefined,
  given: boolean,
): LastDone {
  const { lastDoneDate, lastDoneHours, lastDoneHoursAt } = task;
  if (lastDoneDate && date < lastDoneDate) return { lastDoneDate, lastDoneHours, lastDoneHoursAt };
  const advances =
    reading &&
    (lastDoneHours === null ||
      (given && lastDoneDate !== null && date > lastDoneDate) ||
      onPresentMeter(log, reading.hours, reading.readAt) >= onPresentMeter(log, lastDoneHours, lastDoneHoursAt));
  return advances
    ? { lastDoneDate: date, lastDoneHours: reading.hours, lastDoneHoursAt: reading.readAt }
    : { lastDoneDate: date, lastDoneHours, lastDoneHoursAt };
}

/** A task done at a figure that has just been withdrawn as too high follows the correction, or it would never fall due. */
export function afterCorrection(task: LastDone, { added, withdrawn }: LoggedReading): Partial<LastDone> {
  const follows =
    withdrawn &&
    added.hours < withdrawn.hours &&
    task.lastDoneHours === withdrawn.hours &&
    (task.lastDoneHoursAt ?? "") >= withdrawn.readAt;
  return follows ? { lastDoneHours: added.hours, lastDoneHoursAt: added.readAt } : {};
}
