import type { RouteInput, User, Workspace } from "@ledger/shared";
import type { Caller } from "../../access";
import { ApiError } from "../../lib/api-error";
import { fromNow } from "../../lib/clock";
import { db, lock } from "../../lib/database";
import { getMe } from "../accounts/profile.service";
import { GRACE_MS } from "./vessel.service";
import { activeSeats, lockWorkspace, requireLastingAdmin } from "./workspace-rules";
import { workspaceFor } from "./workspace.service";

/** Once its time has come the purge may have begun, and half of something must not be brought back. */
function refuseIfDue(purgeAt: string | null): void {
  if (purgeAt && new Date(purgeAt) <= new Date()) throw new ApiError(409, "too_late", "fleet.tooLate");
}

export async function requestWorkspaceDeletion(
  caller: Caller,
  { id }: RouteInput<"requestWorkspaceDeletion">,
): Promise<Workspace> {
  const { role } = await lockWorkspace(caller, id, "administer");
  await db().workspace.updateMany({ where: { id, purgeAt: null }, data: { purgeAt: fromNow(GRACE_MS) } });
  return workspaceFor(id, role);
}

export async function cancelWorkspaceDeletion(
  caller: Caller,
  { id }: RouteInput<"cancelWorkspaceDeletion">,
): Promise<Workspace> {
  const { role } = await lockWorkspace(caller, id, "administer");
  const workspace = await workspaceFor(id, role);
  refuseIfDue(workspace.purgeAt);
  await requireLastingAdmin(id, "fleet.keepAccountFirst");
  await db().workspace.update({ where: { id }, data: { purgeAt: null } });
  return { ...workspace, purgeAt: null };
}

export async function requestAccountDeletion(caller: Caller): Promise<User> {
  const { userId } = caller;
  await lock(userId);
  const where = { userId, ...activeSeats() };
  // Every workspace, whatever the role: it may be handed to them meanwhile. In one order, to stay clear of deadlocks.
  for (const { workspaceId } of await db().seat.findMany({ where, orderBy: { workspaceId: "asc" } }))
    await lock(workspaceId);
  await db().user.updateMany({ where: { id: userId, purgeAt: null }, data: { purgeAt: fromNow(GRACE_MS) } });
  const administered = await db().seat.findMany({ where: { ...where, role: "admin", workspace: { purgeAt: null } } });
  for (const { workspaceId } of administered) await requireLastingAdmin(workspaceId, "fleet.handOverFirst");
  return getMe(caller);
}

export async function cancelAccountDeletion(caller: Caller): Promise<User> {
  await lock(caller.userId);
  const user = await getMe(caller);
  refuseIfDue(user.purgeAt);
  await db().user.update({ where: { id: user.id }, data: { purgeAt: null } });
  return { ...user, purgeAt: null };
}
