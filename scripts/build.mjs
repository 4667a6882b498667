import { buildWebApp } from "./lib/app-steps.mjs";
import { buildServer, install } from "./lib/steps.mjs";

await install();
await buildServer();
await buildWebApp();
