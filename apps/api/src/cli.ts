#!/usr/bin/env node
import { config } from "dotenv";
import { SetupError } from "./config/settings";
import { appLink } from "./lib/links";
import { mailIsOn, outboxDir } from "./lib/mailer";
import { startServer } from "./server";

config({ quiet: true });

try {
  const server = await startServer(process.env);
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.stop().then(() => process.exit()));
  if (!mailIsOn()) console.log(`No mail server is set up: sign-in and invitation mails go to ${outboxDir()}`);
  console.log(`Marine Equipment Ledger is ready at ${appLink("")}`);
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
