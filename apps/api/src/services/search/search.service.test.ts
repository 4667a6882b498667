import { beforeAll, expect, test, vi } from "vitest";
import {
  heading,
  MANUAL_PAGES,
  manualPdf,
  paragraph,
  pdfOf,
  pictureOf,
  scannedManualPdf,
} from "../../../test/manual-fixture";
import { useServer } from "../../../test/server";
import { db, transaction } from "../../lib/database";
import { fileStore } from "../../lib/file-store";
import { copyReading, readPages, renderPage, searchManuals, startReading } from ".";

const server = useServer();
let owner, vessel, generator, manual;

async function file(aboard, bytes, fields = {}) {
  const fileKey = `${aboard.workspaceId}/${aboard.id}/${crypto.randomUUID()}`;
  await fileStore().write(fileKey, bytes);
  const data = {
    vesselId: aboard.id,
    kind: "manual",
    title: "Manual",
    mimeType: "application/pdf",
    sha256: fileKey,
    sizeBytes: bytes.length,
    fileKey,
    ...fields,
  };
  return transaction(async () => startReading(await db().document.create({ data })));
}

const current = ({ id }) => db().document.findUniqueOrThrow({ where: { id } });
const until = (document, holds) =>
  vi.waitUntil(
    async () => {
      const row = await current(document);
      return holds(row) && row;
    },
    { timeout: 150_000, interval: 50 },
  );
const read = (document) => until(document, ({ indexStatus }) => indexStatus !== "pending");
const ask = (q, more = {}, language = "en") =>
  owner.ok("search", { vesselId: vessel.id, q, ...more }, { "accept-language": language });

beforeAll(async () => {
  ({ owner, vessel } = await server.newOwner());
  generator = await owner.addEquipment(vessel, { maker: "Tidewell", model: "TG-12" });
  manual = await read(await file(vessel, await manualPdf(), { equipmentIds: [generator.id] }));
});

test("tables come back as whole rows under their header, ruled or not", async () => {
  expect(manual).toMatchObject({ indexStatus: "ready", pageCount: 8, pagesRead: 8 });
  const [codes, troubles, figures] = await readPages(manual.id, [4, 5, 6]);
  expect(codes.blocks[0]).toEqual({ kind: "heading", text: "Fault codes" });
  expect(codes.blocks[2]).toEqual({
    kind: "row",
    header: ["Code", "Meaning", "Action"],
    cells: ["E-42", "Loss of seawater flow", "Clean the seawater strainer. Inspect the impeller for missing vanes."],
  });
  expect(troubles.blocks[1]).toEqual({
    kind: "row",
    header: ["Symptom", "Probable cause", "Remedy"],
    cells: ["Engine cranks but does not start", "Air in the fuel system", "Bleed the fuel system at the filter head."],
  });
  expect(figures.blocks[2]).toEqual({
    kind: "row",
    header: ["Item", "Value"],
    cells: ["Engine oil capacity", "4.7 litres"],
  });
});

test("a hit opens with its passage and marks what matched", async () => {
  const [hit] = await ask("", { faultCode: "e42", equipmentId: generator.id });
  expect(hit).toMatchObject({ documentId: manual.id, title: "Manual", page: MANUAL_PAGES.faultCodes });
  expect(hit.text).toMatch(/^Fault codes\nCode \| Meaning \| Action\nE-42 \| Loss of seawater flow/);
  expect(hit.marks.map(({ start, end }) => hit.text.slice(start, end))).toContain("E-42");
});

test("a page is drawn as a JPEG", async () => {
  expect((await renderPage(manual.fileKey, 4, 200)).subarray(0, 2).toString("hex")).toBe("ffd8");
});
