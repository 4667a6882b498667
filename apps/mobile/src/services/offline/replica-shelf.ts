import type { SyncedTable } from "@ledger/shared";
import { SYNCED_TABLES } from "@ledger/shared";
import type { Shelf } from "@/lib/key-value-store";
import { EMPTY_REPLICA, tablesOf, type Replica } from "./replica";

/** Android cannot read back an entry of over 2 MB. */
const ENTRY_CHARACTERS = 200_000;
const BUCKETS = 16;
const INDEX = "index";

type Row = { id: string };

/** Names the entries that together make the copy. It is written last, so a kill in mid-save leaves the older copy. */
interface Index {
  cursor?: string;
  generation: number;
  entries: Record<string, string[]>;
}

function byBucket(rows: ReadonlyMap<string, Row>): Row[][] {
  const buckets = Array.from({ length: BUCKETS }, (): Row[] => []);
  for (const row of rows.values()) buckets[parseInt(row.id.slice(-1), BUCKETS)]?.push(row);
  return buckets;
}

function inSmallParts(rows: Row[]): Row[][] {
  const parts: Row[][] = [];
  let room = 0;
  for (const row of rows) {
    const size = JSON.stringify(row).length;
    if (size > room) {
      parts.push([]);
      room = ENTRY_CHARACTERS;
    }
    parts.at(-1)?.push(row);
    room -= size;
  }
  return parts;
}

/** Keeps one vessel's copy on the device, rewriting only the buckets that changed. */
export class ReplicaShelf {
  private saved = EMPTY_REPLICA;
  private index: Index = { generation: 0, entries: {} };

  constructor(private readonly shelf: Shelf) {}

  async load(): Promise<Replica> {
    const stored = new Map(await this.shelf.all<unknown>());
    const index = stored.get(INDEX) as Index | undefined;
    const names = Object.values(index?.entries ?? {}).flat();
    if (!index || names.some((name) => !stored.has(name))) return EMPTY_REPLICA;
    const rowsOf = (table: SyncedTable) =>
      names.filter((name) => name.startsWith(`${table}.`)).flatMap((name) => stored.get(name) as Row[]);
    this.index = index;
    this.saved = {
      tables: tablesOf((table) => new Map(rowsOf(table).map((row) => [row.id, row]))),
      cursor: index.cursor,
      whole: true,
    };
    return this.saved;
  }

  async save(replica: Replica): Promise<void> {
    if (this.saved.whole && replica.cursor === this.saved.cursor) return;
    const index: Index = {
      cursor: replica.cursor,
      generation: Math.max(this.index.generation + 1, Date.now()),
      entries: { ...this.index.entries },
    };
    const written: Record<string, Row[]> = {};
    for (const table of SYNCED_TABLES.filter((table) => replica.tables[table] !== this.saved.tables[table])) {
      const before = byBucket(this.saved.tables[table]);
      byBucket(replica.tables[table]).forEach((rows, bucket) => {
        if (rows.length === before[bucket]?.length && rows.every((row) => this.saved.tables[table].get(row.id) === row))
          return;
        const parts = inSmallParts(rows).map(
          (part, number) => [`${table}.${bucket}.${index.generation}.${number}`, part] as const,
        );
        index.entries[`${table}.${bucket}`] = parts.map(([name]) => name);
        Object.assign(written, Object.fromEntries(parts));
      });
    }
    try {
      await this.shelf.put(written);
      await this.shelf.put({ [INDEX]: index });
      this.index = index;
      this.saved = replica;
    } finally {
      const inUse = new Set([INDEX, ...Object.values(this.index.entries).flat()]);
      await this.shelf.remove((await this.shelf.names()).filter((name) => !inUse.has(name)));
    }
  }

  /** Call when the entries have been cleared from under it. */
  startOver(): void {
    this.saved = EMPTY_REPLICA;
    this.index = { generation: this.index.generation, entries: {} };
  }
}
