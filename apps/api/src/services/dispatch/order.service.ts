import { orderMayMove, type Page, type RouteInput, type WorkOrder } from "@ledger/shared";
import { requireVessel, type Caller } from "../../access";
import { db, Prisma } from "../../lib/database";
import { pageById } from "../paging";
import { changeOrder, currentOrder, movedTo, requireOrder, wrongState } from "./order-rows";
import { sendWorkOrder } from "./send.service";
import { ORDER_INCLUDES, presentOrder } from "./synced-rows";

export async function listWorkOrders(
  caller: Caller,
  { vesselId, status, ...paging }: RouteInput<"listWorkOrders">,
): Promise<Page<WorkOrder>> {
  await requireVessel(caller, vesselId, "read");
  return pageById(
    paging,
    (query) =>
      db().workOrder.findMany({ ...query, where: { ...query.where, vesselId, status }, include: ORDER_INCLUDES }),
    presentOrder,
  );
}

export async function getWorkOrder(caller: Caller, { id }: RouteInput<"getWorkOrder">): Promise<WorkOrder> {
  await requireOrder(caller, id, "read");
  return currentOrder(id);
}

export async function setWorkOrderStatus(
  caller: Caller,
  { id, status }: RouteInput<"setWorkOrderStatus">,
): Promise<WorkOrder> {
  const { row } = await requireOrder(caller, id, "dispatch");
  if (!orderMayMove(row.status, status)) throw wrongState();
  if (status === "sent") return sendWorkOrder(caller, { id, via: "share" });
  const { userId } = caller;
  // Dropping the mail stops one that still waits in the queue.
  if (status === "cancelled")
    return changeOrder(row, { ...movedTo(status), mail: Prisma.DbNull }, { kind: status, userId });
  return changeOrder(row, movedTo(status), { kind: status === "completed" ? status : "started", userId });
}

export async function revokeShopLink(caller: Caller, { id }: RouteInput<"revokeShopLink">): Promise<WorkOrder> {
  const { row } = await requireOrder(caller, id, "dispatch");
  if (!row.linkToken) return currentOrder(id);
  return changeOrder(
    row,
    { linkToken: null, version: { increment: 1 } },
    { kind: "link_revoked", userId: caller.userId },
  );
}
