import { copyFile, mkdir, open, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { FileStore } from "./file-store";

async function sync(path: string): Promise<void> {
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

export function diskStore(root: string): FileStore {
  async function create(key: string, fill: (path: string) => Promise<void>): Promise<void> {
    const path = join(root, key);
    await mkdir(dirname(path), { recursive: true });
    try {
      await fill(path);
      await Promise.all([sync(path), process.platform !== "win32" && sync(dirname(path))]);
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
  }

  return {
    write: (key, source) => create(key, (path) => writeFile(path, source)),
    copy: (from, to) => create(to, (path) => copyFile(join(root, from), path)),
    read: async (key, range) => (await open(join(root, key))).createReadStream(range),
    size: async (key) => (await stat(join(root, key))).size,
    remove: (key) => rm(join(root, key), { recursive: true, force: true }),
  };
}
