import type { serviceRecordRoutes } from "@ledger/shared";
import {
  addServiceNote,
  createServiceRecord,
  deleteServiceRecord,
  getServiceRecord,
  listServiceRecords,
  updateServiceRecord,
} from "../services/ledger/service-record.service";
import type { Handlers } from "./bind";

export const serviceRecordHandlers: Handlers<typeof serviceRecordRoutes> = {
  addServiceNote,
  createServiceRecord,
  deleteServiceRecord,
  getServiceRecord,
  listServiceRecords,
  updateServiceRecord,
};
