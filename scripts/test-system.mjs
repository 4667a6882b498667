import { buildWebApp } from "./lib/app-steps.mjs";
import { run } from "./lib/run.mjs";
import { buildServer, install } from "./lib/steps.mjs";

await install();
await buildServer();
await buildWebApp();
await run("vitest run --config system-tests/vitest.config.mjs");
