import { z } from "zod";
import { id, instant, requiredText } from "./primitives";

export const faultCodeFields = z.object({ code: requiredText(), meaning: requiredText(4000) });

export const faultCodeSchema = z.object({
  id,
  vesselId: id,
  equipmentId: id,
  code: z.string(),
  meaning: z.string(),
  createdAt: instant,
});
export type FaultCode = z.infer<typeof faultCodeSchema>;
