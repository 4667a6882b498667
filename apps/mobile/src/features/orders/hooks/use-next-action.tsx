import { orderIsClosed, type WorkOrder } from "@ledger/shared";
import { ask, Button } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useServerStatus } from "@/services/api/server-status";
import { StatusButton } from "../components/status-button";
import { actOn } from "./order-actions";
import { shareOrderPdf } from "./order-pdf";

export const useCanMail = ({ shop }: WorkOrder): boolean => useServerStatus()?.mail === true && Boolean(shop?.email);

/** The one thing to do next, or undefined where there is none. */
export function useNextAction(order: WorkOrder) {
  const t = useWords();
  const go = useGo();
  const canMail = useCanMail(order);
  const { id: orderId, vesselId, status, revision, sentRevision, mail } = order;
  const mailWaits = mail?.state === "queued" && !mail.problem;
  const openRecord = (): void => go.navigate("OrderRecord", { vesselId, orderId });

  async function share(): Promise<void> {
    await shareOrderPdf(order, revision);
    // No share sheet says whether the file reached anyone.
    const question = { title: t("orders.sharedTitle"), yes: t("orders.sharedYes"), no: t("orders.sharedNo") };
    if (await ask(question)) await actOn(order, "sendWorkOrder", { via: "share" });
  }

  if (order.recordState === "offered")
    return <Button icon="book-outline" label={t("orders.record.offer")} onPress={openRecord} />;
  if (status === "cancelled" && sentRevision && canMail && (!mail || mail.state === "failed"))
    return <Button icon="mail-outline" label={t("orders.tellShop")} onPress={() => actOn(order, "mailCancellation")} />;
  if (orderIsClosed(status)) return undefined;
  if (!revision || order.revising)
    return (
      <Button
        icon="document-text-outline"
        label={t("orders.generate")}
        onPress={() => actOn(order, "issueWorkOrder")}
      />
    );
  if (sentRevision !== revision)
    return (
      <>
        {canMail && (
          <Button
            icon="mail-outline"
            label={t("orders.sendMail")}
            disabled={mailWaits}
            onPress={() => actOn(order, "sendWorkOrder", { via: "email" })}
          />
        )}
        <Button
          look={canMail ? "secondary" : "primary"}
          icon="share-outline"
          label={t("orders.sharePdf")}
          onPress={share}
        />
      </>
    );
  return <StatusButton order={order} />;
}
