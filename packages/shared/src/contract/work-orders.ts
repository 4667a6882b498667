import { z } from "zod";
import { SHOP_ACTIONS } from "../domain/work-order-states";
import { byId, edit, id, MAX_PROSE_LENGTH, nothing, optionalText, paging, text } from "../schemas/primitives";
import { currencyCode } from "../schemas/service-record";
import { orderRecordFields, WORK_ORDER_STATUSES, workOrderFields, workOrderSchema } from "../schemas/work-order";
import { defineRoutes } from "./route";

const action = { method: "POST", access: "dispatch", input: byId, output: workOrderSchema } as const;

const byRevision = z.object({ id, revision: z.coerce.number<number>().int().min(1).max(1_000_000).optional() });

const byLink = z.object({ token: text(1000) });

export const workOrderRoutes = defineRoutes({
  listWorkOrders: {
    summary: "A vessel's work orders",
    method: "GET",
    path: "/work-orders",
    access: "read",
    input: z.object({ vesselId: id, status: z.enum(WORK_ORDER_STATUSES).optional(), ...paging }),
    output: workOrderSchema,
    reply: "page",
  },
  createWorkOrder: {
    ...action,
    summary: "Draft an order from a chat; if the chat has one that is not cancelled, gives that",
    path: "/work-orders",
    input: workOrderFields.extend({ id: id.optional(), sessionId: id, vesselId: id.nullish() }),
    creates: true,
    slow: true,
  },
  getWorkOrder: {
    summary: "One work order",
    method: "GET",
    path: "/work-orders/:id",
    access: "read",
    input: byId,
    output: workOrderSchema,
  },
  updateWorkOrder: {
    ...action,
    summary: "Edit an open order; after issue this opens the next revision",
    method: "PATCH",
    path: "/work-orders/:id",
    input: workOrderFields.extend(edit),
  },
  deleteWorkOrder: {
    ...action,
    summary: "Delete an order that was never issued",
    method: "DELETE",
    path: "/work-orders/:id",
    output: nothing,
  },
  catchUpWorkOrder: {
    ...action,
    summary: "Bring in what the chat has found since, keeping all edits",
    path: "/work-orders/:id/catch-up",
    slow: true,
  },
  getDraftSheet: {
    summary: "The order as it stands, as a page of HTML marked as a draft",
    method: "GET",
    path: "/work-orders/:id/draft-sheet",
    access: "read",
    input: byId,
    output: z.object({ html: z.string() }),
  },
  issueWorkOrder: {
    ...action,
    summary: "Make the PDF of the next revision, and give the number if it is the first; unchanged, it makes none",
    path: "/work-orders/:id/issue",
    slow: true,
  },
  getWorkOrderPdf: {
    summary: "The PDF of a revision, or of the last",
    method: "GET",
    path: "/work-orders/:id/pdf",
    access: "read",
    input: byRevision,
    reply: "file",
  },
  getWorkOrderPreview: {
    summary: "Page one of that PDF, as a JPEG",
    method: "GET",
    path: "/work-orders/:id/preview",
    access: "read",
    input: byRevision,
    reply: "file",
  },
  sendWorkOrder: {
    ...action,
    summary: "Queue the mail to the shop, or confirm that the PDF was shared",
    path: "/work-orders/:id/send",
    input: z.object({ id, via: z.enum(["email", "share"]) }),
  },
  setWorkOrderStatus: {
    ...action,
    summary: "Move an order one step on, or cancel it",
    path: "/work-orders/:id/status",
    input: z.object({ id, status: z.enum(WORK_ORDER_STATUSES) }),
  },
  mailCancellation: {
    ...action,
    summary: "Tell the shop that an order it was sent is cancelled",
    path: "/work-orders/:id/mail-cancellation",
  },
  revokeShopLink: {
    ...action,
    summary: "End the shop's link; issuing again makes a new one",
    path: "/work-orders/:id/revoke-link",
  },
  saveOrderRecord: {
    ...action,
    summary: "Put a completed order into the service history, with its PDF, and mark tasks done",
    path: "/work-orders/:id/service-record",
    input: orderRecordFields.safeExtend({ id }),
    slow: true,
  },
  declineOrderRecord: {
    ...action,
    summary: "Keep a completed order out of the service history",
    path: "/work-orders/:id/decline-record",
  },
  getShopPage: {
    summary: "The shop's page for one order; a link that is unknown, revoked or over gives 410",
    method: "GET",
    path: "/w/:token",
    access: "public",
    input: byLink,
    reply: "file",
  },
  reportFromShop: {
    summary: "The form on the shop's page: work started or finished. The file, an invoice, is optional",
    method: "POST",
    path: "/w/:token",
    access: "public",
    input: byLink.extend({
      action: z.enum(SHOP_ACTIONS),
      note: optionalText(MAX_PROSE_LENGTH / 2),
      cost: optionalText(),
      currency: currencyCode.optional(),
    }),
    reply: "file",
    upload: true,
  },
  getShopPdf: {
    summary: "The order's last PDF, for the shop",
    method: "GET",
    path: "/w/:token/pdf",
    access: "public",
    input: byLink,
    reply: "file",
  },
  getShopPhoto: {
    summary: "A photo of the order's last revision, for the shop",
    method: "GET",
    path: "/w/:token/photos/:key",
    access: "public",
    input: byLink.extend({ key: id, size: z.enum(["small", "full"]).default("full") }),
    reply: "file",
  },
});
