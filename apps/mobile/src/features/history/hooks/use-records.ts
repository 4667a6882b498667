import { equipmentLabel, type ServiceRecord } from "@ledger/shared";
import { useMemo } from "react";
import { useFormats } from "@/i18n/use-formats";
import { useRows, type LedgerRow } from "@/services/offline";

export type HistoryRecord = LedgerRow<"serviceRecords">;

const newestFirst = (a: ServiceRecord, b: ServiceRecord): number =>
  (a.date === b.date ? a.createdAt < b.createdAt : a.date < b.date) ? 1 : -1;

/** The vessel's records or one item's, newest first, each under its item's present name. */
export function useRecords(equipmentId?: string): HistoryRecord[] {
  const records = useRows("serviceRecords");
  const equipment = useRows("equipment");
  return useMemo(() => {
    const names = new Map(equipment.map((item) => [item.id, equipmentLabel(item)]));
    return records
      .filter((record) => !equipmentId || record.equipmentId === equipmentId)
      .map((record) => {
        const equipmentName = record.equipmentId ? (names.get(record.equipmentId) ?? record.equipmentName) : "";
        return equipmentName === record.equipmentName ? record : { ...record, equipmentName };
      })
      .sort(newestFirst);
  }, [records, equipment, equipmentId]);
}

/** The amount keeps its own digits: only the whole part, which a number holds exactly, is grouped. */
export function useCostText(): (record: Pick<ServiceRecord, "cost" | "currency">) => string {
  const formats = useFormats();
  const decimalMark = formats.number(0.5).charAt(1);
  return ({ cost, currency }) => {
    if (!cost) return "";
    const [whole, fraction] = cost.split(".");
    return `${formats.number(Number(whole))}${fraction ? decimalMark + fraction.padEnd(2, "0") : ""}\u00a0${currency}`;
  };
}
