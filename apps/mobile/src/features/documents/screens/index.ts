import type { ScreenEntry } from "@/lib/screens";
import { DocumentFormScreen } from "./document-form-screen";
import { ProposalsScreen } from "./proposals-screen";
import { UploadScreen } from "./upload-screen";
import { ViewerScreen } from "./viewer-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    UploadDocuments: { vesselId: string; equipmentId?: string };
    DocumentViewer: { vesselId: string; documentId: string; page?: number; find?: string };
    DocumentForm: { vesselId: string; documentId: string };
    ManualProposals: { vesselId: string; equipmentId: string };
  }
}

export const documentScreens: ScreenEntry[] = [
  { name: "UploadDocuments", component: UploadScreen, path: "vessels/:vesselId/upload" },
  { name: "DocumentViewer", component: ViewerScreen, path: "vessels/:vesselId/documents/:documentId" },
  { name: "DocumentForm", component: DocumentFormScreen, path: "vessels/:vesselId/documents/:documentId/edit" },
  { name: "ManualProposals", component: ProposalsScreen, path: "vessels/:vesselId/equipment/:equipmentId/proposals" },
];
