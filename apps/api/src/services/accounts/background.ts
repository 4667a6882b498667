import { fromNow, HOUR } from "../../lib/clock";
import { db } from "../../lib/database";
import type { Background, Chore } from "../../lib/jobs/queue";
import { linkMailJob } from "./link-mail";
import { UNUSED_SIGN_IN_MS } from "./sign-in.service";

const forgetDeadTokens: Chore = {
  name: "dead-tokens",
  everyMs: HOUR,
  async run() {
    await db().magicLink.deleteMany({ where: { expiresAt: { lt: new Date() } } });
    await db().signIn.deleteMany({ where: { lastUsedAt: { lt: fromNow(-UNUSED_SIGN_IN_MS) } } });
  },
};

export const accountsBackground: Background = { jobs: [linkMailJob], chores: [forgetDeadTokens] };
