import type { fleetRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const fleetHandlers: Handlers<typeof fleetRoutes> = {};
