import { z } from "zod";
import { ROLES } from "../domain/capabilities";
import { email, id, instant } from "./primitives";

export const INVITATION_DAYS = 14;

export const SEAT_STATUSES = ["invited", "active", "revoked"] as const;
export const SEAT_ACTIONS = ["invited", "resent", "accepted", "changed", "cancelled", "revoked", "left"] as const;
export type SeatAction = (typeof SEAT_ACTIONS)[number];

export const seatTerms = z.object({
  role: z.enum(ROLES),
  /** Empty means all. Null is the same as leaving it out, so that it never widens a seat. */
  vesselIds: z
    .array(id)
    .max(1000)
    .nullable()
    .transform((ids) => (ids ? [...new Set(ids)] : undefined))
    .optional(),
  /** After this the seat counts as revoked. */
  endsAt: instant.nullish(),
});

export const seatFields = seatTerms.extend({ inviteEmail: email });

const terms = { role: z.enum(ROLES), vesselIds: z.array(id), endsAt: instant.nullable() };

export const seatSchema = z.object({
  id,
  workspaceId: id,
  userId: id.nullable(),
  /** Empty once the account has been deleted. */
  inviteEmail: z.string(),
  /** Who took the seat. Their address need not be the one that was invited. */
  holder: z.object({ displayName: z.string(), email: z.string() }).nullable(),
  ...terms,
  status: z.enum(SEAT_STATUSES),
  inviteExpiresAt: instant.nullable(),
  /** The invitation has run out: it takes no place in the plan, and can be sent again. */
  inviteExpired: z.boolean(),
  /** The mail server would not take the invitation. */
  mailFailed: z.boolean(),
  createdAt: instant,
});
export type Seat = z.infer<typeof seatSchema>;

export const invitedSeatSchema = seatSchema.extend({ inviteToken: z.string(), inviteUrl: z.string() });
export type InvitedSeat = z.infer<typeof invitedSeatSchema>;

/** With the vessel to open first. */
export const acceptedSeatSchema = seatSchema.extend({ vesselId: id.nullable() });
export type AcceptedSeat = z.infer<typeof acceptedSeatSchema>;

export const invitationSchema = z.object({
  workspaceName: z.string(),
  invitedBy: z.string(),
  inviteEmail: z.string(),
  role: z.enum(ROLES),
  vesselNames: z.array(z.string()),
  endsAt: instant.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

/** Its terms are those that the seat had afterwards. A name is empty once its account has been deleted. */
export const seatEventSchema = z.object({
  id,
  seatId: id,
  action: z.enum(SEAT_ACTIONS),
  actorName: z.string(),
  subjectName: z.string(),
  ...terms,
  createdAt: instant,
});
export type SeatEvent = z.infer<typeof seatEventSchema>;
