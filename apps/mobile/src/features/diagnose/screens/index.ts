import type { ScreenEntry } from "@/lib/screens";
import { ChatScreen } from "./chat-screen";
import { NewDiagnosisScreen } from "./new-diagnosis-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    NewDiagnosis: { vesselId: string; equipmentId?: string };
    Chat: { vesselId: string; sessionId: string };
  }
}

export const diagnoseScreens: ScreenEntry[] = [
  { name: "NewDiagnosis", component: NewDiagnosisScreen, path: "vessels/:vesselId/diagnose" },
  { name: "Chat", component: ChatScreen, path: "vessels/:vesselId/chats/:sessionId" },
];
