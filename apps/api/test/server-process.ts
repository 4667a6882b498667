import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

export const CLI = fileURLToPath(new URL("../dist/bin/cli.js", import.meta.url));

/** The built server as a process of its own, as an operator runs it. Resolves once it says that it is ready. */
export async function spawnServer(settings, command = [process.execPath, CLI]) {
  const env = { PATH: process.env.PATH, PORT: "0", LOG_LEVEL: "error", ...settings };
  const child = spawn(command[0], command.slice(1), { env, cwd: settings.DATA_DIR });
  const exited = once(child, "close");
  const server = { child, settings: env, output: "" };
  server.stop = async (signal = "SIGTERM") => {
    child.kill(signal);
    await exited;
  };
  server.url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        server.output += chunk;
        const ready = /ready at (\S+)\/app\//.exec(server.output);
        if (ready) resolve(ready[1]);
      });
    }
    exited.then(() => reject(new Error(server.output)));
  });
  return server;
}

/** Runs the admin tool as a process of its own, and gives what it printed. Throws with its complaint if it fails. */
export async function admin(settings, ...words) {
  const options = { env: { PATH: process.env.PATH, ...settings }, cwd: tmpdir() };
  return (await promisify(execFile)(process.execPath, [CLI, "admin", ...words], options)).stdout;
}
