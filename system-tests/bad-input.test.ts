import { contract, hasBody } from "@ledger/shared";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { db, sqlTransaction } from "../apps/api/src/lib/database";
import { log } from "../apps/api/src/lib/log";
import { listTables } from "../apps/api/src/repositories/tables.repository";
import { startMailbox } from "../apps/api/test/mailbox";
import { useServer } from "../apps/api/test/server";
import { photoFile } from "../apps/api/test/stocked-vessel";
import { badInputs, goodInput, RAW_JSON } from "./support/inputs";
import { newWorld } from "./support/world";

const SEED = Number(process.env.BAD_INPUT_SEED ?? 9);
const CASES_PER_FIELD = 8;
const BODIES = ["", "{", "null", "[]", "7", '{"a":"\0"}', "[".repeat(500_000), `{"a":"${"x".repeat(2 ** 21)}"}`];
/** A refused request may count against a limit and keep its sign-in alive, and jobs come and go by themselves. */
const BOOKKEEPING = ["RateCounter", "SignIn", "Job"];

let mailbox;
beforeAll(async () => (mailbox = await startMailbox()));
afterAll(() => mailbox.stop());
const server = useServer(() => ({ SMTP_URL: mailbox.url }));

function toJson(value) {
  if (value?.[RAW_JSON]) return value[RAW_JSON];
  if (Array.isArray(value)) return `[${value.map(toJson)}]`;
  if (value?.constructor !== Object) return JSON.stringify(value ?? null);
  return `{${Object.entries(value).map(([key, field]) => `"${key}":${toJson(field)}`)}}`;
}

const toText = (value) => (typeof value === "string" ? value.toWellFormed() : toJson(value));

async function send(owner, route, input, rawBody = undefined) {
  const fields = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_, name) => {
    delete fields[name];
    return encodeURIComponent(toText(input[name]));
  });
  const texts = Object.entries(fields).map(([name, value]) => [name, toText(value)]);
  const headers = { authorization: `Bearer ${owner.token}`, accept: "application/json" };
  let body = rawBody ?? (hasBody(route) ? toJson(fields) : undefined);
  if (route.upload && rawBody === undefined) {
    body = new FormData();
    for (const [name, value] of [...texts, ["file", await photoFile()]]) body.set(name, value);
  } else headers["content-type"] = "application/json";
  const target = path + (hasBody(route) ? "" : `?${new URLSearchParams(texts)}`);
  // Node refuses a longer request line by closing the connection, before any route sees it.
  const url = server.url + target.slice(0, 15_000);
  const response = await fetch(url, { method: route.method, headers, body, redirect: "manual" });
  return { status: response.status, text: await response.text() };
}

let fingerprintSql;
/** A hash of every stored row, once the jobs that are due have run. */
async function fingerprint() {
  const due = () => db().job.count({ where: { OR: [{ runAt: { lte: new Date() } }, { claimId: { not: null } }] } });
  await vi.waitUntil(async () => !(await due()), { timeout: 60_000, interval: 20 });
  fingerprintSql ??= (await sqlTransaction(listTables))
    .filter((table) => !BOOKKEEPING.includes(table))
    .map(
      (table) =>
        `SELECT '${table}' AS "table", sum(hashtext(t.ctid::text || t.xmin::text))::text AS "hash" FROM "${table}" t`,
    )
    .join(" UNION ALL ");
  return Object.fromEntries((await db().$queryRawUnsafe(fingerprintSql)).map(({ table, hash }) => [table, hash]));
}

/** These take away what other routes need, so each gets a world of its own. */
const ENDS_SOMETHING =
  /^(delete|revoke|leave|signOut|accept|resend|request.*Deletion|setPassword|.*Status$|updateSession)/;

let sharedWorld;

test.each(Object.entries(contract))("%s: bad input gives no server error and no partial write", async (name, route) => {
  const { owner, knownIn } = ENDS_SOMETHING.test(name)
    ? await newWorld(server)
    : (sharedWorld ??= await newWorld(server));
  const good = goodInput(route, knownIn(route));
  expect(good, "an input that the schema accepts").toBeDefined();
  const seed = SEED + Buffer.from(name).reduce((hash, byte) => (hash * 31 + byte) % 1e9);
  const requests = [
    ...(hasBody(route) ? BODIES.map((body) => [good, body]) : []),
    ...badInputs(route, knownIn(route), CASES_PER_FIELD, seed).map((input) => [input]),
    [good],
  ];
  const crashes = vi.spyOn(log, "error");
  const writes = route.method !== "GET";
  let before = writes && (await fingerprint());
  const statuses = new Set();

  for (const [input, body] of requests) {
    crashes.mockClear();
    const { status, text } = await send(owner, route, input, body);
    const sent = (body ?? toJson(input)).replace(/(.{1,8}?)\1{20,}/g, "$1…").slice(0, 500);
    statuses.add(status);
    expect.soft(status, `${sent} → ${text.slice(0, 200)}`).toBeLessThan(500);
    if (!writes) continue;
    const after = await fingerprint();
    expect.soft(crashes.mock.calls.length, `errors logged after ${sent}`).toBe(0);
    if (status >= 400) expect.soft(after, `rows after refusing ${sent}`).toEqual(before);
    before = after;
  }
  const pastTheDoor = [...statuses].some((status) => status < 400 || status === 409 || status === 410);
  expect(pastTheDoor, `the good input reaches the service; the answers were ${[...statuses]}`).toBe(true);
});
