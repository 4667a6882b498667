import type { Part, WorkOrder } from "@ledger/shared";
import { db } from "../../lib/database";

export const loadWorkOrders = async (ids: string[]): Promise<WorkOrder[]> =>
  (await db().workOrder.findMany({ where: { id: { in: ids } } })).map(({ fieldTimes, ...row }) => ({
    ...row,
    parts: row.parts as Part[],
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  }));
