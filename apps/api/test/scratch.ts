import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";
import { emptyStorage } from "./data-dir";
import { spawnServer } from "./server-process";

// What these give lasts until the end of the test that asks for it.

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), "ledger-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function scratchStorage(options) {
  const { settings, remove } = await emptyStorage(options);
  onTestFinished(remove);
  return settings;
}

export async function scratchServer(settings, command) {
  const server = await spawnServer(settings, command);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}
