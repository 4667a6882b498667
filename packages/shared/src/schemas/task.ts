import { z } from "zod";
import { calendarDate, hours, id, instant, MAX_PROSE_LENGTH, optionalText, requiredText, text } from "./primitives";

export const taskFields = z.object({
  title: requiredText(),
  intervalHours: z.number().min(0.1).pipe(hours).nullish(),
  intervalMonths: z.int().min(1).max(1200).nullish(),
  torqueSpecs: optionalText(4000),
  partNumbers: z
    .array(text())
    .max(100)
    .nullable()
    .transform((numbers) => numbers?.filter(Boolean) ?? [])
    .optional(),
  procedure: optionalText(MAX_PROSE_LENGTH),
  lastDoneDate: calendarDate.nullish(),
  lastDoneHours: hours.nullish(),
});

export const hasInterval = (task: { intervalHours?: number | null; intervalMonths?: number | null }): boolean =>
  Boolean(task.intervalHours ?? task.intervalMonths);

export const wholeTaskFields = taskFields.refine(hasInterval, {
  path: ["intervalHours"],
  error: "ledger.needsInterval",
});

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
  /** Tells which meter `lastDoneHours` was read from: the one fitted at this instant. */
  lastDoneHoursAt: instant.nullable(),
  createdAt: instant,
});
export type Task = z.infer<typeof taskSchema>;

export const dueTaskSchema = z.object({
  taskId: id,
  vesselId: id,
  equipmentId: id,
  title: z.string(),
  equipmentName: z.string(),
  status: z.enum(["due", "soon"]),
  /** Negative once past; null where the condition is not set or lacks a value. */
  hoursLeft: z.number().nullable(),
  daysLeft: z.int().nullable(),
  missing: z.array(z.enum(["runHours", "lastDoneHours", "lastDoneDate"])),
});
export type DueTask = z.infer<typeof dueTaskSchema>;

export const vesselSummarySchema = z.object({
  counts: z.object({ equipment: z.int(), documents: z.int(), openWorkOrders: z.int() }),
  maintenance: z.array(dueTaskSchema),
});
export type VesselSummary = z.infer<typeof vesselSummarySchema>;
