import type { Visitor } from "../../access";
import { MINUTE } from "../../lib/clock";
import { workerPool } from "../../lib/worker-pool";
import type * as PasswordWorker from "../../workers/passwords.worker";
import { remaining, spend, type Allowance } from "../allowance.service";

const words = "accounts.tooManyFailures";
const FAILURES_PER_ACCOUNT: Allowance = { name: "failures-account", limit: 10, windowMs: 15 * MINUTE, words };
const FAILURES_PER_CLIENT: Allowance = { name: "failures-client", limit: 300, windowMs: 15 * MINUTE, words };

const passwords = workerPool<typeof PasswordWorker>("passwords", { maxThreads: 2 });

export const hashPassword = (password: string): Promise<string> => passwords.run("hash", password);

/** Only failures count, so any number of right passwords can be under way at once. */
export async function isRightPassword(
  visitor: Visitor,
  email: string,
  password: string,
  stored: string | null,
): Promise<boolean> {
  const counters = [
    [FAILURES_PER_ACCOUNT, email],
    [FAILURES_PER_CLIENT, visitor.address],
  ] as const;
  async function refuseIfSpent(): Promise<void> {
    for (const [allowance, subject] of counters) {
      if ((await remaining(allowance, subject)) <= 0) await spend(allowance, subject);
    }
  }
  await refuseIfSpent();
  const right = await passwords.run("matches", { password, stored });
  // Again, since a burst of guesses passes the first check together.
  if (right) await refuseIfSpent();
  else for (const [allowance, subject] of counters) await spend(allowance, subject);
  return right;
}
