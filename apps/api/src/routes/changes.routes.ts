import type { changeRoutes } from "@ledger/shared";
import { listChanges } from "../services/changes.service";
import type { Handlers } from "./bind";

export const changeHandlers: Handlers<typeof changeRoutes> = { listChanges };
