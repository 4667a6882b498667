import type { faultCodeRoutes } from "@ledger/shared";
import {
  createFaultCode,
  deleteFaultCode,
  getFaultCode,
  listFaultCodes,
  updateFaultCode,
} from "../services/ledger/fault-code.service";
import type { Handlers } from "./bind";

export const faultCodeHandlers: Handlers<typeof faultCodeRoutes> = {
  createFaultCode,
  deleteFaultCode,
  getFaultCode,
  listFaultCodes,
  updateFaultCode,
};
