import { z } from "zod";
import { calendarDate, id, instant } from "./primitives";

export const taskSchema = z.object({
  id,
  vesselId: id,
  equipmentId: id,
  title: z.string(),
  intervalHours: z.number().nullable(),
  intervalMonths: z.int().nullable(),
  torqueSpecs: z.string(),
  partNumbers: z.array(z.string()),
  procedure: z.string(),
  lastDoneDate: calendarDate.nullable(),
  lastDoneHours: z.number().nullable(),
  createdAt: instant,
});
export type Task = z.infer<typeof taskSchema>;
