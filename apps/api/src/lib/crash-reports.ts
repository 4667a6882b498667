import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import type * as Sentry from "@sentry/node-core/light";
import { PACKAGE_FILE } from "./paths";
import { safeError } from "./safe-error";

const FLUSH_MS = 2000;

let sentry: typeof Sentry | undefined;

/** With no DSN the SDK is not even loaded. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
  sentry = undefined;
  if (!dsn) return;
  const { name, version } = JSON.parse(await readFile(PACKAGE_FILE, "utf8")) as { name: string; version: string };
  sentry = await import("@sentry/node-core/light");
  sentry.initWithoutDefaultIntegrations({
    dsn,
    release: `${name}@${version}`,
    sendClientReports: false,
    beforeSend({ type, event_id, timestamp, platform, level, release, exception }) {
      // A whole path would tell the operator's user name.
      for (const frame of exception?.values?.flatMap(({ stacktrace }) => stacktrace?.frames ?? []) ?? []) {
        frame.filename &&= basename(frame.filename);
        delete frame.module;
      }
      return { type, event_id, timestamp, platform, level, release, exception };
    },
  });
}

export async function flushCrashReports(): Promise<void> {
  await sentry?.flush(FLUSH_MS);
}

export function reportCrash(thrown: unknown): void {
  if (!sentry) return;
  const { type, message, stack } = safeError(thrown);
  sentry.captureException(Object.assign(new Error(message), { name: type, stack: `${type}\n${stack}` }));
}
