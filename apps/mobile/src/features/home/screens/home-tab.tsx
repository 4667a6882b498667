import { orderIsClosed } from "@ledger/shared";
import { Button, CountTile, Line, ListRow, Page, Panel, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo, type TabParams } from "@/lib/screens";
import { useMay, useVessel, useVessels } from "@/services/api/vessels";
import { useRows } from "@/services/offline";
import { DuePanel } from "../components/due-panel";
import { VesselCard } from "../components/vessel-card";

export function HomeTab() {
  const t = useWords();
  const go = useGo();
  const { id: vesselId, workspaceId } = useVessel();
  const [mayEdit, isAdmin] = [useMay("editLedger"), useMay("administer")];
  const severalVessels = (useVessels().data?.length ?? 0) > 1;
  const equipment = useRows("equipment").length;
  const documents = useRows("documents").length;
  const openOrders = useRows("workOrders").filter(({ status }) => !orderIsClosed(status)).length;
  const openTab = (screen: keyof TabParams) => () => go.navigate("Tabs", { screen });
  const prompts = (!equipment || !documents) && mayEdit && (
    <Panel title={t("home.start")} icon="compass-outline">
      {!equipment && (
        <>
          <Text ink="muted">{t("items.none")}</Text>
          <Button icon="add" label={t("items.add")} onPress={() => go.navigate("EquipmentForm", { vesselId })} />
        </>
      )}
      {!documents && (
        <>
          <Text ink="muted">{t("home.noDocuments")}</Text>
          <Button
            look="secondary"
            icon="cloud-upload-outline"
            label={t("home.upload")}
            onPress={() => go.navigate("UploadDocuments", { vesselId })}
          />
        </>
      )}
    </Panel>
  );
  return (
    <Page>
      <VesselCard />
      <Line wrap>
        <CountTile
          label={t("items.equipment")}
          count={equipment}
          icon="construct-outline"
          onPress={openTab("Equipment")}
        />
        <CountTile
          label={t("common.tabs.documents")}
          count={documents}
          icon="document-text-outline"
          onPress={openTab("Documents")}
        />
        <CountTile
          label={t("home.openOrders")}
          count={openOrders}
          icon="clipboard-outline"
          onPress={openTab("Orders")}
        />
      </Line>
      {!equipment && prompts}
      <Button
        look={equipment ? "primary" : "secondary"}
        icon="pulse-outline"
        label={t("items.diagnose")}
        onPress={() => go.navigate("NewDiagnosis", { vesselId })}
      />
      <DuePanel />
      {equipment > 0 && prompts}
      <Panel flush>
        <ListRow
          icon="git-commit-outline"
          title={t("history.title")}
          onPress={() => go.navigate("History", { vesselId })}
        />
        {severalVessels && <ListRow icon="boat-outline" title={t("home.fleet")} onPress={() => go.navigate("Fleet")} />}
        {isAdmin && (
          <ListRow
            icon="people-outline"
            title={t("home.seats")}
            onPress={() => go.navigate("Seats", { workspaceId })}
          />
        )}
        {isAdmin && (
          <ListRow icon="qr-code-outline" title={t("qr.title")} onPress={() => go.navigate("QrAccess", { vesselId })} />
        )}
        <ListRow icon="scan-outline" title={t("qr.scan")} onPress={() => go.navigate("ScanQr")} />
      </Panel>
    </Page>
  );
}
