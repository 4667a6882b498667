import { FirstRows } from "@/components/ledger-parts";
import { Blank, Button } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import { useVessel } from "@/services/api/vessels";
import { useRecords } from "../hooks/use-records";
import { RecordRow } from "./record-row";

export function ItemRecords({ equipmentId }: { equipmentId: string }) {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const { id: vesselId } = useVessel();
  const records = useRecords(equipmentId);
  return (
    <>
      {!records.length && <Blank icon="git-commit-outline" message={t("history.none")} />}
      <Button
        look="secondary"
        icon="add"
        label={t("history.add")}
        onPress={() => go.navigate("RecordForm", { vesselId, equipmentId })}
      />
      <FirstRows rows={records}>
        {(record) => <RecordRow key={record.id} record={record} lead={formats.date(record.date)} />}
      </FirstRows>
    </>
  );
}
