import { EQUIPMENT_CATEGORIES, LANGUAGES, STEP_ANSWERS } from "@ledger/shared";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { matchPlaybook, narrowingOptions, readStatedAnswers, sayPlaybookText, walkPlaybook } from ".";
import { checkIdsOf, CHECKS, findPlaybook, PLAYBOOKS, TEXTS } from "./catalogue";
import vocabulary from "./data/vocabulary.json" with { type: "json" };
import { MACHINES } from "./schema";

/** Answers one step at a time in every possible way, and gives each key that was said on the way. */
function walkEveryPath(playbook) {
  const said = new Set([playbook.titleKey]);
  const visit = (answers) => {
    const { steps, outcome, cautionKey } = walkPlaybook(playbook, answers);
    if (cautionKey) said.add(cautionKey);
    if (Boolean(outcome) === steps.length > 0) throw new Error("Either steps or an outcome are due");
    if (steps.some((step) => step.id in answers)) throw new Error("A step was asked twice");
    if (outcome) {
      const keys = [outcome.causeKey, outcome.remedyKey, ...outcome.toolKeys, ...outcome.parts.map(({ key }) => key)];
      return keys.forEach((key) => said.add(key));
    }
    said.add(steps[0].key);
    for (const answer of STEP_ANSWERS) visit({ ...answers, [steps[0].id]: answer });
  };
  visit({});
  return said;
}

describe("the playbooks", () => {
  it("end on every path without repeating a step, and use exactly the texts that there are", () => {
    const said = new Set(PLAYBOOKS.flatMap((playbook) => [...walkEveryPath(playbook)]));
    expect([...said].sort()).toEqual([...TEXTS.keys()].sort());
  });

  it("say everything in six languages, with no figures, and every check as a question", () => {
    for (const key of TEXTS.keys()) {
      const texts = LANGUAGES.map((language) => sayPlaybookText(key, language));
      expect(new Set(texts).size, key).toBeGreaterThan(2);
      for (const text of texts) expect(text, key).toMatch(key.startsWith("check.") ? /^\D+\?\D*$/ : /^\D+$/);
    }
    expect(sayPlaybookText("check.unheard_of", "en")).toBeNull();
  });

  it("use only notions that the vocabulary has", () => {
    const used = [
      ...MACHINES,
      ...PLAYBOOKS.flatMap(({ signs }) => signs.flatMap((sign) => sign.match(/\w+/g))),
      ...[...CHECKS.values()].flatMap(({ fault }) => (fault ? [...fault.things, ...fault.defects] : [])),
    ];
    expect(used.filter((notion) => !(notion in vocabulary))).toEqual([]);
  });

  it("offer faults for every category, each of which can be chosen by its title", () => {
    expect(PLAYBOOKS.length).toBeGreaterThanOrEqual(32);
    for (const category of EQUIPMENT_CATEGORIES) {
      const options = narrowingOptions({ symptom: "something is odd", category });
      expect(options.length, category).toBeGreaterThan(1);
      for (const { playbookId, key } of options) {
        const matched = LANGUAGES.map((language) =>
          matchPlaybook({ symptom: sayPlaybookText(key, language), category }),
        );
        expect(new Set(matched.map((playbook) => playbook.id))).toEqual(new Set([playbookId]));
      }
    }
  });

  it("branch on an answer, and take both branches when the crew can't tell", () => {
    const next = (answers) => walkPlaybook(findPlaybook("no_start"), { interlocks: "yes", ...answers }).steps[0].id;
    expect(next({})).toBe("cranks_briskly");
    expect(next({ cranks_briskly: "yes" })).toBe("fuel_supply");
    expect(next({ cranks_briskly: "no" })).toBe("battery_switch");
    const fuelSide = { fuel_supply: "yes", fuel_filter: "no", fuel_air: "no", air_filter: "no", preheat: "no" };
    expect(next({ cranks_briskly: "unknown", ...fuelSide })).toBe("battery_switch");
  });

  it("name no cause and no part when nothing could be checked", () => {
    for (const playbook of PLAYBOOKS) {
      const answers = Object.fromEntries(checkIdsOf(playbook).map((id) => [id, "unknown"]));
      expect(walkPlaybook(playbook, answers).outcome).toMatchObject({ stepId: null, needsSpecialist: true, parts: [] });
    }
  });
});

describe("matching a symptom", () => {
  it.each([
    ["Engine won't start", null, "no_start"],
    ["cranks but wont fire", "propulsion", "no_start"],
    ["won't strat", "generator", "no_start"],
    ["just a click when I turn the key", "propulsion", "no_crank"],
    ["engine overheting at cruise", null, "overheating"],
    ["no smoke, but the temperature keeps climbing", "propulsion", "overheating"],
    ["No water coming out of the exhaust", null, "no_exhaust_water"],
    ["low oil pressure alarm", "propulsion", "low_oil_pressure"],
    ["black smoke under load", null, "black_smoke"],
    ["engine lost power and won't reach full revs", null, "power_loss"],
    ["won't go into gear", "propulsion", "no_drive"],
    ["Stops after ten minutes", "generator", "generator_stops"],
    ["the engine dies after a minute", "generator", "generator_stops"],
    ["genset runs but no power", null, "generator_no_output"],
    ["bateries not charging", null, "not_charging"],
    ["batteries won't hold a charge", null, "batteries_drain"],
    ["shore power trips when I plug in", null, "shore_power_trips"],
    ["no shore power", null, "no_shore_power"],
    ["HPF on the display", "hvac_chiller", "aircon_high_pressure"],
    ["AC not cooling", null, "aircon_not_cooling"],
    ["fridge is warm", "hvac_chiller", "fridge_warm"],
    ["bilge pump won't stop", null, "bilge_pump_runs"],
    ["pump doesn't run", "bilge", "bilge_pump_dead"],
    ["bow thruster motor only clicks", null, "thruster_dead"],
    ["low output", "watermaker", "watermaker_low"],
    ["toilet won't flush", "plumbing", "toilet_blocked"],
    ["no hot water", null, "no_hot_water"],
    ["no GPS fix", null, "gps_lost"],
    ["El motor no arranca por las mañanas", null, "no_start"],
    ["no sale agua por el escape", "generator", "no_exhaust_water"],
    ["el motor de la hélice de proa no gira", null, "thruster_dead"],
    ["el aire acondicionado no enfria", null, "aircon_not_cooling"],
    ["il generatore si spegne dopo dieci minuti", null, "generator_stops"],
    ["il wc è intasato", null, "toilet_blocked"],
    ["l'acqua del dissalatore è salata", null, "watermaker_salty"],
    ["le moteur cale au ralenti", null, "stalls"],
    ["la pompe de cale ne marche plus", null, "bilge_pump_dead"],
    ["le guindeau ne remonte plus", null, "windlass_fault"],
    ["Motor springt morgens nicht an", null, "no_start"],
    ["Öldruck zu niedrig bei Standgas", "propulsion", "low_oil_pressure"],
    ["Bugstrahlruder geht nicht", null, "thruster_dead"],
    ["Radar zeigt kein Bild mehr", null, "radar_lost"],
    ["as baterias nao carregam", null, "not_charging"],
    ["sai fumo branco no escape", "propulsion", "pale_smoke"],
    ["o piloto automático não mantém o rumo", null, "autopilot_fault"],
    ["it won't start", null, undefined],
    ["the engine is not overheating", null, undefined],
    ["Der Motor überhitzt nicht", "propulsion", undefined],
    ["What is the oil capacity?", "propulsion", undefined],
    ["How do I change the impeller?", "generator", undefined],
    ["the passerelle is not working", "other", undefined],
    ["the windlass motor is smoking", null, undefined],
    ["the cabin lights don't work", "inverter_electrical", undefined],
    ["Engine turns over slowly", "propulsion", "no_crank"],
    ["E-42", "generator", undefined],
  ])("%s (%s)", (symptom, category, id) => {
    expect(matchPlaybook({ symptom, category })?.id).toBe(id);
  });

  it("takes the machine from the item's name where the category leaves it open", () => {
    expect(matchPlaybook({ symptom: "not working", category: "other", itemName: "Anchor windlass" }).id).toBe(
      "windlass_fault",
    );
    expect(matchPlaybook({ symptom: "not cold", category: "hvac_chiller", itemName: "Galley fridge" }).id).toBe(
      "fridge_warm",
    );
    expect(matchPlaybook({ symptom: "not cold", category: "hvac_chiller" })).toBeNull();
  });

  it("reads any text the same in capitals", () => {
    const word = fc.constantFrom(..."engine no not won't start smoke , nicht öl * ? agua hot".split(" "));
    fc.assert(
      fc.property(fc.array(word), (words) => {
        const symptom = words.join(" ");
        expect(matchPlaybook({ symptom: symptom.toUpperCase() })).toBe(matchPlaybook({ symptom }));
      }),
      { seed: 5 },
    );
  });
});

describe("findings in the crew's words", () => {
  it.each([
    ["the impeller has lost its vanes", { impeller: "yes" }],
    ["Strainer is clean but the belt is slack", { strainer: "no", belt: "yes" }],
    ["the seacock was closed", { seacock: "no" }],
    ["the impeller is not damaged", { impeller: "no" }],
    ["el rodete está roto", { impeller: "yes" }],
    ["la girante è a posto, la cinghia è rotta", { impeller: "no", belt: "yes" }],
    ["la courroie n'est pas cassée", { belt: "no" }],
    ["Der Seewasserfilter ist verstopft", { strainer: "yes" }],
    ["Is the impeller broken?", {}],
    ["maybe the impeller is broken", {}],
    ["I took out the impeller", {}],
  ])("%s", (text, answers) => {
    expect(readStatedAnswers(findPlaybook("overheating"), text)).toEqual(answers);
  });

  it("does not take a symptom for a finding", () => {
    expect(readStatedAnswers(findPlaybook("low_oil_pressure"), "low oil pressure")).toEqual({});
  });
});
