import type { Shop } from "@ledger/shared";
import { useState } from "react";
import { ask, Blank, Button, IconButton, ListPage, ListRow, Loaded } from "@/components/ui";
import { useWords } from "@/i18n";
import { callApi } from "@/services/api";
import { shopDetail, ShopSheet } from "../components/shop-sheet";
import { useShops } from "../hooks/shops";

export function ShopsScreen() {
  const t = useWords();
  const shops = useShops();
  const [editing, setEditing] = useState<{ shop?: Shop }>();

  async function remove({ id, name }: Shop): Promise<void> {
    const title = t("orders.removeNamed", { name });
    if (!(await ask({ title, body: t("orders.shops.removeBody"), yes: t("common.remove"), danger: true }))) return;
    await callApi("deleteShop", { id });
    await shops.refetch();
  }

  return (
    <>
      <ListPage
        title={t("orders.shops.title")}
        rows={shops.data ?? []}
        onRefresh={shops.refetch}
        renderRow={(shop) => (
          <ListRow
            card
            icon="storefront-outline"
            title={shop.name}
            detail={shopDetail(shop)}
            onPress={() => setEditing({ shop })}
            action={
              <IconButton
                icon="trash-outline"
                label={t("orders.removeNamed", { name: shop.name })}
                onPress={() => remove(shop)}
              />
            }
          />
        )}
        blank={
          <Loaded query={shops}>{() => <Blank icon="storefront-outline" message={t("orders.shops.none")} />}</Loaded>
        }
        footer={<Button icon="add" label={t("orders.shops.add")} onPress={() => setEditing({})} />}
      />
      {editing && <ShopSheet shop={editing.shop} onClose={() => setEditing(undefined)} />}
    </>
  );
}
