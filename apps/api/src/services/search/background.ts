import type { Background } from "../../lib/jobs/queue";
import { ocrJob } from "./ocr-job";
import { readTextJob } from "./text-job";

export const searchBackground: Background = { jobs: [readTextJob, ocrJob], chores: [] };
