import { draftOrder, grainyPhoto, readPdf } from "../apps/api/test/orders";
import { expect, field, press, shown, signIn, test } from "./support/fixtures";

const firstNumber = `WO-${new Date().getUTCFullYear()}-0001`;
const SYMPTOM = "Generator overheats and shuts down, little water from the exhaust. The impeller is broken.";

/** A generator, its impeller task, and a chat about it with a photo. */
async function seedChat(owner) {
  const vesselId = owner.vessel.id;
  const item = await owner.addEquipment(owner.vessel, { serial: "SN123", compartment: "Engine room stbd" });
  const impeller = { title: "Replace the seawater pump impeller", intervalMonths: 12, partNumbers: ["IMP-2290"] };
  const task = await owner.ok("createTask", { equipmentId: item.id, ...impeller });
  const session = await owner.ok("createSession", {
    vesselId,
    equipmentId: item.id,
    symptom: SYMPTOM,
    faultCode: "E-42",
  });
  const { key } = await owner.ok("createPhoto", { vesselId, file: await grainyPhoto(800, 600) });
  await owner.ok("sendMessage", { sessionId: session.id, text: SYMPTOM, photoKeys: [key] });
  return { vesselId, task, session };
}

async function openChat(page, owner) {
  await signIn(page, owner);
  await page.getByRole("tab", { name: "Diagnose" }).click();
  await press(page, /Generator overheats/);
}

test("acceptance 7: Dispatch Specialist drafts the order from the chat, and Generate PDF issues it", async ({
  page,
  owner,
}) => {
  const { vesselId } = await seedChat(owner);
  await openChat(page, owner);
  await press(page, "Dispatch Specialist");
  await expect(field(page, "Fault summary")).toHaveValue(SYMPTOM);
  await expect(shown(page, /IMP-2290\s+Task “Replace the seawater/)).toBeVisible();
  await expect(page.getByRole("button", { name: "Photo 1", exact: true }).filter({ visible: true })).toBeVisible();
  const [{ id, tools }] = await owner.ok("listWorkOrders", { vesselId });
  await expect(shown(page, tools[0], { exact: true })).toBeVisible();

  await field(page, "Lying at").pressSequentially("Port Vauban, ");
  await expect.poll(async () => (await owner.ok("getWorkOrder", { id })).location).toBe("Port Vauban,");
  await field(page, "Lying at").pressSequentially("berth 41");
  await press(page, "Back");
  await press(page, "Dispatch Specialist");
  await expect(field(page, "Lying at")).toHaveValue("Port Vauban, berth 41");
  await press(page, "Add a part");
  await field(page, "Description").fill("Cover O-ring");
  await press(page, "Save");
  await field(page, "Their phone").fill("+33 6 00 00 00 00");
  await press(page, "Generate PDF");

  await expect(page.getByRole("heading", { name: firstNumber })).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Status" })).toHaveAttribute("aria-valuetext", "Issued");
  const [{ text }] = await readPdf((await owner.call("getWorkOrderPdf", { id })).bytes);
  for (const words of [firstNumber, "berth 41", "+33 6 00 00 00 00", "Cover O-ring"]) expect(text).toContain(words);

  const download = page.waitForEvent("download");
  await press(page, "Share the PDF");
  expect((await download).suggestedFilename()).toBe(`${firstNumber}.pdf`);
  await press(page, "Yes, mark as sent");
  await expect(page.getByRole("progressbar", { name: "Status" })).toHaveAttribute("aria-valuetext", "Sent");
});

test("from the chat to the shop in five taps at most, and back into the service history", async ({
  page,
  owner,
  server,
  browser,
}) => {
  const { vesselId, task } = await seedChat(owner);
  const shop = {
    workspaceId: owner.vessel.workspaceId,
    name: "Cantiere Alba",
    email: `${vesselId}@yard.test`,
    language: "it",
  };
  await owner.ok("createShop", shop);
  await openChat(page, owner);
  await page.evaluate(() => addEventListener("pointerdown", () => (window.taps = (window.taps ?? 0) + 1), true));
  await press(page, "Dispatch Specialist");
  await press(page, /Cantiere Alba/, "radio");
  await press(page, "Generate PDF");
  await press(page, "Send by e-mail");
  await expect(shown(page, `E-mail sent to ${shop.email}.`)).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(5);

  const [mail] = server.mailbox.to(shop.email);
  const yard = await (await browser.newContext({ javaScriptEnabled: false })).newPage();
  await yard.goto(/http\S+\/w\/\S+/.exec(mail.text)[0]);
  await expect(yard.getByRole("heading", { name: `Ordine di lavoro ${firstNumber}` })).toBeVisible();
  const photo = yard.getByRole("img", { name: "Foto 1" });
  for (const address of [await photo.getAttribute("src"), await photo.locator("..").getAttribute("href")])
    expect((await fetch(new URL(address, yard.url()))).headers.get("content-type")).toBe("image/jpeg");
  await yard.getByText("Abbiamo finito").click();
  await yard.getByLabel("Lavoro eseguito").fill("Girante sostituita");
  await yard.getByLabel("Totale").fill("1.250,50");
  await yard.getByLabel("Valuta").fill("EUR");
  const buffer = Buffer.from(await (await grainyPhoto(400, 300)).arrayBuffer());
  await yard.getByLabel("Fattura").setInputFiles({ name: "fattura.jpg", mimeType: "image/jpeg", buffer });
  await yard.getByRole("button", { name: "Segna come finito" }).click();
  await expect(yard.getByRole("status")).toContainText("Completato");
  await yard.context().close();

  await page.goto("/app/");
  await page.getByRole("tab", { name: "Orders" }).click();
  await press(page, /Not yet in the history/);
  await press(page, "Add to the service history");
  await press(page, /Replace the seawater/, "checkbox");
  await press(page, "Save the record");
  await expect(shown(page, "Saved to the service history")).toBeVisible();
  await page.goto(`/app/vessels/${vesselId}/history`);
  await expect(shown(page, /Girante sostituita/)).toBeVisible();
  const [record] = await owner.ok("listServiceRecords", { vesselId });
  expect(record).toMatchObject({ vendor: shop.name, cost: "1250.50", currency: "EUR" });
  expect(record.documentIds).toHaveLength(2);
  expect((await owner.ok("getTask", { id: task.id })).lastDoneDate).toBe(record.date);
});

test("a draft is edited offline, takes the last place only when confirmed, and is revised for a new shop", async ({
  page,
  owner,
  context,
}) => {
  const vesselId = owner.vessel.id;
  await draftOrder(owner, vesselId, { location: "Marina Ibiza, D14", accessNotes: "Gate 4471" });
  const { id } = await draftOrder(owner, vesselId);
  const stored = () => owner.ok("getWorkOrder", { id });
  await signIn(page, owner, `vessels/${vesselId}/orders/${id}/draft`);
  await expect(field(page, "Lying at")).toHaveValue("");
  await context.setOffline(true);
  await press(page, "The boat is still there");
  await field(page, "Root cause").fill("Air in the fuel line");
  await expect(page.getByRole("button", { name: "Generate PDF" })).toBeDisabled();
  await context.setOffline(false);
  await expect.poll(stored).toMatchObject({ rootCause: "Air in the fuel line", accessNotes: "Gate 4471" });

  await press(page, "Generate PDF");
  await press(page, "Edit");
  await press(page, "Add a shop");
  await field(page, "Name").fill("Taller Sur");
  await press(page, "Save");
  await expect(page.getByRole("radio", { name: /Taller Sur/ })).toBeChecked();
  await press(page, "Generate PDF");
  await expect(page.getByRole("heading", { name: "PDF · Revision 2" })).toBeVisible();
  await press(page, /^Revision 1/);
  await expect(page.getByRole("heading", { name: `${firstNumber} · Revision 1` })).toBeVisible();
});
