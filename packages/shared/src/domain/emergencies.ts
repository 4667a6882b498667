import type { Translate } from "../locales";
import { createMentionReader, names } from "./mentions";

export const EMERGENCIES = ["gas", "fire", "flooding", "carbon_monoxide", "shock", "battery"] as const;
export type Emergency = (typeof EMERGENCIES)[number];

const VOCABULARY = {
  // These contain an alarming word and, being longer, are read in its place.
  ordinary: `exhaust gas*, gas de escape, gases de escape, gas di scarico, gaz d echappement, refrigerant gas,
    gas refrigerante, gaz refrigerant, gaz frigorigene, gas oil, gas strut*, gas spring*, fire up, fire it, fire her,
    fire the, to fire, does fire, did fire, will fire, would fire, even fire, barely fire, hardly fire, mis fire,
    back fire, fire pump*, fire extinguish*, fire hose*, fire main, fire suppress*, fire system, fire damper*,
    fire blanket, fire drill, contra incendio*, de incendio*, pompe incendie, pompe a incendie, anti incendi*,
    es brennt nicht, brennt durch, is a headache, s a headache, real headache, what a headache, such a headache,
    shocked at, shocked to, shocked how, shocked that, heat sinking, smoke detector*, se llama, smoke test`,
  gas: `gas, gaz, lpg, glp, gpl, propan*, butan*, petrol, gasoline, gasolina, benzin*, essence, gasgeruch, gasleck*`,
  escaping: `smell*, stink*, odour, odor, fumes, vapour*, vapor*, leak*, olor, huele, fuga, odore, puzza, perdita,
    odeur, sent, sens, pue, fuite, *geruch, riech*, *leck, undicht, benzindampf*, cheir*`,
  fire: `fire, flames, ablaze, fuego, incendio, llamas, ardiendo, fuoco, fiamme, incendie, flammes, au feu, en feu,
    pris feu, prend feu, feu dans, feu a bord, depart de feu, a le feu, feuer, flammen, es brennt, brennt es,
    motor brennt, generator brennt, boot brennt, brand im, in brand, brand an bord, motorbrand, kabelbrand,
    schwelbrand, fogo, chamas, a arder`,
  burning: "brennt, is burning, sta bruciando",
  scorched: `burning smell, smell of burning, smells of burning, smell burning, smells burnt, burning plastic,
    olor a quemado, huele a quemado, odore di bruciato, puzza di bruciato, odeur de brule, sent le brule, brandgeruch,
    riecht verbrannt, riecht verschmort, cheiro a queimado, cheira a queimado`,
  electrics: `inverter, charger, wiring, wires, cable*, socket, inversor, cargador, enchufe, caricabatteri*, cavi,
    convertisseur, chargeur, wechselrichter, ladegerat, kabel, steckdose, carregador, cabos`,
  smoke: "smoke, smoking, smoky, humo, fumo, fumee, enfume*, rauch, raucht, verraucht, qualm*, fumaca",
  exhaust: "exhaust, tailpipe, escape, scarico, echappement, auspuff*, abgas*",
  inside: `engine room, engineroom, engine bay, engine space, engine compartment, compartment, cabin, saloon, salon,
    galley, locker, lazarette, bilge, below deck*, panel, switchboard, sala de maquinas, camara de maquinas, camarote,
    cabina, cocina, compartim*, sentina, cuadro, sala macchine, vano motore, gavone, quadro, cucina, salle des machines,
    cale, carre, cabine, tableau, maschinenraum, motorraum, kabine, kajute, pantry, schalttafel, backskiste,
    casa das maquinas, porao, cozinha, salao`,
  flooded: "flooding, flooded, inund*, allag*, inond*, uberflut*, geflutet, alag*",
  sinking: `sinking, taking on water, taking water, taking in water, water rising, water is rising, water keeps rising,
    water level rising, water level is rising, water pouring in*, water is pouring in*, water gushing, water is gushing,
    over the floorboards, above the floorboards, filling with water, filling up with water, holed, via de agua,
    nos hundimos, se hunde, hundiendo*, entra mucha agua, entrando mucha agua, via d acqua, falla a bordo, affond*,
    imbarc* acqua, voie d eau, on coule, nous coulons, bateau coule, prend l eau, prenons l eau, l eau monte,
    wassereinbruch, wir sinken, boot sinkt, schiff sinkt, wasser steigt, lauft voll, afund*, meter agua, metendo agua,
    entrar muita agua, rombo no casco, coming in fast, pouring in, gushing in,
    pump ca not keep up, pump cannot keep up, pumps ca not keep up, pumps cannot keep up,
    bilge is full of water, bilge full of water, el agua sube, sentina llena de agua, l acqua sale, entra molta acqua,
    sentina piena d acqua, sentina piena di acqua, cale pleine d eau, bilge voll wasser, porao cheio de agua`,
  engine: "engine, motor, motore, moteur, outboard, carb, carbur*, vergaser, generator, generador, generatore, gerador",
  poisoned: `headache*, nausea, nauseas, nauseous, nauseated, dizzy, dizziness, drowsy, drowsiness, carbon monoxide,
    co alarm, feel sick, feeling sick, feels sick, sleepy, light headed, lightheaded, dolor de cabeza, duele la cabeza, mareos, somnol*, monoxido, mal di testa, sonnolenza, capogir*,
    monossido, mal de tete, maux de tete, mal a la tete, nausee*, vertiges, monoxyde, kopfschmerz*, kopfweh, ubelkeit,
    ist ubel, schwindel*, schwindlig, schlafrig*, benommen*, kohlenmonoxid*, dor de cabeca, dores de cabeca, tontura*,
    sonolen*`,
  shocked: `electric* shock*, got a shock, got shock*, get a shock, getting shocks, getting a shock, had a shock,
    me a shock, him a shock, her a shock, shocked, zapped, electrocut*, descarga electrica, calambre, calambrazo,
    scossa, folgorat*, electris*, choc electrique, decharge electrique, coup de jus, stromschlag, elektrischen schlag,
    choque eletrico, choque electrico, um choque, eletrocut*`,
  battery: `battery, batteries, house bank, service bank, start bank, domestic bank, lithium bank, bateria, baterias,
    batteria, *batterie, *batteries, *batterien, batteriebank, akku, akkus`,
  beside: `charger, cable*, terminal*, switch, light, alternator, weather, hose, cargador, borne*, caricatore, cavo,
    cavi, morsett*, chargeur, cosse*, voyant, ladegerat, kabel, schlauch, carregador, cabo*, manguera, tubo, durite`,
  hot: `hot, overheat*, boiling, smoking, caliente*, hirviendo, calda, calde, bollente, scotta, surriscald*, chaude*,
    brulante*, surchauff*, heiss, kocht, uberhitzt, quente*, a ferver`,
  swollen: `swollen, swelling, bulging, bloated, hissing, hisses, rotten egg*, hinchad*, silba*, gonfi*, sibil*,
    gonfle*, siffle*, aufgeblaht*, zischt, zischen, inchad*, a chiar, assobia*`,
};
type Notion = keyof typeof VOCABULARY;

interface Sign {
  /** All affirmed in one clause. */
  says: Notion[];
  /** Named in that clause in any way: the Portuguese "no" means "in the". */
  where?: Notion;
  unless?: Notion[];
  /** Named anywhere in the message. */
  about?: Notion;
}

const SIGNS: Record<Emergency, Sign[]> = {
  gas: [{ says: ["gas", "escaping"] }],
  fire: [
    { says: ["fire"] },
    { says: ["smoke"], where: "inside", unless: ["exhaust"] },
    { says: ["smoke"], where: "electrics" },
    { says: ["smoke"], about: "scorched", unless: ["exhaust"] },
    { says: ["scorched"], where: "electrics" },
    { says: ["burning"], where: "inside" },
  ],
  flooding: [
    { says: ["sinking"] },
    { says: ["flooded"], where: "inside" },
    { says: ["flooded"], unless: ["engine", "battery"] },
  ],
  carbon_monoxide: [{ says: ["poisoned"] }],
  shock: [{ says: ["shocked"] }],
  battery: [
    { says: ["hot"], where: "battery", unless: ["beside", "engine"] },
    { says: ["swollen"], about: "battery", unless: ["beside"] },
  ],
};

const read = createMentionReader<Notion>(VOCABULARY, "strict");

/** The emergencies that a message reports, in any of the six languages. */
export function detectEmergencies(text: string): Emergency[] {
  const clauses = read(text);
  const shows = ({ says, where, unless = [], about }: Sign) =>
    (!about || clauses.some((clause) => names(clause, about, false))) &&
    clauses.some(
      (clause) =>
        says.every((notion) => names(clause, notion, false)) &&
        (!where || names(clause, where)) &&
        !unless.some((notion) => names(clause, notion)),
    );
  return EMERGENCIES.filter((emergency) => SIGNS[emergency].some(shows));
}

export interface EmergencyText {
  title: string;
  action: string;
  /** People first, the call for help, and that this overrides the safety line. */
  call: string;
}

export function sayEmergency(emergency: Emergency, t: Translate): EmergencyText {
  return {
    title: t(`safety.emergency.${emergency}.title`),
    action: t(`safety.emergency.${emergency}.action`),
    call: t("safety.call"),
  };
}
