import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    History: { vesselId: string };
    ServiceRecord: { vesselId: string; recordId: string };
  }
}

export const historyScreens: ScreenEntry[] = [];
