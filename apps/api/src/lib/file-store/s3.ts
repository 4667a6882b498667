import { randomUUID } from "node:crypto";
import { open, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Readable } from "node:stream";
import { paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import { settings } from "../../config/settings";
import { MINUTE } from "../clock";
import { StoreUnavailable } from "../outage";
import type { FileStore } from "./file-store";

/** A missing key is our fault; anything else that the store answers, or fails to, is an outage. */
function failed(error: Error): never {
  if (error.name === "NoSuchKey" || error.name === "NotFound") throw error;
  throw new StoreUnavailable("The file store failed.", { cause: error });
}

export async function openS3Store(): Promise<FileStore> {
  const { S3_ENDPOINT, S3_BUCKET: Bucket, S3_REGION, DATA_DIR } = settings();
  const { S3_ACCESS_KEY_ID: accessKeyId = "", S3_SECRET_ACCESS_KEY: secretAccessKey = "" } = settings();
  // The SDK's version is pinned, so its warning that later ones need a newer Node is only noise in the log.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = "true";
  const client = new S3({
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    defaultsMode: "legacy",
    // Not every S3-compatible store reads the checksums that the SDK adds by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    // A download holds its socket for as long as a boat's connection takes, so sockets are not rationed.
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: MINUTE,
      httpAgent: { keepAlive: true, maxSockets: Infinity },
      httpsAgent: { keepAlive: true, maxSockets: Infinity },
    },
  });
  await client.listObjectsV2({ Bucket, MaxKeys: 1 });

  async function keysBelow(Prefix: string): Promise<string[]> {
    const keys: string[] = [];
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      keys.push(...Contents.flatMap(({ Key }) => (Key && !Key.endsWith("/") ? Key : [])));
    }
    return keys;
  }

  /** One PUT is all or nothing, but needs its length first. The spool has no name, so no crash can leave it behind. */
  async function writeStream(Key: string, source: Readable): Promise<void> {
    const path = join(DATA_DIR, randomUUID());
    const spool = await open(path, "wx+", 0o600);
    try {
      await rm(path);
      await writeFile(spool, source);
      const { size: ContentLength } = await spool.stat();
      const Body = spool.createReadStream({ start: 0 });
      await client
        .putObject({ Bucket, Key, Body, ContentLength })
        .catch(failed)
        .finally(() => Body.destroy());
    } finally {
      await spool.close();
    }
  }

  return {
    async write(Key, source) {
      if (source instanceof Uint8Array) await client.putObject({ Bucket, Key, Body: source }).catch(failed);
      else await writeStream(Key, source);
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.getObject({ Bucket, Key, Range }).catch(failed)).Body as Readable;
    },
    size: async (Key) => (await client.headObject({ Bucket, Key }).catch(failed)).ContentLength ?? 0,
    async copy(from, Key) {
      await client.copyObject({ Bucket, Key, CopySource: `${Bucket}/${from}` }).catch(failed);
    },
    list: () => keysBelow("").catch(failed),
    async remove(key) {
      for (const Key of key.endsWith("/") ? await keysBelow(key).catch(failed) : [key]) {
        await client.deleteObject({ Bucket, Key }).catch(failed);
      }
    },
  };
}
