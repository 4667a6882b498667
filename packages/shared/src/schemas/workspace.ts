import { z } from "zod";
import { ROLES } from "../domain/capabilities";
import { PLANS } from "../domain/plans";
import { id, instant, requiredText } from "./primitives";

/** How long a deleted vessel, workspace or account can be brought back. */
export const GRACE_DAYS = 30;

export const workspaceFields = z.object({ name: requiredText() });

export const workspaceSchema = z.object({
  id,
  name: z.string(),
  plan: z.enum(PLANS),
  seatLimit: z.int(),
  vesselLimit: z.int(),
  /** Active seats and open invitations. */
  seatsUsed: z.int(),
  vesselsUsed: z.int(),
  /** Set while the workspace is marked for deletion. */
  purgeAt: instant.nullable(),
  /** The caller's role in it. */
  role: z.enum(ROLES),
  createdAt: instant,
});
export type Workspace = z.infer<typeof workspaceSchema>;
