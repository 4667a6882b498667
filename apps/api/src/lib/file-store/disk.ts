import { copyFile, mkdir, open, readdir, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join, relative, sep } from "node:path";
import type { FileStore } from "./file-store";

async function sync(path: string, flags: "r" | "r+"): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

export function diskStore(root: string): FileStore {
  async function create(key: string, fill: (path: string) => Promise<void>): Promise<void> {
    const path = join(root, key);
    await mkdir(dirname(path), { recursive: true });
    try {
      await fill(path);
      await Promise.all([sync(path, "r+"), process.platform !== "win32" && sync(dirname(path), "r")]);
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
    async list() {
      await mkdir(root, { recursive: true });
      const entries = await readdir(root, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => relative(root, join(parentPath, name)).replaceAll(sep, "/"));
    },
    remove: (key) => rm(join(root, key), { recursive: true, force: true }),
  };
}
