import { mkdir, readdir } from "node:fs/promises";
import { Readable } from "node:stream";
import type { ClientBase } from "pg";
import { SetupError } from "../../config/settings";
import { fromNow, MINUTE } from "../../lib/clock";
import { db, sqlTransaction } from "../../lib/database";
import { appliedMigrations } from "../../lib/database/migrate";
import { fileStore } from "../../lib/file-store";
import { diskStore } from "../../lib/file-store/disk";
import { listTables, readRows } from "../../repositories/tables.repository";
import { checksumOf, fileEntry, isStorableKey, MANIFEST, tableEntry, type Manifest } from "./backup-folder";

const HOLD_MS = 30 * MINUTE;

async function holdingFiles<Result>(work: () => Promise<Result>): Promise<Result> {
  const { id } = await db().backupHold.create({ data: { until: fromNow(HOLD_MS) } });
  const renew = () => db().backupHold.updateMany({ where: { id }, data: { until: fromNow(HOLD_MS) } });
  // A renewal that fails is made up for by the next.
  const renewing = setInterval(() => void renew().catch(() => undefined), MINUTE);
  try {
    return await work();
  } finally {
    clearInterval(renewing);
    await db().backupHold.deleteMany({ where: { OR: [{ id }, { until: { lt: new Date() } }] } });
  }
}

async function* linesOf(client: ClientBase, table: string): AsyncGenerator<string> {
  for await (const rows of readRows(client, table)) yield rows.map((row) => `${JSON.stringify(row)}\n`).join("");
}

/** A file can vanish once listed only if no row of the snapshot names it: a refused upload, or one deleted before. */
function skipIfGone(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT" && error.name !== "NoSuchKey") throw error;
  return undefined;
}

/** Writes one moment's rows, and every file that they name, into a new folder. The server may go on working. */
export async function backUp(folder: string): Promise<Manifest> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length) throw new SetupError(`${folder} is not empty. Name a new folder.`);
  const target = diskStore(folder);
  const manifest: Manifest = { format: 1, createdAt: new Date().toISOString(), migrations: [], tables: {}, files: {} };
  async function save(entry: string, source: Readable): Promise<string> {
    await target.write(entry, source);
    return checksumOf(folder, entry);
  }

  await holdingFiles(async () => {
    const keys = await sqlTransaction(async (client) => {
      await client.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY; SET LOCAL DateStyle = ISO");
      manifest.migrations = await appliedMigrations(client);
      // A file is stored before the row that names it, so a list made after the snapshot began lacks none.
      const listed = await fileStore().list();
      for (const table of await listTables(client)) {
        manifest.tables[table] = await save(tableEntry(table), Readable.from(linesOf(client, table)));
      }
      return listed.filter(isStorableKey);
    });
    for (const key of keys) {
      const source = await fileStore().read(key).catch(skipIfGone);
      if (source) manifest.files[key] = await save(fileEntry(key), source);
    }
  });
  await target.write(MANIFEST, Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`));
  return manifest;
}
