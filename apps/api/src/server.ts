import { createApp } from "./app";
import { loadSettings } from "./config/settings";
import { listenForCommands } from "./lib/control-socket";
import { flushCrashReports, startCrashReports } from "./lib/crash-reports";
import { sqlTransaction } from "./lib/database";
import { migrate } from "./lib/database/migrate";
import { startJobRunner } from "./lib/jobs/runner";
import { listen, prepareListener } from "./lib/listener";
import { log } from "./lib/log";
import { closeWorkerPools } from "./lib/worker-pool";
import { background } from "./services/background";
import { performAdminCommand } from "./services/operations/admin-commands";
import { openStorage } from "./services/operations/storage";
import { takeOverFromLastProcess } from "./services/operations/take-over";

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

export async function startServer(environment: Record<string, string | undefined>): Promise<RunningServer> {
  const settings = loadSettings(environment);
  log.level = settings.LOG_LEVEL;
  await startCrashReports(settings.SENTRY_DSN);
  const http = await prepareListener();

  // What has been started, the latest first, which is the order to stop in.
  const started: (() => Promise<void>)[] = [flushCrashReports];
  async function stop(): Promise<void> {
    for (const stopPart of started.splice(0)) await stopPart();
  }

  try {
    started.unshift(closeWorkerPools, await openStorage());
    await sqlTransaction((client) => migrate(client));
    if (!settings.DATABASE_URL) {
      await takeOverFromLastProcess();
      started.unshift(await listenForCommands(performAdminCommand));
    }
    const listener = await listen(http, createApp());
    settings.PORT = listener.port;
    started.unshift(listener.close, startJobRunner(background.jobs, background.chores));
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: settings.PORT, stop };
}
