import { MINUTE } from "../../lib/clock";
import type { Background } from "../../lib/jobs/queue";
import { purgeWhatIsDue } from "./purge";

export const fleetBackground: Background = {
  jobs: [],
  chores: [{ name: "purge", everyMs: 10 * MINUTE, run: purgeWhatIsDue }],
};
