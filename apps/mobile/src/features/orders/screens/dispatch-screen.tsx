import type { PaperSize } from "@ledger/shared";
import { useMutation } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import { useEffect } from "react";
import { Failed, Loading, Page } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, useParams } from "@/lib/screens";
import { callApi } from "@/services/api";
import { useRows, writeOnline } from "@/services/offline";

const LETTER_REGIONS = ["US", "CA", "MX", "PR", "VI", "BS", "PA", "CR", "CO", "CL", "PH"];

const devicePaper = (): PaperSize => (LETTER_REGIONS.includes(getLocales()[0]?.regionCode ?? "") ? "Letter" : "A4");

/** Only passes through: it gives its place to the chat's order, drafting one first if need be. */
export function DispatchScreen() {
  const t = useWords();
  const go = useGo();
  const { vesselId, sessionId } = useParams<"Dispatch">();
  const existing = useRows("workOrders").find((order) => order.sessionId === sessionId && order.status !== "cancelled");
  const { mutate, data, error } = useMutation({
    mutationFn: () => writeOnline(vesselId, () => callApi("createWorkOrder", { sessionId, paper: devicePaper() })),
  });
  const { id: orderId, status } = existing ?? data ?? {};

  useEffect(() => {
    if (orderId) go.replace(status === "draft" ? "OrderDraft" : "WorkOrder", { vesselId, orderId });
    else mutate();
  }, [go, mutate, orderId, status, vesselId]);

  return (
    <Page title={t("orders.dispatch")}>{error ? <Failed error={error} onRetry={() => mutate()} /> : <Loading />}</Page>
  );
}
