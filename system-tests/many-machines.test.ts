import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { TestClient } from "../apps/api/test/client";
import { heading, MANUAL_PAGES, pdfOf } from "../apps/api/test/manual-fixture";
import { scratchFolder, scratchServer, scratchStorage } from "../apps/api/test/scratch";
import { admin } from "../apps/api/test/server-process";
import { draftOrder, manualUpload, stockVessel, untilRead } from "../apps/api/test/stocked-vessel";
import { useSeaweedFs } from "./support/seaweedfs";

const seaweed = useSeaweedFs();

const fleetSettings = async () => ({ ...(await scratchStorage()), ...(await seaweed.newBucket()) });
const startMachine = (settings) => scratchServer({ ...settings, DATA_DIR: scratchFolder() });
const times = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));
const tally = (replies, wanted) => replies.filter(({ status }) => status === wanted).length;

test("two processes that start together share files, numbers and limits", async () => {
  const settings = await fleetSettings();
  const machines = await times(2, () => startMachine(settings));
  const { token } = await TestClient.signUp(machines[0]);
  const on = (index) => new TestClient(machines[index % 2], token);
  const vessel = await on(1).addVessel();
  const { id: vesselId, workspaceId } = vessel;

  const upload = await manualUpload(vessel);
  const document = await on(0).ok("createDocument", upload);
  await untilRead(on(1), document);
  const [best] = await on(1).ok("search", { vesselId, q: "how do I change the impeller" });
  expect(best).toMatchObject({ documentId: document.id, page: MANUAL_PAGES.impeller });
  const { bytes } = await on(1).call("getDocumentFile", { id: document.id });
  expect(bytes).toEqual(Buffer.from(await upload.file.arrayBuffer()));

  const drafts = await times(10, (index) => draftOrder(on(index), vessel));
  const issued = await times(10, (index) => on(index).ok("issueWorkOrder", { id: drafts[index].order.id }));
  expect(issued.map(({ number }) => Number(number.slice(-4))).sort((a, b) => a - b)).toEqual(
    await times(10, (index) => index + 1),
  );

  await admin(settings, "set-plan", workspaceId, "pro");
  const invitations = await times(12, (index) =>
    on(index).call("createSeat", { workspaceId, inviteEmail: `crew${index}@example.test`, role: "member" }),
  );
  expect([tally(invitations, 201), tally(invitations, 402)]).toEqual([5, 7]);

  // Ten of the day's sixty went into the drafts.
  const messages = await times(56, async (index) => {
    const session = await on(index).ok("createSession", { vesselId, symptom: "The pump hums" });
    return on(index).call("sendMessage", { sessionId: session.id, text: "The pump hums" });
  });
  expect([tally(messages, 200), tally(messages, 429)]).toEqual([50, 6]);
});

test("a job whose process is killed is finished by another", async () => {
  const settings = await fleetSettings();
  const first = await startMachine(settings);
  const owner = await TestClient.signUp(first);
  const vessel = await owner.addVessel();
  const database = new pg.Client(settings.DATABASE_URL);
  await database.connect();
  onTestFinished(() => database.end());
  const claimedJobs = async () => (await database.query(`SELECT FROM "Job" WHERE "claimId" IS NOT NULL`)).rowCount;

  // With this table locked, the job cannot get to its end before the kill.
  await database.query(`BEGIN; LOCK TABLE "DocumentPage" IN SHARE MODE`);
  const file = new File([await pdfOf([[heading("Bleeding the windlass hydraulics")]])], "Windlass.pdf");
  const document = await owner.ok("createDocument", { vesselId: vessel.id, kind: "manual", file });
  await expect.poll(claimedJobs).toBeGreaterThan(0);
  const survivor = new TestClient(await startMachine(settings), owner.token);
  await first.stop("SIGKILL");
  await database.query("ROLLBACK");

  expect((await survivor.ok("getDocument", { id: document.id })).indexStatus).toBe("pending");
  await untilRead(survivor, document);
  expect(await survivor.ok("search", { vesselId: vessel.id, q: "windlass" })).toMatchObject([{ page: 1 }]);
});

test("a backup is the way from one laptop to PostgreSQL and S3, and back", async () => {
  const laptop = await scratchStorage({ embedded: true });
  const owner = await TestClient.signUp(await scratchServer(laptop));
  const { vessel, document, order } = await stockVessel(owner);
  const everything = async (client) => [
    (await client.ok("listChanges", { id: vessel.id })).rows.equipment,
    await client.ok("listServiceRecords", { vesselId: vessel.id }),
    await client.ok("search", { vesselId: vessel.id, q: "impeller" }),
    (await client.call("getDocumentFile", { id: document.id })).bytes,
    (await client.call("getWorkOrderPdf", { id: order.id })).bytes,
  ];
  const expected = await everything(owner);

  let from = laptop;
  for (const to of [await fleetSettings(), await scratchStorage({ embedded: true })]) {
    const backup = scratchFolder();
    await admin(from, "backup", backup);
    await admin(to, "restore", backup);
    expect(await everything(new TestClient(await scratchServer(to), owner.token))).toEqual(expected);
    from = to;
  }
});
