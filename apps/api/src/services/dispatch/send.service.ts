import { randomUUID } from "node:crypto";
import type { OrderMail, RouteInput, WorkOrder } from "@ledger/shared";
import type { Caller, VesselGrant } from "../../access";
import { ApiError } from "../../lib/api-error";
import { HOUR } from "../../lib/clock";
import { db, Prisma, type Rows } from "../../lib/database";
import { enqueue } from "../../lib/jobs/queue";
import { mailIsOn } from "../../lib/mailer";
import { spend, type Allowance } from "../allowance.service";
import { givenToShop, orderMailJob } from "./mail-job";
import { changeOrder, currentOrder, requireOpenOrder, requireOrder, wrongState } from "./order-rows";

const MAILS: Allowance = { name: "order-mails", limit: 30, windowMs: HOUR, words: "dispatch.errors.tooManyMails" };

async function queueMail(
  { userId }: Caller,
  { row, grant }: { row: Rows.WorkOrder; grant: VesselGrant },
  about: OrderMail["about"],
): Promise<WorkOrder> {
  if (!mailIsOn()) throw new ApiError(409, "mail_off", "dispatch.errors.mailOff");
  const to = row.shopId && (await db().repairShop.findUniqueOrThrow({ where: { id: row.shopId } })).email;
  if (!to) throw new ApiError(409, "no_address", "dispatch.errors.noAddress");
  const last = row.mail as OrderMail | null;
  // A double tap sends one mail; once a try has failed, a tap tries again at once.
  if (last?.state === "queued" && last.to === to && !last.problem) return currentOrder(row.id);
  await spend(MAILS, userId);
  const mail: OrderMail = { id: randomUUID(), about, to, state: "queued", problem: null, serverReply: "" };
  await enqueue(orderMailJob, { orderId: row.id, mailId: mail.id, userId }, { workspaceId: grant.workspaceId });
  return changeOrder(row, { mail });
}

export async function sendWorkOrder(caller: Caller, { id, via }: RouteInput<"sendWorkOrder">): Promise<WorkOrder> {
  const found = await requireOpenOrder(caller, id);
  const { row } = found;
  if (!row.revision || row.revising) throw new ApiError(409, "wrong_state", "dispatch.errors.issueFirst");
  if (via === "email") return queueMail(caller, found, "order");
  const mailFailed = (row.mail as OrderMail | null)?.state === "failed";
  const change = { ...givenToShop(row, row.revision), ...(mailFailed && { mail: Prisma.DbNull }) };
  return changeOrder(row, change, { kind: "shared", userId: caller.userId });
}

export async function mailCancellation(caller: Caller, { id }: RouteInput<"mailCancellation">): Promise<WorkOrder> {
  const found = await requireOrder(caller, id, "dispatch");
  if (found.row.status !== "cancelled" || !found.row.sentRevision) throw wrongState();
  return queueMail(caller, found, "cancellation");
}
