import { PLAN_LIMITS, type Page, type Role, type RouteInput, type Workspace } from "@ledger/shared";
import { liveMemberships, requireWorkspace, type Caller } from "../../access";
import { db, type Rows } from "../../lib/database";
import { getMe } from "../accounts/profile.service";
import { pageById } from "../paging";

function presentWorkspace({ id, name, plan, createdAt }: Rows.Workspace, role: Role): Workspace {
  const { seats, vessels } = PLAN_LIMITS[plan];
  return { id, name, plan, seatLimit: seats, vesselLimit: vessels, role, createdAt: createdAt.toISOString() };
}

export function listWorkspaces(caller: Caller, paging: RouteInput<"listWorkspaces">): Promise<Page<Workspace>> {
  const ids = liveMemberships(caller).map(({ workspaceId }) => workspaceId);
  return pageById(
    paging,
    (query) => db().workspace.findMany({ ...query, where: { id: { ...query.where.id, in: ids } } }),
    (row) => presentWorkspace(row, requireWorkspace(caller, row.id, "read").role),
  );
}

export async function createWorkspace(caller: Caller, fields: RouteInput<"createWorkspace">): Promise<Workspace> {
  const { email } = await getMe(caller);
  const seat = { userId: caller.userId, inviteEmail: email, role: "admin", status: "active" } as const;
  return presentWorkspace(await db().workspace.create({ data: { ...fields, seats: { create: seat } } }), "admin");
}

export async function getWorkspace(caller: Caller, { id }: RouteInput<"getWorkspace">): Promise<Workspace> {
  const { role } = requireWorkspace(caller, id, "read");
  return presentWorkspace(await db().workspace.findUniqueOrThrow({ where: { id } }), role);
}
