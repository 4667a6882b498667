import { orderFileName, PDF_TYPE, shortened, type OrderMail, type OrderSheet } from "@ledger/shared";
import { db, lock, transaction, type Rows } from "../../lib/database";
import { readWholeFile } from "../../lib/file-store";
import { PermanentFailure, type JobKind } from "../../lib/jobs/queue";
import { sendMail, type Mail } from "../../lib/mailer";
import { shopLinkUrl } from "./issue.service";
import { cancellationWords, orderMailWords } from "./mail-content";
import { changeOrder, movedTo, type OrderChange } from "./order-rows";

type MailTask = { orderId: string; mailId: string; userId: string };

export const givenToShop = ({ status, sentRevision }: Rows.WorkOrder, revision: number): OrderChange => ({
  ...(status === "issued" && movedTo("sent")),
  sentRevision: Math.max(revision, sentRevision ?? 0),
});

/** The task's mail, unless the order has since dropped or replaced it. */
function waitingMail(row: Rows.WorkOrder, { mailId }: MailTask): OrderMail | undefined {
  const mail = row.mail as OrderMail | null;
  return mail?.id === mailId && mail.state === "queued" ? mail : undefined;
}

function withLockedOrder({ orderId: id }: MailTask, work: (row: Rows.WorkOrder) => Promise<unknown>): Promise<void> {
  return transaction(async () => {
    const found = await db().workOrder.findUnique({ where: { id }, select: { vesselId: true } });
    if (!found) return;
    await lock(found.vesselId);
    await work(await db().workOrder.findUniqueOrThrow({ where: { id } }));
  });
}

const noteMail = (task: MailTask, news: Partial<OrderMail>): Promise<void> =>
  withLockedOrder(task, async (row) => {
    const mail = waitingMail(row, task);
    if (mail) await changeOrder(row, { mail: { ...mail, ...news } });
  });

async function composeMail(row: Rows.WorkOrder, { id, to, about }: OrderMail, user: Rows.User): Promise<Mail> {
  const { revision } = row;
  const stored = await db().workOrderRevision.findUniqueOrThrow({
    where: { orderId_revision: { orderId: row.id, revision } },
  });
  const sheet = stored.sheet as unknown as OrderSheet;
  const sender = shortened(user.displayName || user.email, 100);
  // The same id on a second try lets the shop's mail program drop the double.
  const envelope = { to, replyTo: { name: sender, address: user.email }, messageId: `<${id}@marine-ledger.invalid>` };
  if (about === "cancellation") return { ...envelope, ...cancellationWords(sheet, sender) };
  const content = await readWholeFile(stored.pdfKey);
  return {
    ...envelope,
    ...orderMailWords(sheet, revision, sender, row.linkToken && shopLinkUrl(row.linkToken)),
    attachments: [{ filename: orderFileName(row.number, revision), contentType: PDF_TYPE, content }],
  };
}

async function deliver(task: MailTask, message: Mail): Promise<void> {
  try {
    await sendMail(message);
  } catch (error) {
    const {
      responseCode = 0,
      response = "",
      code,
    } = error as { responseCode?: number; response?: string; code?: string };
    const problem = responseCode >= 500 ? "refused" : responseCode ? "deferred" : "unreachable";
    await noteMail(task, { problem, serverReply: shortened(response.replaceAll("\0", ""), 300) });
    // The mail server's words may name the recipient, so they stay out of the log.
    const failure = `mail ${problem}: ${responseCode || code}`;
    throw problem === "refused" ? new PermanentFailure(failure) : new Error(failure);
  }
}

export const orderMailJob: JobKind<MailTask> = {
  name: "order-mail",
  concurrency: 2,
  // Six tries take six minutes; after that the crew had better know, and phone.
  maxAttempts: 6,
  async run(task) {
    const sent = await db().workOrder.findUnique({ where: { id: task.orderId }, include: { vessel: true } });
    const mail = sent && waitingMail(sent, task);
    if (!sent || !mail) return;
    const user = await db().user.findUnique({ where: { id: task.userId } });
    if (!user || sent.vessel.deletedAt) throw new PermanentFailure("sender or vessel deleted");
    await deliver(task, await composeMail(sent, mail, user));
    await withLockedOrder(task, (row) => {
      const isOrder = mail.about === "order";
      const change = {
        ...(waitingMail(row, task) && { mail: { ...mail, state: "sent", problem: null, serverReply: "" } }),
        ...(isOrder && row.shopId === sent.shopId && givenToShop(row, sent.revision)),
      };
      const kind = isOrder ? "mailed" : "cancellation_mailed";
      return changeOrder(row, change, { kind, userId: user.id, revision: sent.revision, detail: mail.to });
    });
  },
  giveUp: (task) => noteMail(task, { state: "failed" }),
};
