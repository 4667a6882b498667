import type { ScreenEntry } from "@/lib/screens";
import { UnsentEditsScreen } from "./unsent-edits-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    UnsentEdits: undefined;
  }
}

export const offlineScreens: ScreenEntry[] = [{ name: "UnsentEdits", component: UnsentEditsScreen, path: "unsent" }];
