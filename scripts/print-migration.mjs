// Prints the SQL that takes the schema of a git revision (or, with none, an empty database) to the present schema.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { SchemaEngine } from "@prisma/schema-engine-wasm";
import { root } from "./lib/run.mjs";

const SCHEMA = "apps/api/prisma/schema";
const git = (...args) => execFileSync("git", args, { cwd: root, encoding: "utf8" });
const schemaOf = (paths, read) => ({
  tag: "schemaDatamodel",
  files: paths.map((path) => ({ path, content: read(path) })),
});

const [revision] = process.argv.slice(2);
const to = schemaOf(
  readdirSync(join(root, SCHEMA)).map((name) => `${SCHEMA}/${name}`),
  (path) => readFileSync(join(root, path), "utf8"),
);
const from = revision
  ? schemaOf(git("ls-tree", "--name-only", revision, `${SCHEMA}/`).trim().split("\n"), (path) =>
      git("show", `${revision}:${path}`),
    )
  : { tag: "empty" };

// The engine wants a connection, but comparing two schemas reads only its version and namespace.
const ok = (value) => ({ ok: true, value });
const connection = {
  provider: "postgres",
  adapterName: "none",
  getConnectionInfo: () => ok({ schemaName: "public", supportsRelationJoins: true }),
  queryRaw: async () => ok({ columnNames: [], columnTypes: [], rows: [] }),
  executeRaw: async () => ok(0),
  executeScript: async () => ok(),
  startTransaction: async () => ok(),
  dispose: async () => ok(),
};
const adapter = { ...connection, connect: async () => ok(connection), connectToShadowDb: async () => ok(connection) };
const datamodels = to.files.map(({ path, content }) => [path, content]);
const engine = await SchemaEngine.new({ datamodels }, () => {}, adapter);
const { stdout } = await engine.diff({
  from,
  to,
  script: true,
  exitCode: null,
  filters: { externalTables: [], externalEnums: [] },
});
process.stdout.write(stdout);
