import type { Background } from "../../lib/jobs/queue";

export const ledgerBackground: Background = { jobs: [], chores: [] };
