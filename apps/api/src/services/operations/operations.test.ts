import { appendFileSync, cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "csv-parse/sync";
import { unzipSync } from "fflate";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { TestClient } from "../../../test/client";
import { scratchFolder, scratchServer, scratchStorage } from "../../../test/scratch";
import { useServer } from "../../../test/server";
import { admin } from "../../../test/server-process";
import { manualUpload, stockVessel, untilRead } from "../../../test/stocked-vessel";
import { db } from "../../lib/database";
import * as files from "../../lib/file-store";
import { backUp } from "./backup";
import { checksumOf, verifyBackup } from "./backup-folder";

const server = useServer();
let owner, stock, workspaceId;

beforeAll(async () => {
  owner = await server.signUp();
  stock = await stockVessel(owner, "Sea/Fox");
  workspaceId = stock.vessel.workspaceId;
});

test("the admin tool sets a plan while the server runs, and says what is wrong with a command", async () => {
  expect(await admin(server.settings, "set-plan", workspaceId, "fleet")).toContain("now on the fleet plan");
  expect(await owner.ok("getWorkspace", { id: workspaceId })).toMatchObject({ plan: "fleet", seatLimit: 50 });
  expect(await admin(server.settings, "workspaces")).toContain(`${workspaceId}  fleet  1/25 vessels, 2/50 seats`);
  await expect(admin(server.settings, "set-plan", workspaceId, "gold")).rejects.toThrow('"gold" is not a plan');
  await expect(admin(server.settings, "set-plan", stock.vessel.id, "pro")).rejects.toThrow("There is no workspace");
  await expect(admin({ DATA_DIR: scratchFolder() }, "workspaces")).rejects.toThrow("there is no database in");
});

test("an admin's export holds the files and the tables of that workspace, and no token", async () => {
  await (await server.newOwner()).owner.addVessel("Another's boat");
  await owner.addEquipment(stock.vessel, { serial: "=HYPERLINK(A1)" });
  const { bytes, headers } = await owner.call("exportWorkspace", { id: workspaceId });
  expect(headers.get("content-disposition")).toMatch(/^attachment; filename="Test fleet \d{4}-\d\d-\d\d\.zip"/);
  const zip = unzipSync(bytes);
  const file = (path) => Buffer.from(zip[`vessels/Sea-Fox/${path}`]);
  const table = (name) => parse(file(`${name}.csv`), { bom: true, columns: true });

  expect(table("equipment")).toMatchObject([
    { serial: "007-Ø42", runHours: "1250.5", notes: stock.equipment.notes },
    { serial: "'=HYPERLINK(A1)" },
  ]);
  expect(table("service-records")).toMatchObject([{ cost: "1250.50", notes: "Old impeller kept as a spare" }]);
  for (const name of ["hour-readings", "tasks", "fault-codes", "diagnoses", "work-orders"]) {
    expect(table(name)).toMatchObject([{ equipment: expect.stringContaining("Port generator") }]);
  }
  expect(table("documents")[0].file).toBe("documents/manual/Generator manual.pdf");
  expect(file(table("documents")[0].file)).toEqual((await owner.call("getDocumentFile", stock.document)).bytes);
  const pdf = await owner.call("getWorkOrderPdf", { id: stock.order.id });
  expect(file(`work-orders/${stock.order.number}-r1.pdf`)).toEqual(pdf.bytes);
  expect(file(`photos/${table("messages")[0].photoKeys}.jpg`).length).toBeGreaterThan(0);

  const tables = Buffer.concat(Object.keys(zip).flatMap((path) => (path.endsWith(".csv") ? [zip[path]] : [])));
  for (const secret of ["Another's boat", stock.qrAccess.token, stock.seat.inviteToken, "$2b$"]) {
    expect(tables.toString()).not.toContain(secret);
  }
  const member = await server.newCrew(workspaceId, "member");
  expect((await member.call("exportWorkspace", { id: workspaceId })).status).toBe(403);
  expect((await (await server.signUp()).call("exportWorkspace", { id: workspaceId })).status).toBe(404);
});

describe("backup and restore", () => {
  test("a restore gives back every row and file, and makes devices start over", async () => {
    const [backup, again] = [scratchFolder(), scratchFolder()];
    await admin(server.settings, "backup", backup);
    const changes = await owner.ok("listChanges", { id: stock.vessel.id });
    await owner.addEquipment(stock.vessel, { model: "Lost with the old server" });
    const { cursor } = await owner.ok("listChanges", { id: stock.vessel.id });
    await expect(admin(server.settings, "backup", backup)).rejects.toThrow("is not empty");
    await expect(admin(server.settings, "restore", backup)).rejects.toThrow("already in use");

    const target = await scratchStorage();
    await admin(target, "restore", backup);
    const restored = new TestClient(await scratchServer(target), owner.token);
    await admin(target, "backup", again);
    const [before, after] = [await verifyBackup(backup), await verifyBackup(again)];
    const lasting = ({ History, BackupHold, Job, ...tables }) => tables;
    expect([lasting(after.tables), after.files]).toEqual([lasting(before.tables), before.files]);
    expect(await restored.ok("getEquipment", { id: stock.equipment.id })).toMatchObject({
      notes: stock.equipment.notes,
    });

    // The restored history now grows past the device's cursor.
    for (const model of ["1", "2", "3"]) await restored.addEquipment(stock.vessel, { model });
    const resumed = await restored.ok("listChanges", { id: stock.vessel.id, cursor });
    expect(resumed.restarted).toBe(true);
    expect(resumed.rows.equipment).toHaveLength(changes.rows.equipment.length + 3);
    expect((await restored.ok("listChanges", { id: stock.vessel.id, cursor: resumed.cursor })).restarted).toBe(false);
  });

  test("a document deleted during a backup still has its file in it", async () => {
    const document = await owner.ok("createDocument", await manualUpload(stock.vessel));
    await untilRead(owner, document);
    const { fileKey } = await db().document.findUnique({ where: { id: document.id } });
    const store = files.fileStore();
    const putOff = { kind: "remove-file", subject: null, attempts: 0, runAt: { gt: new Date(Date.now() + 30_000) } };
    let deleted;
    async function deleteDocument() {
      await owner.ok("deleteDocument", { id: document.id });
      await expect.poll(() => db().job.count({ where: putOff })).toBe(1);
    }
    const read = (key) => (deleted ??= deleteDocument()).then(() => store.read(key));
    const slowStore = vi.spyOn(files, "fileStore").mockReturnValue({ ...store, read });
    const manifest = await backUp(scratchFolder()).finally(() => slowStore.mockRestore());
    expect(manifest.files[fileKey]).toBe(document.sha256);
  });

  test("a backup that is unfinished or damaged is refused, and a restore that fails can be run again", async () => {
    const whole = scratchFolder();
    const manifest = await backUp(whole);
    const spoiled = (spoil) => {
      const copy = scratchFolder();
      cpSync(whole, copy, { recursive: true });
      spoil(copy);
      return copy;
    };
    const [key] = Object.keys(manifest.files);
    const unfinished = spoiled((copy) => rmSync(join(copy, "manifest.json")));
    await expect(verifyBackup(unfinished)).rejects.toThrow("not a finished backup");
    await expect(verifyBackup(spoiled((copy) => appendFileSync(join(copy, "files", key), "x")))).rejects.toThrow(key);

    // Whole by its checksums, this one fails only at the very end, on a foreign key.
    const failing = spoiled((copy) => writeFileSync(join(copy, "tables/Vessel.jsonl"), ""));
    const tables = { ...manifest.tables, Vessel: await checksumOf(failing, "tables/Vessel.jsonl") };
    writeFileSync(join(failing, "manifest.json"), JSON.stringify({ ...manifest, tables }));
    const target = await scratchStorage();
    await expect(admin(target, "restore", failing)).rejects.toThrow("foreign key");
    expect(await admin(target, "restore", whole)).toMatch(/^Restored/);
    expect(readFileSync(join(target.DATA_DIR, "files", key))).toEqual(readFileSync(join(whole, "files", key)));
  });
});
