import { LANGUAGE_NAMES, orderIsClosed, shopIsBehind, type Language, type WorkOrder } from "@ledger/shared";
import { Button, Notice, toast } from "@/components/ui";
import { useLanguage, useWords } from "@/i18n";
import { useServerStatus } from "@/services/api/server-status";
import { useMay } from "@/services/api/vessels";
import { useRefreshWhile, useRows } from "@/services/offline";
import { actOn } from "../hooks/order-actions";

export function ChatMovedOn({ order, before }: { order: WorkOrder; before?(): Promise<void> }) {
  const t = useWords();
  const mayDispatch = useMay("dispatch");
  const messages = useRows("messages").filter(({ sessionId }) => sessionId === order.sessionId);
  const hasNews =
    messages.length > order.messagesRead || messages.flatMap(({ photoKeys }) => photoKeys).length > order.photosRead;
  if (!mayDispatch || orderIsClosed(order.status) || !hasNews) return null;
  async function catchUp(): Promise<void> {
    await before?.();
    await actOn(order, "catchUpWorkOrder");
    toast(t("orders.caughtUp"));
  }
  return (
    <Notice icon="chatbubbles-outline" message={t("orders.chatMovedOn")}>
      <Button look="secondary" label={t("orders.catchUp")} onPress={catchUp} />
    </Notice>
  );
}

export function LanguageNote({ language }: { language: Language | null | undefined }) {
  const t = useWords();
  const own = useLanguage();
  if (!language || language === own) return null;
  return <Notice icon="language-outline" message={t("orders.inLanguage", { language: LANGUAGE_NAMES[language] })} />;
}

function MailState({ order: { mail } }: { order: WorkOrder }) {
  const t = useWords();
  useRefreshWhile(mail?.state === "queued", mail?.problem ? 5000 : 500);
  if (!mail) return null;
  const reason = mail.problem && t(`orders.mail.${mail.problem}`);
  const message = [t(`orders.mail.${mail.state}`, { to: mail.to }), reason, mail.serverReply].filter(Boolean).join(" ");
  const tone = ({ queued: reason ? "warning" : "info", sent: "good", failed: "danger" } as const)[mail.state];
  return <Notice tone={tone} icon="mail-outline" message={message} />;
}

/** How things stand between this order and its shop. */
export function ShopNotices({ order }: { order: WorkOrder }) {
  const t = useWords();
  const server = useServerStatus();
  const { status, revision, sentRevision, mail } = order;
  const behind = shopIsBehind(order);
  const toSend = !orderIsClosed(status) && revision > 0 && sentRevision !== revision && mail?.state !== "queued";
  const untold = status === "cancelled" && sentRevision !== null && (!mail || mail.state === "failed");
  const staleSuccess = mail?.state === "sent" && mail.about === "order" && (behind || status !== "sent");
  return (
    <>
      {order.revising && (
        <Notice tone="warning" icon="create-outline" message={t("orders.revisingNote", { revision })} />
      )}
      {behind && <Notice tone="warning" message={t("orders.shopBehind", { sent: sentRevision ?? 0, revision })} />}
      {untold && <Notice tone="warning" message={t("orders.untold")} />}
      {!staleSuccess && <MailState order={order} />}
      {toSend && server?.mail === false && <Notice message={t("dispatch.errors.mailOff")} />}
      {toSend && server?.mail && !order.shop?.email && <Notice message={t("dispatch.errors.noAddress")} />}
      {toSend && server?.localLinks && <Notice tone="neutral" message={t("common.localLinks")} />}
    </>
  );
}
