import type { WordKey } from "@ledger/shared";
import { ApiError } from "./api-error";
import { Prisma } from "./database";

const RETRY_AFTER_SECONDS = 10;

const REFUSALS = {
  disk_full: [507, "errors.diskFull"],
  database_unavailable: [503, "errors.databaseUnavailable"],
  store_unavailable: [503, "errors.storeUnavailable"],
} satisfies Record<string, [number, WordKey]>;

/** Something that the server stands on has failed, and will work again with no change to the request. */
export type Outage = keyof typeof REFUSALS;

export class StoreUnavailable extends Error {}

const NO_ROOM = /^(ENOSPC|EDQUOT|EFBIG|53100)$/;
/** PostgreSQL gives a file that may not grow, as under a quota, no state of its own. */
const WRITE_REFUSED = /^could not (extend|write to)( log)? file/;
const DRIVER_OUTAGES = /^(DatabaseNotReachable|ConnectionClosed|SocketTimeout|TooManyConnections)$/;
/** SQL states of a lost connection or a shutdown, Prisma's transaction time-out, and a socket's errors. */
const DATABASE_OUTAGES = /^(08...|57P0.|P2028|E[A-Z_]+)$/;
/** pg gives these no code. */
const LOST_CONNECTION =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

interface DriverFailure {
  cause?: { kind?: string; originalCode?: string; originalMessage?: string };
}

export function outageOf(error: unknown): Outage | undefined {
  if (!(error instanceof Error)) return undefined;
  if (error instanceof StoreUnavailable) return "store_unavailable";
  const known = error instanceof Prisma.PrismaClientKnownRequestError ? error : undefined;
  const driver = ((known?.meta?.driverAdapterError ?? error) as DriverFailure).cause;
  const code = driver?.originalCode ?? (error as NodeJS.ErrnoException).code ?? "";
  if (NO_ROOM.test(code) || WRITE_REFUSED.test(driver?.originalMessage ?? "")) return "disk_full";
  const fromDatabase = known !== undefined || error.name === "DriverAdapterError";
  const lost = fromDatabase && (DRIVER_OUTAGES.test(driver?.kind ?? "") || DATABASE_OUTAGES.test(code));
  return lost || LOST_CONNECTION.test(error.message) ? "database_unavailable" : undefined;
}

export function refusalFor(outage: Outage): ApiError {
  const [status, words] = REFUSALS[outage];
  return new ApiError(status, outage, words, { retryAfterSeconds: RETRY_AFTER_SECONDS });
}
