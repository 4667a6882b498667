import { readFileSync } from "node:fs";
import { parse } from "dotenv";
import { expect, test } from "vitest";
import { prepareListener } from "../lib/listener";
import { loadSettings } from "./settings";

test.each([
  [{ PORT: "eighty" }, /^PORT: /],
  [{ PUBLIC_URL: "ledger.example.test" }, /^PUBLIC_URL: /],
  [{ DATABASE_URL: "mysql://127.0.0.1/ledger" }, /^DATABASE_URL: /],
  [{ SENTRY_DSN: "https://sentry.example.test" }, /^SENTRY_DSN: /],
  [{ TRUST_PROXY: "yes please" }, /^TRUST_PROXY: /],
  [{ TLS_CERT: "cert.pem" }, /^TLS_KEY: needed, since TLS_CERT is set$/],
  [{ S3_BUCKET: "ledger" }, /^S3_ENDPOINT: .*\nS3_ACCESS_KEY_ID: .*\nS3_SECRET_ACCESS_KEY: /],
])("a bad setting is named: %o", (given, message) => {
  expect(() => loadSettings(given)).toThrow(message);
});

test.each([
  ["true", 1],
  ["2", 2],
  ["false", undefined],
  ["0", undefined],
  ["10.0.0.0/8, loopback", "10.0.0.0/8, loopback"],
])("TRUST_PROXY=%s", (TRUST_PROXY, meaning) => {
  expect(loadSettings({ TRUST_PROXY }).TRUST_PROXY).toBe(meaning);
});

test("every line of .env.example is a setting, and all are good together", () => {
  const example = readFileSync(new URL("../../../../.env.example", import.meta.url), "utf8");
  const given = parse(example.replace(/^#(?=[A-Z\d_]+=)/gm, ""));
  expect(Object.keys(loadSettings(given)).sort()).toEqual(Object.keys(given).sort());
});

// Nothing listens or connects here: the addresses are only judged.
test.each([
  [{ HOST: "127.0.0.1" }, true],
  [{ HOST: "::1" }, true],
  [{ HOST: "0.0.0.0" }, false],
  [{ HOST: "192.168.1.20" }, false],
  [{ HOST: "0.0.0.0", TRUST_PROXY: "1" }, true],
  [{ HOST: "192.168.1.20", HTTP_ON_OWN_NETWORK: "true" }, true],
  [{ HOST: "0.0.0.0", HTTP_ON_OWN_NETWORK: "true" }, false],
  [{ HOST: "203.0.113.7", HTTP_ON_OWN_NETWORK: "true" }, false],
])("plain HTTP with %o is allowed: %s", async (given, allowed) => {
  loadSettings(given);
  if (allowed) expect((await prepareListener()).listening).toBe(false);
  else await expect(prepareListener()).rejects.toThrow(/^HOST: .*TLS_CERT/);
});
