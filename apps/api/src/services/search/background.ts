import type { Background } from "../../lib/jobs/queue";

export const searchBackground: Background = { jobs: [], chores: [] };
