import type { healthRoutes } from "@ledger/shared";
import { getHealth } from "../services/health.service";
import type { Handlers } from "./bind";

export const healthHandlers: Handlers<typeof healthRoutes> = { getHealth };
