import { LANGUAGES, toLanguage } from "@ledger/shared";
import type { Request } from "express";
import type { Visitor } from "../access";

export const visitorOf = (request: Request): Visitor => ({
  language: toLanguage(request.acceptsLanguages(...LANGUAGES) || undefined),
  address: request.ip ?? "",
});

export const bearerTokenOf = (request: Request): string | undefined =>
  /^Bearer +(\S+)$/i.exec(request.get("authorization") ?? "")?.[1];
