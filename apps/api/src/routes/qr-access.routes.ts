import type { qrAccessRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const qrAccessHandlers: Handlers<typeof qrAccessRoutes> = {};
