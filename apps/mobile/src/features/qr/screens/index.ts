import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    QrAccess: { vesselId: string };
    ScanQr: undefined;
  }
}

export const qrScreens: ScreenEntry[] = [];
