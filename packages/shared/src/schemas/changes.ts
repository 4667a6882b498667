import { z } from "zod";
import { documentSchema } from "./document";
import { equipmentSchema } from "./equipment";
import { faultCodeSchema } from "./fault-code";
import { id } from "./primitives";
import { serviceRecordSchema } from "./service-record";
import { messageSchema, sessionSchema } from "./session";
import { taskSchema } from "./task";
import { workOrderSchema } from "./work-order";

const changedRows = z.object({
  equipment: z.array(equipmentSchema),
  faultCodes: z.array(faultCodeSchema),
  tasks: z.array(taskSchema),
  serviceRecords: z.array(serviceRecordSchema),
  documents: z.array(documentSchema),
  sessions: z.array(sessionSchema),
  messages: z.array(messageSchema),
  workOrders: z.array(workOrderSchema),
});

/** The tables of a vessel that a device keeps a copy of. */
export const SYNCED_TABLES = changedRows.keyof().options;
export type SyncedTable = (typeof SYNCED_TABLES)[number];
export type SyncedRow<Table extends SyncedTable> = z.infer<typeof changedRows>[Table][number];

export const changesSchema = z.object({
  rows: changedRows,
  removed: z.array(z.object({ table: changedRows.keyof(), id })),
  cursor: z.string(),
  more: z.boolean(),
  /** The cursor sent belongs to another history, as after a restore: drop the copy and take these rows. */
  restarted: z.boolean(),
});
export type Changes = z.infer<typeof changesSchema>;
