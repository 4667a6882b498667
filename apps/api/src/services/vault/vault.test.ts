import { createHash, randomBytes, randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { MAX_UPLOAD_BYTES } from "@ledger/shared";
import sharp from "sharp";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { asFile, manualPdf } from "../../../test/manual-fixture";
import { travel, useServer } from "../../../test/server";
import { HOUR } from "../../lib/clock";
import { db } from "../../lib/database";
import { loadPhotos, requirePhotosAboard } from "./index";

const server = useServer();
const PATIENT = { timeout: 30_000 };
let pdf;
beforeAll(async () => void (pdf = Buffer.from(await manualPdf())));

function filesUnder(...path) {
  const all = readdirSync(server.settings.DATA_DIR, { recursive: true, withFileTypes: true });
  const folder = join(server.settings.DATA_DIR, ...path);
  return all.filter((entry) => entry.isFile() && entry.parentPath.startsWith(folder));
}

async function aboard(plan) {
  const crew = await server.newOwner(plan);
  const send = (bytes, fields = {}, by = crew.owner, headers = {}) =>
    by.call("createDocument", { vesselId: crew.vesselId, kind: "invoice", file: asFile(bytes), ...fields }, headers);
  return { ...crew, send, stored: () => filesUnder("files", crew.workspaceId) };
}

const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: "teal" } });
const paddedTo = (size) => Buffer.concat([pdf, Buffer.alloc(size - pdf.length, " ")]);
const read = (client, id) =>
  vi.waitFor(async () => expect((await client.ok("getDocument", { id })).indexStatus).toBe("ready"), PATIENT);

describe("documents", () => {
  test("a PDF comes back byte for byte, in ranges too, under its file's name", async () => {
    const { owner, send } = await aboard();
    const { status, data } = await send(pdf, { file: asFile(pdf, "Größe «12».pdf"), title: "", equipmentIds: null });
    expect(status).toBe(201);
    expect(data).toMatchObject({
      title: "Größe «12».pdf",
      sizeBytes: pdf.length,
      equipmentIds: [],
      indexStatus: "skipped",
    });
    expect(data.sha256).toBe(createHash("sha256").update(pdf).digest("hex"));
    expect((await owner.call("getDocumentFile", { id: data.id })).bytes.equals(pdf)).toBe(true);
    const part = await owner.call("getDocumentFile", { id: data.id }, { range: "bytes=0-4" });
    expect([part.status, part.bytes.toString()]).toEqual([206, "%PDF-"]);
    const thumbnail = await owner.call("getDocumentThumbnail", { id: data.id });
    expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ format: "jpeg", width: 200 });
  });

  test("exactly 50 MB is taken; every refusal names its cause and leaves nothing", async () => {
    const { owner, vesselId, send, stored } = await aboard();
    const jpeg = await sharp(randomBytes(300 * 300), { raw: { width: 300, height: 300, channels: 1 } })
      .jpeg()
      .toBuffer();
    const vast = await picture(8, 8).jpeg().toBuffer();
    vast.fill(0x70, vast.indexOf("ffc0", "hex") + 5, vast.indexOf("ffc0", "hex") + 9);
    const refusals = [
      [paddedTo(MAX_UPLOAD_BYTES + 1), 413, /50 MB/],
      [Buffer.alloc(0), 400, /empty/],
      [Buffer.from("<html>Not found</html>"), 415, /not a PDF/],
      [pdf.subarray(0, pdf.length >> 1), 400, /cut off/],
      [Buffer.from("%PDF-1.4\n1 0 obj <</Linearized 1/L 90000>>\n%%EOF\n"), 400, /cut off/],
      [jpeg.subarray(0, jpeg.length >> 1), 400, /damaged/],
      [vast, 413, /megapixels/],
    ];
    for (const [bytes, status, message] of refusals) {
      expect(await send(bytes)).toMatchObject({ status, error: { message: expect.stringMatching(message) } });
    }
    expect((await send(pdf, { file: undefined })).status).toBe(400);
    expect((await send(pdf, { equipmentIds: "[oops" })).status).toBe(400);
    expect((await send(pdf, { equipmentIds: [randomUUID()] })).status).toBe(404);
    expect([await owner.ok("listDocuments", { vesselId }), stored(), filesUnder("incoming")]).toEqual([[], [], []]);
    expect((await send(paddedTo(MAX_UPLOAD_BYTES))).status).toBe(201);
  });

  test("an upload that breaks off leaves nothing", async () => {
    const { owner } = await aboard();
    const headers = { authorization: `Bearer ${owner.token}`, "content-type": "multipart/form-data; boundary=b" };
    const upload = request(`${server.url}/documents`, { method: "POST", headers }).on("error", () => {});
    upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    upload.write(pdf);
    await vi.waitFor(() => expect(filesUnder("incoming")).toHaveLength(1), PATIENT);
    upload.destroy();
    await vi.waitFor(() => expect(filesUnder("incoming")).toHaveLength(0), PATIENT);
  });

  test("repeats store one file, and a duplicate is refused only on request", async () => {
    const { owner, send, stored } = await aboard();
    const key = { "idempotency-key": "once" };
    const [first, second] = await Promise.all([send(pdf, {}, owner, key), send(pdf, {}, owner, key)]);
    expect(second.data).toEqual(first.data);
    expect((await send(paddedTo(pdf.length + 1), {}, owner, key)).status).toBe(409);
    expect((await send(pdf, { refuseDuplicate: true })).error).toMatchObject({
      code: "duplicate",
      details: { documentId: first.data.id },
    });
    expect(stored()).toHaveLength(1);
    expect((await send(pdf)).status).toBe(201);
  });

  test("a contractor adds paperwork only, and a stranger finds nothing", async () => {
    const { workspaceId, send } = await aboard();
    const contractor = await server.newCrew(workspaceId, "contractor");
    const { data } = await send(pdf, {}, contractor);
    expect(data.attachment).toBe(true);
    expect((await send(pdf, { kind: "manual", attachment: true }, contractor)).status).toBe(403);
    expect((await contractor.call("deleteDocument", { id: data.id })).status).toBe(403);
    const { owner: stranger, vesselId } = await server.newOwner();
    expect((await send(pdf, {}, stranger)).status).toBe(404);
    for (const name of [
      "getDocument",
      "getDocumentFile",
      "getDocumentThumbnail",
      "suggestDocumentLinks",
      "updateDocument",
      "deleteDocument",
      "copyDocument",
    ]) {
      expect((await stranger.call(name, { id: data.id, vesselId })).status).toBe(404);
    }
  });

  test("only an admin deletes a locked record's document, and the record keeps the trace", async () => {
    const { owner, workspaceId, vesselId, send, stored } = await aboard();
    const member = await server.newCrew(workspaceId, "member");
    const [early, late] = [(await send(pdf)).data.id, (await send(pdf)).data.id];
    const record = await owner.ok("createServiceRecord", {
      vesselId,
      date: "2025-05-01",
      description: "Oil",
      documentIds: [early, late],
    });
    await member.ok("deleteDocument", { id: early });
    travel(25 * HOUR);
    expect((await member.call("deleteDocument", { id: late })).status).toBe(403);
    await owner.ok("deleteDocument", { id: late });
    expect((await owner.ok("getServiceRecord", { id: record.id })).documentIds).toEqual([late]);
    await vi.waitFor(() => expect(stored()).toEqual([]), PATIENT);
  });

  test("a manual suggests its item, and a sister's copy is searchable at once and outlives it", async () => {
    const { owner, vessel, workspaceId, send } = await aboard("pro");
    const sister = await owner.ok("createVessel", { workspaceId, name: "Sea Hare" });
    const [item, twin] = [
      await owner.addEquipment(vessel, { model: "TG12" }),
      await owner.addEquipment(sister, { model: "tg12" }),
    ];
    await owner.addEquipment(vessel, { model: "TG-1" });
    const { id } = (await send(pdf, { title: "Scan 0001" })).data;
    await owner.ok("updateDocument", { id, kind: "manual" });
    await read(owner, id);
    const { equipmentIds } = await owner.ok("suggestDocumentLinks", { id });
    expect(equipmentIds).toEqual([item.id]);
    await owner.ok("updateDocument", { id, equipmentIds });
    const copy = await owner.ok("copyDocument", { id, vesselId: sister.id });
    expect(copy).toMatchObject({ indexStatus: "ready", equipmentIds: [twin.id] });
    expect((await owner.call("copyDocument", { id, vesselId: sister.id })).status).toBe(409);
    expect((await owner.call("copyDocument", { id, vesselId: (await owner.addVessel()).id })).status).toBe(404);
    await owner.ok("deleteDocument", { id });
    expect((await owner.ok("search", { vesselId: sister.id, q: "impeller" }))[0].documentId).toBe(copy.id);
    expect((await owner.call("getDocumentFile", { id: copy.id })).bytes.equals(pdf)).toBe(true);
  });
});

describe("pictures", () => {
  test("are turned upright and lose their metadata, as documents and as photos", async () => {
    const { owner, vesselId, send } = await aboard();
    const tagged = await picture(60, 40)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: "Skipper" } })
      .jpeg()
      .toBuffer();
    const document = (await send(tagged)).data;
    const { key } = await owner.ok("createPhoto", { vesselId, file: asFile(tagged, "a.png") });
    const replies = [await owner.call("getDocumentFile", { id: document.id })];
    for (const size of ["full", "print", "small"]) replies.push(await owner.call("getPhoto", { key, size }));
    for (const { bytes } of replies) {
      const { format, width, height, exif } = await sharp(bytes).metadata();
      expect([format, width, height, exif]).toEqual(["jpeg", 40, 60, undefined]);
    }
    expect((await send(await picture(9, 9).png().toBuffer())).data.mimeType).toBe("image/png");
    expect((await owner.call("createPhoto", { vesselId, file: asFile(pdf) })).status).toBe(415);
  });

  test("twelve of the least compressible photo stay under 5 MB, and belong to one vessel", async () => {
    const { owner, vesselId } = await aboard();
    const noise = await sharp(randomBytes(1300 * 1300 * 3), { raw: { width: 1300, height: 1300, channels: 3 } })
      .jpeg()
      .toBuffer();
    const { key } = await owner.ok("createPhoto", { vesselId, file: asFile(noise, "noise.jpg") });
    const [print] = await loadPhotos(vesselId, [key]);
    expect(await sharp(print.bytes).metadata()).toMatchObject({ width: print.width, height: print.height });
    expect(print.bytes.length * 12).toBeLessThan(5_000_000);
    const other = await server.newOwner();
    expect((await other.owner.call("getPhoto", { key })).status).toBe(404);
    await expect(requirePhotosAboard(other.vesselId, [key])).rejects.toMatchObject({ status: 404 });
    await expect(requirePhotosAboard(vesselId, ["../x"])).rejects.toMatchObject({ status: 404 });
    expect(await db().photo.count({ where: { vesselId } })).toBe(1);
  });
});
