import { z } from "zod";
import { ROLES } from "../domain/capabilities";
import { PLANS } from "../domain/plans";
import { id, instant, requiredText } from "./primitives";

export const workspaceFields = z.object({ name: requiredText() });

export const workspaceSchema = z.object({
  id,
  name: z.string(),
  plan: z.enum(PLANS),
  seatLimit: z.int(),
  vesselLimit: z.int(),
  /** The caller's role in it. */
  role: z.enum(ROLES),
  createdAt: instant,
});
export type Workspace = z.infer<typeof workspaceSchema>;
