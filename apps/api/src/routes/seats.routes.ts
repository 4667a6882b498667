import type { seatRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const seatHandlers: Handlers<typeof seatRoutes> = {};
