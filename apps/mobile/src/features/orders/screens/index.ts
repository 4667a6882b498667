import type { ScreenEntry } from "@/lib/screens";
import { DispatchScreen } from "./dispatch-screen";
import { DraftScreen } from "./draft-screen";
import { OrderScreen } from "./order-screen";
import { PdfScreen } from "./pdf-screen";
import { RecordScreen } from "./record-screen";
import { ShopsScreen } from "./shops-screen";

declare module "@/lib/screens" {
  interface ScreenParams {
    /** Opens the order of a chat, drafting it first if there is none. */
    Dispatch: { vesselId: string; sessionId: string };
    WorkOrder: { vesselId: string; orderId: string };
    OrderDraft: { vesselId: string; orderId: string };
    OrderPdf: { vesselId: string; orderId: string; revision: number };
    OrderRecord: { vesselId: string; orderId: string };
    Shops: { vesselId: string };
  }
}

export const orderScreens: ScreenEntry[] = [
  { name: "Dispatch", component: DispatchScreen, path: "vessels/:vesselId/dispatch/:sessionId" },
  { name: "WorkOrder", component: OrderScreen, path: "vessels/:vesselId/orders/:orderId" },
  { name: "OrderDraft", component: DraftScreen, path: "vessels/:vesselId/orders/:orderId/draft" },
  { name: "OrderPdf", component: PdfScreen, path: "vessels/:vesselId/orders/:orderId/pdf/:revision" },
  { name: "OrderRecord", component: RecordScreen, path: "vessels/:vesselId/orders/:orderId/record" },
  { name: "Shops", component: ShopsScreen, path: "vessels/:vesselId/shops" },
];
