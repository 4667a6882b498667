import { GRACE_DAYS, isSameName, type Page, type Role, type RouteInput, type Vessel } from "@ledger/shared";
import { liveMemberships, requireVessel, requireWorkspace, type Caller } from "../../access";
import { invalid, notFound } from "../../lib/api-error";
import { DAY, fromNow } from "../../lib/clock";
import { db, lock, type Rows } from "../../lib/database";
import { winningFields } from "../edits";
import { pageById } from "../paging";
import { lockWorkspace, lockWorkspaceOf, requireRoom } from "./workspace-rules";

export const GRACE_MS = GRACE_DAYS * DAY;

const restorable = () => ({ deletedAt: { gt: fromNow(-GRACE_MS) } });

function presentVessel(row: Rows.Vessel, role: Role): Vessel {
  const { id, workspaceId, name, type, lengthM, buildYear, hullId, homePort } = row;
  const times = { createdAt: row.createdAt.toISOString(), deletedAt: row.deletedAt?.toISOString() ?? null };
  return { id, workspaceId, name, type, lengthM, buildYear, hullId, homePort, role, ...times };
}

/** A seat that does not cover the vessel must get 404, so that is checked before the role. */
async function lockVessel(caller: Caller, id: string): Promise<Rows.Vessel> {
  if (!caller.memberships.some(({ vesselIds }) => vesselIds.includes(id))) throw notFound();
  const { row } = await lockWorkspaceOf(caller, () => db().vessel.findUnique({ where: { id, deletedAt: null } }));
  await requireVessel(caller, id, "administer");
  return row;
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
  const { role } = await lockWorkspace(caller, data.workspaceId, "administer");
  await requireRoom(data.workspaceId, "vessels");
  return presentVessel(await db().vessel.create({ data }), role);
}

export async function getVessel(caller: Caller, { id }: RouteInput<"getVessel">): Promise<Vessel> {
  const { role } = await requireVessel(caller, id, "read");
  return presentVessel(await db().vessel.findUniqueOrThrow({ where: { id } }), role);
}

export async function updateVessel(
  caller: Caller,
  { id, editedAt, ...fields }: RouteInput<"updateVessel">,
): Promise<Vessel> {
  const data = winningFields(await lockVessel(caller, id), fields, editedAt);
  return presentVessel(await db().vessel.update({ where: { id }, data }), "admin");
}

export async function deleteVessel(caller: Caller, { id, confirmName }: RouteInput<"deleteVessel">): Promise<Vessel> {
  const { name } = await lockVessel(caller, id);
  if (!isSameName(confirmName, name)) throw invalid("confirmName", "fleet.wrongName", { name });
  // A repeat is checked again, by which time the vessel is gone: the workspace's grant has to do.
  caller.grants = caller.grants.filter(({ vesselId }) => !vesselId);
  return presentVessel(await db().vessel.update({ where: { id }, data: { deletedAt: new Date() } }), "admin");
}

export function listDeletedVessels(
  caller: Caller,
  { id, ...paging }: RouteInput<"listDeletedVessels">,
): Promise<Page<Vessel>> {
  const { workspaceId, role } = requireWorkspace(caller, id, "administer");
  return pageById(
    paging,
    (query) => db().vessel.findMany({ ...query, where: { ...query.where, workspaceId, ...restorable() } }),
    (row) => presentVessel(row, role),
  );
}

export async function restoreVessel(caller: Caller, { id }: RouteInput<"restoreVessel">): Promise<Vessel> {
  const administered = caller.memberships.filter(({ role }) => role === "admin").map(({ workspaceId }) => workspaceId);
  const where = { id, workspaceId: { in: administered }, ...restorable() };
  // One that is not deleted needs no restoring, and to all but its admins a deleted one does not exist.
  if (!(await db().vessel.count({ where }))) return presentVessel(await lockVessel(caller, id), "admin");
  const { row } = await lockWorkspaceOf(caller, () => db().vessel.findFirst({ where }));
  await requireRoom(row.workspaceId, "vessels");
  await lock(id);
  return presentVessel(await db().vessel.update({ where: { id }, data: { deletedAt: null } }), "admin");
}
