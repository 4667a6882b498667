import type { searchRoutes } from "@ledger/shared";
import { listProposals } from "../services/search/proposals.service";
import { search } from "../services/search/search.service";
import type { Handlers } from "./bind";

export const searchHandlers: Handlers<typeof searchRoutes> = { listProposals, search };
