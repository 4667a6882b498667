import { once } from "node:events";
import { readFile, realpath, rm, writeFile } from "node:fs/promises";
import { createServer, request, type IncomingMessage } from "node:http";
import { join } from "node:path";
import { json, text } from "node:stream/consumers";
import { settings, SetupError } from "../config/settings";
import { privateSocket } from "./private-socket";

interface Note {
  /** A copy of the folder has the note too, and must not lead to the original's server. */
  dataDir: string;
  socketPath: string;
}

const noteFile = (): string => join(settings().DATA_DIR, "control.json");

/** Lets the admin tool reach the one process that has the embedded database open. The result stops listening. */
export async function listenForCommands<Command>(
  perform: (command: Command) => Promise<string>,
): Promise<() => Promise<void>> {
  const socket = await privateSocket();
  const server = createServer((incoming, response) => {
    json(incoming)
      .then((command) => perform(command as Command))
      .then(
        (answer) => response.end(answer),
        (error: Error) => response.writeHead(500).end(error.message),
      );
  });
  await once(server.listen(socket.path), "listening");
  const file = noteFile();
  const note: Note = { dataDir: await realpath(settings().DATA_DIR), socketPath: socket.path };
  await writeFile(file, JSON.stringify(note), { mode: 0o600 });
  return async () => {
    await rm(file, { force: true });
    await new Promise((resolve) => server.close(resolve));
    await socket.remove();
  };
}

async function findServer(): Promise<string | undefined> {
  try {
    const note = JSON.parse(await readFile(noteFile(), "utf8")) as Note;
    return note.dataDir === (await realpath(settings().DATA_DIR)) ? note.socketPath : undefined;
  } catch {
    return undefined;
  }
}

/** The answer of the server that runs on DATA_DIR; undefined if none does. */
export async function sendCommand(command: object): Promise<string | undefined> {
  const socketPath = await findServer();
  if (!socketPath) return undefined;
  const sent = request({ socketPath, method: "POST", agent: false }).end(JSON.stringify(command));
  try {
    const [response] = (await once(sent, "response")) as [IncomingMessage];
    if (response.statusCode === 200) return await text(response);
    throw new SetupError(await text(response));
  } catch (error) {
    // The note has outlived a server that was killed.
    if ((error as NodeJS.ErrnoException).syscall === "connect") return undefined;
    throw error;
  }
}
