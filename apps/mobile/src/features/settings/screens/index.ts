import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    Settings: undefined;
  }
}

export const settingsScreens: ScreenEntry[] = [];
