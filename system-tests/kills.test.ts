import { createHash } from "node:crypto";
import { readdirSync, readFileSync, utimesSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import { expect, test } from "vitest";
import { TestClient } from "../apps/api/test/client";
import { scratchFolder, scratchServer, scratchStorage } from "../apps/api/test/scratch";
import { admin } from "../apps/api/test/server-process";
import { manualUpload, untilRead } from "../apps/api/test/stocked-vessel";

const KILLS = 20;
const FILE_KEY = /[\da-f-]{36}\/[\da-f-]{36}\/[\da-f-]{36}/g;

async function allOf(owner, route, vesselId) {
  const rows = [];
  for (let cursor; cursor !== null;) {
    const page = await owner.call(route, { vesselId, limit: 1000, cursor });
    rows.push(...page.data);
    cursor = page.nextCursor;
  }
  return rows;
}

test("a second process on the same DATA_DIR is refused, and after a kill the next one gets in", async () => {
  const settings = await scratchStorage({ embedded: true });
  const first = await scratchServer(settings);
  const owner = await TestClient.signUp(first);
  const { workspaceId } = await owner.addVessel();
  await expect(scratchServer(settings)).rejects.toThrow(/^DATA_DIR: another process is using/);
  await first.stop("SIGKILL");
  expect(await admin(settings, "set-plan", workspaceId, "pro")).toContain("now on the pro plan");
  owner.server = await scratchServer(settings);
  expect((await owner.ok("getWorkspace", { id: workspaceId })).plan).toBe("pro");
});

test(`${KILLS} kills lose nothing acknowledged, and leave no gap in numbers and no orphan file`, async () => {
  const settings = await scratchStorage({ embedded: true });
  const owner = await TestClient.signUp(await scratchServer(settings));
  const vessel = await owner.addVessel();
  const upload = await manualUpload(vessel);
  const acknowledged = { equipment: [], documents: [], orders: [] };
  const work = {
    equipment: () => owner.addEquipment(vessel),
    documents: () => owner.ok("createDocument", upload),
    async orders() {
      const session = await owner.ok("createSession", { vesselId: vessel.id, symptom: "The pump hums" });
      return owner.ok("issueWorkOrder", { id: (await owner.ok("createWorkOrder", { sessionId: session.id })).id });
    },
  };
  async function repeatUntilKilled(kind) {
    try {
      for (;;) acknowledged[kind].push(await work[kind]());
    } catch (error) {
      // fetch fails with a TypeError; anything else is a refusal.
      if (!(error instanceof TypeError)) throw error;
    }
  }

  for (const delay of fc.sample(fc.noBias(fc.integer({ min: 0, max: 400 })), { seed: 9, numRuns: KILLS })) {
    // The first order of a process loads the renderer, and shows that the last kill has not blocked issuing.
    acknowledged.orders.push(await work.orders());
    const writers = Promise.all(Object.keys(work).map(repeatUntilKilled));
    await Promise.race([writers, pause(100 + delay)]);
    await owner.server.stop("SIGKILL");
    await writers;
    // Spares the wait for the dead process's lock to go stale, which the test above covers.
    utimesSync(join(settings.DATA_DIR, "database.lock"), 0, 0);
    owner.server = await scratchServer(settings);
  }

  const stored = {
    equipment: await allOf(owner, "listEquipment", vessel.id),
    documents: await allOf(owner, "listDocuments", vessel.id),
    orders: (await allOf(owner, "listWorkOrders", vessel.id)).filter(({ number }) => number),
  };
  const identify = ({ id, number }) => `${id} ${number}`;
  for (const kind of Object.keys(work)) {
    expect(acknowledged[kind].length, kind).toBeGreaterThan(0);
    expect(stored[kind].map(identify)).toEqual(expect.arrayContaining(acknowledged[kind].map(identify)));
  }
  const numbers = stored.orders.map(({ number }) => Number(number.slice(-4))).sort((a, b) => a - b);
  expect(numbers).toEqual(numbers.map((_, index) => index + 1));
  for (const { id } of stored.orders) {
    expect((await owner.call("getWorkOrderPdf", { id })).bytes.subarray(-6).toString()).toContain("%%EOF");
  }
  for (const { id, sha256 } of stored.documents) {
    const { bytes } = await owner.call("getDocumentFile", { id });
    expect(createHash("sha256").update(bytes).digest("hex")).toBe(sha256);
    await untilRead(owner, { id });
  }

  const backup = scratchFolder();
  await admin(settings, "backup", backup);
  const tables = readdirSync(join(backup, "tables")).filter((name) => name !== "Job.jsonl");
  const named = new Set(
    tables.flatMap((name) => readFileSync(join(backup, "tables", name), "utf8").match(FILE_KEY) ?? []),
  );
  const onDisk = readdirSync(join(settings.DATA_DIR, "files"), { recursive: true }).join("\n").match(FILE_KEY);
  expect(new Set(onDisk)).toEqual(named);
  expect(readdirSync(join(settings.DATA_DIR, "incoming"))).toEqual([]);
});
