import { randomUUID } from "node:crypto";
import { TestClient } from "../apps/api/test/client";
import { grainyPhoto } from "../apps/api/test/orders";
import { admin } from "../apps/api/test/server-process";
import { expect, field, press, shown, signIn, test } from "./support/fixtures";

const newAddress = () => `${randomUUID().slice(0, 8)}@example.test`;
const header = (page, name) => page.getByRole("button", { name: `Switch vessel, now ${name}` });
const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

const downloadCount = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open("downloads"));
    return done(database.transaction("files").objectStore("files").count());
  });

async function mailedLink(server, address) {
  await expect.poll(() => server.mailbox.to(address).length).toBe(1);
  return /http\S+/.exec(server.mailbox.to(address)[0].text)[0];
}

async function createAccount(page, email) {
  if (email) await field(page, "E-mail").fill(email);
  await field(page, "Password").fill("a long passphrase");
  await press(page, "Create account");
}

test("acceptance 1: a new account creates a workspace and a vessel, and finds it empty", async ({ page }) => {
  await page.goto("/app/");
  await press(page, "I am new here");
  await createAccount(page, newAddress());
  await field(page, "Workspace name").fill("Fox Charters");
  await press(page, "Create workspace");
  await field(page, "Vessel name").fill("Sea Fox");
  await press(page, "Save");
  await expect(header(page, "Sea Fox")).toBeVisible();
  await expect(page.getByRole("button", { name: "Equipment: 0" })).toBeVisible();
  await expect(shown(page, /No equipment yet/)).toBeVisible();
});

test("acceptance 9: three users over two workspaces meet the seat limit, switch vessels and lose one", async ({
  page,
  browser,
  server,
  owner,
}) => {
  const { workspaceId } = owner.vessel;
  await owner.addEquipment(owner.vessel, { serial: "FOX-SERIAL" });
  const address = newAddress();
  await signIn(page, owner, `workspaces/${workspaceId}/seats`);
  await expect(shown(page, "1 of 2 seats used")).toBeVisible();
  await press(page, "Invite someone");
  await field(page, "E-mail").fill(address);
  await press(page, /^Contractor/, "radio");
  await press(page, "Send invitation");
  await press(page, "Done");

  const contractor = await (await browser.newContext()).newPage();
  await contractor.goto(await mailedLink(server, address));
  await createAccount(contractor);
  await expect(header(contractor, "Sea Fox")).toBeVisible();

  await page.reload();
  await expect(shown(page, "2 of 2 seats used")).toBeVisible();
  await expect(shown(page, "Active", { exact: true })).toHaveCount(2);
  await press(page, "Invite someone");
  await expect(page).toHaveURL(/invite$/);
  await expect(shown(page, "The Free plan allows 2 seats. Upgrade to Pro for up to 6.")).toBeVisible();
  await expect(field(page, "E-mail")).toHaveCount(0);
  await press(page, "Back");

  const neighbour = await TestClient.signUp(server);
  const tern = await neighbour.addVessel("Tern");
  const { inviteUrl } = await neighbour.ok("createSeat", {
    workspaceId: tern.workspaceId,
    inviteEmail: address,
    role: "contractor",
    mail: false,
  });
  await contractor.goto(inviteUrl);
  await press(contractor, "Accept invitation");
  await header(contractor, "Tern").click();
  await expect(contractor.getByRole("button", { name: "Add vessel" })).toHaveCount(0);
  await contractor.context().setOffline(true);
  await press(contractor, /Sea Fox/);
  await expect(contractor.getByRole("button", { name: "Equipment: 1" })).toBeVisible();
  await contractor.context().setOffline(false);
  expect(await stored(contractor)).toContain("FOX-SERIAL");

  await press(page, new RegExp(address));
  await press(page, "Revoke seat");
  await press(page, "Revoke seat");
  await expect(shown(page, "1 of 2 seats used")).toBeVisible();
  await contractor.reload();
  await expect(shown(contractor, "You no longer have access to Sea Fox.")).toBeVisible();
  await press(contractor, "Done");
  await expect(header(contractor, "Tern")).toBeVisible();
  expect(await stored(contractor)).not.toMatch(/FOX-SERIAL|Sea Fox/);

  await press(page, "Activity");
  await expect(shown(page, `${owner.email} revoked the seat of ${address}`)).toBeVisible();
  await contractor.context().close();
});

test("a link waits for a magic-link sign-in, and signing out leaves nothing", async ({ page, server, owner }) => {
  await page.goto(`/app/vessels/${owner.vessel.id}/edit`);
  await field(page, "E-mail").fill(owner.email);
  await field(page, "Password").fill("not the password");
  await press(page, "Sign in");
  await expect(shown(page, "Wrong e-mail address or password.")).toBeVisible();
  await page.context().setOffline(true);
  await press(page, "Sign in");
  await expect(shown(page, /No connection to the server/)).toBeVisible();
  await page.context().setOffline(false);

  await press(page, "Forgot your password?");
  await press(page, "Send link");
  await page.goto(await mailedLink(server, owner.email));
  await press(page, "Sign in here");
  await field(page, "New password").fill("a newer passphrase");
  await press(page, "Save");
  await expect(shown(page, /Password saved/)).toBeVisible();
  await expect(field(page, "Vessel name")).toHaveValue("Sea Fox");

  await press(page, "Back");
  await press(page, "Settings");
  await press(page, "Sign out");
  await expect(page).toHaveURL(/sign-in$/);
  await expect.poll(() => stored(page)).not.toMatch(new RegExp(`Sea Fox|token\\.|${owner.email}|${owner.user.id}`));
});

test("signing out at sea warns of unsent edits, and takes downloaded files too", async ({ page, owner }) => {
  const file = new File([await grainyPhoto(64, 48)], "panel.jpg");
  await owner.ok("createDocument", { vesselId: owner.vessel.id, kind: "schematic", title: "Breaker panel", file });
  await signIn(page, owner, "documents");
  await shown(page, "Breaker panel").click();
  await expect.poll(() => downloadCount(page)).toBeGreaterThan(0);
  await page.goto("/app/equipment");
  await press(page, "Add equipment");
  await page.context().setOffline(true);
  await press(page, "Generator", "radio");
  await field(page, "Maker").fill("Kohler");
  await field(page, "Model").fill("20EFOZD");
  await press(page, "Save");
  await expect(field(page, "Maker")).toHaveCount(0);
  await press(page, "Back");
  await press(page, "Settings");
  await press(page, "Sign out");
  await expect(shown(page, /1 edit has not reached the server/)).toBeVisible();
  await press(page, "Sign out anyway");
  await expect(page).toHaveURL(/sign-in$/);
  await expect.poll(() => stored(page)).not.toMatch(/Kohler|Breaker panel/);
  expect(await downloadCount(page)).toBe(0);
});

test("language and helm mode work offline, and then follow the user", async ({ page, owner }) => {
  await signIn(page, owner, "settings");
  await page.context().setOffline(true);
  await press(page, /^Helm mode/, "checkbox");
  await press(page, "Deutsch", "radio");
  await expect(shown(page, "Einstellungen")).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => owner.ok("getMe")).toMatchObject({ locale: "de", helmTheme: true });
  await owner.ok("updateMe", { locale: "it" });
  await page.reload();
  await expect(shown(page, "Impostazioni")).toBeVisible();
});

test("a vessel is added, deleted and restored, and a workspace's deletion is shown and cancelled", async ({
  page,
  server,
  owner,
}) => {
  const { workspaceId } = owner.vessel;
  await admin(server.settings, "set-plan", workspaceId, "pro");
  await signIn(page, owner);
  await header(page, "Sea Fox").click();
  await press(page, /Add vessel/);
  await field(page, "Vessel name").fill("Tern");
  await press(page, "Save");
  await expect(header(page, "Tern")).toBeVisible();
  await page.reload();
  await header(page, "Tern").click();
  await press(page, "Fleet overview");
  await expect(shown(page, "No hours logged")).toHaveCount(2);

  await page.goto(`/app/vessels/${owner.vessel.id}/edit`);
  await press(page, "Delete vessel");
  await field(page, "Type “Sea Fox” to confirm.").fill("sea fox");
  await press(page, "Delete vessel");
  await expect(header(page, "Tern")).toBeVisible();
  await press(page, "Settings");
  await press(page, /Test fleet/);
  await press(page, "Restore Sea Fox");
  await expect(shown(page, "2 of 3 vessels used")).toBeVisible();

  await press(page, /Request data deletion/);
  await press(page, "Delete workspace");
  await field(page, "Type “Test fleet” to confirm.").fill("Test fleet");
  await press(page, "Delete workspace");
  await expect(shown(page, /will be deleted on/)).toBeVisible();
  await page.goto("/app/");
  await press(page, "Review");
  await press(page, "Cancel deletion");
  await expect(shown(page, /will be deleted on/)).toHaveCount(0);
});
