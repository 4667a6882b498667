import type { Readable } from "node:stream";

export interface ByteRange {
  start: number;
  /** Inclusive. */
  end: number;
}

/** Files never change once written. Keys are made by the server: `<workspace>/<vessel>/<random>`. */
export interface FileStore {
  /** The file is durable when this resolves, and absent if it rejects. */
  write(key: string, source: Readable | Uint8Array): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  size(key: string): Promise<number>;
  copy(from: string, to: string): Promise<void>;
  /** Every key in the store. */
  list(): Promise<string[]>;
  /** Removes a file, or everything below a key that ends in `/`. What is missing is no error. */
  remove(key: string): Promise<void>;
}
