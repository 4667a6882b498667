import { sweepIncomingFiles } from "../../lib/incoming-files";
import type { Background } from "../../lib/jobs/queue";

export const vaultBackground: Background = { jobs: [], chores: [sweepIncomingFiles] };
