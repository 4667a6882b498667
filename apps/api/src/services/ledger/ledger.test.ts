import { randomUUID } from "node:crypto";
import { gzipSync } from "node:zlib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { travel, useServer } from "../../../test/server";
import { DAY, fromNow, HOUR } from "../../lib/clock";
import { db } from "../../lib/database";

const server = useServer();
const ago = (milliseconds) => fromNow(-milliseconds).toISOString();
const daysAgo = (days) => ago(days * DAY).slice(0, 10);

/** A generator whose oil is changed every 250 h, and was last at 1000 h. */
async function generator() {
  const aboard = await server.newOwner();
  const { owner, vessel, vesselId } = aboard;
  const item = await owner.addEquipment(vessel, { runHours: 1000, editedAt: ago(30 * DAY) });
  const task = await owner.ok("createTask", {
    equipmentId: item.id,
    title: "Oil change",
    intervalHours: 250,
    lastDoneHours: 1000,
    lastDoneDate: daysAgo(30),
  });
  return {
    ...aboard,
    item,
    task,
    log: (hours, more) => owner.call("logRunHours", { id: item.id, hours, ...more }),
    done: (fields) => owner.call("markTaskDone", { id: task.id, date: daysAgo(0), ...fields }),
    due: async () => (await owner.ok("getVesselSummary", { id: vesselId })).maintenance[0],
  };
}

describe("run hours", () => {
  test("a task is soon, then due, as hours are logged", async () => {
    const { log, due, task } = await generator();
    expect(await due()).toBeUndefined();
    await log(1230.5);
    expect(await due()).toMatchObject({ taskId: task.id, status: "soon", hoursLeft: 19.5 });
    await log(1250);
    expect(await due()).toMatchObject({ status: "due" });
  });

  test("a lower reading is refused, by an edit too", async () => {
    const { owner, item, log } = await generator();
    await log(1200.5);
    const refused = await owner.call("logRunHours", { id: item.id, hours: 900 }, { "accept-language": "de" });
    expect(refused).toMatchObject({ status: 409, error: { message: expect.stringContaining("1.200,5 h") } });
    expect((await owner.call("updateEquipment", { id: item.id, runHours: 900 })).status).toBe(409);
    expect((await owner.call("updateEquipment", { id: item.id, runHours: null })).status).toBe(400);
    expect((await owner.ok("updateEquipment", { id: item.id, runHours: 1300 })).runHours).toBe(1300);
  });

  test("hours carry over a replaced meter, and a late reading of the old one adds to them", async () => {
    const { log, due } = await generator();
    await log(1200, { readAt: ago(3 * DAY) });
    await log(0, { meterReplaced: true, readAt: ago(DAY) });
    await log(49.9);
    expect(await due()).toMatchObject({ status: "soon" });
    await log(50);
    expect(await due()).toMatchObject({ status: "due", hoursLeft: 0 });
    expect((await log(1210, { readAt: ago(2 * DAY) })).data.runHours).toBe(50);
    expect(await due()).toMatchObject({ hoursLeft: -10 });
  });

  test("a stale reading takes its place in a long log and leaves the meter alone", async () => {
    const { log, done } = await generator();
    for (let day = 14; day > 0; day--) await log(1200 - day, { readAt: ago(day * DAY) });
    expect((await log(1100, { readAt: ago(20 * DAY) })).data.runHours).toBe(1199);
    expect((await log(1050, { readAt: ago(19 * DAY) })).status).toBe(409);
    expect((await done({ date: daysAgo(18) })).data.lastDoneHours).toBe(1100);
  });

  test("a correction withdraws the wrong reading, and the task that was done at it follows", async () => {
    const { owner, task, log, done, due } = await generator();
    await done({ hours: 12500 });
    expect((await log(1250, { correction: true })).data.readings.map(({ hours }) => hours)).toEqual([1000, 1250]);
    expect((await owner.ok("getTask", { id: task.id })).lastDoneHours).toBe(1250);
    await log(1500);
    expect(await due()).toMatchObject({ status: "due", hoursLeft: 0 });
  });

  test("correcting a new meter's first figure keeps the replacement", async () => {
    const { log, due } = await generator();
    await log(1240);
    await log(500, { meterReplaced: true });
    await log(5, { correction: true });
    expect(await due()).toMatchObject({ hoursLeft: 10 });
  });
});

describe("tasks", () => {
  test("marking done makes a record, logs the meter and resets the task, or does none of it", async () => {
    const { owner, vesselId, item, log, done, due } = await generator();
    await log(1260);
    expect((await done({ hours: 900 })).status).toBe(409);
    expect(await owner.ok("listServiceRecords", { vesselId })).toEqual([]);
    expect((await done({ hours: 1262 })).data).toMatchObject({ lastDoneHours: 1262, lastDoneDate: daysAgo(0) });
    expect(await due()).toBeUndefined();
    expect((await owner.ok("getEquipment", { id: item.id })).runHours).toBe(1262);
    expect(await owner.ok("listServiceRecords", { vesselId })).toMatchObject([
      { description: "Oil change", equipmentId: item.id },
    ]);
  });

  test("neither a back-dated completion nor a late edit moves last done backwards", async () => {
    const { owner, task, done } = await generator();
    await done({ hours: 1300 });
    expect((await done({ date: daysAgo(10), hours: 1100 })).data).toMatchObject({
      lastDoneHours: 1300,
      lastDoneDate: daysAgo(0),
    });
    expect((await owner.ok("updateTask", { id: task.id, lastDoneHours: 990, editedAt: ago(DAY) })).lastDoneHours).toBe(
      1300,
    );
  });

  test("a task needs an interval, takes nulls for the rest, and is due by the caller's date", async () => {
    const { owner, vesselId, item, task } = await generator();
    expect((await owner.call("createTask", { equipmentId: item.id, title: "Zincs" })).status).toBe(400);
    expect((await owner.call("updateTask", { id: task.id, intervalHours: null })).status).toBe(400);
    await owner.ok("createTask", {
      equipmentId: item.id,
      title: "Zincs",
      intervalMonths: 1,
      intervalHours: null,
      partNumbers: null,
      procedure: null,
      lastDoneDate: "2025-01-31",
    });
    const statusOn = async (today) =>
      (await owner.ok("getVesselSummary", { id: vesselId, today })).maintenance[0]?.status;
    expect([await statusOn("2025-02-13"), await statusOn("2025-02-14"), await statusOn("2025-02-28")]).toEqual([
      undefined,
      "soon",
      "due",
    ]);
  });

  test("deleting an item takes its tasks and codes, and leaves its history readable", async () => {
    const { owner, vesselId, item, done } = await generator();
    await owner.ok("createFaultCode", { equipmentId: item.id, code: "LOP", meaning: "Low oil pressure" });
    await done();
    await owner.ok("updateEquipment", { id: item.id, name: "Port set" });
    await owner.ok("deleteEquipment", { id: item.id });
    expect([await owner.ok("listTasks", { vesselId }), await owner.ok("listFaultCodes", { vesselId })]).toEqual([
      [],
      [],
    ]);
    expect(await owner.ok("listServiceRecords", { vesselId })).toMatchObject([
      { equipmentName: "Port set · Kohler 20EFOZD" },
    ]);
  });
});

describe("service records", () => {
  const work = { date: "2026-03-01", description: "Impeller", cost: "1250.50", currency: "eur" };

  test("acceptance 10: after 25 hours the cost cannot be edited, and a note can be added", async () => {
    const { owner, vesselId } = await server.newOwner();
    const { id, createdAt } = await owner.ok("createServiceRecord", { vesselId, ...work });
    travel(23 * HOUR);
    expect(await owner.ok("updateServiceRecord", { id, cost: 99.9 })).toMatchObject({ cost: "99.9", currency: "EUR" });
    travel(2 * HOUR);
    expect(await owner.call("updateServiceRecord", { id, cost: "1", editedAt: createdAt })).toMatchObject({
      status: 409,
      error: { code: "record_locked" },
    });
    expect(await owner.ok("addServiceNote", { id, text: "Under warranty" })).toMatchObject({
      cost: "99.9",
      notes: ["Under warranty"],
    });
  });

  test("notes sent at once add up, each once", async () => {
    const { owner, vesselId } = await server.newOwner();
    const { id } = await owner.ok("createServiceRecord", { vesselId, ...work });
    const notes = [..."abcdef"].map((text) => ({ id, text, noteId: randomUUID() }));
    await Promise.all([...notes, ...notes].map((note) => owner.ok("addServiceNote", note)));
    expect((await owner.ok("getServiceRecord", { id })).notes.toSorted()).toEqual([..."abcdef"]);
  });

  test("a contractor edits only their own, and only an admin deletes, leaving a tombstone", async () => {
    const { owner, vesselId, workspaceId } = await server.newOwner();
    const [contractor, member] = [
      await server.newCrew(workspaceId, "contractor"),
      await server.newCrew(workspaceId, "member"),
    ];
    const [theirs, owners] = [
      await contractor.ok("createServiceRecord", { vesselId, ...work }),
      await owner.ok("createServiceRecord", { vesselId, ...work }),
    ];
    const edit = async (client, { id }) => (await client.call("updateServiceRecord", { id, vendor: "Yard" })).status;
    expect([await edit(contractor, theirs), await edit(contractor, owners), await edit(member, theirs)]).toEqual([
      200, 403, 200,
    ]);
    expect((await member.call("deleteServiceRecord", { id: theirs.id })).status).toBe(403);
    await owner.ok("deleteServiceRecord", { id: theirs.id });
    expect(await member.ok("listServiceRecords", { vesselId })).toContainEqual(
      expect.objectContaining({ id: theirs.id, deletedAt: expect.any(String), cost: null }),
    );
    expect(await edit(owner, theirs)).toBe(409);
  });

  test("bad money, and ids from another vessel, are refused", async () => {
    const [{ owner, vesselId }, { item }] = [await server.newOwner(), await generator()];
    const faults = [
      { cost: "12,5" },
      { cost: -1 },
      { currency: null },
      { equipmentId: item.id },
      { documentIds: [randomUUID()] },
    ];
    const replies = await Promise.all(
      faults.map((fault) => owner.call("createServiceRecord", { vesselId, ...work, ...fault })),
    );
    expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 404, 404]);
    expect((await owner.call("listTasks", { vesselId, equipmentId: item.id })).status).toBe(404);
  });

  test("pages run newest first, and neither skip nor repeat within a day", async () => {
    const { owner, vesselId } = await server.newOwner();
    const dates = ["2026-03-02", "2026-03-01", "2026-03-01", "2026-03-01", "2025-12-31"];
    for (const date of dates) await owner.ok("createServiceRecord", { vesselId, ...work, date });
    const seen = [];
    let cursor;
    do {
      const page = await owner.call("listServiceRecords", { vesselId, limit: 2, cursor });
      seen.push(...page.data);
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen.map(({ date }) => date)).toEqual(dates);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(dates.length);
  });
});

describe("QR access", () => {
  const scan = (token, headers) => server.visitor().call("getTechnicianView", { token }, headers);
  const page = (token, headers) => scan(token, { accept: "text/html", ...headers });

  async function upload(owner, vesselId, fields) {
    const png = await sharp({
      create: { width: 8 + (await db().document.count()), height: 8, channels: 3, background: "white" },
    })
      .png()
      .toBuffer();
    return owner.ok("createDocument", { vesselId, ...fields, file: new File([png], `${fields.kind}.png`) });
  }

  test("a code shows its scope and nothing private, and revoking ends its files too", async () => {
    const { owner, vesselId, item, done } = await generator();
    await owner.ok("updateEquipment", { id: item.id, notes: "Gate code 4471x", name: "<script>alert(1)</script>" });
    await done({ vendor: "Secret Yard", cost: "777.77", currency: "EUR" });
    const schematic = await upload(owner, vesselId, { kind: "schematic" });
    const hidden = [
      await upload(owner, vesselId, { kind: "invoice" }),
      await upload(owner, vesselId, { kind: "receipt" }),
      await upload(owner, vesselId, { kind: "warranty", attachment: true }),
    ];
    const specs = await owner.ok("createQrAccess", { vesselId, scope: "specs" });
    const { id, token } = await owner.ok("createQrAccess", { vesselId, scope: "specs_docs", expiresInDays: null });
    const file = (token, { id }) => server.visitor().call("getTechnicianFile", { token, id });

    expect((await scan(specs.token)).data).toMatchObject({
      equipment: [{ maker: "Kohler" }],
      tasks: [{ title: "Oil change" }],
      documents: [],
    });
    expect((await scan(token)).data.documents).toMatchObject([{ id: schematic.id }]);
    const replies = [await scan(token), await page(token), await file(token, schematic)];
    for (const { status, headers, bytes } of replies) {
      expect([status, headers.get("cache-control"), headers.get("referrer-policy")]).toEqual([
        200,
        "no-store",
        "no-referrer",
      ]);
      expect(headers.get("x-robots-tag")).toContain("noindex");
      expect(String(bytes)).not.toMatch(/4471x|Secret Yard|777\.77/);
    }
    expect(String(replies[1].bytes)).not.toContain("<script");
    for (const reply of [
      await file(specs.token, schematic),
      ...(await Promise.all(hidden.map((document) => file(token, document)))),
    ])
      expect(reply.status).toBe(404);

    expect((await owner.ok("revokeQrAccess", { id })).lastScanAt).not.toBeNull();
    expect((await file(token, schematic)).status).toBe(410);
  });

  test("missing, expired, deleted and doomed all give the same answer, in the visitor's language", async () => {
    const { owner, vesselId, workspaceId } = await server.newOwner();
    const { token } = await owner.ok("createQrAccess", { vesselId, scope: "specs", expiresInDays: 30 });
    const { error } = await scan("no such\0token");
    expect(error.message).toBe("Access expired – ask the vessel's crew");
    for (const [table, id, field] of [
      [db().vessel, vesselId, "deletedAt"],
      [db().workspace, workspaceId, "purgeAt"],
    ]) {
      await table.update({ where: { id }, data: { [field]: fromNow(DAY) } });
      expect(await scan(token)).toMatchObject({ status: 410, error });
      await table.update({ where: { id }, data: { [field]: null } });
    }
    travel(30 * DAY - HOUR);
    expect((await scan(token)).status).toBe(200);
    travel(2 * HOUR);
    const expired = await page(token, { "accept-language": "pt-BR" });
    expect([expired.status, String(expired.bytes)]).toEqual([410, expect.stringContaining("Acesso expirado")]);
  });

  test("the page for 150 items with 450 tasks is under 50 KB on the wire", async () => {
    const { owner, vesselId } = await server.newOwner();
    const code = () => randomUUID().slice(0, 8);
    const items = Array.from({ length: 150 }, (_, index) => ({
      id: randomUUID(),
      vesselId,
      category: "other",
      name: `Item ${index}`,
      maker: code(),
      model: code(),
      serial: code(),
      compartment: "Engine room",
    }));
    const tasks = items.flatMap(({ id }) =>
      [1, 6, 12].map((intervalMonths) => ({
        vesselId,
        equipmentId: id,
        title: `Service ${code()}`,
        intervalMonths,
        partNumbers: [code(), code()],
        procedure: `Isolate, then replace ${code()}.`,
      })),
    );
    await db().equipment.createMany({ data: items });
    await db().maintenanceTask.createMany({ data: tasks });
    const { token } = await owner.ok("createQrAccess", { vesselId, scope: "specs" });
    const { headers, bytes } = await page(token, { "accept-encoding": "gzip" });
    expect(headers.get("content-encoding")).toBe("gzip");
    expect(String(bytes)).toContain("Item 149");
    expect(gzipSync(bytes).length).toBeLessThan(50_000);
  });
});
