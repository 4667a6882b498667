import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync, statfsSync } from "node:fs";
import { createServer, request } from "node:http";
import { get as getOverTls } from "node:https";
import { hostname } from "node:os";
import { join } from "node:path";
import { json, text } from "node:stream/consumers";
import { expect, onTestFinished, test, vi } from "vitest";
import { TestClient } from "../test/client";
import { scratchFolder, scratchServer, scratchStorage } from "../test/scratch";
import { useServer } from "../test/server";
import { flushCrashReports } from "./lib/crash-reports";
import { db } from "./lib/database";

vi.mock("node:fs", async (original) => {
  const fs = await original();
  return { ...fs, statfsSync: vi.fn(fs.statfsSync) };
});

const server = useServer(() => ({ LOG_LEVEL: "silent" }));

test("pages may run no script but the server's own", async () => {
  const { headers } = await server.visitor().call("getHealth");
  expect(headers.get("content-security-policy").split(";")).toEqual(
    expect.arrayContaining(["default-src 'self'", "script-src 'self' 'wasm-unsafe-eval'", "object-src 'none'"]),
  );
  expect(headers.get("referrer-policy")).toBe("no-referrer");
});

test("on a nearly full disk writes get 507 until there is room, while reading and deleting go on", async () => {
  const { owner, vessel } = await server.newOwner();
  const { id } = await owner.addEquipment(vessel);
  vi.mocked(statfsSync).mockReturnValue({ blocks: 1e6, bavail: 100, bsize: 4096 });
  onTestFinished(() => vi.mocked(statfsSync).mockReset());
  await expect(owner.addEquipment(vessel)).rejects.toThrow("507 disk_full");
  expect(await owner.ok("listEquipment", { vesselId: vessel.id })).toHaveLength(1);
  await owner.ok("deleteEquipment", { id });
  vi.mocked(statfsSync).mockReset();
  expect(await owner.addEquipment(vessel)).toHaveProperty("id");
});

test("with a certificate it speaks TLS, and nothing else", async () => {
  const folder = scratchFolder();
  const [TLS_CERT, TLS_KEY] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const selfSigned = "req -x509 -newkey rsa:2048 -nodes -subj /CN=ledger -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...selfSigned.split(" "), "-out", TLS_CERT, "-keyout", TLS_KEY], { stdio: "pipe" });
  await expect(server.restart({ TLS_CERT, TLS_KEY: TLS_CERT })).rejects.toThrow(/^TLS_CERT, TLS_KEY: /);

  await server.start({ TLS_CERT, TLS_KEY });
  const secure = getOverTls(`${server.url.replace("http", "https")}/health`, { ca: readFileSync(TLS_CERT) });
  const [response] = await once(secure, "response");
  expect(await json(response)).toHaveProperty("data");
  expect(response.headers["strict-transport-security"]).toMatch(/max-age=\d+/);
  await expect(fetch(`${server.url}/health`)).rejects.toThrow();
});

test("behind a proxy, plain HTTP is refused, and each client has its own rate limit", async () => {
  await server.restart({ TRUST_PROXY: "1", REQUESTS_PER_MINUTE: "3" });
  const from = (address, protocol = "https") =>
    server.visitor().call("getMe", {}, { "x-forwarded-for": address, "x-forwarded-proto": protocol });
  expect(await from("203.0.113.1", "http")).toMatchObject({ status: 403, error: { code: "https_required" } });

  // What a client writes into the header comes before what the proxy adds, and counts for nothing.
  for (const claimed of [1, 2, 3]) expect((await from(`198.51.100.${claimed}, 203.0.113.1`)).status).toBe(401);
  const refused = await from("203.0.113.1");
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "60"]);
  expect((await from("203.0.113.2")).status).toBe(401);
});

test("a crash report holds the error and the release, and nothing of the request or the machine", async () => {
  const envelopes = [];
  const sentry = createServer(async (incoming, response) => {
    envelopes.push(await text(incoming));
    response.end("{}");
  }).listen(0, "127.0.0.1");
  onTestFinished(() => sentry.close());
  await once(sentry, "listening");
  await server.restart({ LOG_LEVEL: "error", SENTRY_DSN: `http://key@127.0.0.1:${sentry.address().port}/1` });
  const { owner, vesselId } = await server.newOwner();
  await db().$executeRaw`ALTER TABLE "Equipment" ADD CHECK ("maker" <> 'Private maker')`;
  const crash = () =>
    owner.call("createEquipment", { vesselId, category: "other", maker: "Private maker", model: "1" });

  expect((await owner.call("getEquipment", { id: vesselId })).status).toBe(404);
  expect(await crash()).toMatchObject({ status: 500, error: { code: "internal" } });
  await flushCrashReports();
  expect(envelopes).toHaveLength(1);
  const event = JSON.parse(envelopes[0].split("\n")[2]);
  expect(Object.keys(event).sort().join(" ")).toBe("event_id exception level platform release sdk timestamp");
  expect(event.release).toMatch(/^marine-equipment-ledger@\d/);
  expect(event.exception.values[0].stacktrace.frames).not.toEqual([]);
  for (const secret of ["Private", owner.token, owner.email, `"${hostname()}"`, process.cwd()]) {
    expect(envelopes[0]).not.toContain(secret);
  }

  await server.restart({ LOG_LEVEL: "error" });
  await crash();
  await flushCrashReports();
  expect(envelopes).toHaveLength(1);
});

test("SIGTERM finishes a request under way, and the log holds routes but no secrets", async () => {
  const running = await scratchServer({ ...(await scratchStorage()), LOG_LEVEL: "debug" });
  const owner = await TestClient.signUp(running);
  const vessel = await owner.addVessel("Private vessel");
  await owner.ok("listEquipment", { vesselId: vessel.id, q: "Private search" });
  for (const path of ["/t/PrivateToken", "/app/sign-in/PrivateToken", "/PrivateToken"]) {
    await text((await fetch(running.url + path)).body);
  }

  const headers = {
    authorization: `Bearer ${owner.token}`,
    "content-type": "application/json",
    expect: "100-continue",
  };
  const slow = request(`${running.url}/workspaces`, { method: "POST", headers });
  await once(slow, "continue");
  const stopped = running.stop("SIGTERM");
  await expect.poll(() => fetch(`${running.url}/health`).catch(() => "closed")).toBe("closed");
  const [response] = await once(slow.end(JSON.stringify({ name: "Private fleet" })), "response");
  expect(await json(response)).toMatchObject({ data: { name: "Private fleet" } });
  await stopped;
  expect(running.child.exitCode).toBe(0);

  const entries = running.output.match(/^\{.*/gm).map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ method: "GET", route: "/equipment", status: 200 }));
  for (const secret of ["Private", owner.token, owner.email, owner.password]) {
    expect(running.output).not.toContain(secret);
  }
});
