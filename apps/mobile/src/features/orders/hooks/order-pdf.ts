import { orderFileName, PDF_TYPE, type WorkOrder } from "@ledger/shared";
import { urlOf } from "@/services/api";
import { shareServerFile } from "@/services/offline/downloads";

export const orderPdfUrl = ({ id }: WorkOrder, revision: number): string => urlOf("getWorkOrderPdf", { id, revision });

export const shareOrderPdf = (order: WorkOrder, revision: number): Promise<void> =>
  shareServerFile(order.vesselId, orderPdfUrl(order, revision), {
    name: orderFileName(order.number, revision),
    mimeType: PDF_TYPE,
  });
