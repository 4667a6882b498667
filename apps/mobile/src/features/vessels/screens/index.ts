import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    AddVessel: { workspaceId: string };
    EditVessel: { vesselId: string };
    Fleet: undefined;
  }
}

export const vesselScreens: ScreenEntry[] = [];
