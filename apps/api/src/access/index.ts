import { roleMay, type Capability } from "@ledger/shared";
import { ApiError, forbidden, notFound } from "../lib/api-error";
import { inTransaction, lock } from "../lib/database";
import type { Caller, Grant, Membership } from "./caller";

export type { Caller, Grant, Membership, Visitor } from "./caller";

export type VesselGrant = Grant & { vesselId: string };

function grant(caller: Caller, seat: Membership | undefined, capability: Capability, vesselId?: string): Grant {
  if (!seat) throw notFound();
  if (seat.revoked) throw new ApiError(403, "seat_revoked", "errors.seatRevoked");
  if (!roleMay(seat.role, capability)) throw forbidden();
  const granted = { workspaceId: seat.workspaceId, vesselId, capability, role: seat.role };
  caller.grants.push(granted);
  return granted;
}

export function requireWorkspace(caller: Caller, workspaceId: string, capability: Capability): Grant {
  const seat = caller.memberships.find((membership) => membership.workspaceId === workspaceId);
  return grant(caller, seat, capability);
}

/** Inside a transaction this also locks the vessel, so that what the service then reads stays true until it commits. */
export async function requireVessel(caller: Caller, vesselId: string, capability: Capability): Promise<VesselGrant> {
  const seat = caller.memberships.find((membership) => membership.vesselIds.includes(vesselId));
  const granted = grant(caller, seat, capability, vesselId);
  if (inTransaction()) await lock(vesselId);
  return { ...granted, vesselId };
}

/** Loads a row that belongs to a vessel. One that the caller may not see is the same as one that never existed. */
export async function requireRow<Row extends { vesselId: string }>(
  caller: Caller,
  capability: Capability,
  load: () => Promise<Row | null>,
): Promise<{ row: Row; grant: VesselGrant }> {
  const found = await load();
  if (!found) throw notFound();
  const granted = await requireVessel(caller, found.vesselId, capability);
  // The row may have changed while this transaction waited for the vessel's lock.
  const row = inTransaction() ? await load() : found;
  if (!row) throw notFound();
  return { row, grant: granted };
}

/** For ids inside a request: `count` says how many of them lie on the parent's vessel. */
export async function requireAll(ids: string[] | undefined, count: (ids: string[]) => Promise<number>): Promise<void> {
  const distinct = [...new Set(ids)];
  if (distinct.length && (await count(distinct)) !== distinct.length) throw notFound();
}

export const liveMemberships = (caller: Caller): Membership[] => caller.memberships.filter(({ revoked }) => !revoked);

/** Denies by default: a service that forgot the check which its route declares neither commits nor answers. */
export function assertChecked({ mustCheck, grants }: Caller): void {
  if (mustCheck && !grants.some(({ capability }) => capability === mustCheck)) {
    throw new Error(`The service did not check "${mustCheck}".`);
  }
}
