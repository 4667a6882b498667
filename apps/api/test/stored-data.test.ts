import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { startServer } from "../src/server";
import { TestClient } from "./client";
import { EMPTY_DATABASE } from "./data-dir";
import { MANUAL_PAGES } from "./manual-fixture";
import { scratchStorage } from "./scratch";
import { travel } from "./server";
import { admin } from "./server-process";

const STORED = fileURLToPath(new URL("stored-data", import.meta.url));

test.each(readdirSync(STORED))("the data of release %s opens whole", async (version) => {
  const facts = JSON.parse(readFileSync(join(STORED, version, "facts.json"), "utf8"));
  const { at, publicUrl, email, password, vesselId, sessionId, answers } = facts;
  const storage = await scratchStorage();
  await admin(storage, "restore", join(STORED, version, "backup"));
  travel(at - Date.now());
  const running = await startServer({ ...storage, PORT: "0", LOG_LEVEL: "error", PUBLIC_URL: publicUrl });
  onTestFinished(running.stop);
  const owner = new TestClient({ url: `http://127.0.0.1:${running.port}` });
  owner.token = (await owner.ok("signIn", { email, password })).token;

  for (const { route, input, answer } of answers) {
    const { data, bytes } = await owner.call(route, input);
    expect(data ?? { size: bytes.length }, route).toMatchObject(answer);
  }
  const [best] = await owner.ok("search", { vesselId, q: "changing the impeller" });
  expect(best.page).toBe(MANUAL_PAGES.impeller);
  await owner.ok("sendMessage", { sessionId, text: "The strainer is clean" });
  const session = await owner.ok("createSession", { vesselId, symptom: "The pump hums" });
  const draft = await owner.ok("createWorkOrder", { sessionId: session.id });
  expect((await owner.ok("issueWorkOrder", { id: draft.id })).number).toMatch(/-0002$/);
});

test("the embedded database keeps its major version, since no other can open the folders that users have", () => {
  expect(readFileSync(join(EMPTY_DATABASE, "PG_VERSION"), "utf8").trim()).toBe("19");
});
