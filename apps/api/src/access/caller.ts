import type { Capability, Language, Role } from "@ledger/shared";

/** A user's place in one workspace, as it stood when the request arrived. */
export interface Membership {
  seatId: string;
  workspaceId: string;
  role: Role;
  revoked: boolean;
  /** The vessels that the seat covers, deleted ones left out. */
  vesselIds: string[];
}

/** One check that was passed. */
export interface Grant {
  workspaceId: string;
  vesselId?: string;
  capability: Capability;
  role: Role;
}

/** Anyone who sends a request. */
export interface Visitor {
  language: Language;
  /** The client's network address, for throttling. */
  address: string;
}

export interface Caller extends Visitor {
  userId: string;
  tokenHash: string;
  memberships: Membership[];
  grants: Grant[];
  /** What the route's contract says must be checked before anything is committed or answered. */
  mustCheck?: Capability;
  idempotency?: { key: string; requestHash: string; secret: boolean };
}
