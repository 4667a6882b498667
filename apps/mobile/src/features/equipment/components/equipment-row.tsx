import { equipmentLabel, hoursText, type EquipmentCategory } from "@ledger/shared";
import { memo } from "react";
import { ListRow, type IconName } from "@/components/ui";
import { useWords } from "@/i18n";
import { useFormats } from "@/i18n/use-formats";
import { useGo } from "@/lib/screens";
import type { LedgerRow } from "@/services/offline";

const ICONS: Record<EquipmentCategory, IconName> = {
  propulsion: "cog-outline",
  generator: "flash-outline",
  hvac_chiller: "snow-outline",
  bilge: "funnel-outline",
  inverter_electrical: "battery-charging-outline",
  navigation_radar: "compass-outline",
  thruster: "swap-horizontal-outline",
  watermaker: "water-outline",
  plumbing: "git-branch-outline",
  other: "cube-outline",
};

export const EquipmentRow = memo(function EquipmentRow({ item }: { item: LedgerRow<"equipment"> }) {
  const t = useWords();
  const go = useGo();
  const formats = useFormats();
  const make = equipmentLabel({ ...item, name: "" });
  const detail = [
    item.name && make,
    item.compartment,
    item.serial,
    item.runHours !== null && hoursText(item.runHours, t, formats),
  ];
  return (
    <ListRow
      card
      icon={ICONS[item.category]}
      title={item.name || make}
      detail={detail.filter(Boolean).join(" · ") || t(`equipment.categories.${item.category}`)}
      unsent={item.unsent}
      onPress={() => go.navigate("EquipmentDetail", { vesselId: item.vesselId, equipmentId: item.id })}
    />
  );
});
