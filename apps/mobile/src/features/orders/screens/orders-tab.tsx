import {
  equipmentLabel,
  foldForSearch,
  orderIsClosed,
  shortened,
  WORK_ORDER_STATUSES,
  type WorkOrder,
} from "@ledger/shared";
import { useMemo, useState } from "react";
import { Blank, Button, Chips, Column, IconButton, Input, Line, ListPage, ListRow } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { useMay, useVessel } from "@/services/api/vessels";
import { useRows } from "@/services/offline";
import { OrderTags } from "../components/order-tags";
import { newestFirst } from "../hooks/order-actions";

type Filter = "all" | "urgent" | WorkOrder["status"];

/** What waits for the crew comes first, then the open orders by status, then the closed ones. */
function rank({ status, recordState }: WorkOrder): number {
  if (recordState === "offered") return -1;
  return WORK_ORDER_STATUSES.indexOf(status);
}

const passes = (order: WorkOrder, filter: Filter): boolean =>
  filter === "urgent"
    ? order.urgency === "urgent" && !orderIsClosed(order.status)
    : ["all", order.status].includes(filter);

export function OrdersTab() {
  const t = useWords();
  const formats = useFormats();
  const go = useGo();
  const { id: vesselId } = useVessel();
  const mayDispatch = useMay("dispatch");
  const orders = useRows("workOrders");
  const equipment = useRows("equipment");
  const [filter, setFilter] = useState<Filter>("all");
  const [search, setSearch] = useState("");

  const listed = useMemo(() => {
    const items = new Map(equipment.map((item) => [item.id, equipmentLabel(item)]));
    return [...orders]
      .sort((a, b) => rank(a) - rank(b) || newestFirst(a, b))
      .map((order) => {
        const item = items.get(order.equipmentId ?? "");
        const parts = order.parts.flatMap(({ partNo, desc }) => [partNo, desc]);
        const codes = order.codes.map(({ code }) => code);
        const words = [order.number, item, order.shop?.name, order.faultSummary, order.rootCause, ...parts, ...codes];
        return { ...order, item, words: foldForSearch(words.join(" ")) };
      });
  }, [orders, equipment]);
  const sought = search.split(/\s+/).map(foldForSearch);
  const rows = listed.filter((order) => passes(order, filter) && sought.every((word) => order.words.includes(word)));

  const choices = (["all", "urgent", ...WORK_ORDER_STATUSES] as const).flatMap((value) => {
    const count = orders.filter((order) => passes(order, value)).length;
    const name = t(
      value === "all" ? "common.all" : value === "urgent" ? "orders.urgency.urgent" : `dispatch.status.${value}`,
    );
    return count || value === filter ? [{ value, label: `${name} (${count})` }] : [];
  });
  const openShops = (): void => go.navigate("Shops", { vesselId });

  return (
    <ListPage
      rows={rows}
      header={
        orders.length > 0 && (
          <>
            <Line>
              <Column grow>
                <Input bare label={t("orders.search")} value={search} onChangeText={setSearch} inputMode="search" />
              </Column>
              {mayDispatch && (
                <IconButton icon="storefront-outline" label={t("orders.shops.title")} onPress={openShops} />
              )}
            </Line>
            <Chips
              scroll
              label={t("orders.status")}
              choices={choices}
              isChosen={(value) => value === filter}
              onChoose={setFilter}
            />
          </>
        )
      }
      renderRow={(order) => (
        <ListRow
          card
          title={shortened(order.faultSummary, 90) || t("dispatch.workOrder")}
          detail={[
            [order.number, formats.day(order.createdAt)].filter(Boolean).join(" · "),
            [order.item, order.shop?.name].filter(Boolean).join(" · "),
          ]
            .join("\n")
            .trim()}
          tags={<OrderTags order={order} />}
          unsent={order.unsent}
          onPress={() =>
            go.navigate(order.status === "draft" && mayDispatch ? "OrderDraft" : "WorkOrder", {
              vesselId,
              orderId: order.id,
            })
          }
        />
      )}
      blank={
        orders.length ? (
          <Blank icon="search-outline" message={t("orders.noMatch")} />
        ) : (
          <Blank icon="clipboard-outline" message={t("orders.none")}>
            <Button label={t("orders.toDiagnose")} onPress={() => go.navigate("Tabs", { screen: "Diagnose" })} />
            {mayDispatch && <Button look="quiet" label={t("orders.shops.title")} onPress={openShops} />}
          </Blank>
        )
      }
    />
  );
}
