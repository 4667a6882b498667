import { join } from "node:path";
import { fileURLToPath } from "node:url";

// Built files lie as deep below apps/api as this one does, so the same path holds for both.
const apiRoot = fileURLToPath(new URL("../..", import.meta.url));

export const MIGRATIONS_DIR = join(apiRoot, "prisma/migrations");
export const PACKAGE_FILE = join(apiRoot, "../../package.json");
export const WEB_APP_DIR = join(apiRoot, "../mobile/dist");

/** The built form of `src/workers/<name>.worker.ts`. */
export const workerFile = (name: string): string => join(apiRoot, "dist/workers", `${name}.js`);
