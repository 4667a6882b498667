import type { ScreenEntry } from "@/lib/screens";
import { HistoryScreen } from "./history-screen";
import { RecordFormScreen } from "./record-form-screen";
import { RecordScreen } from "./record-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    History: { vesselId: string };
    ServiceRecord: { vesselId: string; recordId: string };
    RecordForm: { vesselId: string; recordId?: string; equipmentId?: string };
  }
}

export const historyScreens: ScreenEntry[] = [
  { name: "History", component: HistoryScreen, path: "vessels/:vesselId/history" },
  { name: "ServiceRecord", component: RecordScreen, path: "vessels/:vesselId/history/:recordId" },
  { name: "RecordForm", component: RecordFormScreen, path: "vessels/:vesselId/record-form" },
];
