import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { root } from "./run.mjs";
import { whenStale } from "./stale.mjs";

const SOURCE = "apps/mobile/src/features/documents/viewer-page";
const GENERATED = "apps/mobile/src/features/documents/generated";
const SERVED = "apps/mobile/public/generated/viewer";
const PDFJS = join(root, "node_modules/pdfjs-dist");

/** Without the decoders, JPEG 2000 and JBIG2 scans come out blank. */
const binaries = () =>
  Object.fromEntries(
    [
      ["wasm", /^(openjpeg|jbig2|qcms_bg)\.wasm$/],
      ["standard_fonts", /\.(pfb|ttf)$/],
    ].flatMap(([folder, wanted]) =>
      readdirSync(join(PDFJS, folder))
        .filter((name) => wanted.test(name))
        .map((name) => [name, readFileSync(join(PDFJS, folder, name), "base64")]),
    ),
  );

async function bundle(entry, options) {
  const { build } = await import("esbuild");
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    target: ["safari16.4", "chrome111"],
    loader: { ".svg": "dataurl", ".gif": "dataurl" },
    logLevel: "error",
    ...options,
  });
  return outputFiles[0].text;
}

/** pdf.js with all that it needs: one script for the web, whose content policy bars inline ones, and one page for phones. */
export const buildViewer = () =>
  whenStale(
    {
      name: "viewer",
      label: "Building the PDF viewer",
      inputs: ["package-lock.json", "scripts/lib/viewer-step.mjs", SOURCE],
      output: SERVED,
    },
    async () => {
      const embedded = {
        worker: await bundle(join(PDFJS, "legacy/build/pdf.worker.mjs")),
        styles: await bundle(join(root, SOURCE, "page.css")),
        binaries: binaries(),
      };
      const script = await bundle(join(root, SOURCE, "page.ts"), { define: { EMBEDDED: JSON.stringify(embedded) } });
      // The server lets browsers keep a file named by its hash, which is what opens the viewer offline.
      const name = `page.${createHash("md5").update(script).digest("hex")}.js`;
      const head =
        '<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1">';
      for (const folder of [GENERATED, SERVED]) {
        rmSync(join(root, folder), { recursive: true, force: true });
        mkdirSync(join(root, folder), { recursive: true });
      }
      writeFileSync(
        join(root, GENERATED, "viewer.html"),
        `${head}<body><script>${script.replaceAll("<!--", "\\x3c!--")}</script>`,
      );
      writeFileSync(join(root, GENERATED, "viewer-address.js"), `export default "/app/generated/viewer/${name}";\n`);
      writeFileSync(join(root, SERVED, name), script);
    },
  );
