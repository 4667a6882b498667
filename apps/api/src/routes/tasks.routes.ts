import type { taskRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const taskHandlers: Handlers<typeof taskRoutes> = {};
