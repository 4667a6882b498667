import {
  describeLimit,
  PLAN_LIMITS,
  planWithRoom,
  roleMay,
  type Capability,
  type Limited,
  type WordKey,
} from "@ledger/shared";
import { requireWorkspace, type Caller } from "../../access";
import { ApiError, forbidden, notFound } from "../../lib/api-error";
import { db, lock, type Prisma, type Rows } from "../../lib/database";

const notEnded = (): Prisma.SeatWhereInput => ({ OR: [{ endsAt: null }, { endsAt: { gt: new Date() } }] });

export const activeSeats = (): Prisma.SeatWhereInput => ({ status: "active", AND: notEnded() });

export const openInvitations = (): Prisma.SeatWhereInput => ({
  status: "invited",
  inviteExpiresAt: { gt: new Date() },
  AND: notEnded(),
});

export const usedSeats = (): Prisma.SeatWhereInput => ({ OR: [activeSeats(), openInvitations()] });

export const withUsage = () =>
  ({
    _count: { select: { seats: { where: usedSeats() }, vessels: { where: { deletedAt: null } } } },
  }) satisfies Prisma.WorkspaceInclude;

export type WorkspaceWithUsage = Rows.Workspace & { _count: Record<Limited, number> };

export const loadWorkspace = (id: string): Promise<WorkspaceWithUsage> =>
  db().workspace.findUniqueOrThrow({ where: { id }, include: withUsage() });

/**
 * Every change to a workspace's seats, vessels or plan waits here for its turn. Gives the caller's seat as it is
 * now: the memberships that came with the request were read before the wait.
 */
export async function lockWorkspace(caller: Caller, workspaceId: string, capability: Capability): Promise<Rows.Seat> {
  requireWorkspace(caller, workspaceId, capability);
  await lock(workspaceId);
  const seat = await db().seat.findFirst({ where: { workspaceId, userId: caller.userId, ...activeSeats() } });
  if (!seat) throw new ApiError(403, "seat_revoked", "errors.seatRevoked");
  if (!roleMay(seat.role, capability)) throw forbidden();
  return seat;
}

/** Loads a seat or a vessel for an admin of its workspace, once that is locked. */
export async function lockWorkspaceOf<Row extends { workspaceId: string }>(
  caller: Caller,
  load: () => Promise<Row | null>,
): Promise<{ row: Row; own: Rows.Seat }> {
  const found = await load();
  if (!found) throw notFound();
  const own = await lockWorkspace(caller, found.workspaceId, "administer");
  const row = await load();
  if (!row) throw notFound();
  return { row, own };
}

export async function requireRoom(workspaceId: string, limited: Limited): Promise<void> {
  const { plan, _count } = await loadWorkspace(workspaceId);
  const used = _count[limited];
  const full = describeLimit(plan, limited, used);
  if (!full) return;
  const details = {
    limited,
    limit: PLAN_LIMITS[plan][limited],
    used,
    plan,
    upgradeTo: planWithRoom(limited, used) ?? null,
  };
  throw new ApiError(402, "plan_limit", full.words, { values: full.values, details });
}

/**
 * Call after a change, which a refusal rolls back. An admin whose seat or account is due to end does not count:
 * the workspace would be left without one later, with no request to refuse.
 */
export async function requireLastingAdmin(workspaceId: string, words: WordKey = "fleet.lastAdmin"): Promise<void> {
  const where = { workspaceId, role: "admin", status: "active", endsAt: null, user: { purgeAt: null } } as const;
  if (await db().seat.count({ where })) return;
  const { name } = await loadWorkspace(workspaceId);
  throw new ApiError(409, "last_admin", words, { values: { workspace: name } });
}
