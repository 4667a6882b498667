import type { Changes, RouteName, RouteReply, SyncedTable } from "@ledger/shared";
import { createStore } from "zustand/vanilla";
import type { Shelf } from "@/lib/key-value-store";
import type { Call } from "../api/transport";
import { withEdits, type Edit, type LedgerRow } from "./edit";
import { EditQueue } from "./edit-queue";
import { applyChanges, EMPTY_REPLICA, type Replica } from "./replica";
import { ReplicaShelf } from "./replica-shelf";

/** How long a form waits for the server before it settles for "saved on this device". */
const PATIENCE_MS = 6000;

export interface LedgerSurroundings {
  shelf: Shelf;
  call: Call;
  now(): number;
  newId(): string;
  isOnline(): boolean;
}

export interface VesselCopy {
  replica: Replica;
  /** Why the last pull failed. */
  error?: unknown;
}

/** One account's vessels on this device: the server's rows, and the edits that it does not have yet. */
export class DeviceLedger {
  readonly queue: EditQueue;
  readonly copies = createStore((): Record<string, VesselCopy | undefined> => ({}));
  private readonly shelves = new Map<string, { shelf: ReplicaShelf; loaded: Promise<void> }>();
  private readonly pulls = new Map<string, Promise<unknown>>();
  private readonly replicasShelf: Shelf;

  constructor(private readonly around: LedgerSurroundings) {
    this.replicasShelf = around.shelf.within("vessels");
    this.queue = new EditQueue({
      ...around,
      shelf: around.shelf.within("edits"),
      makeRoom: () => this.dropStoredCopies(),
    });
  }

  rows<Table extends SyncedTable>(vesselId: string, table: Table): LedgerRow<Table>[] {
    const edits = this.queue.edits.filter((edit) => edit.vesselId === vesselId);
    return withEdits(table, this.replicaOf(vesselId).tables[table], edits);
  }

  /** Brings a vessel's stored copy into memory, with no request. */
  async open(vesselId: string): Promise<ReplicaShelf> {
    let entry = this.shelves.get(vesselId);
    if (!entry) {
      const shelf = new ReplicaShelf(this.replicasShelf.within(vesselId));
      const loaded = shelf
        .load()
        .catch(() => EMPTY_REPLICA)
        .then((replica) => this.copies.setState({ [vesselId]: { replica } }));
      this.shelves.set(vesselId, (entry = { shelf, loaded }));
    }
    await entry.loaded;
    return entry.shelf;
  }

  /** Resolves once the edit is on disk: with the server's reply if that comes soon, or else with undefined. */
  async save<Name extends RouteName>(edit: Edit<Name>): Promise<RouteReply<Name> | undefined> {
    const queued = await this.queue.add(edit);
    const flushed = this.queue.flush();
    flushed.then(() => this.pull(edit.vesselId)).catch(() => {});
    if (!this.around.isOnline()) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const outOfPatience = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
    return this.queue.replyTo<Name>(queued, Promise.race([flushed, outOfPatience])).finally(() => clearTimeout(timer));
  }

  /** Sends what waits, then fetches what changed. An edit that cannot go yet does not stop the fetch. */
  async sync(vesselId: string): Promise<void> {
    await this.open(vesselId);
    await this.queue.flush().catch(() => {});
    await this.pull(vesselId);
  }

  /** Fetches what changed. It starts after any pull under way, so it sees every write made before the call. */
  pull(vesselId: string): Promise<void> {
    return this.inTurn(vesselId, () => this.pullNow(vesselId));
  }

  /** Drops the copies of all other vessels from the device, and gives their ids. Unsent edits stay. */
  async keepOnly(vesselIds: string[]): Promise<string[]> {
    const held = new Set([
      ...this.shelves.keys(),
      ...(await this.replicasShelf.names()).map((name) => name.split("/")[0] ?? ""),
    ]);
    const lost = [...held].filter((id) => !vesselIds.includes(id));
    for (const vesselId of lost) {
      await this.inTurn(vesselId, async () => {
        this.shelves.delete(vesselId);
        this.copies.setState({ [vesselId]: undefined });
        await this.replicasShelf.within(vesselId).clear();
        await this.queue.remove(this.sentEditIds(vesselId));
      });
    }
    return lost;
  }

  /** Resolves when no pull is writing to storage any more. */
  async settled(): Promise<void> {
    await Promise.all(this.pulls.values());
  }

  private inTurn(vesselId: string, work: () => Promise<void>): Promise<void> {
    const run = (this.pulls.get(vesselId) ?? Promise.resolve()).then(work);
    this.pulls.set(
      vesselId,
      run.catch(() => {}),
    );
    return run;
  }

  private replicaOf(vesselId: string): Replica {
    return this.copies.getState()[vesselId]?.replica ?? EMPTY_REPLICA;
  }

  private sentEditIds(vesselId: string): string[] {
    return this.queue.edits.filter((edit) => edit.vesselId === vesselId && edit.state === "sent").map(({ id }) => id);
  }

  private async pullNow(vesselId: string): Promise<void> {
    const shelf = await this.open(vesselId);
    const arrived = this.sentEditIds(vesselId);
    const before = this.replicaOf(vesselId);
    const pages: Changes[] = [];
    try {
      do pages.push(await this.around.call("listChanges", { id: vesselId, cursor: (pages.at(-1) ?? before).cursor }));
      while (pages.at(-1)?.more);
    } catch (error) {
      this.copies.setState({ [vesselId]: { replica: before, error } });
      throw error;
    }
    const replica = applyChanges(before, pages);
    this.copies.setState({ [vesselId]: { replica } });
    // A full store costs only the offline copy: the next pull tries to save it again.
    await Promise.all([this.queue.remove(arrived), shelf.save(replica).catch(() => {})]);
  }

  private async dropStoredCopies(): Promise<void> {
    await this.replicasShelf.clear();
    for (const { shelf } of this.shelves.values()) shelf.startOver();
  }
}
