import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    Seats: { workspaceId: string };
  }
}

export const seatScreens: ScreenEntry[] = [];
