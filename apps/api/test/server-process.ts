import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const CLI = fileURLToPath(new URL("../dist/bin/cli.js", import.meta.url));

/** The built server as a process of its own, as an operator runs it. Resolves once it says that it is ready. */
export async function spawnServer(settings) {
  const env = { PATH: process.env.PATH, PORT: "0", LOG_LEVEL: "error", ...settings };
  const child = spawn(process.execPath, [CLI], { env, cwd: settings.DATA_DIR });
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
