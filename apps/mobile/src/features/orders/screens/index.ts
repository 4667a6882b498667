import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    /** Opens the order of a chat, drafting it first if there is none. */
    Dispatch: { vesselId: string; sessionId: string };
    WorkOrder: { vesselId: string; orderId: string };
  }
}

export const orderScreens: ScreenEntry[] = [];
