import { pipeline } from "node:stream/promises";
import { fileStore } from "../lib/file-store";
import { sha256 } from "../lib/tokens";
import type { Exchange } from "./bind";

export interface StoredFile {
  fileKey: string;
  mimeType: string;
  /** The name to save it under. */
  name: string;
}

/** Streams a stored file, with `Range` and `ETag`, in a way that keeps it from running as a page of ours. */
export async function sendFile(
  { request, response }: Exchange,
  { fileKey, mimeType, name }: StoredFile,
  cacheControl = "private, no-cache",
): Promise<void> {
  const size = await fileStore().size(fileKey);
  const etag = `"${sha256(fileKey).slice(0, 32)}"`;
  const asked = (request.get("if-range") ?? etag) === etag ? request.range(size, { combine: true }) : undefined;
  const range = Array.isArray(asked) && asked.type === "bytes" && asked.length === 1 ? asked[0] : undefined;
  response.set({ ETag: etag, "Accept-Ranges": "bytes", "Cache-Control": cacheControl });
  if (request.get("if-none-match") === etag) return void response.status(304).end();
  if (asked === -1) return void response.status(416).set("Content-Range", `bytes */${size}`).end();

  const bytes = await fileStore().read(fileKey, range);
  response.attachment(name.replace(/[\\/]/g, "-")).set({
    "Content-Disposition": String(response.get("Content-Disposition")).replace("attachment", "inline"),
    "Content-Type": mimeType,
    "Content-Length": String(range ? range.end - range.start + 1 : size),
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
  });
  if (range) response.status(206).set("Content-Range", `bytes ${range.start}-${range.end}/${size}`);
  response.flushHeaders();
  await pipeline(bytes, response);
}
