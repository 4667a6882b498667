import type { Equipment, FaultCode, FluidCapacity, Reading, ServiceRecord, Task } from "@ledger/shared";
import type { Rows } from "../../lib/database";

export const presentEquipment = ({ fieldTimes, deletedAt, ...row }: Rows.Equipment): Equipment => ({
  ...row,
  fluidCapacities: row.fluidCapacities as FluidCapacity[],
  readings: row.readings as Reading[],
  runHoursAt: row.runHoursAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

export const presentFaultCode = ({ fieldTimes, deletedAt, ...row }: Rows.FaultCode): FaultCode => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export const presentTask = ({ fieldTimes, deletedAt, watchFrom, ...row }: Rows.MaintenanceTask): Task => ({
  ...row,
  lastDoneHoursAt: row.lastDoneHoursAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

export const presentServiceRecord = ({ fieldTimes, ...row }: Rows.ServiceRecord): ServiceRecord => ({
  ...row,
  noteStamps: row.noteStamps as ServiceRecord["noteStamps"],
  createdAt: row.createdAt.toISOString(),
  deletedAt: row.deletedAt?.toISOString() ?? null,
});
