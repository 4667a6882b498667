import { IconButton, PageFrame } from "@/components/ui";
import { PdfView } from "@/features/documents";
import { useWords } from "@/i18n";
import { useParams } from "@/lib/screens";
import { WithOrder } from "../components/with-order";
import { orderPdfUrl, shareOrderPdf } from "../hooks/order-pdf";

export function PdfScreen() {
  const t = useWords();
  const revision = Number(useParams<"OrderPdf">().revision);
  return (
    <WithOrder>
      {(order) => {
        const title = `${order.number} · ${t("dispatch.revision", { revision })}`;
        return (
          <PageFrame
            title={title}
            actions={
              <IconButton
                icon="share-outline"
                label={t("common.share")}
                onPress={() => shareOrderPdf(order, revision)}
              />
            }
          >
            <PdfView url={orderPdfUrl(order, revision)} label={title} />
          </PageFrame>
        );
      }}
    </WithOrder>
  );
}
