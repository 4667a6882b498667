import type { sessionRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const sessionHandlers: Handlers<typeof sessionRoutes> = {};
