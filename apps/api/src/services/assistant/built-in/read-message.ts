import { createMentionReader, names, type Clause } from "@ledger/shared";
import { QUANTITY_WORDS, type Quantity } from "../manual/quantities";

const CUES = {
  need: "need a, need an, need the, need just, need new, replacement, necesito un*, serve un*, besoin d, brauche ein*, preciso de",
  part: `part number*, part no, part nr, p n, pn, order number, order no, article number, item number, its number, spare*,
    to order, to buy, which model, referencia, recambio*,
    repuesto*, numero de pieza, codigo de pieza, ricambi*, codice articolo, codice pezzo, codice del, codice della,
    codice dell, numero di parte, reference, rechange, numero de piece, commander, teilenummer*, ersatzteil*,
    artikelnummer*, bestellnummer*, bestellen, sobresselente*, numero de peca, numero da peca, encomendar, ordinare`,
  asks: `what, whats, which, how, where, when should, when do, when to, should i, can i, is there, cual*, cuant*, donde,
    como se, que tipo, cada cuanto, quale, quali, qual, quant*, dove, come si, quel*, combien, comment, quoi, faut il,
    welche*, wie, wieviel*, wo, wann, womit, onde, quais`,
  which: "which, what, cual*, quale, quali, qual, quel*, welche*, quais",
  why: "why, what s wrong, what is wrong, what do i check, what now, por que, perche, pourquoi, warum, wieso, porque",
  trouble: `wont, doesnt, isnt, cant, dead, fail*, fault*, error*, alarm*, problem*, stop*, stuck, trip*, blow*, leak*, nois*,
    smok*, too, low, high, keeps, never, nothing, only, drop*, lost, loses, fall*, averia*, fuga, ruido, salta, bajo, baja,
    guast*, perde, rumore, scatta, panne, fuit*, bruit, saute, trop, fehler*, storung*, leck*, defekt*, avaria*, falha*`,
  damaged: `broken, burnt, burned, blown, crack*, seized, worn, torn, snapped, sheared, shredded, corroded, chafed, melted,
    split, perished, clogged, roto, rota, rotos, rotas, quemad*, fundid*, agrietad*, gripad*, desgastad*, corroid*,
    rotto, rotta, rotte, bruciat*, crepat*, grippat*, usurat*, corros*, casse, cassee, casses, cassees, grille, grillee,
    brule, brulee, fissure*, grippe*, usee, corrode*, gebrochen, durchgebrannt, gerissen, verschlissen, korrodiert,
    geschmolzen, partid*, queimad*, rachad*, gasto, gasta`,
  sound: `ok, okay, fine, good, clean, clear, new, intact, tight, bien, limpi*, nuev*, pulit*, buon*, nuov*, a posto, propre, bon,
    bonne, neuf, neuve, sauber, gut, neu, in ordnung, limpo, limpa, bom, boa, novo, nova`,
  component: `pump, motor, wire*, cable*, relay, valve, seal, bearing, gasket, board, shaft, switch, fuse, hose, belt, impeller,
    filter, coupling, terminal*, sensor, solenoid, fan, pin, brush*, connector, thermostat, bomba, rele, valvula, reten,
    rodamiento, junta, placa, eje, interruptor, fusible, manguera, correa, rodete, filtro, pompa, cavo, valvola,
    cuscinetto, guarnizione, scheda, fusibile, tubo, cinghia, girante, pompe, relais, vanne, roulement, joint, carte,
    durite, courroie, turbine, filtre, *pumpe, *kabel, *ventil, *lager, *dichtung, platine, *schalter, *sicherung,
    *schlauch, *riemen, cabo, rolamento, fusivel, mangueira, correia, impulsor`,
  doubt: `maybe, perhaps, might, could, think, guess, suspect, probably, if, whether, quiza*, creo, puede, forse, credo,
    peut etre, pense, crois, vielleicht, glaube, vermutlich, talvez, acho`,
  cured: `fixed, cured, solved, works now, working now, working again, works again, that did it, arreglado, solucionado,
    ya funciona, risolto, ora funziona, resolu, repare, ca remarche, behoben, gelost, lauft wieder, geht wieder,
    resolvido, ja funciona`,
  persists: `still, same problem, no change, sigue, todavia, ancora, persiste, toujours, immer noch, weiterhin, continua, ainda`,
};
type Cue = keyof typeof CUES;

const readCues = createMentionReader<Cue>(CUES, "strict");
const readQuantities = createMentionReader<Quantity>(QUANTITY_WORDS, "strict");

const DENIAL = /\b(?:not|no|non|pas|nicht|kein\w*|n[aã]o)\b|n['’]t\b/i;

export interface Reading {
  /** It asks for a part or its number. */
  wantsPart: boolean;
  /** It may be asking for one: "need a new…". */
  needsSomething: boolean;
  /** The kinds of figure that it names, such as a torque. */
  quantities: Quantity[];
  /** It asks what, which or how, not why. */
  asks: boolean;

  namesComponent: boolean;
  soundsLikeTrouble: boolean;
  /** The crew's own sentence that names a damaged part. */
  finding: string | null;
  cured: boolean;
  persists: boolean;
}

function statesFinding(clause: Clause<Cue>): boolean {
  if (clause.isQuestion || names(clause, "doubt") || !names(clause, "component")) return false;
  return names(clause, "damaged", false);
}

export function readMessage(text: string): Reading {
  const clauses = readCues(text);
  const says = (cue: Cue, denied?: boolean): boolean => clauses.some((clause) => names(clause, cue, denied));
  const quantities = readQuantities(text).flatMap(({ mentions }) => mentions.map(({ notion }) => notion));
  const finding = text.split(/(?<=[.!?;\n])\s+|,\s/).find((sentence) => readCues(sentence).some(statesFinding));
  return {
    wantsPart: says("part"),
    needsSomething: says("need") || says("which"),
    quantities: [...new Set(quantities)],
    asks: says("asks") && !says("why"),

    namesComponent: says("component"),
    soundsLikeTrouble: says("trouble") || says("why") || says("damaged") || DENIAL.test(text),
    finding: finding?.trim() ?? null,
    cured: says("cured", false) && !says("persists") && !DENIAL.test(text),
    persists: says("persists") || says("cured", true),
  };
}

/** Each statement of a message that calls something damaged or sound. */
export function verdictsIn(text: string): { words: string; isFaulty: boolean }[] {
  return text.split(/[,;.!\n]|\s(?:and|but|y|pero|ma|et|mais|und|aber|mas)\s/).flatMap((words) => {
    const [clause] = readCues(words);
    if (!clause || clause.isQuestion || names(clause, "doubt")) return [];
    if (names(clause, "damaged", false) || names(clause, "sound", true)) return { words, isFaulty: true };
    return names(clause, "sound", false) || names(clause, "damaged", true) ? { words, isFaulty: false } : [];
  });
}

/** Whether a word only says what kind of answer is wanted. */
export const isAskingWord = (word: string): boolean =>
  readCues(word).some((clause) => (["part", "need", "asks", "why"] as const).some((cue) => names(clause, cue)));
