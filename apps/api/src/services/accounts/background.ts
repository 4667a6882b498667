import type { Background } from "../../lib/jobs/queue";

export const accountsBackground: Background = { jobs: [], chores: [] };
