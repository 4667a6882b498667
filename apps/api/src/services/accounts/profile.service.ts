import { toLanguage, type RouteInput, type User } from "@ledger/shared";
import type { Caller } from "../../access";
import { db, type Rows } from "../../lib/database";

export function presentUser({ id, email, displayName, locale, helmTheme, passwordHash, purgeAt }: Rows.User): User {
  return {
    id,
    email,
    displayName,
    locale: locale ? toLanguage(locale) : null,
    helmTheme,
    hasPassword: passwordHash !== null,
    purgeAt: purgeAt?.toISOString() ?? null,
  };
}

export async function getMe(caller: Caller): Promise<User> {
  return presentUser(await db().user.findUniqueOrThrow({ where: { id: caller.userId } }));
}

export async function updateMe(caller: Caller, data: RouteInput<"updateMe">): Promise<User> {
  return presentUser(await db().user.update({ where: { id: caller.userId }, data }));
}
