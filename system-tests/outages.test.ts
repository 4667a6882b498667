import { execFileSync } from "node:child_process";
import { setTimeout as pause } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { TestClient } from "../apps/api/test/client";
import { startMailbox } from "../apps/api/test/mailbox";
import { scratchServer, scratchStorage } from "../apps/api/test/scratch";
import { CLI } from "../apps/api/test/server-process";
import { relayTo } from "./support/relay";
import { useSeaweedFs } from "./support/seaweedfs";
import { manualUpload, stockVessel, untilRead } from "../apps/api/test/stocked-vessel";

const seaweed = useSeaweedFs();
const pump = { category: "bilge", maker: "Rule", model: "2000" };

async function ownerOn(settings, command) {
  const server = await scratchServer(settings, command);
  const owner = await TestClient.signUp(server);
  return { server, owner, vessel: await owner.addVessel() };
}

const outcomeOf = ({ status, error }) => (error ? `${status} ${error.code}` : "done");

test("a database that goes away under load gives 503, and serves again when it is back", async () => {
  const storage = await scratchStorage();
  const relay = await relayTo(storage.DATABASE_URL);
  const { server, owner, vessel } = await ownerOn({ ...storage, DATABASE_URL: relay.url });
  const write = () => owner.call("createEquipment", { vesselId: vessel.id, ...pump });
  const writes = Array.from({ length: 60 }, write);
  await writes[10];
  relay.cut();
  const replies = [...(await Promise.all(writes)), await write(), await owner.call("getHealth")];
  expect(new Set(replies.map(outcomeOf)), server.output).toEqual(new Set(["done", "503 database_unavailable"]));
  expect(replies.at(-1).headers.get("retry-after")).toBe("10");

  await relay.mend();
  const stored = (await owner.ok("listEquipment", { vesselId: vessel.id })).map(({ id }) => id);
  expect(stored).toEqual(expect.arrayContaining(replies.flatMap(({ data }) => data?.id ?? [])));
  await untilRead(owner, await owner.ok("createDocument", await manualUpload(vessel)));
});

test("a file store that goes away gives 503 for files only, and keeps nothing of a failed upload", async () => {
  const bucket = await seaweed.newBucket();
  const relay = await relayTo(bucket.S3_ENDPOINT);
  const { owner, vessel } = await ownerOn({ ...(await scratchStorage()), ...bucket, S3_ENDPOINT: relay.url });
  const upload = await manualUpload(vessel);
  const { id } = await owner.ok("createDocument", upload);

  relay.cut();
  expect(outcomeOf(await owner.call("getDocumentFile", { id }))).toBe("503 store_unavailable");
  expect(outcomeOf(await owner.call("createDocument", upload))).toBe("503 store_unavailable");
  expect(await owner.ok("listDocuments", { vesselId: vessel.id })).toHaveLength(1);

  await relay.mend();
  await untilRead(owner, { id });
  expect((await owner.call("getDocumentFile", { id }, { range: "bytes=0-4" })).bytes.toString()).toBe("%PDF-");
  await owner.ok("deleteDocument", { id });
  await expect.poll(() => seaweed.keysIn(bucket)).toEqual([]);
});

test("a work order waits for a mail server that is away, and is not called sent meanwhile", async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const relay = await relayTo(mailbox.url);
  const { owner } = await ownerOn({ ...(await scratchStorage()), SMTP_URL: relay.url });
  const { order, shop } = await stockVessel(owner);
  const current = () => owner.ok("getWorkOrder", { id: order.id });

  relay.cut();
  await owner.ok("sendWorkOrder", { id: order.id, via: "email" });
  await pause(2000);
  expect((await current()).status).toBe("issued");

  await relay.mend();
  await expect.poll(async () => (await current()).status).toBe("sent");
  expect(mailbox.to(shop.email)).toHaveLength(1);
});

test("a bucket that cannot be opened stops the start, and is named", async () => {
  const settings = { ...(await scratchStorage()), ...(await seaweed.newBucket()), S3_SECRET_ACCESS_KEY: "wrong" };
  await expect(scratchServer(settings)).rejects.toThrow(/^S3_ENDPOINT, S3_BUCKET or their keys: /);
});

test("a disk that refuses writes loses nothing, and the embedded database comes back by itself", async () => {
  // Under a file size limit the kernel fails writes as on a full disk, but also sends a signal, which is ignored here.
  const command = [process.execPath, "--import", 'data:text/javascript,process.on("SIGXFSZ", () => {})', CLI];
  const { server, owner, vessel } = await ownerOn(await scratchStorage({ embedded: true }), command);
  const before = await owner.addEquipment(vessel);
  const upload = await manualUpload(vessel);
  const limitFileSize = (bytes) => execFileSync("prlimit", [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);

  limitFileSize(1000);
  const refusal = /^(507 disk_full|503 database_unavailable)$/;
  expect(outcomeOf(await owner.call("createDocument", upload)), server.output).toMatch(refusal);
  for (let attempt = 0; attempt < 3; attempt++) {
    const reply = await owner.call("createEquipment", { vesselId: vessel.id, ...pump });
    expect(outcomeOf(reply), server.output).toMatch(refusal);
  }

  limitFileSize("unlimited");
  await expect.poll(async () => (await owner.call("getHealth")).status).toBe(200);
  expect(await owner.ok("listEquipment", { vesselId: vessel.id })).toMatchObject([{ id: before.id }]);
  await untilRead(owner, await owner.ok("createDocument", upload));
});
