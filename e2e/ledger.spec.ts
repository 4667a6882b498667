import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import QRCode from "qrcode";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { expect, field, press, shown, signIn, test } from "./support/fixtures";

async function decode(png) {
  const wasmBinary = await readFile(createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm"));
  prepareZXingModule({ overrides: { wasmBinary } });
  return (await readBarcodes(png)).map(({ text }) => text);
}

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

async function logHours(page, hours, reason) {
  await press(page, "Log run hours");
  await field(page, "Hour meter reading").fill(hours);
  if (reason) await press(page, reason, "checkbox");
  await press(page, "Save");
}

test("acceptance 2: a new generator appears under its filter and in a search for its serial", async ({
  page,
  owner,
}) => {
  await owner.addEquipment(owner.vessel, { category: "bilge", maker: "Rule", model: "2000" });
  await signIn(page, owner, "equipment");
  await press(page, "Add equipment");
  await press(page, "Generator", "radio");
  await fill(page, { Maker: "Kohler", Model: "20EFOZD", "Serial number": "SN123", Compartment: "Engine room stbd" });
  await press(page, "Add a fluid");
  await fill(page, { Fluid: "Oil", Litres: "5,8" });
  await press(page, "Save");
  await expect(shown(page, "Oil: 5.8 L")).toBeVisible();
  await press(page, "Back");

  await press(page, "Generator", "radio");
  await expect(shown(page, "Kohler 20EFOZD")).toBeVisible();
  await expect(shown(page, "Rule 2000")).toHaveCount(0);
  await press(page, "All", "radio");
  await expect(shown(page, "Rule 2000")).toBeVisible();
  await field(page, "Search name, model or serial").fill("SN123");
  await expect(shown(page, "Rule 2000")).toHaveCount(0);
  await expect(shown(page, "Engine room stbd · SN123")).toBeVisible();

  await press(page, "Add equipment");
  await fill(page, { Maker: "kohler", "Serial number": "sn123" });
  await expect(shown(page, "has the same maker and serial number")).toBeVisible();
});

test("acceptance 3: logging 1250 h makes a 250 h task due on the vessel's home", async ({ page, owner }) => {
  const item = await owner.addEquipment(owner.vessel, { runHours: 1000 });
  await signIn(page, owner, `vessels/${item.vesselId}/equipment/${item.id}`);
  await press(page, "Add task");
  await fill(page, { Title: "Oil change", "Interval in hours": "250", "Run hours at the time": "1000" });
  await press(page, "Save");
  await expect(shown(page, "in 250 h")).toBeVisible();
  await logHours(page, "1250");
  await expect(shown(page, "interval reached")).toBeVisible();
  await press(page, "Back");
  await expect(shown(page, "Maintenance due")).toBeVisible();
  await expect(shown(page, "Due", { exact: true })).toBeVisible();

  await press(page, /^Oil change/);
  await press(page, "Mark done");
  await fill(page, { Vendor: "Harbour Diesel", Cost: "1,250.5", Currency: "eur" });
  await press(page, "Save to service history");
  await expect(shown(page, "in 250 h")).toBeVisible();
  await press(page, "Back");
  await expect(shown(page, "Nothing is due")).toBeVisible();
  await press(page, "Service history");
  await expect(shown(page, "1,250.50 EUR")).toBeVisible();
  await press(page, /^Oil change/);
  await expect(shown(page, "Harbour Diesel", { exact: true })).toBeVisible();
});

test("offline, the due rule follows a correction and a replaced meter, and the server ends up agreeing", async ({
  page,
  context,
  owner,
}) => {
  const item = await owner.addEquipment(owner.vessel, { runHours: 1000 });
  await owner.ok("createTask", { equipmentId: item.id, title: "Oil change", intervalHours: 250, lastDoneHours: 1000 });
  await signIn(page, owner, `vessels/${item.vesselId}/equipment/${item.id}`);
  await expect(shown(page, "in 250 h")).toBeVisible();
  await context.setOffline(true);
  await logHours(page, "12000");
  await expect(shown(page, "10,750 h over")).toBeVisible();
  await logHours(page, "1200");
  await expect(shown(page, "lower than the last reading")).toBeVisible();
  await press(page, /^Correct a mistake/, "checkbox");
  await press(page, "Save");
  await expect(shown(page, "in 50 h")).toBeVisible();
  await logHours(page, "0", /^Meter replaced/);
  await logHours(page, "80");
  await expect(shown(page, "30 h over")).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await owner.ok("getVesselSummary", { id: item.vesselId })).maintenance)
    .toMatchObject([{ hoursLeft: -30 }]);
});

test("acceptance 8: a scanned placard shows equipment but no documents, until it is revoked", async ({
  page,
  browser,
  owner,
}) => {
  await owner.addEquipment(owner.vessel, { serial: "SN123" });
  await signIn(page, owner);
  await press(page, "QR access");
  await press(page, "New QR code");
  await press(page, "30 days", "radio");
  await press(page, "Generate code");
  await press(page, "Share PNG");
  const download = page.waitForEvent("download");
  await press(page, "Continue anyway");
  const png = await readFile(await (await download).path());
  const [code] = await owner.ok("listQrAccess", { vesselId: owner.vessel.id });
  expect(await decode(png)).toEqual([code.url]);
  await owner.ok("createDocument", {
    vesselId: owner.vessel.id,
    kind: "schematic",
    title: "Wiring plan",
    file: new File([png], "plan.png"),
  });

  const visitor = await browser.newPage({ javaScriptEnabled: false, locale: "en" });
  await visitor.goto(code.url);
  await visitor.getByText("Kohler 20EFOZD").click();
  await expect(visitor.getByText("Serial number")).toBeVisible();
  await expect(visitor.getByText("Wiring plan")).toHaveCount(0);

  await press(page, "Revoke");
  await expect(shown(page, "Revoke this code?")).toBeVisible();
  await press(page, "Revoke");
  await expect(shown(page, "Revoked")).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByText("Access expired")).toBeVisible();
  await visitor.close();
});

test("the app scans a code with no account and no request to another host", async ({ page, server, owner }) => {
  await owner.addEquipment(owner.vessel, { serial: "SN123" });
  const { url } = await owner.ok("createQrAccess", { vesselId: owner.vessel.id, scope: "specs" });
  // A camera that is pointed at the code.
  await page.addInitScript(
    (picture) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement("canvas"), { width: 400, height: 400 });
        const image = Object.assign(new Image(), { src: picture });
        await image.decode();
        setInterval(() => canvas.getContext("2d").drawImage(image, 0, 0, 400, 400), 50);
        return canvas.captureStream();
      };
    },
    await QRCode.toDataURL(url, { width: 400 }),
  );
  const origins = new Set();
  page.on("request", (request) => request.url().startsWith("http") && origins.add(new URL(request.url()).origin));
  await page.goto("/app/scan");
  await press(page, /^Kohler 20EFOZD/);
  await expect(shown(page, "Serial number")).toBeVisible();
  expect([...origins]).toEqual([server.url]);
});

test("acceptance 10: a day-old record offers no edit and takes a note", async ({ page, owner }) => {
  const { id, vesselId } = await owner.ok("createServiceRecord", {
    vesselId: owner.vessel.id,
    date: "2026-03-01",
    description: "New impeller",
  });
  await signIn(page, owner, `vessels/${vesselId}/history/${id}`);
  await expect(page.getByRole("button", { name: "Edit", exact: true })).toBeVisible();
  // Any answer from the server would correct the moved clock, so none may still be on its way.
  await page.waitForLoadState("networkidle");
  await page.context().setOffline(true);
  await expect(shown(page, "Offline", { exact: true })).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 25 * 3_600_000);
  await field(page, "New note").fill("Under warranty");
  await press(page, "Add note");
  await expect(shown(page, "is locked")).toBeVisible();
  await expect(page.getByRole("button", { name: "Edit", exact: true })).toHaveCount(0);
  await page.context().setOffline(false);
  await expect.poll(async () => (await owner.ok("getServiceRecord", { id })).notes).toEqual(["Under warranty"]);
});
