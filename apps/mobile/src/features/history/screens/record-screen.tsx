import { equipmentLabel, recordIsLocked, type LedgerFact } from "@ledger/shared";
import { FactGrid, GonePage } from "@/components/ledger-parts";
import { ask, Blank, IconButton, Line, Notice, Page, Panel, Tag, Text } from "@/components/ui";
import { AttachedDocuments } from "@/features/documents";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo, useParams } from "@/lib/screens";
import { useMay } from "@/services/api/vessels";
import { saveEdit, useRow } from "@/services/offline";
import { deleteServiceRecordEdit } from "@/services/offline/ledger-edits";
import { nowInstant } from "@/services/offline/stamp";
import { useAccount } from "@/store/account-store";
import { RecordNotes } from "../components/record-notes";
import { useCostText } from "../hooks/use-records";

export function RecordScreen() {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const costText = useCostText();
  const { vesselId, recordId } = useParams<"ServiceRecord">();
  const record = useRow("serviceRecords", recordId);
  const item = useRow("equipment", record?.equipmentId);
  const userId = useAccount(({ user }) => user?.id);
  const [mayEditAny, mayDelete] = [useMay("editAnyRecord"), useMay("deleteRecord")];
  const title = t("history.record");
  if (!record) return <GonePage title={title} />;
  if (record.deletedAt) {
    return (
      <Page title={title}>
        <Blank icon="trash-outline" message={t("history.deletedOn", { date: formats.day(record.deletedAt) })} />
      </Page>
    );
  }
  const locked = recordIsLocked(record.createdAt, new Date(nowInstant()));
  const facts: LedgerFact[] = [
    [t("history.date"), formats.date(record.date)],
    [
      t("items.equipment"),
      item ? equipmentLabel(item) : record.equipmentId ? record.equipmentName : t("history.wholeVessel"),
    ],
    [t("history.vendor"), record.vendor],
    [t("history.cost"), costText(record)],
    [t("history.entered"), formats.moment(record.createdAt)],
  ];

  const remove = async (): Promise<void> => {
    const question = {
      title: t("history.deleteTitle"),
      body: t("history.deleteBody"),
      yes: t("common.delete"),
      danger: true,
    };
    if (!(await ask(question))) return;
    await saveEdit(deleteServiceRecordEdit(record, nowInstant()));
    go.goBack();
  };

  return (
    <Page
      title={title}
      actions={
        <>
          {!locked && (mayEditAny || record.createdBy === userId) && (
            <IconButton
              icon="create-outline"
              label={t("common.edit")}
              onPress={() => go.navigate("RecordForm", { vesselId, recordId })}
            />
          )}
          {mayDelete && <IconButton icon="trash-outline" label={t("common.delete")} onPress={remove} />}
        </>
      }
    >
      {locked && <Notice tone="neutral" icon="lock-closed-outline" message={t("ledger.recordLocked")} />}
      <Panel>
        {record.unsent && (
          <Line>
            <Tag label={t("offline.unsent")} icon="cloud-upload-outline" />
          </Line>
        )}
        <Text variant="strong" selectable>
          {record.description}
        </Text>
        <FactGrid facts={facts.filter(([, value]) => value)} />
      </Panel>
      <AttachedDocuments documentIds={record.documentIds} />
      <RecordNotes record={record} />
    </Page>
  );
}
