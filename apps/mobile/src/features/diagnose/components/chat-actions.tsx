import type { DiagnosticSession } from "@ledger/shared";
import { useState, type ReactNode } from "react";
import { Button, Column, Line, Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { callApi } from "@/services/api";
import { useMay } from "@/services/api/vessels";
import { useRows, writeOnline } from "@/services/offline";
import { useOnline } from "@/store/connection-store";
import type { Chat } from "../hooks/use-chat";
import { ResolveSheet } from "./resolve-sheet";

const setStatus = ({ id, vesselId }: DiagnosticSession, status: "open" | "closed"): Promise<unknown> =>
  writeOnline(vesselId, () => callApi("updateSession", { id, status }));

/** Becomes the way to the work order once one has been issued, which contractors may read too. */
export function DispatchButton({ chat }: { chat: Chat }) {
  const t = useWords();
  const go = useGo();
  const { id: sessionId, vesselId } = chat.session;
  const mayDispatch = useMay("dispatch");
  const order = useRows("workOrders").find((order) => order.sessionId === sessionId && order.status !== "cancelled");
  if (order?.number) {
    const open = (): void => go.navigate("WorkOrder", { vesselId, orderId: order.id });
    return (
      <Button
        look="secondary"
        icon="document-text-outline"
        label={t("diagnose.order", { number: order.number })}
        onPress={open}
      />
    );
  }
  if (!mayDispatch || chat.hasEnded) return null;
  const isAdvised = chat.turns.at(-1)?.blocks.some((block) => block.kind === "outcome" && block.needsSpecialist);
  return (
    <Button
      look={isAdvised ? "primary" : "secondary"}
      label={t("orders.dispatch")}
      onPress={() => go.navigate("Dispatch", { vesselId, sessionId })}
    />
  );
}

export function EndingActions({ chat }: { chat: Chat }) {
  const t = useWords();
  const online = useOnline();
  const [resolving, setResolving] = useState(false);
  return (
    <Line wrap style={{ justifyContent: "center" }}>
      <Button
        look="quiet"
        icon="checkmark-done"
        label={t("diagnose.resolve.action")}
        disabled={!online}
        onPress={() => setResolving(true)}
      />
      <Button
        look="quiet"
        icon="archive-outline"
        label={t("common.close")}
        disabled={!online}
        onPress={() => setStatus(chat.session, "closed")}
      />
      {resolving && <ResolveSheet chat={chat} onClose={() => setResolving(false)} />}
    </Line>
  );
}

export function Ended({ session, children }: { session: DiagnosticSession; children: ReactNode }) {
  const t = useWords();
  const online = useOnline();
  const { status, resolution, serviceRecordId } = session;
  const resolved = [
    resolution ? t("diagnose.resolve.by", { resolution }) : t("diagnose.status.resolved"),
    serviceRecordId && t("diagnose.resolve.recorded"),
  ];
  return (
    <Column>
      {status === "resolved" ? (
        <Notice tone="good" message={resolved.filter(Boolean).join("\n")} />
      ) : (
        <Notice tone="neutral" message={t("diagnose.closed")} />
      )}
      {children}
      <Button
        look="quiet"
        icon="refresh"
        label={t("diagnose.reopen")}
        disabled={!online}
        onPress={() => setStatus(session, "open")}
      />
    </Column>
  );
}
