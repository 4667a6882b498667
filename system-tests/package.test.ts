import { execFile } from "node:child_process";
import { existsSync, readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { TestClient } from "../apps/api/test/client";
import { startMailbox } from "../apps/api/test/mailbox";
import { MANUAL_PAGES } from "../apps/api/test/manual-fixture";
import { scratchFolder, scratchServer } from "../apps/api/test/scratch";
import { root } from "../scripts/lib/run.mjs";
import { stockVessel } from "../apps/api/test/stocked-vessel";

const run = promisify(execFile);

// An operator's shell has neither the test runner's variables nor the checkout's tools.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(VITEST|NODE_ENV$|BASE_URL$)/.test(name))),
  PATH: process.env.PATH.replace(/[^:]*node_modules\/\.bin:/g, ""),
};

async function packed() {
  const folder = scratchFolder();
  await run("npm", ["pack", "--silent", "--pack-destination", folder], { cwd: root, env });
  return join(folder, readdirSync(folder)[0]);
}

test.each([
  ["the tarball of npm pack", packed],
  ["a git URL, at the last commit", () => `git+file://${root}`],
])("installed from %s, the package does the main job", async (_name, source) => {
  const home = scratchFolder();
  writeFileSync(join(home, "package.json"), "{}");
  await run("npm", ["install", "--no-audit", "--no-fund", "--prefer-offline", await source()], { cwd: home, env });
  for (const unwanted of ["expo", "react-native", "esbuild", "marine-equipment-ledger/apps/api/src"]) {
    expect(existsSync(join(home, "node_modules", unwanted)), unwanted).toBe(false);
  }

  const command = join(home, "node_modules/.bin/marine-ledger");
  const DATA_DIR = scratchFolder();
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const server = await scratchServer({ DATA_DIR, SMTP_URL: mailbox.url }, [command]);
  const [, script] = /<script src="([^"]+)"/.exec(await (await fetch(server.url)).text());
  expect((await fetch(server.url + script)).headers.get("content-type")).toContain("javascript");

  const owner = await TestClient.signUp(server);
  const { vessel, session, order } = await stockVessel(owner);
  const [, reply] = await owner.ok("listMessages", { sessionId: session.id });
  expect(reply.citations).toContainEqual(expect.objectContaining({ page: MANUAL_PAGES.faultCodes }));
  await owner.ok("sendWorkOrder", { id: order.id, via: "email" });
  await expect.poll(() => mailbox.to("shop@example.test")[0]?.attachments[0].filename).toContain(order.number);

  const { stdout } = await run(command, ["admin", "set-plan", vessel.workspaceId, "pro"], {
    cwd: home,
    env: { PATH: env.PATH, DATA_DIR },
  });
  expect(stdout).toContain("now on the pro plan");
});
