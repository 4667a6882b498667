import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { SetupError } from "../../config/settings";
import { sqlTransaction } from "../../lib/database";
import { appliedMigrations, migrate } from "../../lib/database/migrate";
import { fileStore } from "../../lib/file-store";
import { replaceRows } from "../../repositories/tables.repository";
import { fileEntry, tableEntry, verifyBackup, type Manifest } from "./backup-folder";

async function* rowsIn(file: string): AsyncGenerator<string> {
  for await (const line of createInterface({ input: createReadStream(file) })) yield JSON.parse(line) as string;
}

/**
 * Fills a set-up that has no accounts yet, so it never overwrites anything. The rows, and the migrations that bring
 * an older backup up to date, commit together after the files are in place: one that is cut short can be run again.
 */
export async function restore(folder: string): Promise<Manifest> {
  const manifest = await verifyBackup(folder);
  await sqlTransaction(async (client) => {
    await migrate(client, manifest.migrations);
    await client.query(`LOCK TABLE "User"`);
    const inUse = (await client.query(`SELECT FROM "User" UNION ALL SELECT FROM "Workspace" LIMIT 1`)).rowCount;
    if (inUse || (await appliedMigrations(client)).length > manifest.migrations.length) {
      throw new SetupError(
        "This set-up is already in use, and a restore overwrites nothing. Stop the server, then restore into a new DATA_DIR or an empty database.",
      );
    }
    for (const key of Object.keys(manifest.files)) {
      await fileStore().write(key, createReadStream(join(folder, fileEntry(key))));
    }
    await replaceRows(client, (table) => rowsIn(join(folder, tableEntry(table))));
    await migrate(client);
    await client.query(`DELETE FROM "BackupHold"; DELETE FROM "History"`);
    await client.query(`INSERT INTO "History" VALUES ($1)`, [randomUUID()]);
  });
  return manifest;
}
