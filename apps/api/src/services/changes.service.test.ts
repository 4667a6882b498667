import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { useServer } from "../../test/server";
import { db } from "../lib/database";

const server = useServer();
const pump = { category: "bilge", maker: "Rule", model: "2000" };

test("the cursor gives each change once, and a deletion as a tombstone", async () => {
  const { owner, vessel } = await server.newOwner();
  const [kept, gone] = [await owner.addEquipment(vessel), await owner.addEquipment(vessel)];
  const first = await owner.ok("listChanges", { id: vessel.id });
  expect(first.rows.equipment).toHaveLength(2);

  await owner.ok("updateEquipment", { id: kept.id, notes: "New impeller" });
  await owner.ok("deleteEquipment", { id: gone.id });
  const second = await owner.ok("listChanges", { id: vessel.id, cursor: first.cursor });
  expect(second.rows.equipment).toMatchObject([{ id: kept.id, notes: "New impeller" }]);
  expect(second.removed).toEqual([{ table: "equipment", id: gone.id }]);

  const third = await owner.ok("listChanges", { id: vessel.id, cursor: second.cursor });
  expect(third).toMatchObject({ rows: { equipment: [] }, removed: [], cursor: second.cursor });
});

test("a reader that follows concurrent writers misses nothing", async () => {
  const { owner, vessel } = await server.newOwner();
  let writing = true;
  const writers = Promise.all(Array.from({ length: 30 }, () => owner.addEquipment(vessel))).finally(
    () => (writing = false),
  );
  const seen = new Set();
  for (let cursor, last = false; !last;) {
    last = !writing;
    const changes = await owner.ok("listChanges", { id: vessel.id, cursor });
    for (const { id } of changes.rows.equipment) seen.add(id);
    cursor = changes.cursor;
  }
  expect(seen).toEqual(new Set((await writers).map(({ id }) => id)));
});

test("the later edit of each field wins, whichever arrives first", async () => {
  const { owner, vessel } = await server.newOwner();
  const { id } = await owner.addEquipment(vessel);
  const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
  await owner.ok("updateEquipment", { id, notes: "later", editedAt: ago(1) });
  const merged = await owner.ok("updateEquipment", { id, notes: "earlier", serial: "S1", editedAt: ago(5) });
  expect(merged).toMatchObject({ notes: "later", serial: "S1" });
});

test("a repeated write is applied once and answered alike; another body is refused", async () => {
  const { owner, vesselId } = await server.newOwner();
  const key = { "idempotency-key": randomUUID() };
  const replies = await Promise.all([1, 2, 3].map(() => owner.ok("createEquipment", { vesselId, ...pump }, key)));
  expect(replies).toEqual([replies[0], replies[0], replies[0]]);
  expect(await owner.ok("listEquipment", { vesselId })).toHaveLength(1);
  expect((await owner.call("createEquipment", { vesselId, ...pump, model: "3700" }, key)).status).toBe(409);
});

test("a repeat is checked for access again", async () => {
  const { vesselId, workspaceId } = await server.newOwner();
  const member = await server.newCrew(workspaceId, "member");
  const key = { "idempotency-key": randomUUID() };
  await member.ok("createEquipment", { vesselId, ...pump }, key);
  await db().seat.update({ where: { id: member.seat.id }, data: { status: "revoked" } });
  expect((await member.call("createEquipment", { vesselId, ...pump }, key)).error.code).toBe("seat_revoked");
});
