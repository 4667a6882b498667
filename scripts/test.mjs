import { buildWebApp } from "./lib/app-steps.mjs";
import { findChromium } from "./lib/chromium.mjs";
import { run } from "./lib/run.mjs";
import { buildServer, install } from "./lib/steps.mjs";

await install();
await buildServer();
await buildWebApp();
if (!findChromium()) await run("playwright install --with-deps chromium");

console.log("Linting, and checking format and types…");
const projects = ["packages/shared", "apps/api", "apps/mobile"];
await Promise.all([
  run("npm run --silent lint"),
  run("prettier --check --log-level warn ."),
  ...projects.map((project) => run(`tsc -p ${project}`)),
]);

await run("vitest run");
await run("jest", { cwd: "apps/mobile" });
await run("playwright test");
