import { db } from "../../lib/database";
import { enqueue, PermanentFailure, type JobKind } from "../../lib/jobs/queue";
import { mailIsOn, removeFromOutbox, sendMail, writeToOutbox } from "../../lib/mailer";
import { sha256 } from "../../lib/tokens";

type LinkMail = { to: string; subject: string; text: string; seat?: { id: string; tokenHash: string } };

/** Its payload holds a live link, so it gives up within minutes instead of keeping that. */
export const linkMailJob: JobKind<LinkMail> = {
  name: "link-mail",
  concurrency: 2,
  maxAttempts: 6,
  run: ({ to, subject, text }) =>
    sendMail({ to, subject, text }).catch((error: { responseCode?: number }) => {
      // The mail server's own words name the recipient, and would be logged.
      throw (error.responseCode ?? 0) >= 500 ? new PermanentFailure(`refused with ${error.responseCode}`) : error;
    }),
  async giveUp({ seat }) {
    if (seat)
      await db().seat.updateMany({
        where: { id: seat.id, inviteTokenHash: seat.tokenHash },
        data: { mailFailed: true },
      });
  },
};

/** Files and jobs are found again by this, without the address standing in their names. */
const addressKey = (address: string): string => sha256(address).slice(0, 24);

/** Queues a sign-in or invitation mail, or with no mail server leaves it in the outbox. */
export function postLinkMail(mail: LinkMail, workspaceId?: string): Promise<void> {
  const { to, subject, text } = mail;
  if (mailIsOn()) return enqueue(linkMailJob, mail, { workspaceId, subject: addressKey(to) });
  return writeToOutbox([workspaceId ?? "sign-in", addressKey(to)].join("-"), { to, subject, text });
}

export async function forgetMailTo(address: string): Promise<void> {
  await db().job.deleteMany({ where: { kind: linkMailJob.name, subject: addressKey(address) } });
  await removeFromOutbox(addressKey(address));
}
