import { randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test, vi } from "vitest";
import { asFile, manualPdf } from "../../../test/manual-fixture";
import { draftOrder, grainyPhoto } from "../../../test/orders";
import { travel, useServer } from "../../../test/server";
import { DAY } from "../../lib/clock";
import { db } from "../../lib/database";
import { purgeWhatIsDue } from "./purge";

const server = useServer();

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 200 });
const keyed = () => ({ "idempotency-key": randomUUID() });

/** Every row of every table, every stored file's path and every mail in the outbox, each as text. */
async function everything() {
  const found = [];
  for (const { name } of await db()
    .$queryRaw`SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`) {
    for (const { text } of await db().$queryRawUnsafe(`SELECT t::text AS text FROM "${name}" t`))
      found.push({ place: name, text });
  }
  const root = server.settings.DATA_DIR;
  for (const text of await readdir(join(root, "files"), { recursive: true }).catch(() => []))
    found.push({ place: "files", text });
  for (const name of await readdir(join(root, "outbox")).catch(() => []))
    found.push({ place: "outbox", text: name + (await readFile(join(root, "outbox", name), "utf8")) });
  return found;
}

const placesOf = async (...marks) =>
  [
    ...new Set(
      (await everything()).filter(({ text }) => marks.some((mark) => text.includes(mark))).map(({ place }) => place),
    ),
  ].sort();

/** Uses every part of the product on a vessel, and gives the ids by which the rows can be known. */
async function fill(user, vesselId) {
  const item = await user.ok(
    "createEquipment",
    { vesselId, category: "generator", maker: "Tidewell", model: "TG-12" },
    keyed(),
  );
  const equipmentId = item.id;
  await user.ok("logRunHours", { id: equipmentId, hours: 100 });
  await user.ok("createFaultCode", { equipmentId, code: "E-1", meaning: "Hot" });
  await user.ok("createTask", { equipmentId, title: "Oil", intervalHours: 250 });
  await user.ok("createServiceRecord", { vesselId, date: "2024-05-01", description: "New impeller" }, keyed());
  await user.ok("createPhoto", { vesselId, file: new File([await grainyPhoto(64, 48)], "leak.jpg") });
  const { id } = await user.ok("createDocument", {
    vesselId,
    kind: "manual",
    equipmentIds: [equipmentId],
    file: asFile(await manualPdf()),
  });
  await eventually(async () => expect((await user.ok("getDocument", { id })).indexStatus).toBe("ready"));
  const order = await draftOrder(user, vesselId);
  return { orderId: order.id, ids: [vesselId, equipmentId, id, order.id] };
}

test("a workspace is gone from every table, the file store and the outbox after 30 days, and its neighbour is not", async () => {
  const neighbour = await server.newOwner();
  await neighbour.owner.ok("createPhoto", {
    vesselId: neighbour.vesselId,
    file: new File([await grainyPhoto(64, 48)], "a.jpg"),
  });
  await neighbour.owner.ok("requestWorkspaceDeletion", { id: neighbour.workspaceId });
  await neighbour.owner.ok("cancelWorkspaceDeletion", { id: neighbour.workspaceId });
  const neighbourPlaces = await placesOf(neighbour.workspaceId);

  const owner = await server.signUp();
  const { id: workspaceId } = await owner.ok("createWorkspace", { name: "Doomed Charters" }, keyed());
  const { id: vesselId } = await owner.ok("createVessel", { workspaceId, name: "Doomed Gull" }, keyed());
  const { ids, orderId } = await fill(owner, vesselId);
  await owner.ok("issueWorkOrder", { id: orderId });
  await owner.ok("createShop", { workspaceId, name: "Doomed Diesel" });
  await owner.ok("createQrAccess", { vesselId, scope: "specs" });
  const seat = await owner.ok("createSeat", { workspaceId, inviteEmail: "doomed@example.test", role: "contractor" });
  const contractor = await server.signUp();
  await contractor.ok("acceptSeat", { token: seat.inviteToken }, keyed());
  const marks = [workspaceId, seat.id, ...ids, "Doomed", "doomed@"];

  const { purgeAt } = await owner.ok("requestWorkspaceDeletion", { id: workspaceId });
  expect((await contractor.ok("getWorkspace", { id: workspaceId })).purgeAt).toBe(purgeAt);
  travel(29 * DAY);
  await purgeWhatIsDue();
  expect(await placesOf(...marks)).toEqual(
    expect.arrayContaining([
      "DocumentPage",
      "DocumentIndex",
      "IdempotentReply",
      "SeatEvent",
      "WorkOrderRevision",
      "files",
      "outbox",
    ]),
  );

  travel(DAY + 60_000);
  await purgeWhatIsDue();
  await eventually(async () => expect(await placesOf(...marks)).toEqual([]));
  expect(await placesOf(neighbour.workspaceId)).toEqual(neighbourPlaces);
  expect(await contractor.ok("listWorkspaces")).toEqual([]);
}, 90_000);

test("a deleted vessel is purged, and a seat that had only that one still has none", async () => {
  const { owner, workspaceId } = await server.newOwner("pro");
  const { id } = await owner.ok("createVessel", { workspaceId, name: "Sold Skua" }, keyed());
  const contractor = await server.newCrew(workspaceId, "contractor", [id]);
  const { ids } = await fill(owner, id);
  await owner.ok("deleteVessel", { id, confirmName: "Sold Skua" }, keyed());
  travel(31 * DAY);
  await purgeWhatIsDue();
  await eventually(async () => expect(await placesOf(...ids, "Sold Skua")).toEqual(["Seat"]));
  expect(await contractor.ok("listVessels")).toEqual([]);
}, 90_000);

test("a deleted account's entries stay, without its name", async () => {
  const { owner, workspaceId, vesselId } = await server.newOwner();
  const crew = await server.signUp({ displayName: "Ottoline Quay" });
  const seat = await owner.ok("createSeat", { workspaceId, inviteEmail: crew.email, role: "member" });
  await crew.ok("acceptSeat", { token: seat.inviteToken });
  await owner.ok("updateSeat", { id: seat.id, vesselIds: [vesselId] }, keyed());
  await server.visitor().ok("requestMagicLink", { email: crew.email });
  await fill(crew, vesselId);
  await crew.ok("requestAccountDeletion");
  expect((await crew.call("createWorkspace", { name: "Orphan" })).status).toBe(409);
  const { cursor } = await owner.ok("listChanges", { id: vesselId });

  travel(31 * DAY);
  await purgeWhatIsDue();
  expect(await placesOf(crew.user.id, crew.email, "Ottoline")).toEqual([]);
  expect((await crew.call("getMe")).status).toBe(401);
  const { rows } = await owner.ok("listChanges", { id: vesselId, cursor });
  expect(rows.serviceRecords).toMatchObject([{ description: "New impeller", createdBy: null }]);
  expect(rows.workOrders).toHaveLength(1);
  expect((await owner.ok("getWorkspace", { id: workspaceId })).seatsUsed).toBe(1);
}, 90_000);
