// Serves the API and the app's development bundle, unencrypted, to a phone on the same private network.
import { networkInterfaces } from "node:os";
import { run } from "./lib/run.mjs";

const isPrivate = ({ address }) => /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/.test(address);
const host = process.argv[2] ?? Object.values(networkInterfaces()).flat().find(isPrivate)?.address;
if (!host) {
  console.error("This computer has no address on a private network. Join the phone's Wi-Fi and try again.");
  process.exit(1);
}

const port = process.env.PORT ?? "4000";
const origin = `http://${host}:${port}`;
// An empty value keeps the one in .env from applying.
const plainHttp = { HTTP_ON_OWN_NETWORK: "true", TLS_CERT: "", TLS_KEY: "", TRUST_PROXY: "" };
Object.assign(process.env, plainHttp, { HOST: host, PORT: port, PUBLIC_URL: origin });
process.argv.length = 2;
await import("./start.mjs");

console.log("Nothing is encrypted in this mode: use it only on a network that you trust.");
await run("npm start", {
  cwd: "apps/mobile",
  env: { EXPO_PUBLIC_SERVER_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: host },
}).finally(() => process.emit("SIGTERM"));
