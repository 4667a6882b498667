const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#]\S*)?$/;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export type ServerAddress = { origin: string } | { fault: "malformed" | "unencrypted" };

/** Reads a bare host or any link to the server. Plain `http` passes only on loopback, or in a development build. */
export function readServerAddress(typed: string, development: boolean = __DEV__): ServerAddress {
  const [, given, host, port = ""] = ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) return { fault: "malformed" };
  const local = LOOPBACK.test(host);
  const scheme = given ?? (local ? "http" : "https");
  if (scheme === "http" && !local && !development) return { fault: "unencrypted" };
  const usualPort = scheme === "https" ? ":443" : ":80";
  return { origin: `${scheme}://${host}${port === usualPort ? "" : port}` };
}
