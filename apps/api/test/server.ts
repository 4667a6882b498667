import { afterAll, beforeAll, onTestFinished, vi } from "vitest";
import { db } from "../src/lib/database";
import { startServer } from "../src/server";
import { TestClient } from "./client";
import { emptyStorage } from "./data-dir";

/** A real server in this process for the tests of one file. `db()` reaches its database. */
export function useServer(moreSettings = () => ({})) {
  let storage, running;
  const server = {
    async start(overrides = {}) {
      server.settings = { PORT: "0", LOG_LEVEL: "error", ...storage.settings, ...(await moreSettings()), ...overrides };
      running = await startServer(server.settings);
      server.url = `http://127.0.0.1:${running.port}`;
    },
    async restart(overrides) {
      await running.stop();
      await server.start(overrides);
    },
    visitor: () => new TestClient(server),
    signUp: (fields) => TestClient.signUp(server, fields),
    /** A new admin with a workspace and a vessel. */
    async newOwner(plan = "free") {
      const owner = await server.signUp();
      const vessel = await owner.addVessel();
      await db().workspace.update({ where: { id: vessel.workspaceId }, data: { plan } });
      return { owner, vessel, vesselId: vessel.id, workspaceId: vessel.workspaceId };
    },
    /** A new user with an active seat, whatever the plan allows. */
    async newCrew(workspaceId, role, vesselIds = []) {
      const crew = await server.signUp();
      const data = { workspaceId, userId: crew.user.id, inviteEmail: crew.email, role, vesselIds, status: "active" };
      return Object.assign(crew, { seat: await db().seat.create({ data }) });
    },
  };
  beforeAll(async () => {
    storage = await emptyStorage();
    await server.start();
  });
  afterAll(async () => {
    await running?.stop();
    await storage.remove();
  });
  return server;
}

/** Moves this process's clock, which is the server's, for the rest of the test. */
export function travel(milliseconds) {
  const now = Date.now() + milliseconds;
  vi.useFakeTimers({ toFake: ["Date"], shouldAdvanceTime: true, now });
  vi.setSystemTime(now);
  onTestFinished(() => vi.useRealTimers());
}
