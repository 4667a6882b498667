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
import { MAX_PAGES } from "./text-job";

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

test.each([
  ["genset won't fire up", "en", "troubleshooting"],
  ["how much oil does it hold?", "en", "specifications"],
  ["part number of the zink anode", "en", "parts"],
  ["tw447102", "en", "parts"],
  ["TW 4471 02", "en", "parts"],
  ["how do I change the impelelr", "en", "impeller"],
  ["how often should the oil be changed", "en", "schedule"],
  ["showing err #43", "en", "faultCodes"],
  ["Ersatzteilnummer vom Kraftstofffilter", "de", "parts"],
  ["sale humo negro por el escape", "es", "troubleshooting"],
  ["quel est le jeu des soupapes ?", "fr", "specifications"],
  ["il motore non parte", "it", "troubleshooting"],
  ["quanto pesa o gerador?", "pt", "specifications"],
])("%s", async (question, language, subject) => {
  expect((await ask(question, {}, language))[0].page).toBe(MANUAL_PAGES[subject]);
});

test("the evidence tells an answer from a near miss", async () => {
  const best = async (q, faultCode) => (await searchManuals({ vesselId: vessel.id, q, faultCode, language: "en" }))[0];
  expect(await best("engine oil capacity")).toMatchObject({ coverage: expect.closeTo(1, 1), unknown: [] });
  const miss = await best("engine turbocharger wastegate");
  expect(miss.coverage).toBeLessThan(0.3);
  expect(miss.unknown).toEqual(["turbocharger", "wastegate"]);
  expect((await best("low oil pressure", "E4")).codeMatch).toBe(true);
  expect((await best("low oil pressure", "E44")).codeMatch).toBe(false);
});

test("a question with nothing to look for finds nothing", async () => {
  for (const q of ["", "the and of", "%_\\ ((( '", "qqqqqq"]) expect(await ask(q)).toEqual([]);
});

test("a search stays within its item, its vessel and its workspace", async () => {
  const pump = await owner.addEquipment(vessel, { category: "bilge", maker: "Drywell", model: "B2" });
  expect(await ask("impeller", { equipmentId: pump.id })).toEqual([]);
  const stranger = await server.newOwner();
  const asStranger = (input) => stranger.owner.call("search", { q: "impeller", ...input });
  expect((await asStranger({ vesselId: stranger.vesselId })).data).toEqual([]);
  expect((await asStranger({ vesselId: vessel.id })).status).toBe(404);
  expect((await asStranger({ vesselId: stranger.vesselId, equipmentId: generator.id })).status).toBe(404);
  expect((await stranger.owner.call("listProposals", { id: generator.id })).status).toBe(404);
});

test("of one passage in two languages, the reader's comes first; an item named in the question picks its manual", async () => {
  const { owner, vessel } = await server.newOwner();
  const pages = [
    [heading("Cleaning"), paragraph("Clean the strainer of the pump with fresh water when the flow is weak.")],
    [
      heading("Reinigung"),
      paragraph("Reinigen Sie das Sieb der Pumpe mit Frischwasser, wenn der Durchfluss schwach ist."),
    ],
  ];
  const documents = {};
  for (const maker of ["Drywell", "Sumpmaster"]) {
    const item = await owner.addEquipment(vessel, { category: "bilge", maker, model: "Unknown" });
    documents[maker] = await read(await file(vessel, await pdfOf(pages), { equipmentIds: [item.id] }));
  }
  const first = async (q, language) =>
    (await owner.ok("search", { vesselId: vessel.id, q }, { "accept-language": language }))[0];
  expect(await first("Sieb reinigen, Sumpmaster", "de")).toMatchObject({
    page: 2,
    documentId: documents.Sumpmaster.id,
  });
  expect(await first("limpiar la bomba Drywell", "es")).toMatchObject({ page: 1, documentId: documents.Drywell.id });
});

test("codes and intervals are proposed with their pages, except those that the item has", async () => {
  await db().faultCode.create({
    data: { vesselId: vessel.id, equipmentId: generator.id, code: "e43", meaning: "Hot" },
  });
  const { faultCodes, tasks } = await owner.ok("listProposals", { id: generator.id });
  expect(faultCodes.map(({ code, page }) => [code, page])).toEqual([
    ["E-04", 4],
    ["E-42", 4],
    ["LOB", 4],
  ]);
  expect(faultCodes[1].meaning).toMatch(/^Loss of seawater flow/);
  expect(
    tasks.map(({ title, intervalHours, intervalMonths, page }) => [title, intervalHours, intervalMonths, page]),
  ).toEqual([
    ["Change the engine oil and filter", 250, 12, 8],
    ["Replace the impeller", 500, null, 8],
    ["Inspect the zinc anode", null, 3, 8],
  ]);
  expect(await db().maintenanceTask.count()).toBe(0);
});

test("a sister vessel's copy is searchable at once, and outlives the original", async () => {
  const [{ vessel: first }, { owner, vessel: sister }] = [await server.newOwner(), await server.newOwner()];
  const original = await read(await file(first, await manualPdf()));
  const { id, indexStatus, pageCount, pagesRead, ...fields } = original;
  const copy = await transaction(async () =>
    copyReading(original, await db().document.create({ data: { ...fields, vesselId: sister.id } })),
  );
  expect(copy).toMatchObject({ indexStatus: "ready", pageCount: 8 });
  await db().document.delete({ where: { id } });
  expect((await owner.ok("search", { vesselId: sister.id, q: "E42" }))[0]).toMatchObject({
    documentId: copy.id,
    page: 4,
  });
});

test("what cannot be read says why", async () => {
  const { vessel } = await server.newOwner();
  const outcome = async (bytes) => (await read(await file(vessel, bytes))).unreadableReason;
  expect(await outcome(await pdfOf([[paragraph("Secret")]], { userPassword: "pass" }))).toBe("password");
  expect(await outcome(Buffer.from("%PDF-1.7\nnothing more"))).toBe("damaged");
  expect(await outcome(await pdfOf([[paragraph(" ")]]))).toBe("no_text");
  expect(await outcome(await pdfOf(Array.from({ length: MAX_PAGES + 1 }, () => [{ text: " " }])))).toBe("too_long");
});

test("paperwork is not read, until it is filed as a manual", async () => {
  const { owner, vessel } = await server.newOwner();
  const invoice = await file(vessel, await manualPdf(), { kind: "invoice" });
  const refile = (kind) =>
    transaction(async () => startReading(await db().document.update({ where: { id: invoice.id }, data: { kind } })));
  const hits = () => owner.ok("search", { vesselId: vessel.id, q: "impeller" });
  expect(invoice.indexStatus).toBe("skipped");
  await read(await refile("manual"));
  expect(await hits()).not.toEqual([]);
  expect((await refile("receipt")).indexStatus).toBe("skipped");
  expect(await hits()).toEqual([]);
});

test("a sideways scan is read across a restart, and takes turns with another workspace's photograph", async () => {
  const [one, other] = [await server.newOwner(), await server.newOwner()];
  const label = await pdfOf([
    [
      heading("Schéma du circuit"),
      paragraph("Le fusible de la pompe de cale se trouve derrière le tableau électrique."),
    ],
  ]);
  const [scanBytes, photoBytes] = [await scannedManualPdf([4, 6, 6, 6, 6], 90), await pictureOf(label)];
  const scan = await file(one.vessel, scanBytes);
  await until(scan, ({ pageCount }) => pageCount);
  await server.restart();
  const photo = await read(await file(other.vessel, photoBytes, { kind: "schematic", mimeType: "image/jpeg" }));
  expect((await current(scan)).indexStatus).toBe("pending");
  expect(photo).toMatchObject({ indexStatus: "ready", pageCount: 1 });
  expect((await other.owner.ok("search", { vesselId: other.vesselId, q: "bilge pump fuse" }))[0].text).toContain(
    "derrière le tableau électrique",
  );

  expect(await read(scan)).toMatchObject({ indexStatus: "ready", pagesRead: 5 });
  const [hit] = await one.owner.ok("search", { vesselId: one.vesselId, faultCode: "E42" });
  expect(hit.page).toBe(1);
  expect(hit.text).toMatch(/E-42.*Loss of seawater flow/);
}, 180_000);
