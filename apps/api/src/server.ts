import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp } from "./app";
import { loadSettings } from "./config/settings";
import { openDatabase } from "./lib/database";
import { releaseAllClaims } from "./lib/jobs/claims";
import { startJobRunner } from "./lib/jobs/runner";
import { log } from "./lib/log";
import { closeWorkerPools } from "./lib/worker-pool";
import { background } from "./services/background";

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

export async function startServer(environment: Record<string, string | undefined>): Promise<RunningServer> {
  const settings = loadSettings(environment);
  log.level = settings.LOG_LEVEL;
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const closeDatabase = await openDatabase();
  if (!settings.DATABASE_URL) await releaseAllClaims();

  const http = createServer(createApp()).listen(settings.PORT, settings.HOST);
  await once(http, "listening");
  settings.PORT = (http.address() as AddressInfo).port;
  const stopJobs = startJobRunner(background.jobs, background.chores);

  return {
    port: settings.PORT,
    async stop() {
      await new Promise((resolve) => http.close(resolve));
      await stopJobs();
      await closeWorkerPools();
      await closeDatabase();
    },
  };
}
