import { contract, type RouteName, type RouteReply, type RouteRequest } from "@ledger/shared";
import { createStore } from "zustand/vanilla";
import type { Shelf } from "@/lib/key-value-store";
import { refusalOf, RefusedError } from "../api/failure";
import type { Call } from "../api/transport";
import type { Edit, QueuedEdit } from "./edit";

/** Statuses that say "not now" rather than "no". */
const isPassing = (status: number): boolean => status === 401 || status === 408 || status === 429 || status >= 500;

export interface QueueSurroundings {
  shelf: Shelf;
  call: Call;
  now(): number;
  newId(): string;
  /** Frees storage by dropping whatever can be fetched again. */
  makeRoom(): Promise<void>;
}

interface Waiter {
  resolve(reply: unknown): void;
  reject(error: unknown): void;
}

/** Edits that are safe on the device and go to the server in order, each exactly once. */
export class EditQueue {
  readonly store = createStore(() => ({ edits: [] as QueuedEdit[] }));
  private readonly waiters = new Map<string, Waiter>();
  private sending: Promise<unknown> = Promise.resolve();
  private lastMadeAt = 0;

  constructor(private readonly around: QueueSurroundings) {}

  get edits(): QueuedEdit[] {
    return this.store.getState().edits;
  }

  async load(): Promise<void> {
    const edits = (await this.around.shelf.all<QueuedEdit>())
      .map(([, edit]) => edit)
      .sort((a, b) => a.madeAt - b.madeAt);
    this.lastMadeAt = edits.at(-1)?.madeAt ?? 0;
    this.store.setState({ edits });
  }

  /** Resolves once the edit is on disk. */
  async add<Name extends RouteName>(edit: Edit<Name>): Promise<QueuedEdit> {
    const madeAt = (this.lastMadeAt = Math.max(this.around.now(), this.lastMadeAt + 1));
    const timed = "editedAt" in contract[edit.route].input.shape && { editedAt: new Date(madeAt).toISOString() };
    const input = { ...timed, ...edit.input } as RouteRequest<RouteName>;
    const queued: QueuedEdit = { ...edit, input, id: this.around.newId(), madeAt, state: "waiting" };
    await this.persist(queued);
    this.store.setState({ edits: [...this.edits, queued].sort((a, b) => a.madeAt - b.madeAt) });
    return queued;
  }

  /** The server's reply, or undefined once `giveUp` settles. A refusal that comes in time goes to the caller and leaves the queue. */
  replyTo<Name extends RouteName>({ id }: QueuedEdit, giveUp: Promise<unknown>): Promise<RouteReply<Name> | undefined> {
    return new Promise((resolve, reject) => {
      this.waiters.set(id, { resolve: resolve as Waiter["resolve"], reject });
      const stopWaiting = (): void => {
        this.waiters.delete(id);
        resolve(undefined);
      };
      giveUp.then(stopWaiting, stopWaiting);
    });
  }

  /** Sends all that waits. Rejects at the first edit that gets no final answer, leaving it first in line. */
  flush(): Promise<void> {
    const run = this.sending.then(async () => {
      for (let next; (next = this.edits.find(({ state }) => state === "waiting"));) await this.sendOne(next);
    });
    this.sending = run.catch(() => {});
    return run;
  }

  /** Puts a refused edit back in line, in its old place and with its old time. */
  async retry(edit: QueuedEdit): Promise<void> {
    await this.replace({ ...edit, state: "waiting", refusal: undefined });
  }

  async remove(ids: string[]): Promise<void> {
    if (!ids.length) return;
    const gone = new Set(ids);
    this.store.setState({ edits: this.edits.filter(({ id }) => !gone.has(id)) });
    await this.around.shelf.remove(ids);
  }

  private async sendOne(edit: QueuedEdit): Promise<void> {
    try {
      const reply = await this.around.call(edit.route, edit.input, { idempotencyKey: edit.id });
      await this.replace({ ...edit, state: "sent" });
      this.waiters.get(edit.id)?.resolve(reply);
    } catch (error) {
      const refusal = refusalOf(error);
      if (!refusal || isPassing(refusal.status)) throw error;
      // What is already gone needs no deleting.
      if (refusal.status === 404 && contract[edit.route].method === "DELETE")
        return this.replace({ ...edit, state: "sent" });
      const waiter = this.waiters.get(edit.id);
      waiter?.reject(new RefusedError(refusal));
      await (waiter ? this.remove([edit.id]) : this.replace({ ...edit, state: "refused", refusal }));
    }
  }

  private async replace(edit: QueuedEdit): Promise<void> {
    if (!this.edits.some(({ id }) => id === edit.id)) return;
    await this.persist(edit);
    this.store.setState({ edits: this.edits.map((other) => (other.id === edit.id ? edit : other)) });
  }

  private async persist(edit: QueuedEdit): Promise<void> {
    const write = (): Promise<void> => this.around.shelf.put({ [edit.id]: edit });
    await write().catch(() => this.around.makeRoom().then(write));
  }
}
