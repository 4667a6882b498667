import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { afterAll, beforeAll, vi } from "vitest";

const PORTS = ["master", "volume", "filer", "s3"].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
const KEYS = { accessKey: "ledger", secretKey: randomUUID() };

async function freePorts() {
  const servers = PORTS.map(() => createServer().listen(0, "127.0.0.1"));
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = Object.fromEntries(servers.map((server, index) => [PORTS[index], server.address().port]));
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

/** A real S3 store on loopback for the tests of one file. `weed` must be on PATH. */
export function useSeaweedFs() {
  let folder, weed, endpoint, client;
  const store = {
    /** The settings for a new, empty bucket. */
    async newBucket() {
      const Bucket = randomUUID();
      await client.createBucket({ Bucket });
      return {
        S3_ENDPOINT: endpoint,
        S3_BUCKET: Bucket,
        S3_ACCESS_KEY_ID: KEYS.accessKey,
        S3_SECRET_ACCESS_KEY: KEYS.secretKey,
      };
    },
    keysIn: async ({ S3_BUCKET: Bucket }) =>
      ((await client.listObjectsV2({ Bucket })).Contents ?? []).map(({ Key }) => Key),
  };

  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), "ledger-test-"));
    const identities = [{ name: "ledger", credentials: [KEYS], actions: ["Admin", "Read", "Write", "List"] }];
    writeFileSync(join(folder, "s3.json"), JSON.stringify({ identities }));
    const ports = await freePorts();
    const options = {
      ...ports,
      dir: folder,
      ip: "127.0.0.1",
      "ip.bind": "127.0.0.1",
      "master.telemetry": false,
      "master.volumeSizeLimitMB": 64,
      "volume.max": 200,
      "volume.minFreeSpace": "100MiB",
      s3: true,
      "s3.config": join(folder, "s3.json"),
      "s3.port.iceberg": 0,
    };
    const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
    weed = spawn("weed", ["server", ...flags], { cwd: folder, stdio: "ignore" });
    await once(weed, "spawn");
    endpoint = `http://127.0.0.1:${ports["s3.port"]}`;
    const credentials = { accessKeyId: KEYS.accessKey, secretAccessKey: KEYS.secretKey };
    client = new S3({ endpoint, credentials, region: "us-east-1", forcePathStyle: true });
    const firstWrite = async () =>
      client.putObject({ Bucket: (await store.newBucket()).S3_BUCKET, Key: "ready", Body: "x".repeat(10_000) });
    await vi.waitFor(firstWrite, { timeout: 120_000, interval: 500 });
  });
  afterAll(async () => {
    if (weed?.kill("SIGKILL")) await once(weed, "close");
    rmSync(folder, { recursive: true, force: true });
  });
  return store;
}
