import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { settings } from "../../config/settings";
import { diskStore } from "./disk";
import type { FileStore } from "./file-store";

export const fileStore = (): FileStore => diskStore(join(settings().DATA_DIR, "files"));

export const readWholeFile = async (key: string): Promise<Buffer> => buffer(await fileStore().read(key));
