import { id as uuid, type Page, type RouteInput, type Seat, type SeatAction, type SeatEvent } from "@ledger/shared";
import { requireWorkspace, type Caller } from "../../access";
import { ApiError, invalid, notFound } from "../../lib/api-error";
import { db, type Rows } from "../../lib/database";
import { pageById, toPage } from "../paging";
import { changeSeat, checkTerms, findSeat, nameOf, presentSeat, presentTerms, statusOf, withHolder } from "./seat-rows";
import { lockWorkspace, lockWorkspaceOf, requireLastingAdmin } from "./workspace-rules";

/** Call after a seat has changed. An admin who goes may have kept the links that they made, so those go too. */
async function settleAdmins(before: Rows.Seat, after: Rows.Seat): Promise<void> {
  if (before.role !== "admin" || statusOf(before) !== "active") return;
  const { workspaceId } = before;
  await requireLastingAdmin(workspaceId);
  const until = after.role === "admin" && after.status === "active" ? after.endsAt : new Date();
  if (!until) return;
  await db().seat.updateMany({
    where: { workspaceId, inviterSeatId: before.id, inviteExpiresAt: { gt: until } },
    data: { inviteExpiresAt: until },
  });
}

async function endSeat(caller: Caller, before: Rows.Seat, action: SeatAction): Promise<Seat> {
  const after = await changeSeat(caller, before.id, action, {
    status: "revoked",
    inviteTokenHash: null,
    inviteExpiresAt: null,
  });
  await settleAdmins(before, after);
  return presentSeat(after);
}

export function listSeats(caller: Caller, { workspaceId, ...paging }: RouteInput<"listSeats">): Promise<Page<Seat>> {
  requireWorkspace(caller, workspaceId, "administer");
  return pageById(
    paging,
    (query) => db().seat.findMany({ ...query, where: { ...query.where, workspaceId }, include: withHolder }),
    presentSeat,
  );
}

export async function getSeat(caller: Caller, { id }: RouteInput<"getSeat">): Promise<Seat> {
  const row = await findSeat(id);
  if (!row) throw notFound();
  requireWorkspace(caller, row.workspaceId, "administer");
  return presentSeat(row);
}

export async function updateSeat(caller: Caller, { id, ...terms }: RouteInput<"updateSeat">): Promise<Seat> {
  const { row: before } = await lockWorkspaceOf(caller, () => findSeat(id));
  if (statusOf(before) === "revoked") throw new ApiError(409, "seat_ended", "fleet.seatEnded");
  await checkTerms(before.workspaceId, terms, before.vesselIds);
  const after = await changeSeat(caller, id, "changed", terms);
  await settleAdmins(before, after);
  return presentSeat(after);
}

export async function revokeSeat(caller: Caller, { id }: RouteInput<"revokeSeat">): Promise<Seat> {
  const { row } = await lockWorkspaceOf(caller, () => findSeat(id));
  if (statusOf(row) === "revoked") return presentSeat(row);
  return endSeat(caller, row, row.status === "invited" ? "cancelled" : "revoked");
}

export async function leaveWorkspace(
  caller: Caller,
  { id }: RouteInput<"leaveWorkspace">,
): Promise<Record<string, never>> {
  await endSeat(caller, await lockWorkspace(caller, id, "read"), "left");
  return {};
}

export async function listSeatEvents(
  caller: Caller,
  { workspaceId, limit, cursor }: RouteInput<"listSeatEvents">,
): Promise<Page<SeatEvent>> {
  requireWorkspace(caller, workspaceId, "administer");
  if (cursor && !uuid.safeParse(cursor).success) throw invalid("cursor", "validation.invalid");
  const rows = await db().seatEvent.findMany({
    where: { seat: { workspaceId }, id: cursor ? { lt: cursor } : undefined },
    orderBy: { id: "desc" },
    take: limit + 1,
    include: { actor: true, seat: { include: withHolder } },
  });
  const present = (row: (typeof rows)[number]): SeatEvent => ({
    id: row.id,
    seatId: row.seatId,
    action: row.action,
    actorName: nameOf(row.actor),
    subjectName: nameOf(row.seat.user) || row.seat.inviteEmail,
    ...presentTerms(row),
    createdAt: row.createdAt.toISOString(),
  });
  return toPage(rows, limit, present, ({ id }) => id);
}
