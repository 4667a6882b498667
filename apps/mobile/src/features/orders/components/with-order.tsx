import type { WorkOrder } from "@ledger/shared";
import type { ReactNode } from "react";
import { Blank, Page } from "@/components/ui";
import { useWords } from "@/i18n";
import { useParams } from "@/lib/screens";
import { useRow } from "@/services/offline";

/** For a screen whose parameters name an order. */
export function WithOrder({ children }: { children(order: WorkOrder): ReactNode }) {
  const t = useWords();
  const order = useRow("workOrders", useParams<"WorkOrder">().orderId);
  if (order) return children(order);
  return (
    <Page title={t("dispatch.workOrder")}>
      <Blank icon="clipboard-outline" message={t("common.gone")} />
    </Page>
  );
}
