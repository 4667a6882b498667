import sharp from "sharp";
import { asFile, manualPdf } from "../apps/api/test/manual-fixture";
import { expect, field, press, shown, signIn, test } from "./support/fixtures";

const SENT_MESSAGES = "**/sessions/*/messages";

const step = (page, text) => page.getByRole("group", { name: /^Step \d/ }).filter({ hasText: text, visible: true });
const answer = (page, text, name) => step(page, text).getByRole("button", { name, exact: true }).click();
const button = (page, name) => page.getByRole("button", { name, exact: true });

async function openForm(page, owner) {
  const generator = await owner.addEquipment(owner.vessel);
  await signIn(page, owner, `vessels/${owner.vessel.id}/diagnose?equipmentId=${generator.id}`);
  return generator;
}

async function start(page, symptom, code = "") {
  await field(page, "What is wrong?").fill(symptom);
  await field(page, "Fault code").fill(code);
  await press(page, "Start diagnosis");
}

async function ownMessages(owner) {
  const { rows } = await owner.ok("listChanges", { id: owner.vessel.id });
  return rows.messages.filter(({ role }) => role === "user");
}

test("acceptance 6: a diagnosis with no manual gives numbered steps, the safety line and a note", async ({
  page,
  owner,
}) => {
  await openForm(page, owner);
  await start(page, "Stops after ten minutes", "E-42");
  await expect(shown(page, /isolate power or fuel before working.*Lethal AC/)).toBeVisible();
  await expect(shown(page, /No manual is linked/)).toBeVisible();
  await expect(page.getByRole("group", { name: "Step 1" })).toBeVisible();

  await answer(page, "usual amount of water", "No");
  await expect(page.getByRole("group", { name: "Step 2" })).toBeVisible();
  await answer(page, "seacock fully open", "Yes");
  await expect(step(page, "seacock fully open").getByRole("button", { name: "Change the answer" })).toBeVisible();
  await field(page, "Answer or ask").fill("The impeller has lost its vanes");
  await press(page, "Send");
  await expect(shown(page, "Seawater pump impeller damaged")).toBeVisible();
  await expect(button(page, "Dispatch Specialist")).toBeInViewport();

  await press(page, "Mark resolved");
  await field(page, "What fixed it?").fill("New impeller");
  await press(page, "Mark resolved");
  await expect(shown(page, /Resolved: New impeller/)).toBeVisible();
  const { rows } = await owner.ok("listChanges", { id: owner.vessel.id });
  expect(rows.serviceRecords.map(({ description }) => description)).toEqual([expect.stringContaining("New impeller")]);

  await page.goto("/app/");
  await shown(page, "Diagnose", { exact: true }).last().click();
  await press(page, "Open · 0", "radio");
  await expect(shown(page, "No diagnosis has this status.")).toBeVisible();
  await press(page, "Resolved · 1", "radio");
  await expect(shown(page, /Stops after ten minutes/)).toBeVisible();
});

test("a dropped reply keeps the message, and Retry adds no second one", async ({ page, owner }) => {
  await openForm(page, owner);
  await page.route(
    SENT_MESSAGES,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: `${(await response.text()).split("\n\n")[0]}\n\n` });
    },
    { times: 1 },
  );
  // Or the stored reply would come in with the vessel's rows, and there would be nothing to retry.
  await page.route("**/changes*", async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    await route.fulfill({ response, json: { data: { ...json.data, rows: { ...json.data.rows, messages: [] } } } });
  });
  await start(page, "It overheats");
  await expect(shown(page, "The reply broke off. Your message is kept.")).toBeVisible();
  await expect(shown(page, /isolate power or fuel/)).toBeVisible();
  await press(page, "Retry");
  await expect(step(page, "seacock fully open")).toBeVisible();
  await expect(shown(page, "It overheats")).toHaveCount(1);
  expect(await ownMessages(owner)).toMatchObject([{ text: "It overheats" }]);
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("text does not wait for a photo, which joins its message once it gets through", async ({ page, owner }) => {
  await openForm(page, owner);
  let letThrough;
  const signalReturns = new Promise((resolve) => (letThrough = resolve));
  await page.route("**/photos", (route) => signalReturns.then(() => route.continue()));
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Choose photos");
  const buffer = await sharp({ create: { width: 64, height: 48, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
  await (await chooser).setFiles({ name: "pump.jpg", mimeType: "image/jpeg", buffer });
  await expect(button(page, "Remove photo 1")).toBeVisible();
  await start(page, "It overheats");
  await expect(step(page, "seacock fully open")).toBeVisible();

  letThrough();
  await expect.poll(async () => (await ownMessages(owner)).flatMap(({ photoKeys }) => photoKeys)).toHaveLength(1);
  await expect(button(page, "Photo 1")).toHaveCount(1);
  await press(page, "Dispatch Specialist");
  await expect(button(page, "Generate PDF")).toBeVisible();
});

test("a reply goes on arriving while the user is elsewhere", async ({ page, owner }) => {
  await openForm(page, owner);
  let letThrough;
  const userHasLeft = new Promise((resolve) => (letThrough = resolve));
  await page.route(SENT_MESSAGES, (route) => userHasLeft.then(() => route.continue()));
  await start(page, "It overheats");
  await expect(shown(page, "Working on it…")).toBeVisible();
  await press(page, "Back");
  await shown(page, "Diagnose", { exact: true }).last().click();
  letThrough();
  await shown(page, /It overheats/).click();
  await expect(step(page, "seacock fully open")).toBeVisible();
  expect(await ownMessages(owner)).toHaveLength(1);
});

test("offline, sending is off, the draft is kept and an emergency still shows", async ({ page, context, owner }) => {
  await openForm(page, owner);
  await start(page, "It overheats");
  await expect(step(page, "seacock fully open")).toBeVisible();
  await context.setOffline(true);
  await field(page, "Answer or ask").fill("There is smoke in the engine room");
  await expect(shown(page, /Keep the hatch shut/)).toBeVisible();
  await expect(shown(page, /Sending is off/)).toBeVisible({ timeout: 45_000 });
  await expect(button(page, "Send")).toBeDisabled();
  await press(page, "Not an emergency");
  await expect(shown(page, /Keep the hatch shut/)).toHaveCount(0);

  await context.setOffline(false);
  await page.reload();
  await expect(field(page, "Answer or ask")).toHaveValue("There is smoke in the engine room");
  await press(page, "Send");
  await expect(shown(page, /Keep the hatch shut/)).toHaveCount(1);
});

test("an unlinked manual is offered, and once linked its page is a tap away", async ({ page, owner }) => {
  const file = asFile(await manualPdf());
  const { id } = await owner.ok("createDocument", { vesselId: owner.vessel.id, kind: "manual", file });
  await expect.poll(async () => (await owner.ok("getDocument", { id })).indexStatus, { timeout: 60_000 }).toBe("ready");
  await openForm(page, owner);
  await start(page, "It overheats");
  await press(page, "Link");
  await press(page, /^Open Tidewell.* at page \d/);
  await expect(page).toHaveURL(new RegExp(`${id}.*page=\\d`));
});
