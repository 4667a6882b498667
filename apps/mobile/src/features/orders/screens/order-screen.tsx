import { equipmentLabel, ORDER_STEPS, orderIsClosed, orderMayMove, type WorkOrder } from "@ledger/shared";
import { ask, Button, Fact, IconButton, Line, ListRow, Page, Panel, StepTracker } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useMay } from "@/services/api/vessels";
import { useRow } from "@/services/offline";
import { OrderEvents } from "../components/order-events";
import { ChatMovedOn, ShopNotices } from "../components/order-notices";
import { OrderTags } from "../components/order-tags";
import { PdfPanel } from "../components/pdf-panel";
import { ShopCard } from "../components/shop-card";
import { StatusButton } from "../components/status-button";
import { WithOrder } from "../components/with-order";
import { actOn } from "../hooks/order-actions";
import { useNextAction } from "../hooks/use-next-action";

function Progress({ order }: { order: WorkOrder }) {
  const t = useWords();
  const steps = ORDER_STEPS.map((step) => t(`dispatch.status.${step}`));
  const current = ORDER_STEPS.findIndex((step) => step === order.status);
  const next = steps[current + 1];
  return (
    <Panel>
      {current < 0 ? (
        <Line wrap>
          <OrderTags order={order} />
        </Line>
      ) : (
        <StepTracker
          label={t("orders.status")}
          steps={steps}
          current={current}
          caption={next && t("orders.next", { step: next })}
        />
      )}
    </Panel>
  );
}

function Related({
  order: { vesselId, sessionId, serviceRecordId, shopReport, recordState, id },
}: {
  order: WorkOrder;
}) {
  const t = useWords();
  const go = useGo();
  const mayDispatch = useMay("dispatch");
  const invoice = useRow("documents", shopReport?.invoiceId);
  return (
    <Panel flush>
      {serviceRecordId && (
        <ListRow
          icon="book-outline"
          title={t("orders.record.title")}
          onPress={() => go.navigate("ServiceRecord", { vesselId, recordId: serviceRecordId })}
        />
      )}
      {mayDispatch && recordState === "declined" && (
        <ListRow
          icon="book-outline"
          title={t("orders.record.offer")}
          onPress={() => go.navigate("OrderRecord", { vesselId, orderId: id })}
        />
      )}
      {invoice && (
        <ListRow
          icon="receipt-outline"
          title={t("orders.invoice")}
          detail={invoice.title}
          onPress={() => go.navigate("DocumentViewer", { vesselId, documentId: invoice.id })}
        />
      )}
      <ListRow
        icon="chatbubbles-outline"
        title={t("orders.openChat")}
        onPress={() => go.navigate("Chat", { vesselId, sessionId })}
      />
    </Panel>
  );
}

function OrderPage({ order }: { order: WorkOrder }) {
  const t = useWords();
  const go = useGo();
  const mayDispatch = useMay("dispatch");
  const nextAction = useNextAction(order);
  const item = useRow("equipment", order.equipmentId);
  const { id: orderId, vesselId, status } = order;
  // The footer then offers to issue or send, which must not stand in the way of finishing the job.
  const shopLacksChanges = order.revising || order.sentRevision !== order.revision;

  async function cancel(): Promise<void> {
    const question = { title: t("orders.cancelTitle"), yes: t("orders.cancel"), no: t("orders.keep"), danger: true };
    if (await ask(question)) await actOn(order, "setWorkOrderStatus", { status: "cancelled" });
  }

  return (
    <Page
      title={order.number ?? t("dispatch.workOrder")}
      actions={
        mayDispatch &&
        !orderIsClosed(status) && (
          <IconButton
            icon="create-outline"
            label={t("common.edit")}
            onPress={() => go.navigate("OrderDraft", { vesselId, orderId })}
          />
        )
      }
      footer={mayDispatch && nextAction}
    >
      <Progress order={order} />
      <ShopNotices order={order} />
      <ChatMovedOn order={order} />
      {order.revision > 0 && <PdfPanel order={order} />}
      <Panel title={t("dispatch.fault")} icon="pulse-outline">
        <Fact label={t("dispatch.equipment")} value={item && equipmentLabel(item)} />
        <Fact label={t("orders.faultSummary")} value={order.faultSummary} />
        <Fact
          label={`${t("dispatch.cause")} · ${t(`dispatch.certainty.${order.certainty}`)}`}
          value={order.rootCause}
        />
        <Fact label={t("orders.urgency.label")} value={t(`orders.urgency.${order.urgency}`)} />
        <Fact label={t("dispatch.location")} value={order.location} />
      </Panel>
      {order.revision > 0 && <ShopCard order={order} />}
      <Related order={order} />
      <OrderEvents events={order.events} />
      {mayDispatch && shopLacksChanges && <StatusButton order={order} look="secondary" />}
      {mayDispatch && orderMayMove(status, "cancelled") && (
        <Button look="danger" label={t("orders.cancel")} onPress={cancel} />
      )}
    </Page>
  );
}

export const OrderScreen = () => <WithOrder>{(order) => <OrderPage order={order} />}</WithOrder>;
