import type { RouteInput, SignedIn } from "@ledger/shared";
import type { Caller, Visitor } from "../../access";
import { ApiError } from "../../lib/api-error";
import { DAY, HOUR } from "../../lib/clock";
import { db, isUniqueViolation, type Rows } from "../../lib/database";
import { newToken, sha256 } from "../../lib/tokens";
import { workerPool } from "../../lib/worker-pool";
import { findSignIn } from "../../repositories/sign-ins.repository";
import type * as PasswordWorker from "../../workers/passwords.worker";
import { presentUser } from "./profile.service";

const UNUSED_SIGN_IN_MS = 90 * DAY;

const passwords = workerPool<typeof PasswordWorker>("passwords", { maxThreads: 2 });

async function openSignIn(user: Rows.User): Promise<SignedIn> {
  const token = newToken();
  await db().signIn.create({ data: { tokenHash: sha256(token), userId: user.id } });
  return { token, user: presentUser(user) };
}

export async function signUp(_visitor: Visitor, { password, ...fields }: RouteInput<"signUp">): Promise<SignedIn> {
  const passwordHash = await passwords.run("hash", password);
  try {
    return await openSignIn(await db().user.create({ data: { ...fields, passwordHash } }));
  } catch (error) {
    throw isUniqueViolation(error)
      ? new ApiError(409, "email_taken", "accounts.emailTaken", { field: "email" })
      : error;
  }
}

export async function signIn(_visitor: Visitor, { email, password }: RouteInput<"signIn">): Promise<SignedIn> {
  const user = await db().user.findUnique({ where: { email } });
  const matches = await passwords.run("matches", { password, stored: user?.passwordHash ?? null });
  if (!user || !matches) throw new ApiError(401, "wrong_credentials", "accounts.wrongCredentials");
  return openSignIn(user);
}

export async function signOut({ tokenHash }: Caller): Promise<Record<string, never>> {
  await db().signIn.deleteMany({ where: { tokenHash } });
  return {};
}

export async function identify(visitor: Visitor, token: string | undefined): Promise<Caller> {
  const tokenHash = sha256(token ?? "");
  const found = token ? await findSignIn(tokenHash) : undefined;
  const unusedFor = Date.now() - (found?.lastUsedAt.getTime() ?? 0);
  if (!found || unusedFor > UNUSED_SIGN_IN_MS) throw new ApiError(401, "sign_in", "errors.signIn");
  if (unusedFor > HOUR) await db().signIn.updateMany({ where: { tokenHash }, data: { lastUsedAt: new Date() } });
  return { ...visitor, userId: found.userId, tokenHash, memberships: found.memberships, grants: [] };
}
