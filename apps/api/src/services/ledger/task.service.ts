import { randomUUID } from "node:crypto";
import {
  hasInterval,
  typedHoursTime,
  watchFrom,
  type Capability,
  type Page,
  type RouteInput,
  type RouteReply,
  type Task,
} from "@ledger/shared";
import { requireRow, type Caller } from "../../access";
import { invalid } from "../../lib/api-error";
import { db, type Rows } from "../../lib/database";
import { editInstant, winningFields } from "../edits";
import { pageById } from "../paging";
import { markTasksDone } from "./completion";
import { requireEquipment, requireListAboard } from "./equipment.service";
import { presentEquipment, presentTask } from "./present";
import { addServiceRecord } from "./service-record.service";

const requireTask = async (caller: Caller, id: string, capability: Capability): Promise<Rows.MaintenanceTask> =>
  (await requireRow(caller, capability, () => db().maintenanceTask.findUnique({ where: { id, deletedAt: null } }))).row;

export async function listTasks(caller: Caller, input: RouteInput<"listTasks">): Promise<Page<Task>> {
  const aboard = await requireListAboard(caller, input);
  return pageById(
    input,
    (query) => db().maintenanceTask.findMany({ ...query, where: { ...query.where, ...aboard, deletedAt: null } }),
    presentTask,
  );
}

export async function createTask(caller: Caller, { editedAt, ...fields }: RouteInput<"createTask">): Promise<Task> {
  const item = presentEquipment(await requireEquipment(caller, fields.equipmentId, "editLedger"));
  const { intervalHours = null, intervalMonths = null, lastDoneDate = null, lastDoneHours = null } = fields;
  const lastDoneHoursAt = typedHoursTime(item.readings, lastDoneHours, lastDoneDate, editInstant(editedAt));
  const timing = { intervalHours, intervalMonths, lastDoneDate, lastDoneHours, lastDoneHoursAt };
  const data = { ...fields, ...timing, vesselId: item.vesselId, watchFrom: watchFrom(timing, item) };
  return presentTask(await db().maintenanceTask.create({ data }));
}

export async function getTask(caller: Caller, { id }: RouteInput<"getTask">): Promise<Task> {
  return presentTask(await requireTask(caller, id, "read"));
}

export async function updateTask(caller: Caller, { id, editedAt, ...fields }: RouteInput<"updateTask">): Promise<Task> {
  const row = await requireTask(caller, id, "editLedger");
  const item = presentEquipment(await db().equipment.findUniqueOrThrow({ where: { id: row.equipmentId } }));
  const won = winningFields(row, fields, editedAt);
  const task = { ...presentTask(row), ...won };
  if (!hasInterval(task)) throw invalid("intervalHours", "ledger.needsInterval");
  if (task.lastDoneHours !== row.lastDoneHours || task.lastDoneDate !== row.lastDoneDate) {
    task.lastDoneHoursAt = typedHoursTime(item.readings, task.lastDoneHours, task.lastDoneDate, editInstant(editedAt));
  }
  const data = { ...won, lastDoneHoursAt: task.lastDoneHoursAt, watchFrom: watchFrom(task, item) };
  return presentTask(await db().maintenanceTask.update({ where: { id }, data }));
}

export async function markTaskDone(
  caller: Caller,
  { id, recordId = randomUUID(), hours, doneAt, editedAt, ...fields }: RouteInput<"markTaskDone">,
): Promise<RouteReply<"markTaskDone">> {
  const row = await requireTask(caller, id, "logService");
  const { vesselId, equipmentId, title } = row;
  await addServiceRecord({
    ...fields,
    id: recordId,
    vesselId,
    equipmentId,
    description: fields.description || title,
    createdBy: caller.userId,
  });
  const [task = presentTask(row)] = await markTasksDone(equipmentId, [id], {
    date: fields.date,
    hours,
    readingId: recordId,
    doneAt,
    editedAt,
  });
  return { ...task, serviceRecordId: recordId };
}

export async function deleteTask(caller: Caller, { id }: RouteInput<"deleteTask">): Promise<Record<string, never>> {
  await requireTask(caller, id, "editLedger");
  await db().maintenanceTask.update({ where: { id }, data: { deletedAt: new Date() } });
  return {};
}
