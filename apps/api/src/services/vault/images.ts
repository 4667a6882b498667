// sharp's libraries stay loaded when a worker ends only if the main thread has loaded them too.
import "sharp";
import { ApiError } from "../../lib/api-error";
import { workerPool } from "../../lib/worker-pool";
import type * as worker from "../../workers/images.worker";

export const THUMBNAIL_EDGE = 320;

export const images = workerPool<typeof worker>("images", { maxThreads: 2 });

export function unlessRefused<Result extends object>(result: Result | worker.Refusal): Result {
  if (!("refused" in result)) return result;
  if (result.refused === "damaged") throw new ApiError(400, "cut_off", "vault.damagedImage");
  throw new ApiError(413, "too_large", "vault.tooManyPixels", { values: { limit: result.megapixels } });
}
