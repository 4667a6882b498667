import type { Equipment, FaultCode, ServiceRecord, Task } from "@ledger/shared";
import { db } from "../../lib/database";
import { presentEquipment, presentFaultCode, presentServiceRecord, presentTask } from "./present";

const alive = (ids: string[]) => ({ where: { id: { in: ids }, deletedAt: null } });

export const loadEquipment = async (ids: string[]): Promise<Equipment[]> =>
  (await db().equipment.findMany(alive(ids))).map(presentEquipment);

export const loadFaultCodes = async (ids: string[]): Promise<FaultCode[]> =>
  (await db().faultCode.findMany(alive(ids))).map(presentFaultCode);

export const loadTasks = async (ids: string[]): Promise<Task[]> =>
  (await db().maintenanceTask.findMany(alive(ids))).map(presentTask);

export const loadServiceRecords = async (ids: string[]): Promise<ServiceRecord[]> =>
  (await db().serviceRecord.findMany({ where: { id: { in: ids } } })).map(presentServiceRecord);
