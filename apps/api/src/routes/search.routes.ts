import type { searchRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const searchHandlers: Handlers<typeof searchRoutes> = {};
