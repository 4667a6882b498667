import { orderIsClosed, type Capability, type OrderEvent, type WorkOrder, type WorkOrderStatus } from "@ledger/shared";
import { requireRow, type Caller, type VesselGrant } from "../../access";
import { ApiError } from "../../lib/api-error";
import { db, type Prisma, type Rows } from "../../lib/database";
import { ORDER_INCLUDES, presentOrder, type OrderRow } from "./synced-rows";

export type OrderChange = Prisma.WorkOrderUncheckedUpdateInput;

export interface Happening {
  kind: OrderEvent["kind"];
  userId?: string | null;
  shopName?: string;
  revision?: number;
  detail?: string;
}

export const wrongState = (): ApiError => new ApiError(409, "wrong_state", "dispatch.errors.wrongState");

export const requireOrder = (
  caller: Caller,
  id: string,
  capability: Capability,
): Promise<{ row: Rows.WorkOrder; grant: VesselGrant }> =>
  requireRow(caller, capability, () => db().workOrder.findUnique({ where: { id } }));

export async function requireOpenOrder(caller: Caller, id: string): ReturnType<typeof requireOrder> {
  const found = await requireOrder(caller, id, "dispatch");
  if (orderIsClosed(found.row.status)) throw new ApiError(409, "wrong_state", "dispatch.errors.closed");
  return found;
}

export const wholeOrder = (id: string): Promise<OrderRow> =>
  db().workOrder.findUniqueOrThrow({ where: { id }, include: ORDER_INCLUDES });

export const currentOrder = async (id: string): Promise<WorkOrder> => presentOrder(await wholeOrder(id));

/** Every change goes through the order's own row, which is what brings its events to devices too. */
export async function changeOrder(row: Rows.WorkOrder, change: OrderChange, event?: Happening): Promise<WorkOrder> {
  if (event) {
    await db().workOrderEvent.createMany({
      data: { revision: row.revision, ...event, orderId: row.id, at: new Date() },
    });
  }
  return presentOrder(await db().workOrder.update({ where: { id: row.id }, data: change, include: ORDER_INCLUDES }));
}

/** For a change to what the PDF says. */
export const contentChanged = ({ revision }: Rows.WorkOrder): OrderChange => ({
  revising: revision > 0,
  version: { increment: 1 },
});

export const movedTo = (status: WorkOrderStatus): OrderChange => ({
  status,
  ...(orderIsClosed(status) && { closedAt: new Date(), revising: false, version: { increment: 1 } }),
  ...(status === "completed" && { recordState: "offered" }),
});
