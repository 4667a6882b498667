import type { ScreenEntry } from "@/lib/screens";

declare module "@/lib/screens" {
  interface ScreenParams {
    UploadDocuments: { vesselId: string; equipmentId?: string };
    DocumentViewer: { vesselId: string; documentId: string; page?: number; find?: string };
  }
}

export const documentScreens: ScreenEntry[] = [];
