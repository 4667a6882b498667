import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { EMPTY_DATABASE } from "../../../test/data-dir";
import { openDurablePglite } from "./durable-pglite";

test("every commit reaches fsync before it is acknowledged", async () => {
  const folder = mkdtempSync(join(tmpdir(), "ledger-test-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(EMPTY_DATABASE, folder, { recursive: true });
  const fsync = vi.fn();
  const db = await openDurablePglite(folder, { fsync, halt: vi.fn() });
  await db.exec("CREATE TABLE readings (hours int)");
  for (const hours of [1, 2, 3]) {
    fsync.mockClear();
    await db.query("INSERT INTO readings VALUES ($1)", [hours]);
    expect(fsync).toHaveBeenCalled();
  }
  await db.close();
});
