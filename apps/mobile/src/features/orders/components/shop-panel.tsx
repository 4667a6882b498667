import type { Shop, WorkOrder } from "@ledger/shared";
import { useState } from "react";
import { ask, Button, CheckRow, Column, IconButton, Line, Panel } from "@/components/ui";
import { useWords } from "@/i18n";
import { useRows } from "@/services/offline";
import { newestFirst } from "../hooks/order-actions";
import { useShops } from "../hooks/shops";
import type { Draft } from "../hooks/use-draft";
import { shopDetail, ShopSheet } from "./shop-sheet";

const FIRST_SHOWN = 3;

/** The shops last used for this item, then for this vessel, then the others. */
function byLastUse(shops: Shop[], order: WorkOrder, orders: WorkOrder[]): Shop[] {
  const earlier = orders.filter(({ id, revision }) => id !== order.id && revision).sort(newestFirst);
  const used = [...earlier.filter(({ equipmentId }) => equipmentId === order.equipmentId), ...earlier];
  const place = ({ id }: Shop): number => {
    const index = used.findIndex(({ shopId }) => shopId === id);
    return index < 0 ? used.length : index;
  };
  return [...shops].sort((a, b) => place(a) - place(b));
}

export function ShopPanel({ draft: { order, set } }: { draft: Draft }) {
  const t = useWords();
  const directory = byLastUse(useShops().data ?? [], order, useRows("workOrders"));
  const [showAll, setShowAll] = useState(false);
  const [editing, setEditing] = useState<{ shop?: Shop }>();
  const listed = showAll ? directory : directory.slice(0, FIRST_SHOWN);
  const shown = !order.shop || listed.some(({ id }) => id === order.shopId) ? listed : [...listed, order.shop];

  async function choose(shop: Shop | null): Promise<void> {
    if (order.sentRevision && order.shop) {
      const body = t("orders.shops.changeBody", { shop: order.shop.name });
      if (!(await ask({ title: t("orders.shops.changeTitle"), body, yes: t("orders.shops.change") }))) return;
    }
    set({ shopId: shop?.id ?? null }, shop);
  }

  return (
    <Panel title={t("dispatch.shop")} icon="storefront-outline">
      {shown.map((shop) => (
        <Line key={shop.id}>
          <Column grow>
            <CheckRow
              radio
              label={shop.name}
              detail={shopDetail(shop)}
              checked={shop.id === order.shopId}
              onChange={(chosen) => chosen && void choose(shop)}
            />
          </Column>
          {shop.id === order.shopId && (
            <IconButton
              icon="create-outline"
              label={t("orders.editNamed", { name: shop.name })}
              onPress={() => setEditing({ shop })}
            />
          )}
        </Line>
      ))}
      {directory.length > listed.length && (
        <Button
          look="quiet"
          label={t("orders.shops.showAll", { total: directory.length })}
          onPress={() => setShowAll(true)}
        />
      )}
      <Button look="secondary" icon="add" label={t("orders.shops.add")} onPress={() => setEditing({})} />
      {editing && (
        <ShopSheet
          shop={editing.shop}
          onSaved={editing.shop ? undefined : choose}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
}
