import type { fleetRoutes } from "@ledger/shared";
import { getFleet } from "../services/fleet/overview.service";
import type { Handlers } from "./bind";

export const fleetHandlers: Handlers<typeof fleetRoutes> = { getFleet };
