import type { ScreenEntry } from "@/lib/screens";
import { EquipmentDetailScreen } from "./equipment-detail-screen";
import { EquipmentFormScreen } from "./equipment-form-screen";
import { FaultCodeFormScreen } from "./fault-code-form-screen";
import { TaskDoneScreen } from "./task-done-screen";
import { TaskFormScreen } from "./task-form-screen";
import { TaskScreen } from "./task-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    EquipmentDetail: { vesselId: string; equipmentId: string };
    EquipmentForm: { vesselId: string; equipmentId?: string };
    FaultCodeForm: { vesselId: string; equipmentId: string; faultCodeId?: string };
    Task: { vesselId: string; taskId: string };
    TaskForm: { vesselId: string; equipmentId: string; taskId?: string };
    TaskDone: { vesselId: string; taskId: string };
  }
}

export const equipmentScreens: ScreenEntry[] = [
  { name: "EquipmentDetail", component: EquipmentDetailScreen, path: "vessels/:vesselId/equipment/:equipmentId" },
  { name: "EquipmentForm", component: EquipmentFormScreen, path: "vessels/:vesselId/equipment-form" },
  {
    name: "FaultCodeForm",
    component: FaultCodeFormScreen,
    path: "vessels/:vesselId/equipment/:equipmentId/fault-code",
  },
  { name: "Task", component: TaskScreen, path: "vessels/:vesselId/tasks/:taskId" },
  { name: "TaskForm", component: TaskFormScreen, path: "vessels/:vesselId/equipment/:equipmentId/task" },
  { name: "TaskDone", component: TaskDoneScreen, path: "vessels/:vesselId/tasks/:taskId/done" },
];
