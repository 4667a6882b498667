import { names, type Clause, type EquipmentCategory } from "@ledger/shared";
import { PLAYBOOKS, type Playbook } from "./catalogue";
import { readClauses } from "./read";
import { MACHINES, type Machine } from "./schema";

export interface Situation {
  symptom: string;
  category?: EquipmentCategory | null;
  /** The item's name and model: "Anchor windlass" says more than its category does. */
  itemName?: string;
}

export interface NarrowingOption {
  playbookId: string;
  /** Its text, sent back as a symptom, matches that playbook. */
  key: string;
}

const MACHINES_BY_CATEGORY: Record<EquipmentCategory, Machine[]> = {
  propulsion: ["engine", "steering"],
  generator: ["generator"],
  hvac_chiller: ["aircon", "fridge"],
  bilge: ["bilge"],
  inverter_electrical: ["inverter", "shore_power", "battery"],
  navigation_radar: ["gps", "radar", "autopilot", "vhf", "instruments"],
  thruster: ["thruster"],
  watermaker: ["watermaker"],
  plumbing: ["toilet", "fresh_water", "water_heater"],
  other: [],
};

/** Beside one of these, "the motor" is its own and not the boat's engine. */
const MOTORISED: Machine[] = ["windlass", "thruster", "watermaker", "toilet", "aircon", "fridge", "generator"];

const MOST_OPTIONS = 8;
const COMMONEST = [
  "no_start",
  "overheating",
  "generator_stops",
  "not_charging",
  "shore_power_trips",
  "aircon_not_cooling",
  "bilge_pump_runs",
  "toilet_blocked",
];

const machinesIn = (clauses: Clause<string>[]): Machine[] =>
  MACHINES.filter((machine) => clauses.some((clause) => names(clause, machine)));

/** The machines that the fault may be on, weighted: the chosen item counts for more than a name in the text. */
function weighMachines({ category, itemName = "" }: Situation, clauses: Clause<string>[]): Map<Machine, number> {
  const named = machinesIn(clauses);
  const ofCategory = category ? MACHINES_BY_CATEGORY[category] : [];
  const fitsCategory = (machine: Machine) => !ofCategory.length || ofCategory.includes(machine);
  const ofItem =
    [
      named.filter((machine) => ofCategory.includes(machine)),
      machinesIn(readClauses(itemName)).filter(fitsCategory),
    ].find((machines) => machines.length) ?? ofCategory;

  const weights = new Map<Machine, number>(named.map((machine) => [machine, 1]));
  for (const machine of ofItem) weights.set(machine, 3);
  const engineWeight = weights.get("engine") ?? 0;
  if (MOTORISED.some((machine) => (weights.get(machine) ?? 0) >= engineWeight)) weights.delete("engine");
  return weights;
}

const POLARITY: Record<string, boolean | undefined> = { "+": false, "-": true };

/** The number of notions in the fullest sign that a clause shows. */
function strength(playbook: Playbook, clauses: Clause<string>[]): number {
  const shown = playbook.signs
    .map((sign) => sign.split(" "))
    .filter((terms) =>
      clauses.some((clause) =>
        terms.every((term) => names(clause, term.replace(/^[+-]/, ""), POLARITY[term.charAt(0)])),
      ),
    );
  return Math.max(0, ...shown.map((terms) => terms.length));
}

/** The playbook for a symptom in any of the six languages, or `null` where none fits or it is unclear which does. */
export function matchPlaybook(situation: Situation): Playbook | null {
  const titled = PLAYBOOKS.find(({ title }) => Object.values(title).includes(situation.symptom.trim()));
  if (titled) return titled;

  // "The cabin lights don't work" is no sign about the inverter, though it is filed under that item.
  const clauses = readClauses(situation.symptom).filter(
    (clause) => clause.mentions.length && !names(clause, "uncovered"),
  );
  const weights = weighMachines(situation, clauses);
  const candidates = PLAYBOOKS.flatMap((playbook) => {
    const shown = strength(playbook, clauses);
    return playbook.machines
      .filter((machine) => shown && (!weights.size || weights.has(machine)))
      .map((machine) => ({ playbook, machine, score: shown + (weights.get(machine) ?? 0) }));
  }).sort((a, b) => b.score - a.score || MACHINES.indexOf(a.machine) - MACHINES.indexOf(b.machine));

  const [best] = candidates;
  if (!best) return null;
  if (machinesIn(clauses).includes(best.machine)) return best.playbook;
  // With no machine named, "it won't start" could be several; so could any vague sign on an unnamed thing.
  const rivals = candidates.filter(
    ({ score, machine }) => score === best.score && !best.playbook.machines.includes(machine),
  );
  return rivals.length || (!weights.size && best.score < 2) ? null : best.playbook;
}

/** The faults to offer when a symptom fits none: those of the machine in question, or else the commonest aboard. */
export function narrowingOptions(situation: Situation): NarrowingOption[] {
  const weights = weighMachines(situation, readClauses(situation.symptom));
  const heaviest = Math.max(...weights.values());
  const fitting = PLAYBOOKS.filter(({ id, machines }) =>
    weights.size ? machines.some((machine) => weights.get(machine) === heaviest) : COMMONEST.includes(id),
  );
  return fitting
    .sort((a, b) => a.machines.length - b.machines.length)
    .sort((a, b) => Number(COMMONEST.includes(b.id)) - Number(COMMONEST.includes(a.id)))
    .slice(0, MOST_OPTIONS)
    .map(({ id, titleKey }) => ({ playbookId: id, key: titleKey }));
}
