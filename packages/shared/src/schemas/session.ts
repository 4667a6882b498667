import { z } from "zod";
import { id, instant } from "./primitives";

export const SESSION_STATUSES = ["open", "resolved", "dispatched", "closed"] as const;

export const sessionSchema = z.object({
  id,
  vesselId: id,
  equipmentId: id.nullable(),
  symptom: z.string(),
  faultCode: z.string().nullable(),
  status: z.enum(SESSION_STATUSES),
  createdBy: id.nullable(),
  createdAt: instant,
});
export type DiagnosticSession = z.infer<typeof sessionSchema>;

export const messageSchema = z.object({
  id,
  sessionId: id,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  photoKeys: z.array(z.string()),
  createdAt: instant,
});
export type ChatMessage = z.infer<typeof messageSchema>;
