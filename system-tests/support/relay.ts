import { once } from "node:events";
import { connect, createServer } from "node:net";
import { onTestFinished } from "vitest";

/** Stands before a server on loopback, so that a test can take that server away and bring it back. */
export async function relayTo(address) {
  const url = new URL(address);
  const targetPort = Number(url.port);
  const sockets = new Set();
  const server = createServer((near) => {
    const far = connect(targetPort, "127.0.0.1");
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on("error", () => to.destroy()).pipe(to);
    }
  });
  const listen = (port) => once(server.listen(port, "127.0.0.1"), "listening");
  function cut() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  await listen(0);
  onTestFinished(cut);
  url.port = server.address().port;
  return { url: url.href, cut, mend: () => listen(Number(url.port)) };
}
