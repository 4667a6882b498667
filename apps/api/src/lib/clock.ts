export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Time always comes from this process, never from the database: pass it into SQL as a value. */
export const fromNow = (milliseconds: number): Date => new Date(Date.now() + milliseconds);
