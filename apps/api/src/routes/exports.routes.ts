import type { exportRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const exportHandlers: Handlers<typeof exportRoutes> = {};
