import type { Background } from "../../lib/jobs/queue";
import { orderMailJob } from "./mail-job";

export const dispatchBackground: Background = { jobs: [orderMailJob], chores: [] };
