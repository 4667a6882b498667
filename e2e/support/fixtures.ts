import { test as base, expect } from "@playwright/test";
import { TestClient } from "../../apps/api/test/client";
import { emptyStorage } from "../../apps/api/test/data-dir";
import { startMailbox } from "../../apps/api/test/mailbox";
import { spawnServer } from "../../apps/api/test/server-process";

export { expect };

export const test = base.extend({
  /** The built server with a real SMTP server beside it, one pair for each worker. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
    async ({}, provide) => {
      const [storage, mailbox] = await Promise.all([emptyStorage(), startMailbox()]);
      const server = await spawnServer({ ...storage.settings, SMTP_URL: mailbox.url });
      await provide(Object.assign(server, { mailbox }));
      await Promise.all([server.stop(), mailbox.stop()]);
      await storage.remove();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
  /** An API client for a new admin, whose vessel Sea Fox is its `vessel`. */
  owner: async ({ server }, provide) => {
    const owner = await TestClient.signUp(server);
    await provide(Object.assign(owner, { vessel: await owner.addVessel() }));
  },
});

/** Screens that lie under the top one stay in the page, so look only at what shows. */
export const shown = (page, text, options) => page.getByText(text, options).filter({ visible: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
export const press = (page, name, role = "button") =>
  page
    .getByRole(role, { name, exact: typeof name === "string" })
    .last()
    .click();

/** Signs in through the form, then opens a path below /app/. */
export async function signIn(page, { email, password }, path = "") {
  await page.goto("/app/");
  await page.locator("input[inputmode=email]").fill(email);
  await page.locator("input[type=password]").fill(password);
  await page
    .getByRole("button", { name: /^(Sign in|Iniciar sesi|Accedi$|Se connecter|Anmelden|Iniciar sess)/ })
    .first()
    .click();
  await expect(page.locator("input[type=password]")).toHaveCount(0);
  if (path) await page.goto(`/app/${path}`);
}
