import type { Background } from "../lib/jobs/queue";
import { accountsBackground } from "./accounts/background";
import { forgetOldCounters } from "./allowance.service";
import { assistantBackground } from "./assistant/background";
import { forgetOldReplies } from "./commit.service";
import { dispatchBackground } from "./dispatch/background";
import { removeFileJob } from "./files.service";
import { fleetBackground } from "./fleet/background";
import { ledgerBackground } from "./ledger/background";
import { operationsBackground } from "./operations/background";
import { searchBackground } from "./search/background";
import { vaultBackground } from "./vault/background";

const areas: Background[] = [
  { jobs: [removeFileJob], chores: [forgetOldCounters, forgetOldReplies] },
  accountsBackground,
  assistantBackground,
  dispatchBackground,
  fleetBackground,
  ledgerBackground,
  operationsBackground,
  searchBackground,
  vaultBackground,
];

export const background: Background = {
  jobs: areas.flatMap(({ jobs }) => jobs),
  chores: areas.flatMap(({ chores }) => chores),
};
