import type { vesselRoutes } from "@ledger/shared";
import { createVessel, getVessel, listVessels } from "../services/fleet/vessel.service";
import type { Handlers } from "./bind";

export const vesselHandlers: Handlers<typeof vesselRoutes> = { createVessel, getVessel, listVessels };
