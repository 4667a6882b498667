import type { documentRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const documentHandlers: Handlers<typeof documentRoutes> = {};
