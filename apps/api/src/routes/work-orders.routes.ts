import type { workOrderRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const workOrderHandlers: Handlers<typeof workOrderRoutes> = {};
