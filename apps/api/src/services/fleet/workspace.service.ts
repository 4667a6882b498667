import { PLAN_LIMITS, type Page, type Plan, type Role, type RouteInput, type Workspace } from "@ledger/shared";
import { liveMemberships, requireWorkspace, type Caller } from "../../access";
import { ApiError } from "../../lib/api-error";
import { db, lock, transaction } from "../../lib/database";
import { getMe } from "../accounts/profile.service";
import { pageById } from "../paging";
import { loadWorkspace, lockWorkspace, withUsage, type WorkspaceWithUsage } from "./workspace-rules";

export type WorkspaceUsage = Omit<Workspace, "role">;

function presentUsage({ id, name, plan, purgeAt, createdAt, _count }: WorkspaceWithUsage): WorkspaceUsage {
  return {
    id,
    name,
    plan,
    seatLimit: PLAN_LIMITS[plan].seats,
    vesselLimit: PLAN_LIMITS[plan].vessels,
    seatsUsed: _count.seats,
    vesselsUsed: _count.vessels,
    purgeAt: purgeAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
  };
}

export const workspaceFor = async (id: string, role: Role): Promise<Workspace> => ({
  ...presentUsage(await loadWorkspace(id)),
  role,
});

export function listWorkspaces(caller: Caller, paging: RouteInput<"listWorkspaces">): Promise<Page<Workspace>> {
  const ids = liveMemberships(caller).map(({ workspaceId }) => workspaceId);
  return pageById(
    paging,
    (query) =>
      db().workspace.findMany({ ...query, where: { id: { ...query.where.id, in: ids } }, include: withUsage() }),
    (row) => ({ ...presentUsage(row), role: requireWorkspace(caller, row.id, "read").role }),
  );
}

export async function createWorkspace(caller: Caller, fields: RouteInput<"createWorkspace">): Promise<Workspace> {
  await lock(caller.userId);
  const { email, purgeAt } = await getMe(caller);
  if (purgeAt) throw new ApiError(409, "account_marked", "accounts.markedForDeletion");
  const seat = { userId: caller.userId, inviteEmail: email, role: "admin", status: "active" } as const;
  const { id } = await db().workspace.create({ data: { ...fields, seats: { create: seat } } });
  // Files the reply that is kept for a repeat under the workspace, so that it is purged with it.
  caller.grants.push({ workspaceId: id, capability: "read", role: "admin" });
  return workspaceFor(id, "admin");
}

export async function getWorkspace(caller: Caller, { id }: RouteInput<"getWorkspace">): Promise<Workspace> {
  return workspaceFor(id, requireWorkspace(caller, id, "read").role);
}

export async function updateWorkspace(caller: Caller, { id, name }: RouteInput<"updateWorkspace">): Promise<Workspace> {
  const { role } = await lockWorkspace(caller, id, "administer");
  await db().workspace.update({ where: { id }, data: { name } });
  return workspaceFor(id, role);
}

/** For the operator. */
export async function listAllWorkspaces(): Promise<(WorkspaceUsage & { adminEmails: string[] })[]> {
  const seats = { where: { role: "admin", status: "active" }, include: { user: true } } as const;
  const rows = await db().workspace.findMany({ orderBy: { createdAt: "asc" }, include: { ...withUsage(), seats } });
  return rows.map((row) => ({ ...presentUsage(row), adminEmails: row.seats.flatMap(({ user }) => user?.email ?? []) }));
}

/** For the operator; no route leads here. Undefined if there is no such workspace. A lower plan removes nothing. */
export function setPlan(workspaceId: string, plan: Plan): Promise<WorkspaceUsage | undefined> {
  return transaction(async () => {
    await lock(workspaceId);
    const { count } = await db().workspace.updateMany({ where: { id: workspaceId }, data: { plan } });
    return count ? presentUsage(await loadWorkspace(workspaceId)) : undefined;
  });
}
