import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

export interface PrivateSocket {
  path: string;
  remove(): Promise<void>;
}

/** A place to listen. Only its owner can enter a temporary folder, and its path is short enough for a socket. */
export async function privateSocket(): Promise<PrivateSocket> {
  const folder = await mkdtemp(join(tmpdir(), "ledger-"));
  return {
    path: process.platform === "win32" ? `\\\\.\\pipe\\${randomUUID()}` : join(folder, "socket"),
    remove: () => rm(folder, { recursive: true, force: true }),
  };
}
