import { equipmentFacts, equipmentLabel } from "@ledger/shared";
import { useState } from "react";
import { FactGrid, GonePage } from "@/components/ledger-parts";
import { ask, Button, Chips, Column, Fact, IconButton, Line, Page, Panel, Tag } from "@/components/ui";
import { EquipmentDocuments } from "@/features/documents";
import { ItemRecords } from "@/features/history";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo, useParams } from "@/lib/screens";
import { useMay } from "@/services/api/vessels";
import { saveEdit, useRow, useRows } from "@/services/offline";
import { deleteEquipmentEdit } from "@/services/offline/ledger-edits";
import { HoursSheet } from "../components/hours-sheet";
import { ItemFaultCodes } from "../components/item-fault-codes";
import { ItemTasks } from "../components/item-tasks";
import { SerialWarning } from "../components/serial-warning";

const TABS = [
  { value: "documents", words: "technician.documents" },
  { value: "tasks", words: "technician.tasks" },
  { value: "faultCodes", words: "technician.faultCodes" },
  { value: "records", words: "history.records" },
] as const;

export function EquipmentDetailScreen() {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const { vesselId, equipmentId } = useParams<"EquipmentDetail">();
  const item = useRow("equipment", equipmentId);
  const [tasks, faultCodes] = [useRows("tasks"), useRows("faultCodes")];
  const mayEdit = useMay("editLedger");
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("tasks");
  const [logging, setLogging] = useState(false);
  if (!item) return <GonePage title={t("items.equipment")} />;
  const name = equipmentLabel(item);

  const remove = async (): Promise<void> => {
    const question = {
      title: t("items.deleteTitle", { name }),
      body: t("items.deleteBody"),
      yes: t("common.delete"),
      danger: true,
    };
    if (!(await ask(question))) return;
    await saveEdit(deleteEquipmentEdit(item, tasks, faultCodes));
    go.goBack();
  };

  return (
    <Page
      title={item.name || name}
      actions={
        mayEdit && (
          <>
            <IconButton
              icon="create-outline"
              label={t("common.edit")}
              onPress={() => go.navigate("EquipmentForm", { vesselId, equipmentId })}
            />
            <IconButton icon="trash-outline" label={t("common.delete")} onPress={remove} />
          </>
        )
      }
      footer={
        <Button
          icon="pulse-outline"
          label={t("items.diagnose")}
          onPress={() => go.navigate("NewDiagnosis", { vesselId, equipmentId })}
        />
      }
    >
      <SerialWarning id={item.id} maker={item.maker} serial={item.serial} />
      <Panel>
        {item.unsent && (
          <Line>
            <Tag label={t("offline.unsent")} icon="cloud-upload-outline" />
          </Line>
        )}
        <FactGrid facts={equipmentFacts(item, t, formats)} />
        <Fact label={t("items.notes")} value={item.notes} />
        <Button
          look="secondary"
          icon="speedometer-outline"
          label={t("items.hours.log")}
          onPress={() => setLogging(true)}
        />
      </Panel>
      <Chips
        label={name}
        choices={TABS.map(({ value, words }) => ({ value, label: t(words) }))}
        isChosen={(value) => value === tab}
        onChoose={setTab}
      />
      <Column>
        {tab === "documents" && <EquipmentDocuments equipmentId={equipmentId} />}
        {tab === "tasks" && <ItemTasks item={item} />}
        {tab === "faultCodes" && <ItemFaultCodes item={item} />}
        {tab === "records" && <ItemRecords equipmentId={equipmentId} />}
      </Column>
      {logging && <HoursSheet item={item} onClose={() => setLogging(false)} />}
    </Page>
  );
}
