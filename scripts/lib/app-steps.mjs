import { copyFile } from "node:fs/promises";
import { run } from "./run.mjs";
import { whenStale } from "./stale.mjs";
import { buildViewer } from "./viewer-step.mjs";

const APP = "apps/mobile";
const inputs = [
  "package-lock.json",
  "packages/shared/src",
  ...["src", "assets", "public", "index.ts", "app.json"].map((path) => `${APP}/${path}`),
];

export async function buildWebApp() {
  await buildViewer();
  await whenStale(
    { name: "web", label: "Building the web app (about a minute)", inputs, output: `${APP}/dist/index.html` },
    async () => {
      await run("expo export --platform web --output-dir dist", { cwd: APP, quiet: true });
      await copyFile(
        new URL(import.meta.resolve("zxing-wasm/reader/zxing_reader.wasm")),
        `${APP}/dist/zxing_reader.wasm`,
      );
    },
  );
}
