import { PAPER_POINTS, type WorkOrder } from "@ledger/shared";
import { ServerThumbnail } from "@/components/server-file";
import { Icon, IconButton, ListRow, Notice, Panel, Text, Touch } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { urlOf } from "@/services/api";
import { shareOrderPdf } from "../hooks/order-pdf";
import { LanguageNote } from "./order-notices";

/** Page one of the last revision, and the way to every revision. */
export function PdfPanel({ order }: { order: WorkOrder }) {
  const t = useWords();
  const formats = useFormats();
  const go = useGo();
  const { id, vesselId, paper } = order;
  const [last, ...earlier] = [...order.revisions].reverse();
  if (!last) return null;
  const open = (revision: number): void => go.navigate("OrderPdf", { vesselId, orderId: id, revision });
  const { width, height } = PAPER_POINTS[paper];
  return (
    <>
      {last.unprintable ? (
        <Notice tone="warning" message={t("orders.unprintable", { characters: last.unprintable })} />
      ) : null}
      <LanguageNote language={last.language} />
      <Panel
        flush
        title={`${t("orders.pdf")} · ${t("dispatch.revision", { revision: last.revision })}`}
        icon="document-text-outline"
        aside={
          <IconButton
            icon="share-outline"
            label={t("common.share")}
            onPress={() => shareOrderPdf(order, last.revision)}
          />
        }
      >
        <Touch
          aria-label={t("orders.openPdf")}
          onPress={() => open(last.revision)}
          style={{ aspectRatio: width / height, alignItems: "center" }}
        >
          <Icon name="document-text-outline" size={32} ink="muted" />
          <Text ink="muted">{t("orders.openPdf")}</Text>
          <ServerThumbnail url={urlOf("getWorkOrderPreview", { id, revision: last.revision })} />
        </Touch>
        {earlier.map(({ revision, issuedAt }) => (
          <ListRow
            key={revision}
            title={t("dispatch.revision", { revision })}
            detail={formats.moment(issuedAt)}
            onPress={() => open(revision)}
          />
        ))}
      </Panel>
    </>
  );
}
