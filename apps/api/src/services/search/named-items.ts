import type { Equipment } from "@ledger/shared";
import { terms, tokensOf, type Token } from "../../lib/manual-text/terms";
import type { Manual } from "./shelf";

export type Item = Pick<Equipment, "id" | "category" | "name" | "maker" | "model">;

const CATEGORY_CONCEPTS: Record<Item["category"], string[]> = {
  propulsion: ["#engine", "#outboard", "#gearbox"],
  generator: ["#generator"],
  hvac_chiller: ["#air-conditioner", "#refrigerator", "#heater"],
  bilge: ["#bilge"],
  inverter_electrical: ["#inverter", "#charger"],
  navigation_radar: ["#radar", "#plotter", "#autopilot", "#radio"],
  thruster: ["#thruster"],
  watermaker: ["#watermaker"],
  plumbing: ["#toilet", "#water-heater"],
  other: [],
};

const FIT = { named: 2, ofItsKind: 1.4 };

/** The words of an item's maker and model, unstemmed, since a name is the same in every language. */
export const namesOf = ({ maker, model }: Item): string[] =>
  tokensOf(`${maker} ${model}`, "en")
    .map(({ word }) => word)
    .filter((word) => word.length > 1 && !/^\d{1,3}$/.test(word));

/** Favours the manuals of an item that the question names by maker, model or kind. */
export function manualFit(tokens: Token[], items: Item[]): (manual: Manual) => number {
  const asked = new Set(tokens.flatMap(({ word, stem, concepts }) => [word, stem, ...concepts]));
  const fitOf = (item: Item): number => {
    if (namesOf(item).some((name) => asked.has(name))) return FIT.named;
    return [...CATEGORY_CONCEPTS[item.category], ...terms(item.name, "en")].some((kind) => asked.has(kind))
      ? FIT.ofItsKind
      : 1;
  };
  const fits = new Map(items.map((item) => [item.id, fitOf(item)]));
  return ({ equipmentIds }) => Math.max(1, ...equipmentIds.map((id) => fits.get(id) ?? 1));
}
