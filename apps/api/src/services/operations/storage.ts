import { mkdir } from "node:fs/promises";
import { blame, settings } from "../../config/settings";
import { openDatabase } from "../../lib/database";
import { openFileStore } from "../../lib/file-store";

/** Opens the file store and the database, as yet unmigrated; the result closes them. */
export async function openStorage(): Promise<() => Promise<void>> {
  await mkdir(settings().DATA_DIR, { recursive: true, mode: 0o700 }).catch(blame("DATA_DIR"));
  await openFileStore();
  return openDatabase();
}
