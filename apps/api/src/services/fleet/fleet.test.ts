import { randomUUID } from "node:crypto";
import pg from "pg";
import { describe, expect, test, vi } from "vitest";
import { draftOrder } from "../../../test/orders";
import { travel, useServer } from "../../../test/server";
import { DAY, fromNow } from "../../lib/clock";
import { db } from "../../lib/database";
import { setPlan } from "./index";

const server = useServer();

const invite = (admin, workspaceId, terms = {}) =>
  admin.call("createSeat", { workspaceId, inviteEmail: `${randomUUID()}@example.test`, role: "member", ...terms });
const statuses = async (calls) => (await Promise.all(calls)).map(({ status }) => status).sort();
const times = (length, call) => Array.from({ length }, call);
const namesSeenBy = async (user) => (await user.ok("listVessels")).map(({ name }) => name).sort();
const ownSeat = async (admin, workspaceId) =>
  (await admin.ok("listSeats", { workspaceId })).find(({ userId }) => userId === admin.user.id);

async function join(admin, workspaceId, terms) {
  const user = await server.signUp();
  const { data } = await invite(admin, workspaceId, terms);
  return Object.assign(user, { seat: await user.ok("acceptSeat", { token: data.inviteToken }) });
}

describe("plan limits", () => {
  test("acceptance 9: a third seat on the Free plan is refused with the upgrade message", async () => {
    const { owner, workspaceId } = await server.newOwner();
    await join(owner, workspaceId);
    expect(await invite(owner, workspaceId)).toMatchObject({
      status: 402,
      error: {
        code: "plan_limit",
        message: "The Free plan allows 2 seats. Upgrade to Pro for up to 6.",
        details: { limit: 2, upgradeTo: "pro" },
      },
    });
  });

  test("20 invitations at once fill one free seat, and 20 vessels two places", async () => {
    const free = await server.newOwner();
    expect(await statuses(times(20, () => invite(free.owner, free.workspaceId)))).toEqual([
      201,
      ...Array(19).fill(402),
    ]);
    const { owner, workspaceId } = await server.newOwner("pro");
    expect(await statuses(times(20, () => owner.call("createVessel", { workspaceId, name: "Twin" })))).toEqual([
      201,
      201,
      ...Array(18).fill(402),
    ]);
  });

  test("an invitation is free again after 14 days, and needs room to be sent again", async () => {
    const { owner, workspaceId } = await server.newOwner();
    const { data: old } = await invite(owner, workspaceId);
    travel(14 * DAY + 1000);
    expect((await (await server.signUp()).call("acceptSeat", { token: old.inviteToken })).status).toBe(410);
    const { data: next } = await invite(owner, workspaceId);
    expect((await owner.call("resendSeat", { id: old.id })).status).toBe(402);
    await owner.ok("revokeSeat", { id: next.id });
    expect((await owner.ok("resendSeat", { id: old.id })).inviteExpired).toBe(false);
  });

  test("a lowered plan locks nobody out, blocks adding, and no request can raise it", async () => {
    const { owner, workspaceId } = await server.newOwner("pro");
    await owner.ok("createVessel", { workspaceId, name: "Tern" });
    const crew = await join(owner, workspaceId);
    await setPlan(workspaceId, "free");
    expect(await namesSeenBy(crew)).toEqual(["Sea Fox", "Tern"]);
    expect((await owner.ok("updateWorkspace", { id: workspaceId, plan: "fleet" })).plan).toBe("free");
    expect((await owner.call("createVessel", { workspaceId, name: "Third" })).status).toBe(402);
  });
});

describe("an invitation", () => {
  test("is taken once, by its latest link and not by its address", async () => {
    const { owner, workspaceId, vesselId } = await server.newOwner("pro");
    const [addressee, ...others] = await Promise.all(times(3, () => server.signUp()));
    const { data: first } = await invite(owner, workspaceId, { inviteEmail: addressee.email });
    expect(await namesSeenBy(addressee)).toEqual([]);
    expect((await invite(owner, workspaceId, { inviteEmail: addressee.email })).status).toBe(409);
    const { inviteToken: token } = await owner.ok("resendSeat", { id: first.id });
    expect((await addressee.call("acceptSeat", { token: first.inviteToken })).status).toBe(410);
    expect((await owner.call("acceptSeat", { token })).error.code).toBe("already_seated");
    expect((await server.visitor().ok("previewInvitation", { token })).vesselNames).toEqual(["Sea Fox"]);
    const answers = await Promise.all(others.map((user) => user.call("acceptSeat", { token })));
    expect(answers.map(({ status, data }) => data?.vesselId ?? status)).toEqual(
      expect.arrayContaining([vesselId, 410]),
    );
  });

  test("dies with the seat of the admin who made it", async () => {
    const { owner, workspaceId } = await server.newOwner("pro");
    const second = await join(owner, workspaceId, { role: "admin" });
    const { data: spare } = await invite(second, workspaceId, { role: "admin" });
    await owner.ok("revokeSeat", { id: second.seat.id });
    expect((await second.call("acceptSeat", { token: spare.inviteToken })).status).toBe(410);
  });
});

describe("a seat", () => {
  test("narrowed, revoked or past its end date loses access on its next request, and the log says who did it", async () => {
    const { owner, workspaceId, vesselId } = await server.newOwner("pro");
    const tern = await owner.ok("createVessel", { workspaceId, name: "Tern" });
    const crew = await join(owner, workspaceId);
    await owner.ok("updateSeat", { id: crew.seat.id, vesselIds: [tern.id] });
    expect((await crew.call("getVessel", { id: vesselId })).status).toBe(404);
    await owner.ok("revokeSeat", { id: crew.seat.id });
    expect((await crew.call("getVessel", { id: tern.id })).error.code).toBe("seat_revoked");
    const log = await owner.ok("listSeatEvents", { workspaceId });
    expect(log.map(({ action, actorName, subjectName }) => [action, actorName, subjectName])).toEqual([
      ["revoked", owner.email, crew.email],
      ["changed", owner.email, crew.email],
      ["accepted", crew.email, crew.email],
      ["invited", owner.email, crew.email],
    ]);

    const relief = await join(owner, workspaceId, { endsAt: fromNow(14 * DAY).toISOString() });
    await relief.ok("getVessel", { id: vesselId });
    travel(15 * DAY);
    expect((await relief.call("getVessel", { id: vesselId })).error.code).toBe("seat_revoked");
    expect((await owner.ok("getSeat", { id: relief.seat.id })).status).toBe("revoked");
    expect((await owner.ok("getWorkspace", { id: workspaceId })).seatsUsed).toBe(1);
  });

  test("never widens by accident", async () => {
    const { owner, workspaceId } = await server.newOwner("pro");
    const tern = await owner.ok("createVessel", { workspaceId, name: "Tern" });
    const contractor = await join(owner, workspaceId, { role: "contractor", vesselIds: [tern.id] });
    const { id } = contractor.seat;
    for (const change of [{ vesselIds: null }, { role: "admin" }, { role: "member" }])
      await owner.ok("updateSeat", { id, ...change });
    expect(await namesSeenBy(contractor)).toEqual(["Tern"]);
    await owner.ok("deleteVessel", { id: tern.id, confirmName: "Tern" });
    expect(await namesSeenBy(contractor)).toEqual([]);
    const foreign = await server.newOwner();
    expect((await owner.call("updateSeat", { id, vesselIds: [foreign.vesselId] })).status).toBe(404);
  });
});

describe("the last admin", () => {
  test("cannot be revoked, demoted, given an end date, leave, or delete their account", async () => {
    const { owner, workspaceId } = await server.newOwner("pro");
    const endsAt = fromNow(DAY).toISOString();
    await join(owner, workspaceId, { role: "admin", endsAt });
    const { id } = await ownSeat(owner, workspaceId);
    const attempts = [
      ["revokeSeat", { id }],
      ["updateSeat", { id, role: "member" }],
      ["updateSeat", { id, endsAt }],
      ["leaveWorkspace", { id: workspaceId }],
      ["requestAccountDeletion"],
    ];
    for (const attempt of attempts) expect((await owner.call(...attempt)).error.code).toBe("last_admin");
    expect(await owner.ok("getSeat", { id })).toMatchObject({ role: "admin", status: "active", endsAt: null });
  });

  test.each([
    ["revoke each other", (admin, other) => admin.call("revokeSeat", { id: other.seat.id })],
    ["demote each other", (admin, other) => admin.call("updateSeat", { id: other.seat.id, role: "member" })],
    ["both leave", (admin) => admin.call("leaveWorkspace", { id: admin.seat.workspaceId })],
    ["both delete their accounts", (admin) => admin.call("requestAccountDeletion")],
  ])("stays when two admins %s at once", async (_, act) => {
    const { owner, workspaceId } = await server.newOwner();
    owner.seat = await ownSeat(owner, workspaceId);
    const second = await join(owner, workspaceId, { role: "admin" });
    expect(await statuses([act(owner, second), act(second, owner)])).toEqual([200, expect.toBeOneOf([403, 409])]);
    expect(
      await db().seat.count({ where: { workspaceId, role: "admin", status: "active", user: { purgeAt: null } } }),
    ).toBe(1);
  });
});

test("a vessel is deleted by its name, frees its place, and comes back within 30 days if there is room", async () => {
  const { owner, workspaceId, vesselId: id } = await server.newOwner();
  await owner.ok("updateVessel", { id, name: "Mary's Fox", lengthM: 18.5 });
  for (const confirmName of [undefined, "Sea Fox"])
    expect((await owner.call("deleteVessel", { id, confirmName })).status).toBe(400);
  await owner.ok("deleteVessel", { id, confirmName: "mary’s fox " });
  expect((await owner.call("getVessel", { id })).status).toBe(404);
  const next = await owner.ok("createVessel", { workspaceId, name: "Tern" });
  expect((await owner.call("restoreVessel", { id })).status).toBe(402);
  await owner.ok("deleteVessel", { id: next.id, confirmName: "Tern" });
  travel(29 * DAY);
  expect(await owner.ok("restoreVessel", { id })).toMatchObject({ lengthM: 18.5, deletedAt: null });
  travel(2 * DAY);
  expect(await owner.ok("listDeletedVessels", { id: workspaceId })).toEqual([]);
  expect((await owner.call("restoreVessel", { id: next.id })).status).toBe(404);
});

test("the overview puts the worst first, in as many queries for 25 vessels as for 3", async () => {
  const { owner, workspaceId, vesselId: quiet } = await server.newOwner("fleet");
  async function addOverdueVessel() {
    const vessel = await owner.ok("createVessel", { workspaceId, name: "Overdue" });
    const { id } = await owner.addEquipment(vessel);
    await owner.ok("createTask", { equipmentId: id, title: "Anodes", intervalMonths: 6, lastDoneDate: "2020-01-01" });
    return vessel.id;
  }
  async function overview() {
    const query = vi.spyOn(pg.Client.prototype, "query");
    const { vessels } = await owner.ok("getFleet", { today: "2021-01-01" });
    const queries = query.mock.calls.filter(([sql]) =>
      /"(Vessel|Equipment|MaintenanceTask|WorkOrder)"/.test(sql.text ?? sql),
    ).length;
    query.mockRestore();
    return { vessels, queries };
  }
  const [overdue, broken] = [await addOverdueVessel(), await addOverdueVessel()];
  await db().workOrder.update({ where: { id: (await draftOrder(owner, broken)).id }, data: { urgency: "urgent" } });
  const small = await overview();
  expect(small.vessels).toMatchObject([
    { vesselId: broken, urgentOrders: 1, openOrders: 1, dueTasks: 1 },
    { vesselId: overdue, openOrders: 0, dueTasks: 1 },
    { vesselId: quiet, dueTasks: 0, oldestReadingAt: null },
  ]);
  for (let count = 3; count < 25; count++) await addOverdueVessel();
  const large = await overview();
  expect([large.vessels.length, small.queries, large.queries]).toEqual([25, 5, 5]);
});
