import type { equipmentRoutes } from "@ledger/shared";
import {
  createEquipment,
  deleteEquipment,
  getEquipment,
  listEquipment,
  logRunHours,
  updateEquipment,
} from "../services/ledger/equipment.service";
import type { Handlers } from "./bind";

export const equipmentHandlers: Handlers<typeof equipmentRoutes> = {
  createEquipment,
  deleteEquipment,
  getEquipment,
  listEquipment,
  logRunHours,
  updateEquipment,
};
