import type { workOrderRoutes } from "@ledger/shared";
import { catchUpWorkOrder, createWorkOrder, deleteWorkOrder, updateWorkOrder } from "../services/dispatch/draft.service";
import { getDraftSheet, issueWorkOrder, revisionFile } from "../services/dispatch/issue.service";
import { requireOrder } from "../services/dispatch/order-rows";
import { getWorkOrder, listWorkOrders, revokeShopLink, setWorkOrderStatus } from "../services/dispatch/order.service";
import { mailCancellation, sendWorkOrder } from "../services/dispatch/send.service";
import type { Handlers } from "./bind";
import { sendFile } from "./send-file";

export const workOrderHandlers: Handlers<typeof workOrderRoutes> = {
  catchUpWorkOrder,
  createWorkOrder,
  deleteWorkOrder,
  getDraftSheet,
  getWorkOrder,
  issueWorkOrder,
  listWorkOrders,
  mailCancellation,
  revokeShopLink,
  sendWorkOrder,
  setWorkOrderStatus,
  updateWorkOrder,
  async getWorkOrderPdf(caller, { id, revision }, exchange) {
    const { row } = await requireOrder(caller, id, "read");
    await sendFile(exchange, await revisionFile(row, revision));
  },
};
