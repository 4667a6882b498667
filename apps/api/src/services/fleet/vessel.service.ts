import { PLAN_LIMITS, type Page, type Role, type RouteInput, type Vessel } from "@ledger/shared";
import { liveMemberships, requireVessel, requireWorkspace, type Caller } from "../../access";
import { ApiError } from "../../lib/api-error";
import { db, lock, type Rows } from "../../lib/database";
import { pageById } from "../paging";

function presentVessel({ fieldTimes, createdAt, deletedAt, ...fields }: Rows.Vessel, role: Role): Vessel {
  return { ...fields, role, createdAt: createdAt.toISOString(), deletedAt: deletedAt?.toISOString() ?? null };
}

export function listVessels(
  caller: Caller,
  { workspaceId, ...paging }: RouteInput<"listVessels">,
): Promise<Page<Vessel>> {
  if (workspaceId) requireWorkspace(caller, workspaceId, "read");
  const ids = liveMemberships(caller).flatMap(({ vesselIds }) => vesselIds);
  return pageById(
    paging,
    (query) => db().vessel.findMany({ ...query, where: { workspaceId, id: { ...query.where.id, in: ids } } }),
    (row) => presentVessel(row, requireWorkspace(caller, row.workspaceId, "read").role),
  );
}

export async function createVessel(caller: Caller, data: RouteInput<"createVessel">): Promise<Vessel> {
  const { workspaceId, role } = requireWorkspace(caller, data.workspaceId, "administer");
  await lock(workspaceId);
  const { plan } = await db().workspace.findUniqueOrThrow({ where: { id: workspaceId } });
  const used = await db().vessel.count({ where: { workspaceId, deletedAt: null } });
  if (used >= PLAN_LIMITS[plan].vessels) throw new ApiError(402, "plan_limit", "fleet.vesselLimit");
  return presentVessel(await db().vessel.create({ data }), role);
}

export async function getVessel(caller: Caller, { id }: RouteInput<"getVessel">): Promise<Vessel> {
  const { role } = await requireVessel(caller, id, "read");
  return presentVessel(await db().vessel.findUniqueOrThrow({ where: { id } }), role);
}
