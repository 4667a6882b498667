import { spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter, join } from "node:path";
import { fileURLToPath } from "node:url";

export const root = fileURLToPath(new URL("../..", import.meta.url));

const toolEnvironment = {
  PATH: join(root, "node_modules/.bin") + delimiter + process.env.PATH,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  CHECKPOINT_DISABLE: "1",
};

/** Runs a tool of the project, and throws if it fails. A quiet tool's output is shown only then. */
export async function run(command, { cwd = ".", env, quiet } = {}) {
  const child = spawn(command, {
    cwd: join(root, cwd),
    env: { ...process.env, ...toolEnvironment, ...env },
    shell: true,
    stdio: quiet ? ["ignore", "pipe", "pipe"] : "inherit",
  });
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on("data", (chunk) => output.push(chunk));
  const [code] = await once(child, "close");
  if (code !== 0) throw new Error(`${Buffer.concat(output)}\n"${command}" failed.`);
}
