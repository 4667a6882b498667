// Writes this release's data set into stored-data/<version>: a backup, and what the API answered about it.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { buildServer } from "../../../scripts/lib/steps.mjs";
import { PACKAGE_FILE } from "../src/lib/paths";
import { TestClient } from "./client";
import { admin, spawnServer } from "./server-process";
import { stockVessel } from "./stocked-vessel";

const { version } = JSON.parse(readFileSync(PACKAGE_FILE, "utf8"));
const folder = fileURLToPath(new URL(`stored-data/${version}`, import.meta.url));
const settings = { DATA_DIR: mkdtempSync(join(tmpdir(), "ledger-test-")) };
await buildServer();
const server = await spawnServer(settings);

try {
  const owner = await TestClient.signUp(server, { email: "owner@example.test" });
  const { vessel, document, receipt, session, order, photo, qrAccess } = await stockVessel(owner);
  const aboard = { vesselId: vessel.id };
  const requests = [
    ["listWorkspaces", {}],
    ["listVessels", {}],
    ["listSeats", { workspaceId: vessel.workspaceId }],
    ["listShops", { workspaceId: vessel.workspaceId }],
    ...["Equipment", "Tasks", "FaultCodes", "ServiceRecords", "Documents", "Sessions", "WorkOrders"].map((noun) => [
      `list${noun}`,
      aboard,
    ]),
    ["listMessages", { sessionId: session.id }],
    ["getTechnicianView", { token: qrAccess.token }],
    ["getDocumentFile", { id: document.id }],
    ["getDocumentFile", { id: receipt.id }],
    ["getPhoto", { key: photo.key }],
    ["getWorkOrderPdf", { id: order.id }],
  ];
  const answers = [];
  for (const [route, input] of requests) {
    const { status, data, bytes } = await owner.call(route, input);
    if (status !== 200) throw new Error(`${route} answered ${status}.`);
    answers.push({ route, input, answer: data ?? { size: bytes.length } });
  }

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  console.log(await admin(settings, "backup", join(folder, "backup")));
  const { email, password } = owner;
  const facts = { at: Date.now(), publicUrl: server.url, email, password, ...aboard, sessionId: session.id, answers };
  writeFileSync(join(folder, "facts.json"), `${JSON.stringify(facts, null, 2)}\n`);
} finally {
  await server.stop();
  rmSync(settings.DATA_DIR, { recursive: true });
}
