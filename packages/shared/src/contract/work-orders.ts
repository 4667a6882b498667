import { z } from "zod";
import { byId, edit, id, nothing, paging } from "../schemas/primitives";
import { WORK_ORDER_STATUSES, workOrderFields, workOrderSchema } from "../schemas/work-order";
import { defineRoutes } from "./route";

const action = { method: "POST", access: "dispatch", input: byId, output: workOrderSchema } as const;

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
    input: z.object({ id, revision: z.coerce.number<number>().int().min(1).max(1_000_000).optional() }),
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
});
