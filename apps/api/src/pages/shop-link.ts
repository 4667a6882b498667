import { translator, type RouteInput } from "@ledger/shared";
import { ApiError } from "../lib/api-error";
import { describeFailure } from "../middlewares/errors";
import { withOptionalUpload } from "../middlewares/upload";
import { visitorOf } from "../middlewares/visitor";
import type { Exchange } from "../routes/bind";
import { countShopReport, openShopLink, reportFromShop } from "../services/dispatch/shop-link.service";
import { keepLinkPrivate, sendNoAccountPage } from "./no-account";
import { deadLinkPage, shopPage, type RefusedForm } from "./shop-page";

/** `failure` is why the form was refused; the page then keeps what was typed. */
export async function sendShopPage(exchange: Exchange, token: string, failure?: unknown): Promise<void> {
  const link = await openShopLink(token).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
  if (!link) {
    return sendNoAccountPage(exchange, { status: 410, ...deadLinkPage(visitorOf(exchange.request).language) });
  }
  if (!failure) return sendNoAccountPage(exchange, shopPage(link, token));
  const { status, error } = describeFailure(failure, translator(link.sheet.language));
  const typed = (exchange.request.body ?? {}) as RefusedForm["typed"];
  sendNoAccountPage(exchange, { status, ...shopPage(link, token, { message: error.message, typed }) });
}

export async function answerShopForm(
  exchange: Exchange,
  accept: (fields: object) => RouteInput<"reportFromShop">,
): Promise<void> {
  const { request, response } = exchange;
  const token = String(request.params.token);
  try {
    const link = await openShopLink(token);
    await countShopReport(link);
    await withOptionalUpload(exchange, (file) => reportFromShop(link, accept(request.body as object), file));
  } catch (failure) {
    return sendShopPage(exchange, token, failure);
  }
  keepLinkPrivate(response);
  // Relative, so that it holds under any public address; and reloading the page then posts nothing.
  response.redirect(303, token);
}
