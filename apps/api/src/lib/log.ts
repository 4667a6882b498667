import pino from "pino";
import { reportCrash } from "./crash-reports";
import { safeError } from "./safe-error";

const MAX_WAITING_BYTES = 8 * 1024 * 1024;

// A log that is slow or full must not stop the server: its lines wait, and past the limit are dropped.
const output = pino.destination({ sync: false, maxLength: MAX_WAITING_BYTES }).on("error", () => undefined);

/** Never give it a token, a password, a URL that holds a token, or users' text. An error's `err` goes to Sentry too. */
export const log = pino(
  {
    base: undefined,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    serializers: { err: safeError },
    hooks: {
      logMethod(args, write, level) {
        const { err } = args[0] as { err?: unknown };
        if (err && level >= (this.levels.values.error ?? 0)) reportCrash(err);
        write.apply(this, args);
      },
    },
  },
  output,
);
