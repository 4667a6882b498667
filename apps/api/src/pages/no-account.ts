import { htmlPage, type PageParts } from "@ledger/shared";
import compression from "compression";
import type { Request, Response } from "express";
import { visitorOf } from "../middlewares/visitor";

const compress = compression();

/** The address holds the secret, so nothing may keep it, index it or pass it on. For a link's files and JSON too. */
export function keepLinkPrivate(response: Response): void {
  response.set({ "Cache-Control": "no-store", "X-Robots-Tag": "noindex, nofollow", "Referrer-Policy": "no-referrer" });
}

/** Sends a page that opens by its link alone. It is in the visitor's language unless it names another. */
export function sendNoAccountPage(
  { request, response }: { request: Request; response: Response },
  { status = 200, ...page }: Omit<PageParts, "language"> & Partial<PageParts> & { status?: number },
): void {
  const language = page.language ?? visitorOf(request).language;
  keepLinkPrivate(response);
  response.status(status).set({
    "Content-Language": language,
    "Content-Security-Policy":
      "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  });
  compress(request, response, () => response.type("html").send(htmlPage({ ...page, language })));
}
