import type { shopRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const shopHandlers: Handlers<typeof shopRoutes> = {};
