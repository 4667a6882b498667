import type { ScreenEntry } from "@/lib/screens";
import { DiagnosisScreen } from "./diagnosis-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    /** Gains its `sessionId` once started. */
    NewDiagnosis: { vesselId: string; equipmentId?: string; sessionId?: string };
    Chat: { vesselId: string; sessionId: string };
  }
}

export const diagnoseScreens: ScreenEntry[] = [
  { name: "NewDiagnosis", component: DiagnosisScreen, path: "vessels/:vesselId/diagnose" },
  { name: "Chat", component: DiagnosisScreen, path: "vessels/:vesselId/chats/:sessionId" },
];
