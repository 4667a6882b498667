import { equipmentLabel } from "@ledger/shared";
import { Notice } from "@/components/ui";
import { useWords } from "@/i18n";
import { useRows } from "@/services/offline";

const same = (a: string, b: string): boolean => a.trim().toLowerCase() === b.trim().toLowerCase();

/** Warns, offline too, when another item has this maker and serial number. It never blocks. */
export function SerialWarning({ id, maker, serial }: { id?: string; maker: string; serial: string }) {
  const t = useWords();
  const items = useRows("equipment");
  const twin =
    serial.trim() && items.find((other) => other.id !== id && same(other.serial, serial) && same(other.maker, maker));
  return twin ? (
    <Notice tone="warning" message={t("equipment.duplicateSerial", { item: equipmentLabel(twin) })} />
  ) : null;
}
