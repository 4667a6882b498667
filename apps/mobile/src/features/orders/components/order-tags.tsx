import { orderIsClosed, shopIsBehind, type WorkOrder, type WorkOrderStatus } from "@ledger/shared";
import { Tag } from "@/components/ui";
import { useWords } from "@/i18n";
import type { Tone } from "@/theme";

const TONES: Record<WorkOrderStatus, Tone> = {
  draft: "neutral",
  issued: "warning",
  sent: "info",
  in_progress: "info",
  completed: "good",
  cancelled: "neutral",
};

/** An order's status, and whatever about it needs someone. */
export function OrderTags({ order }: { order: WorkOrder }) {
  const t = useWords();
  const { status, urgency, mail } = order;
  return (
    <>
      <Tag label={t(`dispatch.status.${status}`)} tone={TONES[status]} />
      {urgency === "urgent" && !orderIsClosed(status) && (
        <Tag label={t("orders.urgency.urgent")} tone="danger" icon="flash" />
      )}
      {mail?.state === "failed" && <Tag label={t("orders.tags.mailFailed")} tone="danger" icon="mail-outline" />}
      {order.revising && <Tag label={t("orders.tags.revising")} tone="warning" icon="create-outline" />}
      {shopIsBehind(order) && <Tag label={t("orders.tags.shopBehind")} tone="warning" />}
      {order.recordState === "offered" && <Tag label={t("orders.tags.recordOffered")} tone="warning" icon="flag" />}
    </>
  );
}
