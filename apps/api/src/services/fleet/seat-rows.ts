import type { Role, Seat, SeatAction } from "@ledger/shared";
import { requireAll, type Caller } from "../../access";
import { invalid } from "../../lib/api-error";
import { db, type Prisma, type Rows } from "../../lib/database";

export type SeatRow = Rows.Seat & { user: Rows.User | null };

export const withHolder = { user: true } as const;

export const findSeat = (id: string): Promise<SeatRow | null> =>
  db().seat.findUnique({ where: { id }, include: withHolder });

const isPast = (moment: Date | null): boolean => moment !== null && moment <= new Date();

export const statusOf = ({ status, endsAt }: Rows.Seat): Seat["status"] => (isPast(endsAt) ? "revoked" : status);

export const isExpiredInvitation = (row: Rows.Seat): boolean =>
  statusOf(row) === "invited" && isPast(row.inviteExpiresAt);

export const nameOf = (user: Rows.User | null): string => user?.displayName || (user?.email ?? "");

/** An admin has all vessels. Their list is kept all the same, so that losing the role does not widen the seat. */
export const presentTerms = ({
  role,
  vesselIds,
  endsAt,
}: {
  role: Role;
  vesselIds: string[];
  endsAt: Date | null;
}) => ({
  role,
  vesselIds: role === "admin" ? [] : vesselIds,
  endsAt: endsAt?.toISOString() ?? null,
});

export function presentSeat(row: SeatRow): Seat {
  const { id, workspaceId, userId, inviteEmail, mailFailed, user } = row;
  return {
    id,
    workspaceId,
    userId,
    inviteEmail,
    holder: user && { displayName: user.displayName, email: user.email },
    ...presentTerms(row),
    status: statusOf(row),
    inviteExpiresAt: row.inviteExpiresAt?.toISOString() ?? null,
    inviteExpired: isExpiredInvitation(row),
    mailFailed,
    createdAt: row.createdAt.toISOString(),
  };
}

/** `held` are the seat's vessels so far, which may stay though they have been deleted. */
export async function checkTerms(
  workspaceId: string,
  { vesselIds, endsAt }: { vesselIds?: string[]; endsAt?: string | null },
  held: string[] = [],
): Promise<void> {
  if (endsAt && isPast(new Date(endsAt))) throw invalid("endsAt", "fleet.endsInPast");
  await requireAll(
    vesselIds?.filter((id) => !held.includes(id)),
    (ids) => db().vessel.count({ where: { id: { in: ids }, workspaceId, deletedAt: null } }),
  );
}

export async function noteEvent(
  caller: Caller,
  action: SeatAction,
  { id, role, vesselIds, endsAt }: Rows.Seat,
): Promise<void> {
  await db().seatEvent.createMany({ data: { seatId: id, actorId: caller.userId, action, role, vesselIds, endsAt } });
}

/** The one way that a seat changes, so that none goes unrecorded. */
export async function changeSeat(
  caller: Caller,
  id: string,
  action: SeatAction,
  data: Prisma.SeatUncheckedUpdateInput,
): Promise<SeatRow> {
  const row = await db().seat.update({ where: { id }, data, include: withHolder });
  await noteEvent(caller, action, row);
  return row;
}
