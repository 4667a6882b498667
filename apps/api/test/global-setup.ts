import { existsSync, mkdirSync } from "node:fs";
import { dirname } from "node:path";
import { buildServer } from "../../../scripts/lib/steps.mjs";
import { createPglite } from "../src/lib/database/durable-pglite";
import { EMPTY_DATABASE } from "./data-dir";

export default async function setUp() {
  // Worker threads load built files.
  await buildServer();
  if (existsSync(EMPTY_DATABASE)) return;
  mkdirSync(dirname(EMPTY_DATABASE), { recursive: true });
  await createPglite(EMPTY_DATABASE);
}
