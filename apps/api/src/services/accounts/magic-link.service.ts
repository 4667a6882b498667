import { translator, type RouteInput, type SignedIn } from "@ledger/shared";
import type { Visitor } from "../../access";
import { ApiError } from "../../lib/api-error";
import { fromNow, HOUR, MINUTE } from "../../lib/clock";
import { db, transaction } from "../../lib/database";
import { appLink } from "../../lib/links";
import { newToken, sha256 } from "../../lib/tokens";
import { spend, type Allowance } from "../allowance.service";
import { postLinkMail } from "./link-mail";
import { lockAccount, openSignIn } from "./sign-in.service";

const LINK_MINUTES = 15;

const LINKS_PER_ADDRESS: Allowance = { name: "links-address", limit: 10, windowMs: HOUR };
const LINKS_PER_CLIENT: Allowance = { name: "links-client", limit: 300, windowMs: HOUR };

const deadLink = (): ApiError => new ApiError(410, "dead_link", "accounts.deadLink");

/** It never looks for the account, so neither its answer nor its timing tells who has one. */
export function requestMagicLink(
  visitor: Visitor,
  { email }: RouteInput<"requestMagicLink">,
): Promise<Record<string, never>> {
  const t = translator(visitor.language);
  const token = newToken();
  return transaction(async () => {
    await spend(LINKS_PER_CLIENT, visitor.address);
    await spend(LINKS_PER_ADDRESS, email);
    await db().magicLink.createMany({
      data: { tokenHash: sha256(token), email, expiresAt: fromNow(LINK_MINUTES * MINUTE) },
    });
    await postLinkMail({
      to: email,
      subject: t("accounts.mail.subject"),
      text: [
        t("accounts.mail.lead"),
        appLink(`magic?token=${token}`),
        t("accounts.mail.validity", { minutes: LINK_MINUTES }),
        t("accounts.mail.ignore"),
      ].join("\n\n"),
    });
    return {};
  });
}

export function redeemMagicLink(_visitor: Visitor, { token }: RouteInput<"redeemMagicLink">): Promise<SignedIn> {
  const where = { tokenHash: sha256(token), expiresAt: { gt: new Date() } };
  return transaction(async () => {
    const link = await db().magicLink.findFirst({ where });
    if (!link) throw deadLink();
    const { email } = link;
    const user = await lockAccount(email);
    if (!(await db().magicLink.deleteMany({ where })).count) throw deadLink();
    if (user?.emailProven) return openSignIn(user, new Date());
    // Whoever registered this address may not be who reads its mail: they keep no way in.
    const proven = await db().user.upsert({
      where: { email },
      create: { email, emailProven: true },
      update: { emailProven: true, passwordHash: null, signIns: { deleteMany: {} } },
    });
    return openSignIn(proven, new Date());
  });
}
