import type { Background } from "../../lib/jobs/queue";

export const fleetBackground: Background = { jobs: [], chores: [] };
