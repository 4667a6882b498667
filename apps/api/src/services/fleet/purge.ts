import { fromNow } from "../../lib/clock";
import { db, lock, transaction, type Rows } from "../../lib/database";
import { removeFromOutbox } from "../../lib/mailer";
import { forgetMailTo } from "../accounts/link-mail";
import { discardFile } from "../files.service";
import { GRACE_MS } from "./vessel.service";

/** Its rows cascade. Its id stays in the seats that covered it, where an empty list would mean all vessels. */
function purgeVessel({ id, workspaceId, deletedAt }: Rows.Vessel): Promise<void> {
  return transaction(async () => {
    await lock(workspaceId);
    await lock(id);
    const documents = await db().document.findMany({ where: { vesselId: id }, select: { id: true } });
    // Unless it was restored meanwhile, or another process came first.
    if (!(await db().vessel.deleteMany({ where: { id, deletedAt } })).count) return;
    await db().job.deleteMany({ where: { subject: { in: documents.map((document) => document.id) } } });
    await db().idempotentReply.deleteMany({ where: { workspaceId, reply: { contains: `"id":"${id}"` } } });
    await discardFile(`${workspaceId}/${id}/`);
  });
}

/** A vessel at a time, so that no transaction holds the database for a whole fleet. */
async function purgeWorkspace(id: string): Promise<void> {
  for (const vessel of await db().vessel.findMany({ where: { workspaceId: id } })) await purgeVessel(vessel);
  await transaction(async () => {
    await lock(id);
    if (!(await db().workspace.deleteMany({ where: { id } })).count) return;
    await db().job.deleteMany({ where: { workspaceId: id } });
    await discardFile(`${id}/`);
    await removeFromOutbox(id);
  });
}

/** Each of these rows also reaches devices as a change, so their copies lose the name too. */
async function removeAuthorship({ id: userId, email }: Rows.User): Promise<void> {
  const authored = { where: { createdBy: userId }, data: { createdBy: null } };
  await db().serviceRecord.updateMany(authored);
  await db().diagnosticSession.updateMany(authored);
  await db().chatMessage.updateMany(authored);
  await db().document.updateMany({ where: { uploadedBy: userId }, data: { uploadedBy: null } });
  await db().workOrder.updateMany({
    where: { contactEmail: email },
    data: { contactName: "", contactPhone: "", contactEmail: "" },
  });
  await db().workOrder.updateMany({ where: { events: { some: { userId } } }, data: { version: { increment: 1 } } });
}

function purgeAccount(user: Rows.User): Promise<void> {
  const { id, email, purgeAt } = user;
  return transaction(async () => {
    await lock(id);
    if (!(await db().user.count({ where: { id, purgeAt } }))) return;
    await removeAuthorship(user);
    await db().seat.updateMany({
      where: { OR: [{ userId: id }, { userId: null, inviteEmail: email }] },
      data: { status: "revoked", inviteEmail: "", inviteTokenHash: null, inviteExpiresAt: null },
    });
    // Replies kept for other users may name them. Without its reply, a repeat is still not carried out twice.
    const mentions = [id, email, user.displayName && JSON.stringify(user.displayName)].filter(Boolean);
    await db().idempotentReply.updateMany({
      where: {
        workspace: { seats: { some: { userId: id } } },
        OR: mentions.map((contains) => ({ reply: { contains } })),
      },
      data: { reply: null },
    });
    await db().magicLink.deleteMany({ where: { email } });
    await db().user.delete({ where: { id } });
    await forgetMailTo(email);
  });
}

/** One that fails does not hold up the others, and is tried again next time. */
export async function purgeWhatIsDue(): Promise<void> {
  const due = { where: { purgeAt: { lte: new Date() } } };
  const failures: unknown[] = [];
  const note = (error: unknown): void => void failures.push(error);
  for (const { id } of await db().workspace.findMany(due)) await purgeWorkspace(id).catch(note);
  for (const vessel of await db().vessel.findMany({ where: { deletedAt: { lte: fromNow(-GRACE_MS) } } }))
    await purgeVessel(vessel).catch(note);
  for (const user of await db().user.findMany(due)) await purgeAccount(user).catch(note);
  if (failures.length) throw failures[0];
}
