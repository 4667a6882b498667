import { pageAboard } from "../schemas/equipment";
import { byId, calendarDate, creation, edit, id, instant, nothing } from "../schemas/primitives";
import { taskDoneFields } from "../schemas/service-record";
import { taskFields, taskSchema, vesselSummarySchema, wholeTaskFields } from "../schemas/task";
import { defineRoutes } from "./route";

export const taskRoutes = defineRoutes({
  listTasks: {
    summary: "The maintenance tasks of an item or a vessel",
    method: "GET",
    path: "/tasks",
    access: "read",
    input: pageAboard,
    output: taskSchema,
    reply: "page",
  },
  createTask: {
    summary: "Add a task",
    method: "POST",
    path: "/tasks",
    access: "editLedger",
    input: wholeTaskFields.safeExtend({ ...creation, equipmentId: id }),
    output: taskSchema,
    creates: true,
  },
  getTask: { summary: "One task", method: "GET", path: "/tasks/:id", access: "read", input: byId, output: taskSchema },
  updateTask: {
    summary: "Edit a task",
    method: "PATCH",
    path: "/tasks/:id",
    access: "editLedger",
    input: taskFields.partial().extend(edit),
    output: taskSchema,
  },
  markTaskDone: {
    summary: "Make a service record, log the meter and reset the task. `doneAt` places the date in the log of readings",
    method: "POST",
    path: "/tasks/:id/done",
    access: "logService",
    input: taskDoneFields.safeExtend({ ...edit, recordId: id.optional(), doneAt: instant.optional() }),
    output: taskSchema.extend({ serviceRecordId: id }),
  },
  deleteTask: {
    summary: "Delete a task; its service records stay",
    method: "DELETE",
    path: "/tasks/:id",
    access: "editLedger",
    input: byId,
    output: nothing,
  },
  getVesselSummary: {
    summary: "A vessel's counts, and the tasks that are due or soon",
    method: "GET",
    path: "/vessels/:id/summary",
    access: "read",
    input: byId.extend({ today: calendarDate.optional() }),
    output: vesselSummarySchema,
  },
});
