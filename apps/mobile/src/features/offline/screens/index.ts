import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    UnsentEdits: undefined;
  }
}

export const offlineScreens: ScreenEntry[] = [];
