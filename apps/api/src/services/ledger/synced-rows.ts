import type { Equipment, FaultCode, ServiceRecord, Task } from "@ledger/shared";
import { db } from "../../lib/database";
import { presentEquipment } from "./equipment.service";

const alive = (ids: string[]) => ({ where: { id: { in: ids }, deletedAt: null } });

export const loadEquipment = async (ids: string[]): Promise<Equipment[]> =>
  (await db().equipment.findMany(alive(ids))).map(presentEquipment);

export const loadFaultCodes = async (ids: string[]): Promise<FaultCode[]> =>
  (await db().faultCode.findMany(alive(ids))).map(({ fieldTimes, deletedAt, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));

export const loadTasks = async (ids: string[]): Promise<Task[]> =>
  (await db().maintenanceTask.findMany(alive(ids))).map(({ fieldTimes, deletedAt, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
  }));

export const loadServiceRecords = async (ids: string[]): Promise<ServiceRecord[]> =>
  (await db().serviceRecord.findMany({ where: { id: { in: ids } } })).map(({ fieldTimes, ...row }) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
  }));
