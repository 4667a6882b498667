import type { Translate } from "../locales";
import type { EquipmentCategory } from "../schemas/equipment";

export const HAZARDS = [
  "engine",
  "generator",
  "batteries",
  "exhaust",
  "mains",
  "seawater",
  "refrigerant",
  "radar",
  "moving_parts",
  "pressure",
] as const;
export type Hazard = (typeof HAZARDS)[number];

const HAZARDS_BY_CATEGORY: Record<EquipmentCategory, Hazard[]> = {
  propulsion: ["engine"],
  generator: ["generator", "engine"],
  hvac_chiller: ["refrigerant"],
  bilge: [],
  inverter_electrical: ["mains"],
  navigation_radar: ["radar"],
  thruster: ["moving_parts"],
  watermaker: ["pressure"],
  plumbing: ["seawater"],
  other: [],
};

/** The line that every reply opens with, then the warnings of the item's system and of the fault at hand. */
export function saySafety(category: EquipmentCategory | null, t: Translate, ofTheFault: Hazard[] = []): string {
  const hazards = new Set([...(category ? HAZARDS_BY_CATEGORY[category] : []), ...ofTheFault]);
  return [t("safety.line"), ...[...hazards].map((hazard) => t(`safety.hazard.${hazard}`))].join(" ");
}
