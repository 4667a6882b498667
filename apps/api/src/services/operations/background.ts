import type { Background } from "../../lib/jobs/queue";

export const operationsBackground: Background = { jobs: [], chores: [] };
