import {
  INVITATION_DAYS,
  translator,
  type AcceptedSeat,
  type Invitation,
  type InvitedSeat,
  type RouteInput,
} from "@ledger/shared";
import type { Caller, Visitor } from "../../access";
import { ApiError } from "../../lib/api-error";
import { DAY, fromNow, HOUR } from "../../lib/clock";
import { db, lock, type Rows } from "../../lib/database";
import { appLink } from "../../lib/links";
import { newToken, sha256 } from "../../lib/tokens";
import { postLinkMail } from "../accounts/link-mail";
import { spend, type Allowance } from "../allowance.service";
import {
  changeSeat,
  checkTerms,
  findSeat,
  isExpiredInvitation,
  nameOf,
  presentSeat,
  presentTerms,
  statusOf,
} from "./seat-rows";
import {
  activeSeats,
  loadWorkspace,
  lockWorkspace,
  lockWorkspaceOf,
  openInvitations,
  requireRoom,
  usedSeats,
} from "./workspace-rules";

/** Inviting and cancelling in turn must not make the server anyone's mailing tool. */
const MAILS_PER_ADMIN: Allowance = { name: "invitations", limit: 200, windowMs: HOUR };

async function findOpenInvitation(token: string): Promise<Rows.Seat> {
  const seat = await db().seat.findFirst({ where: { inviteTokenHash: sha256(token), ...openInvitations() } });
  if (!seat) throw new ApiError(410, "dead_link", "fleet.deadInvitation");
  return seat;
}

function vesselsOf(seat: Rows.Seat): Promise<Rows.Vessel[]> {
  const { vesselIds } = presentTerms(seat);
  return db().vessel.findMany({
    where: { workspaceId: seat.workspaceId, deletedAt: null, id: vesselIds.length ? { in: vesselIds } : undefined },
    orderBy: { name: "asc" },
  });
}

async function describeInvitation(seat: Rows.Seat): Promise<Invitation> {
  const inviter = seat.inviterSeatId ? await findSeat(seat.inviterSeatId) : null;
  return {
    workspaceName: (await loadWorkspace(seat.workspaceId)).name,
    invitedBy: nameOf(inviter?.user ?? null),
    inviteEmail: seat.inviteEmail,
    role: seat.role,
    vesselNames: (await vesselsOf(seat)).map(({ name }) => name),
    endsAt: seat.endsAt?.toISOString() ?? null,
  };
}

async function mailInvitation(caller: Caller, seat: Rows.Seat, link: string, tokenHash: string): Promise<void> {
  await spend(MAILS_PER_ADMIN, caller.userId);
  const t = translator(caller.language);
  const { workspaceName, invitedBy, vesselNames } = await describeInvitation(seat);
  const names = { inviter: invitedBy, workspace: workspaceName, role: t(`fleet.roles.${seat.role}`) };
  const text = [
    t("fleet.mail.lead", names),
    ...(vesselNames.length
      ? [t("fleet.mail.vessels", { count: vesselNames.length, names: vesselNames.join(", ") })]
      : []),
    t("fleet.mail.open"),
    link,
    t("fleet.mail.validity", { days: INVITATION_DAYS }),
  ].join("\n\n");
  const mail = {
    to: seat.inviteEmail,
    subject: t("fleet.mail.subject", names),
    text,
    seat: { id: seat.id, tokenHash },
  };
  await postLinkMail(mail, seat.workspaceId);
}

/** Only its hash is stored, so a link cannot be shown again: each call makes a new one, and the last one dies. */
async function issueLink(
  caller: Caller,
  own: Rows.Seat,
  id: string,
  action: "invited" | "resent",
  mail: boolean,
): Promise<InvitedSeat> {
  const inviteToken = newToken();
  const inviteTokenHash = sha256(inviteToken);
  const inviteUrl = appLink(`join?token=${inviteToken}`);
  const usual = fromNow(INVITATION_DAYS * DAY);
  const inviteExpiresAt = own.endsAt && own.endsAt < usual ? own.endsAt : usual;
  const seat = await changeSeat(caller, id, action, {
    inviteTokenHash,
    inviteExpiresAt,
    inviterSeatId: own.id,
    mailFailed: false,
  });
  if (mail) await mailInvitation(caller, seat, inviteUrl, inviteTokenHash);
  return { ...presentSeat(seat), inviteToken, inviteUrl };
}

async function requireFreeSeat({
  workspaceId,
  inviteEmail,
}: {
  workspaceId: string;
  inviteEmail: string;
}): Promise<void> {
  await requireRoom(workspaceId, "seats");
  const sameAddress = { OR: [{ status: "invited" as const, inviteEmail }, { user: { email: inviteEmail } }] };
  if (await db().seat.count({ where: { workspaceId, AND: [usedSeats(), sameAddress] } }))
    throw new ApiError(409, "already_seated", "fleet.alreadyInvited", { field: "inviteEmail" });
}

export async function createSeat(caller: Caller, { mail, ...fields }: RouteInput<"createSeat">): Promise<InvitedSeat> {
  const own = await lockWorkspace(caller, fields.workspaceId, "administer");
  await checkTerms(fields.workspaceId, fields);
  await requireFreeSeat(fields);
  const { id } = await db().seat.create({ data: { ...fields, status: "invited" } });
  return issueLink(caller, own, id, "invited", mail !== false);
}

export async function resendSeat(caller: Caller, { id, mail }: RouteInput<"resendSeat">): Promise<InvitedSeat> {
  const { row, own } = await lockWorkspaceOf(caller, () => findSeat(id));
  if (statusOf(row) !== "invited") throw new ApiError(409, "not_invited", "fleet.notAnInvitation");
  if (isExpiredInvitation(row)) await requireFreeSeat(row);
  return issueLink(caller, own, id, "resent", mail !== false);
}

export async function previewInvitation(
  _visitor: Visitor,
  { token }: RouteInput<"previewInvitation">,
): Promise<Invitation> {
  return describeInvitation(await findOpenInvitation(token));
}

export async function acceptSeat(caller: Caller, { token }: RouteInput<"acceptSeat">): Promise<AcceptedSeat> {
  const { userId } = caller;
  await lock(userId);
  await lock((await findOpenInvitation(token)).workspaceId);
  const { id, workspaceId, role } = await findOpenInvitation(token);
  // The link stays good for the person it was meant for.
  if (await db().seat.count({ where: { workspaceId, userId, ...activeSeats() } }))
    throw new ApiError(409, "already_seated", "fleet.alreadySeated");
  const seat = await changeSeat(caller, id, "accepted", {
    userId,
    status: "active",
    inviteTokenHash: null,
    inviteExpiresAt: null,
    mailFailed: false,
  });
  caller.grants.push({ workspaceId, capability: "read", role });
  return { ...presentSeat(seat), vesselId: (await vesselsOf(seat))[0]?.id ?? null };
}
