/** The words that ask for each kind of figure, in the six languages. */
export const QUANTITY_WORDS = {
  torque:
    "torque*, how tight, tighten*, apriete, par de, coppia, serraggio, couple, serrage, *drehmoment, anzugsmoment, binario, aperto",
  volume: `capacity, how much oil, how much coolant, how much fuel, how much diesel, how much water, litre*, liter*, quarts,
    gallons, capacidad*, litro*, cuanto aceite, cuanto refrigerante, capacita, litri, quanto olio, contenance, capacite,
    combien d huile, *menge, fassungsvermogen, passt in, wie viel ol, wieviel ol, quanto oleo`,
  interval: `interval*, how often, when should, when do, when to, cada cuanto, cuando hay que, ogni quanto, quando va,
    quand faut, periodicite, tous les combien, wie oft, wann muss, *intervall, quanto em quanto`,
  duration: "how long, cuanto tiempo, quanto tempo, combien de temps, wie lange",
  fuse: "fuse, fuses, breaker, fusible*, fusibile, *sicherung, fusivel, disjuntor, disjoncteur",
  current: "current, amps, amperage, draw, consum*, corriente, corrente, assorb*, courant, consommation, strom*",
  voltage: "voltage, volts, tension, voltaje, tensione, *spannung, tensao",
  wire: `gauge, awg, cable size, wire size, size cable, size wire, cross section, seccion, sezione, section, *querschnitt,
    seccao`,
  weight: "weigh*, how heavy, peso, pesa, poids, pese, gewicht, wiegt",
  length: `clearance, gap, lash, dimension*, diameter, distance, height, holgura, juego de, gioco, jeu, *spiel, abstand, folga,
    distancia, distanza, diametr*`,
  pressure: "pressure, presion, pressione, pression, *druck, pressao",
  temperature: "temperatur*",
  power: "consum*, consommation, watts, wattage, horsepower, rated output, potencia, potenza, puissance, leistung",
  speed: "rpm, idle speed, ralenti, drehzahl, giri",
};
export type Quantity = keyof typeof QUANTITY_WORDS;

const after = (units: string): RegExp => new RegExp(String.raw`\d\)?[\s-]{0,2}\(?(?:${units})(?![\p{L}])`, "iu");

const TIME = String.raw`h|hrs?|hours?|horas?|ore|heures?|(?:betriebs)?stunden|months?|mes(?:es|i)|mois|monate?n?|years?|años?|ann[io]|ans?|jahre?n?|anos?`;
const AMPERES = String.raw`m?a|amps?|amp[eè]res?|amperios`;

/** A figure of each kind as manuals print it. */
export const MEASURES: Record<Quantity, RegExp> = {
  torque: after(
    String.raw`n[\s·•.-]?m|kgf?[\s·•.-]?c?m|m[.·]?kg|(?:ft|foot|in|inch)[\s·•./-]{0,2}(?:lb|pound)[sf]?|lbf?[\s·•.-]{0,2}(?:ft|in)`,
  ),
  volume: after(String.raw`l|lit(?:re|er|ro|ri)s?|ml|cc|(?:us\s)?(?:qts?|quarts?|gal|gallons?)|pints?`),
  interval: new RegExp(
    String.raw`${after(TIME).source}|\b(?:every|each|annual|yearly|daily|weekly|monthly|cada|ogni|chaque|tou(?:te)?s les|jede[nrs]?|jährlich)`,
    "iu",
  ),
  duration: after(String.raw`${TIME}|s|sec|seconds?|min|minut\p{L}{1,2}|se[gk]und\p{L}{1,2}`),
  fuse: after(AMPERES),
  current: after(AMPERES),
  voltage: after(String.raw`v|v\s?[ad]c|volts?`),
  wire: new RegExp(String.raw`${after("mm[²2]|awg|gauge").source}|(?:awg|#)\s?\d`, "iu"),
  weight: after("kg|g|lbs?|oz|pounds"),
  length: after(String.raw`mm|cm|m|in|inch(?:es)?|ft|feet|["”]`),
  pressure: after("bar|psi|[km]pa|kgf?/cm[²2]"),
  temperature: after(String.raw`[°º]\s?[cf]?|degrees`),
  power: after("k?w|k?va|hp|ps|cv|watts?"),
  speed: after("rpm|min-1|tr/min|u/min|giri"),
};

const CANDIDATE = /(?<![\p{L}\p{N}.,/-])[A-Z\d][A-Z\d]*(?:[-./][A-Z\d]+){0,4}(?![\p{L}\p{N}]|[.,]\d)/gu;
const NOT_A_PART = [
  /^[\d.,]+(?:[-/][\d.,]+)*(?:V(?:DC|AC)?|M?AH?|K?W|K?VA|[KMG]?HZ|MM|RPM|NM|KG|L)$/,
  /^\d{1,3}(?:\.\d+)?(?:[-/.]\d{1,3}(?:\.\d+)?){1,2}$/,
  /^(?:19|20)\d\d[-/.]\d\d(?:\d\d|[-/.]\d\d)?$/,
  /^(?:ISO|EN|IEC|DIN|SAE|NMEA|UL|RS|ASTM|JIS|IP)-?\d/,
];

const TELEPHONE = /\b(?:tel|phone|fax|call|t[eé]l[eé]\p{L}+)\b[^|]{0,25}(?:\| )?\(?$/iu;

/** Whatever in a text has the shape of a part number: not a measure, a range, a date, a standard or a telephone number. */
export const partNumbersIn = (text: string): { partNo: string; start: number; end: number }[] =>
  [...text.matchAll(CANDIDATE)]
    .filter(
      ([word]) =>
        word.length >= 5 &&
        word.length <= 24 &&
        /(?:\d\D*){3}/.test(word) &&
        !NOT_A_PART.some((shape) => shape.test(word)),
    )
    .filter(({ index }) => !TELEPHONE.test(text.slice(Math.max(0, index - 40), index)))
    .map(({ 0: partNo, index }) => ({ partNo, start: index, end: index + partNo.length }));
