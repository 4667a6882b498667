import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LANGUAGES, translator } from "../locales";
import { detectEmergencies, EMERGENCIES, sayEmergency } from "./emergencies";
import { saySafety } from "./safety";

const REPORTS = {
  gas: [
    "I smell gas in the galley",
    "strong petrol fumes",
    "huele a gasolina",
    "c'è odore di gas",
    "ça sent l'essence",
    "Es riecht nach Gas",
    "Gasgeruch in der Pantry",
    "cheira a gás no barco",
  ],
  fire: [
    "FIRE!",
    "smoke coming from the charger",
    "burning smell from the inverter",
    "the generator caught fire",
    "I can't put out the fire",
    "smoke in the engine room",
    "hay humo en la sala de máquinas",
    "fumo in sala macchine",
    "le moteur a pris feu",
    "Rauch im Maschinenraum",
    "es brennt",
    "há fumo no compartimento",
    "fogo no motor",
  ],
  flooding: [
    "we are taking on water",
    "water is coming in fast",
    "the pump can't keep up",
    "can't stop the flooding",
    "the engine room is flooded",
    "tenemos una vía de agua",
    "stiamo imbarcando acqua",
    "voie d'eau à l'avant",
    "Wassereinbruch achtern",
    "estamos a meter água",
  ],
  carbon_monoxide: [
    "we all have headaches",
    "feeling dizzy and sick",
    "tengo dolor de cabeza",
    "ho mal di testa",
    "j'ai des nausées",
    "mir ist übel",
    "estou com tonturas",
  ],
  shock: [
    "my mate got an electric shock",
    "me ha dado un calambre",
    "ha preso la scossa",
    "il s'est électrisé",
    "Stromschlag bekommen",
    "levou um choque",
  ],
  battery: [
    "the battery is very hot",
    "our service bank feels hot",
    "battery is old and swollen",
    "la batería está hinchada",
    "la batteria è calda",
    "la batterie est gonflée",
    "Die Starterbatterie zischt",
    "a bateria está quente",
  ],
};

const ORDINARY = [
  "black smoke from the exhaust",
  "the engine smokes at start",
  "it cranks but won't fire",
  "fails to fire when cold",
  "flooded engine",
  "the engine is flooded",
  "flooded lead acid batteries",
  "the hatch's shock absorber leaks",
  "no gas smell",
  "I don't smell any gas",
  "no smoke or fire",
  "no smoke in the engine room",
  "the fire pump is dead",
  "exhaust gas leak at the elbow",
  "brand new impeller",
  "this pump is a real headache",
  "battery charger is hot",
  "engine is hot and the battery is flat",
  "humo blanco por el escape",
  "no huele a gas",
  "fumo nero allo scarico",
  "le feu de mouillage ne marche pas",
  "ça ne sent pas le gaz",
  "le moteur cale",
  "Die Lampe brennt nicht",
  "kein Gasgeruch",
  "não cheira a gás",
  "E-42",
];

describe("emergencies", () => {
  it.each(Object.entries(REPORTS).flatMap(([kind, texts]) => texts.map((text) => [text, kind])))("%s", (text, kind) => {
    expect(detectEmergencies(text)).toEqual([kind]);
  });

  it.each(ORDINARY)("%s is ordinary", (text) => {
    expect(detectEmergencies(text)).toEqual([]);
  });

  it("are found after any ordinary sentence", () => {
    const reports = Object.entries(REPORTS).flatMap(([kind, texts]) => texts.map((text) => ({ kind, text })));
    fc.assert(
      fc.property(fc.constantFrom(...ORDINARY), fc.constantFrom(...reports), (ordinary, { kind, text }) => {
        expect(detectEmergencies(`${ordinary}. ${text}`)).toContain(kind);
      }),
      { seed: 16 },
    );
  });

  it.each(LANGUAGES)("name the distress channel in %s", (language) => {
    for (const emergency of EMERGENCIES) {
      const { title, action, call } = sayEmergency(emergency, translator(language));
      expect(`${title} ${action}`).not.toContain("safety.");
      expect(call).toContain("16");
    }
  });
});

it("opens the safety text with the general line, and gives each warning once", () => {
  const text = saySafety("generator", translator("en"), ["engine", "seawater"]);
  expect(text).toMatch(/^Safety: isolate power or fuel before working\. Lethal AC.*seacock/);
  expect(text.match(/start by itself/g)).toHaveLength(1);
});
