import { buildWebApp } from "./lib/app-steps.mjs";
import { buildServer, install } from "./lib/steps.mjs";

await install();
await buildServer();
if (process.argv[2] !== "admin") await buildWebApp();
await import("../apps/api/dist/bin/cli.js");
