import type { Background } from "../../lib/jobs/queue";

export const assistantBackground: Background = { jobs: [], chores: [] };
