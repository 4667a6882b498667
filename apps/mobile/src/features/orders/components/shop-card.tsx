import { orderIsClosed, SHOP_LINK_DAYS, type WorkOrder } from "@ledger/shared";
import { openURL } from "expo-linking";
import { ask, Button, Fact, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useMay } from "@/services/api/vessels";
import { actOn } from "../hooks/order-actions";
import { useCanMail } from "../hooks/use-next-action";
import { shopDetail } from "./shop-sheet";

/** The shop of an issued order, the ways to reach it, and its link. */
export function ShopCard({ order }: { order: WorkOrder }) {
  const t = useWords();
  const mayDispatch = useMay("dispatch");
  const canMail = useCanMail(order);
  const { shop, hasLink, revising } = order;
  const open = !orderIsClosed(order.status);
  const dialled = shop?.phone?.replace(/\(0\)|[^\d+]/g, "");

  async function revoke(): Promise<void> {
    const question = {
      title: t("orders.link.revoke"),
      body: t("orders.link.revokeBody"),
      yes: t("orders.link.revoke"),
      danger: true,
    };
    if (await ask(question)) await actOn(order, "revokeShopLink");
  }

  return (
    <Panel title={t("dispatch.shop")} icon="storefront-outline">
      {shop && <Fact label={shop.name} value={shopDetail(shop) || "–"} />}
      {dialled ? (
        <Button
          look="secondary"
          icon="call-outline"
          label={t("orders.call")}
          onPress={() => openURL(`tel:${dialled}`)}
        />
      ) : null}
      {mayDispatch && open && canMail && !revising && order.sentRevision === order.revision && (
        <Button
          look="secondary"
          icon="mail-outline"
          label={t("orders.sendAgain")}
          onPress={() => actOn(order, "sendWorkOrder", { via: "email" })}
        />
      )}
      <Text variant="small" ink="muted">
        {hasLink ? t("orders.link.about", { days: SHOP_LINK_DAYS }) : t("orders.link.none")}
      </Text>
      {mayDispatch && hasLink && (
        <Button look="quiet" icon="unlink-outline" label={t("orders.link.revoke")} onPress={revoke} />
      )}
      {mayDispatch && !hasLink && open && !revising && (
        <Button
          look="quiet"
          icon="link-outline"
          label={t("orders.link.renew")}
          onPress={() => actOn(order, "issueWorkOrder")}
        />
      )}
    </Panel>
  );
}
