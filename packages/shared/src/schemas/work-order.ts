import { z } from "zod";
import { partSchema, URGENCIES } from "./findings";
import { id, instant } from "./primitives";

export const WORK_ORDER_STATUSES = ["draft", "issued", "sent", "in_progress", "completed", "cancelled"] as const;
export type WorkOrderStatus = (typeof WORK_ORDER_STATUSES)[number];

export const OPEN_ORDER_STATUSES = ["draft", "issued", "sent", "in_progress"] satisfies WorkOrderStatus[];

export const workOrderSchema = z.object({
  id,
  sessionId: id,
  vesselId: id,
  shopId: id.nullable(),
  number: z.string().nullable(),
  faultSummary: z.string(),
  rootCause: z.string(),
  parts: z.array(partSchema),
  tools: z.array(z.string()),
  photoKeys: z.array(z.string()),
  urgency: z.enum(URGENCIES),
  status: z.enum(WORK_ORDER_STATUSES),
  pdfKey: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type WorkOrder = z.infer<typeof workOrderSchema>;
