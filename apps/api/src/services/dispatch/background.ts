import type { Background } from "../../lib/jobs/queue";

export const dispatchBackground: Background = { jobs: [], chores: [] };
