import type { workOrderRoutes } from "@ledger/shared";
import {
  catchUpWorkOrder,
  createWorkOrder,
  deleteWorkOrder,
  updateWorkOrder,
} from "../services/dispatch/draft.service";
import { getDraftSheet, issueWorkOrder, previewWorkOrder, revisionFile } from "../services/dispatch/issue.service";
import { requireOrder } from "../services/dispatch/order-rows";
import { getWorkOrder, listWorkOrders, revokeShopLink, setWorkOrderStatus } from "../services/dispatch/order.service";
import { declineOrderRecord, saveOrderRecord } from "../services/dispatch/record.service";
import { openShopLink, shopPhoto } from "../services/dispatch/shop-link.service";
import { THUMBNAIL_EDGE } from "../services/vault/images";
import { loadPhoto } from "../services/vault/photo.service";
import { keepLinkPrivate } from "../pages/no-account";
import { answerShopForm, sendShopPage } from "../pages/shop-link";
import { mailCancellation, sendWorkOrder } from "../services/dispatch/send.service";
import type { Handlers } from "./bind";
import { sendFile } from "./send-file";

export const workOrderHandlers: Handlers<typeof workOrderRoutes> = {
  catchUpWorkOrder,
  createWorkOrder,
  declineOrderRecord,
  deleteWorkOrder,
  getDraftSheet,
  getWorkOrder,
  issueWorkOrder,
  listWorkOrders,
  mailCancellation,
  revokeShopLink,
  saveOrderRecord,
  sendWorkOrder,
  setWorkOrderStatus,
  updateWorkOrder,
  async getWorkOrderPdf(caller, { id, revision }, exchange) {
    const { row } = await requireOrder(caller, id, "read");
    await sendFile(exchange, await revisionFile(row, revision));
  },
  async getWorkOrderPreview(caller, input, { response }) {
    const jpeg = await previewWorkOrder(caller, input);
    response.type("jpg").send(jpeg);
  },
  getShopPage: (_visitor, { token }, exchange) => sendShopPage(exchange, token),
  reportFromShop: (_visitor, accept, exchange) => answerShopForm(exchange, (fields) => accept(fields, "")),
  async getShopPdf(_visitor, { token }, exchange) {
    keepLinkPrivate(exchange.response);
    await sendFile(exchange, await revisionFile((await openShopLink(token)).row));
  },
  async getShopPhoto(_visitor, { token, key, size }, exchange) {
    keepLinkPrivate(exchange.response);
    const photo = await shopPhoto(token, key);
    if (size === "small") exchange.response.type("jpg").send((await loadPhoto(photo, THUMBNAIL_EDGE)).bytes);
    else await sendFile(exchange, { fileKey: photo.fileKey, mimeType: "image/jpeg", name: `${key}.jpg` });
  },
};
