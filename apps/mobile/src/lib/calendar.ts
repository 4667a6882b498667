const two = (value: number): string => String(value).padStart(2, "0");

/** The calendar date on the device's own wall, as `YYYY-MM-DD`. */
export const toCalendarDate = (moment: Date): string =>
  `${moment.getFullYear()}-${two(moment.getMonth() + 1)}-${two(moment.getDate())}`;

/** Noon, so that no clock change can push it into another day. */
export const fromCalendarDate = (date: string): Date => new Date(`${date}T12:00:00`);

export const today = (): string => toCalendarDate(new Date());
