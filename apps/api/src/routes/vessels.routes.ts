import type { vesselRoutes } from "@ledger/shared";
import {
  createVessel,
  deleteVessel,
  getVessel,
  listDeletedVessels,
  listVessels,
  restoreVessel,
  updateVessel,
} from "../services/fleet/vessel.service";
import type { Handlers } from "./bind";

export const vesselHandlers: Handlers<typeof vesselRoutes> = {
  createVessel,
  deleteVessel,
  getVessel,
  listDeletedVessels,
  listVessels,
  restoreVessel,
  updateVessel,
};
