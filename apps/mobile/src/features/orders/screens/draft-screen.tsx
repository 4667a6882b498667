import { MAX_ORDER_PHOTOS, orderIsClosed, type WorkOrder } from "@ledger/shared";
import { ask, Blank, Button, Notice, Page, Panel, Text } from "@/components/ui";
import { PhotoStrip, usePhotoUploads } from "@/features/photos";
import { useWords } from "@/i18n";
import { printHtml, sharePrinted } from "@/lib/print";
import { useGo } from "@/lib/screens";
import { useMay } from "@/services/api/vessels";
import { useOnline } from "@/store/connection-store";
import { FaultPanel } from "../components/fault-panel";
import { ChecksPanel, CodesPanel, PartsPanel, ToolsPanel } from "../components/finding-panels";
import { ChatMovedOn, LanguageNote } from "../components/order-notices";
import { ShopPanel } from "../components/shop-panel";
import { PaperChoices, VisitPanels } from "../components/visit-panels";
import { WithOrder } from "../components/with-order";
import { actOn } from "../hooks/order-actions";
import { useDraft, type Draft } from "../hooks/use-draft";

function PaperPanel({ draft }: { draft: Draft }) {
  const t = useWords();
  const { order, flush } = draft;
  const share = sharePrinted;
  const sheet = (): Promise<string> => flush().then(async () => (await actOn(order, "getDraftSheet")).html);
  const file = { name: `${t("dispatch.status.draft")}.pdf`, paper: order.paper };
  return (
    <Panel title={t("orders.pdf")} icon="document-text-outline">
      <PaperChoices draft={draft} />
      <LanguageNote language={order.shop?.language} />
      <Button
        look="secondary"
        icon="print-outline"
        label={t("orders.printDraft")}
        onPress={() => sheet().then(printHtml)}
      />
      {share && (
        <Button
          look="secondary"
          icon="share-outline"
          label={t("orders.shareDraft")}
          onPress={async () => share(await sheet(), file)}
        />
      )}
    </Panel>
  );
}

function DraftPage({ stored }: { stored: WorkOrder }) {
  const t = useWords();
  const go = useGo();
  const online = useOnline();
  const draft = useDraft(stored);
  const { order, set, flush, failure } = draft;
  const { id: orderId, vesselId, revision, photoKeys } = order;
  const uploads = usePhotoUploads((key) => set({ photoKeys: [...photoKeys, key] }));

  async function generate(): Promise<void> {
    await flush();
    await actOn(order, "issueWorkOrder");
    // Back to the order's screen if it lies below; otherwise that takes this one's place.
    go.popTo("WorkOrder", { vesselId, orderId });
  }

  async function remove(): Promise<void> {
    const question = {
      title: t("orders.deleteDraft"),
      body: t("orders.deleteDraftBody"),
      yes: t("common.delete"),
      danger: true,
    };
    if (!(await ask(question))) return;
    await flush();
    await actOn(order, "deleteWorkOrder");
    go.goBack();
  }

  return (
    <Page
      title={order.number ?? t("orders.dispatch")}
      footer={
        <>
          {failure ? <Notice tone="danger" message={failure} /> : null}
          {!online && <Notice tone="neutral" icon="cloud-offline-outline" message={t("orders.generateOffline")} />}
          <Button
            icon="document-text-outline"
            label={t("orders.generate")}
            disabled={!online || uploads.busy}
            onPress={generate}
          />
        </>
      }
    >
      <Text variant="small" ink="muted">
        {revision ? t("orders.editOpensRevision", { revision: revision + 1 }) : t("orders.savedAsTyped")}
      </Text>
      <ChatMovedOn order={order} before={flush} />
      <ShopPanel draft={draft} />
      <FaultPanel draft={draft} />
      <CodesPanel draft={draft} />
      <PartsPanel draft={draft} />
      <ToolsPanel draft={draft} />
      <ChecksPanel draft={draft} />
      <Panel title={t("dispatch.photos")} icon="camera-outline">
        <PhotoStrip
          photoKeys={photoKeys}
          uploads={uploads}
          addUpTo={MAX_ORDER_PHOTOS}
          onRemove={(key) => set({ photoKeys: photoKeys.filter((other) => other !== key) })}
        />
      </Panel>
      <VisitPanels draft={draft} />
      <PaperPanel draft={draft} />
      {!revision && <Button look="danger" icon="trash-outline" label={t("orders.deleteDraft")} onPress={remove} />}
    </Page>
  );
}

export function DraftScreen() {
  const t = useWords();
  const mayDispatch = useMay("dispatch");
  return (
    <WithOrder>
      {(order) =>
        mayDispatch && !orderIsClosed(order.status) ? (
          <DraftPage key={order.id} stored={order} />
        ) : (
          <Page title={order.number ?? t("dispatch.workOrder")}>
            <Blank
              icon="lock-closed-outline"
              message={t(mayDispatch ? "dispatch.errors.closed" : "errors.forbidden")}
            />
          </Page>
        )
      }
    </WithOrder>
  );
}
