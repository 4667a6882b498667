import type { RouteInput, SignedIn, User } from "@ledger/shared";
import type { Caller, Visitor } from "../../access";
import { ApiError, invalid } from "../../lib/api-error";
import { DAY, fromNow, HOUR } from "../../lib/clock";
import { db, lock, transaction, type Rows } from "../../lib/database";
import { newToken, sha256 } from "../../lib/tokens";
import { findSignIn } from "../../repositories/sign-ins.repository";
import { spend, type Allowance } from "../allowance.service";
import { commit } from "../commit.service";
import { hashPassword, isRightPassword } from "./passwords";
import { presentUser } from "./profile.service";

export const UNUSED_SIGN_IN_MS = 90 * DAY;
const RESET_WINDOW_MS = HOUR;

/** A whole marina may share one address. */
const SIGN_UPS_PER_CLIENT: Allowance = { name: "sign-ups", limit: 2000, windowMs: HOUR };

const notSignedIn = (): ApiError => new ApiError(401, "sign_in", "errors.signIn");
const wrongCredentials = (): ApiError => new ApiError(401, "wrong_credentials", "accounts.wrongCredentials");

/** Whatever opens or ends an account's ways in takes this first, so that none slips past a reset. */
export async function lockAccount(email: string): Promise<Rows.User | null> {
  await lock(`account:${email}`);
  return db().user.findUnique({ where: { email } });
}

export async function openSignIn(user: Rows.User, mailedAt?: Date): Promise<SignedIn> {
  const token = newToken();
  await db().signIn.createMany({
    data: { tokenHash: sha256(token), userId: user.id, lastUsedAt: new Date(), mailedAt },
  });
  return { token, user: presentUser(user) };
}

export async function signUp(visitor: Visitor, { password, ...fields }: RouteInput<"signUp">): Promise<SignedIn> {
  await spend(SIGN_UPS_PER_CLIENT, visitor.address);
  const passwordHash = await hashPassword(password);
  return transaction(async () => {
    if (await lockAccount(fields.email))
      throw new ApiError(409, "email_taken", "accounts.emailTaken", { field: "email" });
    return openSignIn(await db().user.create({ data: { ...fields, passwordHash } }));
  });
}

export async function signIn(visitor: Visitor, { email, password }: RouteInput<"signIn">): Promise<SignedIn> {
  const stored = (await db().user.findUnique({ where: { email } }))?.passwordHash ?? null;
  if (!(await isRightPassword(visitor, email, password, stored))) throw wrongCredentials();
  return transaction(async () => {
    const user = await lockAccount(email);
    if (user?.passwordHash !== stored) throw wrongCredentials();
    return openSignIn(user);
  });
}

export async function signOut({ tokenHash }: Caller): Promise<Record<string, never>> {
  await db().signIn.deleteMany({ where: { tokenHash } });
  return {};
}

export async function setPassword(
  caller: Caller,
  { password, currentPassword }: RouteInput<"setPassword">,
): Promise<User> {
  const { tokenHash, userId } = caller;
  // A stored request hash would be a fast hash of the password.
  caller.idempotency = undefined;
  const { user, mailedAt } = await db().signIn.findUniqueOrThrow({ where: { tokenHash }, include: { user: true } });
  const justMailed = mailedAt !== null && mailedAt > fromNow(-RESET_WINDOW_MS);
  if (user.passwordHash && !justMailed) {
    if (!currentPassword) throw invalid("currentPassword", "accounts.currentPasswordNeeded");
    if (!(await isRightPassword(caller, user.email, currentPassword, user.passwordHash)))
      throw invalid("currentPassword", "accounts.wrongPassword");
  }
  const passwordHash = await hashPassword(password);
  return commit(caller, async () => {
    await lockAccount(user.email);
    const { count } = await db().signIn.updateMany({ where: { tokenHash }, data: { mailedAt: null } });
    if (!count) throw notSignedIn();
    await db().signIn.deleteMany({ where: { userId, tokenHash: { not: tokenHash } } });
    return presentUser(await db().user.update({ where: { id: userId }, data: { passwordHash } }));
  });
}

export async function identify(visitor: Visitor, token: string | undefined): Promise<Caller> {
  const tokenHash = sha256(token ?? "");
  const found = token ? await findSignIn(tokenHash) : undefined;
  const unusedFor = Date.now() - (found?.lastUsedAt.getTime() ?? 0);
  if (!found || unusedFor > UNUSED_SIGN_IN_MS) throw notSignedIn();
  if (unusedFor > HOUR) await db().signIn.updateMany({ where: { tokenHash }, data: { lastUsedAt: new Date() } });
  return { ...visitor, userId: found.userId, tokenHash, memberships: found.memberships, grants: [] };
}
