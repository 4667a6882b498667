/** When each field was last edited, in milliseconds. A field that is missing was never edited. */
export type FieldTimes = Record<string, number>;

/** An edit cannot have been made in the future, whatever the device's clock said. */
export function editTime(editedAt: string | undefined, now: Date): number {
  return Math.min(editedAt ? Date.parse(editedAt) : Infinity, now.getTime());
}

/** Last write wins per field: keeps the fields of an edit that nobody has edited since. */
export function mergeFields<Fields extends object>(
  times: FieldTimes,
  fields: Fields,
  at: number,
): Partial<Fields> & { fieldTimes: FieldTimes } {
  const winners = Object.entries(fields).filter(([name, value]) => value !== undefined && at >= (times[name] ?? 0));
  return {
    ...(Object.fromEntries(winners) as Partial<Fields>),
    fieldTimes: { ...times, ...Object.fromEntries(winners.map(([name]) => [name, at])) },
  };
}
