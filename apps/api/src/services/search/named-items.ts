import type { Equipment } from "@ledger/shared";
import { terms } from "../../lib/manual-text/terms";
import type { Question } from "./question";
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

const FIT = { named: 1.5, ofItsKind: 1.25 };

/** In a search of the whole vessel, favours the manuals of an item that the question names by maker, model or kind. */
export function manualFit({ concepts, stems }: Question, items: Item[]): (manual: Manual) => number {
  const fits = new Map(
    items.map(({ id, category, name, maker, model }) => {
      const isAsked = (term: string): boolean => term.length > 2 && stems.has(term);
      const names = terms(`${maker} ${model}`, "en").filter((term) => !/^\d{1,3}$/.test(term));
      const kinds = [...CATEGORY_CONCEPTS[category], ...terms(name, "en")];
      return [id, names.some(isAsked) ? FIT.named : kinds.some((kind) => concepts.has(kind)) ? FIT.ofItsKind : 1];
    }),
  );
  return ({ equipmentIds }) => Math.max(1, ...equipmentIds.map((id) => fits.get(id) ?? 1));
}
