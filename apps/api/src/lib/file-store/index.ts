import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { blame, settings } from "../../config/settings";
import { diskStore } from "./disk";
import type { FileStore } from "./file-store";

let bucket: FileStore | undefined;

/** The S3 client takes a while to load, so only a server that uses it does. */
export async function openFileStore(): Promise<void> {
  bucket = settings().S3_BUCKET
    ? await (await import("./s3")).openS3Store().catch(blame("S3_ENDPOINT, S3_BUCKET or their keys"))
    : undefined;
}

export const fileStore = (): FileStore => bucket ?? diskStore(join(settings().DATA_DIR, "files"));

export const readWholeFile = async (key: string): Promise<Buffer> => buffer(await fileStore().read(key));
