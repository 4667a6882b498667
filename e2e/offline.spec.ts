import { readFile } from "node:fs/promises";
import { expect, field, press, shown, signIn, test } from "./support/fixtures";

const addRecord = (owner) =>
  owner.ok("createServiceRecord", { vesselId: owner.vessel.id, date: "2026-03-01", description: "New impeller" });

async function addNote(page, text) {
  await field(page, "New note").fill(text);
  await press(page, "Add note");
}

test("acceptance 11: offline, equipment opens from the cache, sending is off, and a note syncs once", async ({
  page,
  context,
  owner,
}) => {
  const item = await owner.addEquipment(owner.vessel, { maker: "Kohler", model: "20EFOZD" });
  const { id, vesselId } = await addRecord(owner);
  await signIn(page, owner, `vessels/${vesselId}/diagnose?equipmentId=${item.id}`);
  await field(page, "What is wrong?").fill("It overheats");
  await press(page, "Start diagnosis");
  await field(page, "Answer or ask").fill("The strainer is clear");
  const send = page.getByRole("button", { name: "Send", exact: true });
  await expect(send).toBeEnabled();
  await context.setOffline(true);
  await expect(shown(page, "Offline", { exact: true })).toBeVisible({ timeout: 45_000 });
  await expect(send).toBeDisabled();

  await context.setOffline(false);
  await page.goto(`/app/vessels/${vesselId}/history/${id}`);
  await expect(field(page, "New note")).toBeVisible();
  await context.setOffline(true);
  await addNote(page, "Under warranty");
  await press(page, "Offline, 1 edit not sent");
  await expect(shown(page, "Unsent edits")).toBeVisible();
  await expect(shown(page, "Under warranty")).toBeVisible();
  await press(page, "Back");
  await press(page, "Back");
  await press(page, /Equipment/, "tab");
  await expect(shown(page, "Kohler 20EFOZD").first()).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, /^Offline$|edit not sent/)).toHaveCount(0, { timeout: 45_000 });
  await expect.poll(async () => (await owner.ok("getServiceRecord", { id })).notes).toEqual(["Under warranty"]);
});

test("a refused edit shows its reason and its words until it is discarded", async ({ page, context, owner }) => {
  const { id, vesselId } = await addRecord(owner);
  await signIn(page, owner, `vessels/${vesselId}/history/${id}`);
  await expect(field(page, "New note")).toBeVisible();
  await context.setOffline(true);
  await addNote(page, "Two vanes were missing");
  await expect(shown(page, "1 edit not sent")).toBeVisible();
  await owner.ok("deleteServiceRecord", { id });
  await context.setOffline(false);
  await press(page, "1 edit refused");
  await page.reload();
  await expect(page.getByRole("alert").filter({ hasText: /deleted/ })).toBeVisible();
  await expect(shown(page, "Two vanes were missing", { exact: true })).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent("download"), press(page, "Share")]);
  expect(await readFile(await download.path(), "utf8")).toContain("Two vanes were missing");
  await press(page, "Try again");
  await expect(shown(page, "The server refused it again.")).toBeVisible();
  await press(page, "Discard");
  await expect(shown(page, "Discard this edit?")).toBeVisible();
  await press(page, "Discard");
  await expect(shown(page, "Nothing is waiting to be sent.")).toBeVisible();
});

test("an edit that finds its record locked is kept as a note", async ({ page, context, owner }) => {
  const { id, vesselId } = await addRecord(owner);
  await signIn(page, owner, `vessels/${vesselId}/history/${id}`);
  await press(page, "Edit");
  await context.setOffline(true);
  await page.locator("textarea").last().fill("New impeller and gasket");
  await press(page, "Save");
  await expect(shown(page, "1 edit not sent").last()).toBeVisible();
  // Stands in for the server's answer a day later.
  await page.route(`**/service-records/${id}`, (route) =>
    route.fulfill({ status: 409, json: { error: { code: "record_locked", message: "The record is locked." } } }),
  );
  await context.setOffline(false);
  await press(page, "1 edit refused");
  await expect(shown(page, "The record is locked.")).toBeVisible();
  await press(page, "Keep as a note");
  await expect(shown(page, "Nothing is waiting to be sent.")).toBeVisible();
  expect((await owner.ok("getServiceRecord", { id })).notes).toEqual(["New impeller and gasket"]);
});
