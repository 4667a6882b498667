import { EQUIPMENT_CATEGORIES, type EquipmentCategory } from "@ledger/shared";
import { useMemo, useState } from "react";
import { Blank, Button, Chips, Input, ListPage } from "@/components/ui";
import { useWords } from "@/i18n";
import { useGo } from "@/lib/screens";
import { useMay, useVessel } from "@/services/api/vessels";
import { useRows } from "@/services/offline";
import { EquipmentRow } from "../components/equipment-row";
import { useEquipmentSearch } from "../hooks/use-equipment-search";

export function EquipmentTab() {
  const t = useWords();
  const go = useGo();
  const { id: vesselId } = useVessel();
  const mayEdit = useMay("editLedger");
  const items = useRows("equipment");
  const [search, setSearch] = useState("");
  const [category, setCategory] = useState<EquipmentCategory | null>(null);
  const found = useEquipmentSearch(items, category, search);
  const aboard = useMemo(() => new Set(items.map((item) => item.category)), [items]);
  const choices = EQUIPMENT_CATEGORIES.filter((value) => aboard.has(value) || value === category).map((value) => ({
    value,
    label: t(`equipment.categories.${value}`),
  }));

  function showAll(): void {
    setSearch("");
    setCategory(null);
  }

  return (
    <ListPage
      rows={found}
      renderRow={(item) => <EquipmentRow item={item} />}
      header={
        items.length > 0 && (
          <>
            <Input
              bare
              label={t("items.search")}
              value={search}
              onChangeText={setSearch}
              autoCapitalize="none"
              autoCorrect={false}
            />
            <Chips<EquipmentCategory | null>
              scroll
              label={t("equipment.fields.category")}
              choices={[{ value: null, label: t("common.all") }, ...choices]}
              isChosen={(value) => value === category}
              onChoose={setCategory}
            />
          </>
        )
      }
      blank={
        items.length ? (
          <Blank icon="search-outline" message={t("items.noMatch")}>
            <Button look="secondary" label={t("items.showAll")} onPress={showAll} />
          </Blank>
        ) : (
          <Blank icon="construct-outline" message={t("items.none")} />
        )
      }
      footer={
        mayEdit && (
          <Button icon="add" label={t("items.add")} onPress={() => go.navigate("EquipmentForm", { vesselId })} />
        )
      }
    />
  );
}
