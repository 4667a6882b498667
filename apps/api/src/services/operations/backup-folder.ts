import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import { SetupError } from "../../config/settings";

/** Written last, so a folder without it is a backup that did not finish. */
export const MANIFEST = "manifest.json";

// No part of a name starts with a dot, so none leads out of the folder.
const checksums = z.record(z.string().regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/), z.string());

const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  migrations: z.array(z.string()),
  /** SHA-256 by table name. */
  tables: checksums,
  /** SHA-256 by file key. */
  files: checksums,
});
export type Manifest = z.infer<typeof manifestSchema>;

/** One row a line: PostgreSQL's own text for it, as a JSON string. */
export const tableEntry = (table: string): string => `tables/${table}.jsonl`;
export const fileEntry = (key: string): string => `files/${key}`;

export const isStorableKey = (key: string): boolean => checksums.keyType.safeParse(key).success;

export async function checksumOf(folder: string, entry: string): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(join(folder, entry))) hash.update(chunk as Buffer);
  return hash.digest("hex");
}

/** The manifest, once everything that it lists has been found whole. */
export async function verifyBackup(folder: string): Promise<Manifest> {
  const manifest = await readFile(join(folder, MANIFEST), "utf8")
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new SetupError(`${folder} is not a finished backup: its ${MANIFEST} is missing or cannot be read.`);
    });
  const entries = [
    ...Object.entries(manifest.tables).map(([table, checksum]) => [tableEntry(table), checksum] as const),
    ...Object.entries(manifest.files).map(([key, checksum]) => [fileEntry(key), checksum] as const),
  ];
  for (const [entry, checksum] of entries) {
    if ((await checksumOf(folder, entry).catch(() => undefined)) !== checksum) {
      throw new SetupError(`The backup is damaged: ${entry} is missing or has changed. Nothing was restored.`);
    }
  }
  return manifest;
}
