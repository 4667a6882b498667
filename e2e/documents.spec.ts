import { writeFile } from "node:fs/promises";
import { asFile, MANUAL_PAGES, manualPages, manualPdf, pdfOf } from "../apps/api/test/manual-fixture";
import { expect, field, press, shown, signIn, test } from "./support/fixtures";

const viewer = (page) => page.frameLocator("iframe");
const openTab = (page) => press(page, /Documents/, "tab");

async function choose(page, files) {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose files");
  await (await chooser).setFiles(files);
}

async function addManual(owner, fields = {}) {
  const { id } = await owner.ok("createDocument", {
    vesselId: owner.vessel.id,
    kind: "manual",
    file: asFile(await manualPdf()),
    ...fields,
  });
  await expect.poll(async () => (await owner.ok("getDocument", { id })).indexStatus).not.toBe("pending");
  return id;
}

test("acceptance 4: a 60 MB PDF is rejected with the size message and nothing is stored", async ({
  page,
  owner,
}, info) => {
  const path = info.outputPath("huge.pdf");
  await writeFile(path, Buffer.concat([await manualPdf(), Buffer.alloc(60 * 1024 * 1024, " ")]));
  await signIn(page, owner);
  await openTab(page);
  await press(page, "Upload documents");
  await choose(page, path);
  await expect(shown(page, "This file is larger than 50 MB")).toBeVisible();
  await expect(page.getByRole("button", { name: "Upload 1 file" })).toHaveCount(0);
  expect(await owner.ok("listDocuments", { vesselId: owner.vessel.id })).toEqual([]);
});

test("acceptance 5: a manual linked to the generator is on its Documents tab and opens in the viewer", async ({
  page,
  owner,
  server,
}) => {
  const item = await owner.addEquipment(owner.vessel);
  const outside = [];
  page.on(
    "request",
    (request) =>
      /^(blob|data):/.test(request.url()) || request.url().startsWith(server.url) || outside.push(request.url()),
  );
  await signIn(page, owner);
  await openTab(page);
  await press(page, "Upload documents");
  await choose(page, { name: "Kohler 20-EFOZD.pdf", mimeType: "application/pdf", buffer: await manualPdf() });
  await expect(page.getByRole("button", { name: "Kohler 20EFOZD" })).toBeVisible();
  await field(page, "Title").fill("Genset manual");
  await press(page, "Back");
  await press(page, "Keep editing");
  await press(page, "Upload 1 file");
  await expect(shown(page, /8 pages/)).toBeVisible();

  await page.goto(`/app/vessels/${owner.vessel.id}/equipment/${item.id}`);
  await press(page, /^Documents/, "radio");
  await shown(page, "Genset manual").click();
  await expect(viewer(page).locator('.page[data-page-number="1"] canvas').first()).toBeVisible();
  await expect(
    viewer(page)
      .getByText(/Tidewell/)
      .first(),
  ).toBeVisible();
  await expect(viewer(page).locator('.page[data-page-number="8"] canvas')).toHaveCount(0);
  await press(page, "Page 1 of 8");
  await field(page, "Go to page").fill("6");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: "Page 6 of 8" })).toBeVisible();
  await press(page, "Find");
  await field(page, "Find").fill("impeller");
  await expect(shown(page, /^Match \d+ of \d+$/)).toBeVisible();
  expect(outside).toEqual([]);
});

test("a search opens at the page, and only kept files open offline", async ({ page, owner, context }) => {
  await addManual(owner);
  await addManual(owner, { kind: "invoice", title: "Yard bill" });
  await signIn(page, owner);
  await openTab(page);
  await field(page, "Search the manuals").fill("replace the impeller");
  await shown(page, `Page ${MANUAL_PAGES.impeller}`).click();
  await expect(page.getByRole("button", { name: `Page ${MANUAL_PAGES.impeller} of 8` })).toBeVisible();
  await expect(viewer(page).locator(".highlight").first()).toBeVisible();
  await press(page, "Back");
  await press(page, "Clear");
  await expect(shown(page, /1 of 2 on this device/)).toBeVisible();

  await context.setOffline(true);
  await shown(page, "Yard bill").click();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await expect(shown(page, "Available when online")).toBeVisible();
  await press(page, "Back");
  await shown(page, "Tidewell TG-12 manual.pdf").click();
  await expect(page.getByRole("button", { name: "Page 1 of 8" })).toBeVisible();
});

test("a failed upload is retried, a duplicate is linked instead, and only ticked proposals are added", async ({
  page,
  owner,
}) => {
  const vesselId = owner.vessel.id;
  const item = await owner.addEquipment(owner.vessel, { maker: "Tidewell", model: "TG-12" });
  const id = await addManual(owner);
  const { bytes } = await owner.call("getDocumentFile", { id });
  await signIn(page, owner);
  await openTab(page);
  await press(page, "Upload documents");
  await choose(page, { name: "TG12.pdf", mimeType: "application/pdf", buffer: bytes });
  await page.route("**/documents", (route) => route.abort(), { times: 1 });
  await press(page, "Upload 1 file");
  await press(page, "Try again");
  await press(page, "Use that one");
  await expect.poll(() => owner.ok("listDocuments", { vesselId })).toMatchObject([{ id, equipmentIds: [item.id] }]);

  const [{ code }] = (await owner.ok("listProposals", { id: item.id })).faultCodes;
  await page.goto(`/app/vessels/${vesselId}/equipment/${item.id}/proposals`);
  await shown(page, code, { exact: true }).click();
  await press(page, "Add ticked (1)");
  await expect.poll(() => owner.ok("listFaultCodes", { vesselId })).toMatchObject([{ code }]);
  expect(await owner.ok("listTasks", { vesselId })).toEqual([]);
});

test("a locked PDF says why it is not searchable, and opens with its password", async ({ page, owner }) => {
  await addManual(owner, { file: asFile(await pdfOf(manualPages(), { userPassword: "bilge" })) });
  await signIn(page, owner);
  await openTab(page);
  await shown(page, "Not searchable: needs a password").click();
  await field(page, "PDF password").fill("keel");
  await press(page, "Open");
  await expect(shown(page, "That password does not open it.")).toBeVisible();
  await field(page, "PDF password").fill("bilge");
  await press(page, "Open");
  await expect(page.getByRole("button", { name: "Page 1 of 8" })).toBeVisible();
});
