import type { Equipment } from "@ledger/shared";
import { FirstRows } from "@/components/ledger-parts";
import { Blank, Button, ListRow, Text } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useMay } from "@/services/api/vessels";
import { useRows } from "@/services/offline";

export function ItemFaultCodes({ item: { id: equipmentId, vesselId } }: { item: Equipment }) {
  const t = useWords();
  const go = useGo();
  const mayEdit = useMay("editLedger");
  const codes = useRows("faultCodes")
    .filter((code) => code.equipmentId === equipmentId)
    .sort((a, b) => a.code.localeCompare(b.code, undefined, { numeric: true }));
  const open = (faultCodeId?: string): void => go.navigate("FaultCodeForm", { vesselId, equipmentId, faultCodeId });
  return (
    <>
      {!codes.length && <Blank icon="alert-circle-outline" message={t("items.codes.none")} />}
      <FirstRows rows={codes}>
        {({ id, code, meaning, unsent }) => (
          <ListRow card key={id} title={code} unsent={unsent} onPress={mayEdit ? () => open(id) : undefined}>
            <Text>{meaning}</Text>
          </ListRow>
        )}
      </FirstRows>
      {mayEdit && <Button look="secondary" icon="add" label={t("items.codes.add")} onPress={() => open()} />}
    </>
  );
}
