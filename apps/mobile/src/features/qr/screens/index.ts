import type { ScreenEntry } from "@/lib/screens";
import { QrAccessScreen } from "./qr-access-screen";
import { QrCodeScreen } from "./qr-code-screen";
import { ScanScreen } from "./scan-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    QrAccess: { vesselId: string };
    QrCode: { vesselId: string; codeId: string };
    ScanQr: undefined;
  }
}

export const qrScreens: ScreenEntry[] = [
  { name: "QrAccess", component: QrAccessScreen, path: "vessels/:vesselId/qr" },
  { name: "QrCode", component: QrCodeScreen, path: "vessels/:vesselId/qr/:codeId" },
  { name: "ScanQr", component: ScanScreen, path: "scan", audience: "anyone" },
];
