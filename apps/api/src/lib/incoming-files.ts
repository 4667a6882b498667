import { createReadStream } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { settings } from "../config/settings";
import { HOUR } from "./clock";
import type { Chore } from "./jobs/queue";

export interface IncomingFile {
  name: string;
  /** A path on this machine, or the bytes themselves. */
  source: string | Uint8Array;
}

/** Where an upload lies between arriving and being judged. */
export const incomingFolder = (): string => join(settings().DATA_DIR, "incoming");

export const streamOf = (source: IncomingFile["source"]): Readable =>
  typeof source === "string" ? createReadStream(source) : Readable.from([source]);

/** Removes what a process that died mid-upload left behind. */
export const sweepIncomingFiles: Chore = {
  name: "incoming-files",
  everyMs: HOUR,
  async run() {
    const folder = incomingFolder();
    await mkdir(folder, { recursive: true });
    for (const name of await readdir(folder)) {
      const path = join(folder, name);
      const written = await stat(path).catch(() => undefined);
      if (written && written.mtimeMs < Date.now() - HOUR) await rm(path, { force: true });
    }
  },
};
