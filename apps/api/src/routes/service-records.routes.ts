import type { serviceRecordRoutes } from "@ledger/shared";
import type { Handlers } from "./bind";

export const serviceRecordHandlers: Handlers<typeof serviceRecordRoutes> = {};
