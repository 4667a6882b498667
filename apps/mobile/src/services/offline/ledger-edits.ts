import {
  addReading,
  afterCorrection,
  afterDone,
  doneReadingTime,
  equipmentLabel,
  meterOf,
  momentOfDay,
  readingAt,
  BLANK_RECORD,
  typedHoursTime,
  type Equipment,
  type FaultCode,
  type LoggedReading,
  type NewReading,
  type ReadingFields,
  type RouteInput,
  type RouteName,
  type ServiceRecord,
  type Task,
} from "@ledger/shared";
import type { Edit, Effect } from "./edit";

// Each builder gives an action's request together with what the server will make of it, by the same shared rules.

/** The id of whatever the action creates, and when it was taken, in UTC by the server's clock. */
export interface Stamp {
  id: string;
  now: string;
}

type Fields<Name extends RouteName, Own extends string = never> = Omit<RouteInput<Name>, "id" | "editedAt" | Own>;

export type EquipmentValues = Fields<"createEquipment", "vesselId">;
export type TaskValues = Fields<"createTask", "equipmentId">;
export type DoneValues = Fields<"markTaskDone", "recordId">;
export type FaultCodeValues = Fields<"createFaultCode", "equipmentId">;
export type RecordValues = Fields<"createServiceRecord", "vesselId">;

/** `blank` with the values that were given. */
const filled = <Row extends object>(blank: Row, values: Partial<NoInfer<Row>>): Row => ({
  ...blank,
  ...Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined)),
});

/** A reading that the server will refuse changes nothing here either. */
function logged(item: Pick<Equipment, "readings">, entry: NewReading): LoggedReading | undefined {
  const outcome = addReading(item.readings, entry);
  return "lowerThan" in outcome ? undefined : outcome;
}

const meterEffects = ({ id }: Equipment, reading: LoggedReading | undefined): Effect[] =>
  reading ? [{ table: "equipment", id, set: meterOf(reading.log) }] : [];

export function createEquipmentEdit(
  vesselId: string,
  values: EquipmentValues,
  { id, now }: Stamp,
): Edit<"createEquipment"> {
  const { category, maker, model, runHours } = values;
  const log = typeof runHours === "number" ? [{ id, hours: runHours, readAt: now, meterReplaced: false }] : [];
  const blank = {
    name: "",
    serial: "",
    specNumber: "",
    compartment: "",
    installDate: null,
    fluidCapacities: [],
    notes: "",
  };
  const create = filled<Equipment>(
    { ...blank, id, vesselId, category, maker, model, ...meterOf(log), createdAt: now },
    values,
  );
  return {
    vesselId,
    route: "createEquipment",
    input: { ...values, id, vesselId },
    effects: [{ table: "equipment", id, create }],
    label: equipmentLabel(create),
  };
}

export function updateEquipmentEdit(
  item: Equipment,
  set: Partial<Omit<EquipmentValues, "runHours">>,
): Edit<"updateEquipment"> {
  const { id, vesselId } = item;
  return {
    vesselId,
    route: "updateEquipment",
    input: { ...set, id },
    effects: [{ table: "equipment", id, set }],
    label: equipmentLabel(item),
  };
}

/** `tasks` and `faultCodes` may be the whole vessel's. */
export function deleteEquipmentEdit(item: Equipment, tasks: Task[], faultCodes: FaultCode[]): Edit<"deleteEquipment"> {
  const { id, vesselId } = item;
  const itsOwn = (table: "tasks" | "faultCodes", rows: (Task | FaultCode)[]): Effect[] =>
    rows.filter(({ equipmentId }) => equipmentId === id).map((row) => ({ table, id: row.id, remove: true }) as Effect);
  return {
    vesselId,
    route: "deleteEquipment",
    input: { id },
    effects: [{ table: "equipment", id, remove: true }, ...itsOwn("tasks", tasks), ...itsOwn("faultCodes", faultCodes)],
    label: equipmentLabel(item),
  };
}

/** `tasks` may be the whole vessel's. A correction names the reading that the user saw, whatever has arrived since. */
export function logRunHoursEdit(
  item: Equipment,
  tasks: Task[],
  values: ReadingFields,
  { id, now }: Stamp,
): Edit<"logRunHours"> {
  const fields = values.correction ? { correctsId: item.readings.at(-1)?.id, ...values } : values;
  const reading = logged(item, { ...fields, id, readAt: now });
  const mended = tasks.flatMap((task): Effect[] => {
    const set = reading && task.equipmentId === item.id ? afterCorrection(task, reading) : {};
    return "lastDoneHours" in set ? [{ table: "tasks", id: task.id, set }] : [];
  });
  return {
    vesselId: item.vesselId,
    route: "logRunHours",
    input: { ...fields, id: item.id, readingId: id },
    effects: [...meterEffects(item, reading), ...mended],
    label: equipmentLabel(item),
  };
}

export function createTaskEdit(item: Equipment, values: TaskValues, { id, now }: Stamp): Edit<"createTask"> {
  const { title, lastDoneDate = null, lastDoneHours = null } = values;
  const own = { id, vesselId: item.vesselId, equipmentId: item.id, title, lastDoneDate, lastDoneHours, createdAt: now };
  const blank = { intervalHours: null, intervalMonths: null, torqueSpecs: "", partNumbers: [], procedure: "" };
  const lastDoneHoursAt = typedHoursTime(item.readings, lastDoneHours, lastDoneDate, now);
  const create = filled<Task>({ ...blank, ...own, lastDoneHoursAt }, values);
  return {
    vesselId: item.vesselId,
    route: "createTask",
    input: { ...values, id, equipmentId: item.id },
    effects: [{ table: "tasks", id, create }],
    label: title,
  };
}

export function updateTaskEdit(
  task: Task,
  item: Equipment,
  changes: Partial<TaskValues>,
  now: string,
): Edit<"updateTask"> {
  const { id, vesselId, title, lastDoneHours, lastDoneDate } = filled(task, changes);
  const moved = lastDoneHours !== task.lastDoneHours || lastDoneDate !== task.lastDoneDate;
  const set = moved
    ? { ...changes, lastDoneHoursAt: typedHoursTime(item.readings, lastDoneHours, lastDoneDate, now) }
    : changes;
  return {
    vesselId,
    route: "updateTask",
    input: { ...changes, id },
    effects: [{ table: "tasks", id, set }],
    label: title,
  };
}

export function deleteTaskEdit({ id, vesselId, title }: Task): Edit<"deleteTask"> {
  return {
    vesselId,
    route: "deleteTask",
    input: { id },
    effects: [{ table: "tasks", id, remove: true }],
    label: title,
  };
}

/** The stamp's id is that of the service record, and of the reading if hours are given. */
export function markTaskDoneEdit(
  task: Task,
  item: Equipment,
  values: DoneValues,
  userId: string,
  stamp: Stamp,
): Edit<"markTaskDone"> {
  const { id, now } = stamp;
  const { hours, doneAt = momentOfDay(values.date, now), ...fields } = values;
  const reading =
    typeof hours === "number"
      ? logged(item, { id, hours, readAt: doneReadingTime(item.readings, hours, doneAt, now) })
      : undefined;
  const lastDone = reading
    ? afterDone(task, reading.log, values.date, reading.added, true)
    : afterDone(task, item.readings, values.date, readingAt(item.readings, doneAt), false);
  const record = { ...fields, equipmentId: item.id, description: fields.description || task.title };
  return {
    vesselId: task.vesselId,
    route: "markTaskDone",
    input: { ...values, id: task.id, recordId: id },
    effects: [
      { table: "tasks", id: task.id, set: lastDone },
      ...meterEffects(item, reading),
      ...createServiceRecordEdit(task.vesselId, item, record, userId, stamp).effects,
    ],
    label: task.title,
  };
}

export function createFaultCodeEdit(
  item: Equipment,
  values: FaultCodeValues,
  { id, now }: Stamp,
): Edit<"createFaultCode"> {
  const { vesselId } = item;
  const input = { ...values, id, equipmentId: item.id };
  return {
    vesselId,
    route: "createFaultCode",
    input,
    effects: [{ table: "faultCodes", id, create: { ...input, vesselId, createdAt: now } }],
    label: values.code,
  };
}

export function updateFaultCodeEdit(
  { id, vesselId, code }: FaultCode,
  set: Partial<FaultCodeValues>,
): Edit<"updateFaultCode"> {
  return {
    vesselId,
    route: "updateFaultCode",
    input: { ...set, id },
    effects: [{ table: "faultCodes", id, set }],
    label: code,
  };
}

export function deleteFaultCodeEdit({ id, vesselId, code }: FaultCode): Edit<"deleteFaultCode"> {
  return {
    vesselId,
    route: "deleteFaultCode",
    input: { id },
    effects: [{ table: "faultCodes", id, remove: true }],
    label: code,
  };
}

const MAX_LABEL_LENGTH = 80;

const recordLabel = ({ description }: { description: string }): string =>
  [...(description.split("\n")[0] ?? "")].slice(0, MAX_LABEL_LENGTH).join("");

/** `item` is the one that `values.equipmentId` names, if any. */
export function createServiceRecordEdit(
  vesselId: string,
  item: Equipment | undefined,
  values: RecordValues,
  userId: string,
  { id, now }: Stamp,
): Edit<"createServiceRecord"> {
  const own = { id, vesselId, date: values.date, createdBy: userId, createdAt: now, deletedAt: null };
  const create = filled<ServiceRecord>(
    { ...BLANK_RECORD, ...own, equipmentId: null, equipmentName: item ? equipmentLabel(item) : "" },
    values,
  );
  return {
    vesselId,
    route: "createServiceRecord",
    input: { ...values, id, vesselId },
    effects: [{ table: "serviceRecords", id, create }],
    label: recordLabel(values),
  };
}

export function updateServiceRecordEdit(
  record: ServiceRecord,
  set: Partial<RecordValues>,
): Edit<"updateServiceRecord"> {
  const { id, vesselId } = record;
  return {
    vesselId,
    route: "updateServiceRecord",
    input: { ...set, id },
    effects: [{ table: "serviceRecords", id, set }],
    label: recordLabel(record),
  };
}

export function addServiceNoteEdit(
  record: Pick<ServiceRecord, "id" | "vesselId" | "description">,
  text: string,
  { id: noteId, now }: Stamp,
): Edit<"addServiceNote"> {
  const { id, vesselId } = record;
  return {
    vesselId,
    route: "addServiceNote",
    input: { id, text, noteId },
    effects: [{ table: "serviceRecords", id, append: { notes: [text], noteStamps: [{ id: noteId, at: now }] } }],
    label: recordLabel(record),
  };
}

export function deleteServiceRecordEdit(record: ServiceRecord, now: string): Edit<"deleteServiceRecord"> {
  const { id, vesselId } = record;
  return {
    vesselId,
    route: "deleteServiceRecord",
    input: { id },
    effects: [{ table: "serviceRecords", id, set: { ...BLANK_RECORD, deletedAt: now } }],
    label: recordLabel(record),
  };
}
