import { orderMayMove, type WorkOrder } from "@ledger/shared";
import { ask, Button } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { actOn } from "../hooks/order-actions";

/** Moves a sent order one step on; nothing where its status allows none. */
export function StatusButton({ order, look }: { order: WorkOrder; look?: "secondary" }) {
  const t = useWords();
  const go = useGo();

  async function complete(): Promise<void> {
    if (!(await ask({ title: t("orders.completeTitle"), body: t("orders.completeBody"), yes: t("orders.complete") })))
      return;
    await actOn(order, "setWorkOrderStatus", { status: "completed" });
    go.navigate("OrderRecord", { vesselId: order.vesselId, orderId: order.id });
  }

  if (orderMayMove(order.status, "completed"))
    return <Button look={look} icon="checkmark" label={t("orders.complete")} onPress={complete} />;
  if (!orderMayMove(order.status, "in_progress")) return null;
  return (
    <Button
      look={look}
      label={t("orders.start")}
      onPress={() => actOn(order, "setWorkOrderStatus", { status: "in_progress" })}
    />
  );
}
