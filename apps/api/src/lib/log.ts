import { pino } from "pino";

/** Never give it a token, a password, a URL that holds a token, or users' text. */
export const log = pino({ base: undefined, timestamp: pino.stdTimeFunctions.isoTime });
