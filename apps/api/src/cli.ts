#!/usr/bin/env node
import { config } from "dotenv";
import { runAdmin } from "./admin";
import { SetupError } from "./config/settings";
import { flushCrashReports } from "./lib/crash-reports";
import { appLink } from "./lib/links";
import { log } from "./lib/log";
import { mailIsOn, outboxDir } from "./lib/mailer";
import { startServer } from "./server";
import { parseAdminCommand, USAGE } from "./services/operations/admin-commands";

async function serve(): Promise<void> {
  const server = await startServer(process.env);
  let stopping: Promise<void> | undefined;
  // Ctrl-C arrives twice under npm: from the terminal, and passed on.
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit())));
  }
  // npm passes a signal only to the shell between it and this process, which dies without passing it on.
  if (/^(start|npx)$/.test(process.env.npm_lifecycle_event ?? "")) {
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && process.emit("SIGTERM"), 250).unref();
  }
  process.on("uncaughtException", (err) => {
    log.fatal({ err }, "the server crashed");
    void flushCrashReports().finally(() => process.exit(1));
  });
  if (!mailIsOn()) console.log(`No mail server is set up: sign-in and invitation mails go to ${outboxDir()}`);
  console.log(`Marine Equipment Ledger is ready at ${appLink("")}`);
}

config({ quiet: true });
const [mode, ...words] = process.argv.slice(2);
// npm runs a script in the package's folder, and says in INIT_CWD where it was called from.
const calledFrom = process.env.INIT_CWD ?? process.cwd();

try {
  if (mode === undefined) await serve();
  else if ([mode, ...words].includes("--help")) console.log(USAGE);
  else if (mode === "admin") console.log(await runAdmin(parseAdminCommand(words, calledFrom), process.env));
  else throw new SetupError(USAGE);
} catch (error) {
  // A failed system call says all that the operator needs: which path, and what was wrong with it.
  const plain = error instanceof SetupError || (error as NodeJS.ErrnoException).syscall;
  console.error(plain ? (error as Error).message : error);
  process.exit(1);
}
