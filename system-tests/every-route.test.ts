import { contract } from "@ledger/shared";
import { afterAll, beforeAll, expect, test } from "vitest";
import { db } from "../apps/api/src/lib/database";
import { TestClient } from "../apps/api/test/client";
import { startMailbox } from "../apps/api/test/mailbox";
import { useServer } from "../apps/api/test/server";
import { draftOrder, manualUpload, photoFile } from "../apps/api/test/stocked-vessel";
import { goodInput } from "./support/inputs";
import { HIDDEN, IN, WHO_MAY } from "./support/who-may";
import { newWorld } from "./support/world";

/** Fields that name what a request is about, and those that name something inside it. */
const PARENTS = ["workspaceId", "vesselId", "sessionId", "equipmentId"];
const INNER = ["equipmentIds", "documentIds", "photoKeys", "shopId", "vesselIds", "taskIds"];
const SPENDS_THE_CALLER = ["signOut", "leaveWorkspace", "requestAccountDeletion"];

let mailbox, home, abroad, sister, callers, adminOfBoth;
beforeAll(async () => (mailbox = await startMailbox()));
afterAll(() => mailbox.stop());
const server = useServer(() => ({ SMTP_URL: mailbox.url }));

async function newCallers() {
  const { id, workspaceId } = home.vessel;
  const [otherWorkspace, revoked, unassigned, contractor, member, admin] = await Promise.all([
    server.newCrew(abroad.vessel.workspaceId, "admin"),
    server.newCrew(workspaceId, "admin"),
    server.newCrew(workspaceId, "member", [sister.id]),
    server.newCrew(workspaceId, "contractor", [id]),
    server.newCrew(workspaceId, "member", [id]),
    server.newCrew(workspaceId, "admin"),
  ]);
  await home.owner.ok("revokeSeat", { id: revoked.seat.id });
  const strangers = { noToken: server.visitor(), qrToken: new TestClient(server, home.qrAccess.token) };
  return { ...strangers, otherWorkspace, revoked, unassigned, contractor, member, admin };
}

beforeAll(async () => {
  [home, abroad] = await Promise.all([newWorld(server), newWorld(server)]);
  sister = await home.owner.ok("createVessel", { workspaceId: home.vessel.workspaceId, name: "Sister" });
  callers = await newCallers();
  adminOfBoth = await server.newCrew(home.vessel.workspaceId, "admin");
  const { userId, inviteEmail, role, status } = adminOfBoth.seat;
  await db().seat.create({ data: { userId, inviteEmail, role, status, workspaceId: abroad.vessel.workspaceId } });
});

const usualInput = (name) => goodInput(contract[name], home.knownIn(contract[name]));
const spare = (create) => async () => ({ id: (await home.owner.ok(create, await inputFor(create))).id });
const onVessel = () => ({ vesselId: home.vessel.id });
const draft = async () => ({ id: (await draftOrder(home.owner, home.vessel)).order.id });
const orderThatIs =
  (...statuses) =>
  async () => {
    const { id } = await draft();
    await home.owner.ok("issueWorkOrder", { id });
    await home.owner.ok("sendWorkOrder", { id, via: "share" });
    for (const status of statuses) await home.owner.ok("setWorkOrderStatus", { id, status });
    return { id };
  };

/** Where the least input will not do. A route that ends something is given a spare, so that the rest keep theirs. */
const PARTICULARS = {
  acceptSeat: () => ({ token: home.qrAccess.token }),
  createDocument: () => manualUpload(home.vessel),
  listVessels: () => ({ workspaceId: home.vessel.workspaceId }),
  listFaultCodes: onVessel,
  listTasks: onVessel,
  listServiceRecords: onVessel,
  deleteDocument: spare("createDocument"),
  deleteEquipment: spare("createEquipment"),
  deleteFaultCode: spare("createFaultCode"),
  deleteTask: spare("createTask"),
  deleteServiceRecord: spare("createServiceRecord"),
  deleteShop: spare("createShop"),
  revokeQrAccess: spare("createQrAccess"),
  revokeSeat: spare("createSeat"),
  updateSession: spare("createSession"),
  deleteWorkOrder: draft,
  createWorkOrder: async () => ({ sessionId: (await spare("createSession")()).id }),
  setWorkOrderStatus: orderThatIs(),
  revokeShopLink: orderThatIs(),
  saveOrderRecord: orderThatIs("in_progress", "completed"),
};
const PREPARES = {
  // Photos can be added only to one's own message.
  attachMessagePhotos: ({ user }) =>
    user && db().chatMessage.updateMany({ where: { role: "user" }, data: { createdBy: user.id } }),
};
const PUTS_BACK = {
  deleteVessel: () => home.owner.ok("restoreVessel", { id: home.vessel.id }),
  requestWorkspaceDeletion: () => home.owner.ok("cancelWorkspaceDeletion", { id: home.vessel.workspaceId }),
};

async function inputFor(name) {
  const upload = contract[name].upload && { file: await photoFile() };
  return { ...usualInput(name), ...upload, ...(await PARTICULARS[name]?.()) };
}

/** A conflict or a dead link is about the thing's state, which only a caller who was let in may learn. */
async function outcome(caller, name, input) {
  await PREPARES[name]?.(caller);
  const { status, error } = await caller.call(name, input);
  if (status < 400 || status === 409 || status === 410) return IN;
  return status === 401 ? "401" : `${status} ${error?.code}`;
}

function foreignValue(route, field) {
  if (field === "taskIds") return [abroad.task.id];
  const value = abroad.knownIn(route)(field.replace(/s$/, ""));
  return field.endsWith("s") ? [value] : value;
}

test("every route has an expectation, and every expectation a route", () => {
  expect(Object.keys(WHO_MAY).sort()).toEqual(Object.keys(contract).sort());
});

test.each(Object.entries(contract))("%s hides foreign ids and lets in only those who may", async (name, route) => {
  let input = await inputFor(name);
  const inPath = (field) => route.path.includes(`:${field}`);
  for (const field of Object.keys(route.input.shape)) {
    const isInner = INNER.includes(field) || (field === "equipmentId" && !(field in input) && route.method !== "GET");
    if (!isInner && !PARENTS.includes(field) && !(inPath(field) && field !== "token")) continue;
    const mixed = { ...input, [field]: foreignValue(route, field) };
    // What lies inside a request must belong to its parent, even for someone who may see both.
    for (const caller of isInner ? [callers.admin, adminOfBoth] : [callers.admin])
      expect.soft(await outcome(caller, name, mixed), `with a foreign ${field}`).toBe(HIDDEN);
  }

  const outcomes = {};
  for (const [who, caller] of Object.entries(SPENDS_THE_CALLER.includes(name) ? await newCallers() : callers)) {
    outcomes[who] = await outcome(caller, name, input);
    if (outcomes[who] !== IN || route.method === "GET") continue;
    await PUTS_BACK[name]?.();
    input = await inputFor(name);
  }
  expect(outcomes).toEqual(WHO_MAY[name]);
});
