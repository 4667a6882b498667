import { equipmentLabel, foldForSearch, type EquipmentCategory } from "@ledger/shared";
import { useDeferredValue, useMemo } from "react";
import { useLanguage } from "@/i18n";
import type { LedgerRow } from "@/services/offline";

type Item = LedgerRow<"equipment">;

/** Sorts and folds once, so that a keystroke costs one pass over short strings, and that after the field has drawn. */
export function useEquipmentSearch(items: Item[], category: EquipmentCategory | null, search: string): Item[] {
  const language = useLanguage();
  const typed = useDeferredValue(search);
  const index = useMemo(() => {
    const { compare } = new Intl.Collator(language, { numeric: true });
    return items
      .map((item) => {
        const label = equipmentLabel(item);
        return {
          item,
          label,
          text: [label, item.serial, item.specNumber, item.compartment].map(foldForSearch).join("\n"),
        };
      })
      .sort((a, b) => compare(a.label, b.label));
  }, [items, language]);
  return useMemo(() => {
    const words = typed.split(/\s+/).map(foldForSearch);
    return index
      .filter(
        ({ item, text }) => (!category || item.category === category) && words.every((word) => text.includes(word)),
      )
      .map(({ item }) => item);
  }, [index, category, typed]);
}
