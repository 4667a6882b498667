import { z } from "zod";
import { ROLES } from "../domain/capabilities";
import { id, instant, optionalText, requiredText } from "./primitives";

export const vesselFields = z.object({
  name: requiredText(),
  type: optionalText(),
  lengthM: z.number().positive().max(500).nullish(),
  buildYear: z.int().min(1800).max(2200).nullish(),
  hullId: optionalText(),
  homePort: optionalText(),
});

export const vesselSchema = z.object({
  id,
  workspaceId: id,
  name: z.string(),
  type: z.string(),
  lengthM: z.number().nullable(),
  buildYear: z.int().nullable(),
  hullId: z.string(),
  homePort: z.string(),
  /** The caller's role aboard. */
  role: z.enum(ROLES),
  createdAt: instant,
  deletedAt: instant.nullable(),
});
export type Vessel = z.infer<typeof vesselSchema>;

export const vesselStandingSchema = z.object({
  vesselId: id,
  dueTasks: z.int(),
  soonTasks: z.int(),
  openOrders: z.int(),
  /** Of the open ones. */
  urgentOrders: z.int(),
  /** The last reading of the hour meter that has gone longest unread. */
  oldestReadingAt: instant.nullable(),
});
export type VesselStanding = z.infer<typeof vesselStandingSchema>;
