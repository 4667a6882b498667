import type { taskRoutes } from "@ledger/shared";
import { getVesselSummary } from "../services/ledger/summary.service";
import { createTask, deleteTask, getTask, listTasks, markTaskDone, updateTask } from "../services/ledger/task.service";
import type { Handlers } from "./bind";

export const taskHandlers: Handlers<typeof taskRoutes> = {
  createTask,
  deleteTask,
  getTask,
  getVesselSummary,
  listTasks,
  markTaskDone,
  updateTask,
};
