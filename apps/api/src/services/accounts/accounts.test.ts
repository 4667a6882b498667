import { afterAll, describe, expect, test, vi } from "vitest";
import { TestClient } from "../../../test/client";
import { startMailbox } from "../../../test/mailbox";
import { travel, useServer } from "../../../test/server";
import { DAY, MINUTE } from "../../lib/clock";
import { db } from "../../lib/database";

const mailbox = await startMailbox();
afterAll(() => mailbox.stop());
const server = useServer(() => ({ SMTP_URL: mailbox.url }));

const eventually = (check) => vi.waitFor(check, { timeout: 20_000 });
const signIn = (email, password) => server.visitor().call("signIn", { email, password });
const redeem = (token) => server.visitor().call("redeemMagicLink", { token });

async function mailedToken(email, headers) {
  const before = mailbox.to(email).length;
  await server.visitor().ok("requestMagicLink", { email }, headers);
  await eventually(() => expect(mailbox.to(email)).toHaveLength(before + 1));
  return /token=([\w-]+)/.exec(mailbox.to(email).at(-1).text)[1];
}

describe("passwords", () => {
  test("an address is trimmed and compared without case; a wrong password and an unknown address look alike", async () => {
    const { password } = await server.signUp({ email: " Skipper@Example.test " });
    expect((await signIn("SKIPPER@example.test", password)).status).toBe(200);
    const [wrong, unknown] = [
      await signIn("skipper@example.test", "not this one"),
      await signIn("nobody@example.test", password),
    ];
    expect([wrong.status, wrong.error]).toEqual([401, unknown.error]);
    expect((await server.visitor().call("signUp", { email: "skipper@example.test", password })).status).toBe(409);
  });

  test("one longer than bcrypt reads is refused", async () => {
    const { status, error } = await server
      .visitor()
      .call("signUp", { email: "long@example.test", password: "é".repeat(37) });
    expect([status, Object.keys(error.details.fields)]).toEqual([400, ["password"]]);
  });

  test("ten failures close an account to passwords for a while, and right ones never count", async () => {
    travel(15 * MINUTE - (Date.now() % (15 * MINUTE)));
    const { email, password } = await server.signUp();
    const burst = async (guess) =>
      (await Promise.all(Array.from({ length: 12 }, () => signIn(email, guess)))).map(({ status }) => status).sort();
    expect(await burst(password)).toEqual(Array(12).fill(200));
    expect(await burst("a wrong guess")).toEqual([...Array(10).fill(401), 429, 429]);
    const closed = await signIn(email, password);
    expect([closed.status, closed.headers.has("retry-after")]).toEqual([429, true]);
    travel(15 * MINUTE);
    expect((await signIn(email, password)).status).toBe(200);
  });

  test("a change needs the current one, and ends the other sign-ins", async () => {
    const user = await server.signUp();
    const other = new TestClient(server, (await signIn(user.email, user.password)).data.token);
    const password = "another passphrase";
    for (const currentPassword of [undefined, "not this one"])
      expect((await user.call("setPassword", { password, currentPassword })).status).toBe(400);
    await user.ok("setPassword", { password, currentPassword: user.password });
    expect((await other.call("getMe")).status).toBe(401);
    expect((await user.call("getMe")).status).toBe(200);
    expect((await signIn(user.email, password)).status).toBe(200);
  });
});

test("a sign-in ends on signing out, or after 90 days unused", async () => {
  const [leaver, regular, absent] = [await server.signUp(), await server.signUp(), await server.signUp()];
  await leaver.ok("signOut");
  expect((await leaver.call("getMe")).status).toBe(401);
  travel(60 * DAY);
  await regular.ok("getMe");
  travel(31 * DAY);
  expect([(await regular.call("getMe")).status, (await absent.call("getMe")).status]).toEqual([200, 401]);
});

describe("a magic link", () => {
  test("creates the account, works once even in a race, and is stored nowhere once sent", async () => {
    const token = await mailedToken("new@example.test", { "accept-language": "it" });
    expect(mailbox.to("new@example.test")[0].subject).toContain("link di accesso");
    await eventually(async () =>
      expect(JSON.stringify([await db().job.findMany(), await db().magicLink.findMany()])).not.toContain(token),
    );
    const answers = await Promise.all([token, token, token].map(redeem));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
    expect(answers.find(({ data }) => data).data.user).toMatchObject({ email: "new@example.test", hasPassword: false });
  });

  test("dies after 15 minutes", async () => {
    const token = await mailedToken("late@example.test");
    travel(16 * MINUTE);
    expect((await redeem(token)).status).toBe(410);
  });

  test("shuts out whoever registered the address, the first time only", async () => {
    const squatter = await server.signUp();
    const { email } = squatter;
    const owner = new TestClient(server, (await redeem(await mailedToken(email))).data.token);
    expect((await squatter.call("getMe")).status).toBe(401);
    expect((await signIn(email, squatter.password)).status).toBe(401);
    await owner.ok("setPassword", { password: "the owner's own" });

    const forgetful = new TestClient(server, (await redeem(await mailedToken(email))).data.token);
    expect((await owner.ok("getMe")).hasPassword).toBe(true);
    expect((await forgetful.call("setPassword", { password: "yet another one" })).status).toBe(200);
  });
});

test("an invitation is mailed in the inviter's language, and a seat says when its mail was not delivered", async () => {
  const { owner, workspaceId } = await server.newOwner("pro");
  const invite = (inviteEmail) =>
    owner.ok("createSeat", { workspaceId, inviteEmail, role: "member" }, { "accept-language": "de" });
  const { inviteUrl } = await invite("relief@example.test");
  await eventually(() => expect(mailbox.to("relief@example.test")[0].text).toContain(inviteUrl));
  expect(mailbox.to("relief@example.test")[0].text).toContain("Schiff: Sea Fox");

  mailbox.refuseWith = 550;
  const { id } = await invite("typo@example.test");
  await eventually(async () => expect((await owner.ok("getSeat", { id })).mailFailed).toBe(true));
  expect(await db().job.count({ where: { workspaceId } })).toBe(0);
});
