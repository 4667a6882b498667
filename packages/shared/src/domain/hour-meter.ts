import type { Equipment, Reading, ReadingFields } from "../schemas/equipment";

// A log is an item's readings, oldest first. Instants are in UTC with milliseconds, so they compare as text.

export const RECENT_READINGS = 10;

export const toTenths = (hours: number): number => Math.round(hours * 10);

export const inTimeOrder = (readings: Reading[]): Reading[] =>
  [...readings].sort((a, b) => Date.parse(a.readAt) - Date.parse(b.readAt));

/** The last reading at or before an instant. */
export const readingAt = (log: Reading[], at: string): Reading | undefined =>
  log.filter(({ readAt }) => readAt <= at).at(-1);

export const shiftInstant = (at: string, milliseconds: number): string =>
  new Date(Date.parse(at) + milliseconds).toISOString();

export type NewReading = ReadingFields & { id: string; readAt: string };

export interface LoggedReading {
  log: Reading[];
  added: Reading;
  withdrawn?: Reading;
}

/** Gives a reading its place by time. One below the reading before it needs a flag, or else is not added. */
export function addReading(log: Reading[], entry: NewReading): LoggedReading | { lowerThan: Reading } {
  const taken = new Set(log.map(({ readAt }) => readAt));
  let { readAt } = entry;
  while (taken.has(readAt)) readAt = shiftInstant(readAt, 1);
  const before = readingAt(log, readAt);
  const added = { id: entry.id, hours: entry.hours, readAt, meterReplaced: Boolean(entry.meterReplaced) };

  if (!entry.correction) {
    if (before && !added.meterReplaced && added.hours < before.hours) return { lowerThan: before };
    return { log: inTimeOrder([...log, added]), added };
  }
  const withdrawn = entry.correctsId ? log.find(({ id }) => id === entry.correctsId) : before;
  const rest = log.filter((reading) => reading !== withdrawn);
  // Mending a new meter's first figure must not undo the replacement, unless the figure fits the old meter after all.
  const stillReplaced = withdrawn?.meterReplaced && added.hours < (readingAt(rest, withdrawn.readAt)?.hours ?? 0);
  const mended = stillReplaced ? { ...added, readAt: withdrawn.readAt, meterReplaced: true } : added;
  return { log: inTimeOrder([...rest, mended]), added: mended, withdrawn };
}

/** What an item shows of its log. */
export function meterOf(log: Reading[]): Pick<Equipment, "runHours" | "runHoursAt" | "readings"> {
  const latest = log.at(-1);
  return {
    runHours: latest?.hours ?? null,
    runHoursAt: latest?.readAt ?? null,
    readings: log.filter(
      (reading, index) =>
        index >= log.length - RECENT_READINGS || reading.meterReplaced || log[index + 1]?.meterReplaced,
    ),
  };
}

/** A figure from the meter fitted at `at`, as today's meter would have shown it. It can be negative. */
export function onPresentMeter(log: Reading[], hours: number, at: string | null): number {
  let tenths = toTenths(hours);
  log.forEach((reading, index) => {
    if (!reading.meterReplaced || (at !== null && reading.readAt <= at)) return;
    const lastOfOldMeter = log[index - 1];
    tenths += toTenths(reading.hours) - (lastOfOldMeter ? toTenths(lastOfOldMeter.hours) : tenths);
  });
  return tenths / 10;
}
