import { settings } from "../config/settings";

/** The base of every link. It never comes from a request, whose Host header anyone can set. */
export function publicUrl(): string {
  const { PUBLIC_URL, HOST, PORT, TLS_CERT } = settings();
  return PUBLIC_URL ?? `${TLS_CERT ? "https" : "http"}://${HOST.includes(":") ? `[${HOST}]` : HOST}:${PORT}`;
}

/** A page of the web app, which offers to open the same place in the phone app. */
export const appLink = (path: string): string => `${publicUrl()}/app/${path}`;

/** True while links work only on the computer that runs the server. */
export const linksAreLocal = (): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1?\]|0\.0\.0\.0)$/.test(new URL(publicUrl()).hostname);
