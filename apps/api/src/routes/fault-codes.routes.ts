import type { faultCodeRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const faultCodeHandlers: Handlers<typeof faultCodeRoutes> = {};
