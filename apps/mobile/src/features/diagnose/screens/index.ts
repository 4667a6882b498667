import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    NewDiagnosis: { vesselId: string; equipmentId?: string };
    Chat: { vesselId: string; sessionId: string };
  }
}

export const diagnoseScreens: ScreenEntry[] = [];
