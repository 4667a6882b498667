import { lookup } from "node:dns/promises";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer, type RequestListener, type Server } from "node:http";
import { createServer as createTlsServer } from "node:https";
import type { AddressInfo } from "node:net";
import { blame, settings, SetupError } from "../config/settings";
import { isLoopback, isPrivateNetwork } from "./addresses";
import { HOUR, MINUTE } from "./clock";

/** How long requests under way get to finish when the server stops. */
const GRACE_MS = 25_000;

// A manual takes long over a boat's connection, and a proxy keeps its idle connections for a minute.
const TIMEOUTS = { requestTimeout: HOUR, keepAliveTimeout: MINUTE + 5000 };
const SILENCE_MS = 5 * MINUTE;

export interface Listener {
  port: number;
  close(): Promise<void>;
}

/** Checks the settings for transport, and gives the server that they describe, not yet listening. */
export async function prepareListener(): Promise<Server> {
  const { HOST, TLS_CERT, TLS_KEY, TRUST_PROXY, HTTP_ON_OWN_NETWORK } = settings();
  if (TLS_CERT && TLS_KEY) {
    const cert = await readFile(TLS_CERT).catch(blame("TLS_CERT"));
    const key = await readFile(TLS_KEY).catch(blame("TLS_KEY"));
    try {
      return createTlsServer({ ...TIMEOUTS, cert, key });
    } catch (error) {
      return blame("TLS_CERT, TLS_KEY")(error);
    }
  }
  const { address } = await lookup(HOST).catch(blame("HOST"));
  if (!isLoopback(address) && !TRUST_PROXY && !(HTTP_ON_OWN_NETWORK && isPrivateNetwork(address))) {
    throw new SetupError(
      `HOST: other machines can reach ${HOST}, so it needs encryption. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind a proxy that has TLS.`,
    );
  }
  return createServer(TIMEOUTS);
}

export async function listen(server: Server, app: RequestListener): Promise<Listener> {
  const { PORT, HOST } = settings();
  server.on("request", app).setTimeout(SILENCE_MS).listen(PORT, HOST);
  await once(server, "listening").catch(blame("HOST, PORT"));
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      // A kept-alive connection would otherwise stay open after its last answer.
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
