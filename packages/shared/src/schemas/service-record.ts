import { z } from "zod";
import { calendarDate, id, instant } from "./primitives";

export const serviceRecordSchema = z.object({
  id,
  vesselId: id,
  equipmentId: id.nullable(),
  date: calendarDate,
  vendor: z.string(),
  description: z.string(),
  cost: z.string().nullable(),
  currency: z.string().nullable(),
  documentIds: z.array(id),
  notes: z.array(z.string()),
  createdBy: id.nullable(),
  createdAt: instant,
  deletedAt: instant.nullable(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
