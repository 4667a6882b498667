import { fold } from "../../lib/manual-text/languages";

export interface Interval {
  intervalHours: number | null;
  intervalMonths: number | null;
}

const HOURS =
  /(?<![\d.,])(\d{1,2}[.,]?\d{3}|\d{2,3}) ?(?:(?:operating|running|engine) )?(?:h|hrs?|hours?|horas?|ore|heures?|(?:betriebs)?stunden|std)\b/;
const MONTHS = /\b(\d{1,2}|\p{L}+) (?:months?|meses|mesi|mois|monaten?)\b/u;
const YEARS = /\b(\d{1,2}|\p{L}+) (?:years?|yrs?|anos|anni|ans|jahren?)\b/u;
const MONTHLY =
  /\b(?:monthly|(?:every|each|once a) month|mensual(?:mente)?|cada mes|mensil(?:e|mente)|ogni mese|mensuel\w*|tous les mois|chaque mois|monatlich|mensal(?:mente)?)\b/;
const YEARLY =
  /\b(?:annual(?:ly|e|mente)?|yearly|(?:every|each|once a|once per) (?:year|season)|anual(?:mente)?|cada ano|vez (?:al|por) ano|ogni anno|annuel\w*|tous les ans|chaque annee|une fois par an|jahrlich|einmal im jahr)\b/;

/** "Every" in the six languages. Without it, "12 months" may be a warranty and "50 hours" a running-in. */
const RECURS = /\b(?:every|each|intervals?|cada|ogni|tous les|toutes les|chaque|alle)\b/;
const FIRST = String.raw`\b(?:first|1st|initial|primer[ao]s?|prim[aeio]|premier\w*|ersten?|primeir[ao]s?)\b`;
const FIRST_TIME = new RegExp(FIRST);
/** "After the first 50 hours" is running-in, and no interval. */
const RUNNING_IN = new RegExp(
  String.raw`\d+ ${FIRST}|${FIRST}(?:(?!${RECURS.source})\D){0,20}\d+|^\w+ \w+ (?:after|despues|dopo|apres|nach|apos)\b`,
  "g",
);

export const isFirstTimeOnly = (text: string): boolean => FIRST_TIME.test(fold(text));

const SMALL_NUMBERS = [
  "one un uno um ein",
  "two dos due deux zwei dois",
  "three tres tre trois drei",
  "four cuatro quattro quatre vier quatro",
  "five cinco cinque cinq funf",
  "six seis sei sechs",
];

const countOf = (word = ""): number =>
  Number(word) || SMALL_NUMBERS.findIndex((words) => words.split(" ").includes(word)) + 1;

/** The hours and months that a text names, if any. */
export function intervalIn(text: string): Interval | undefined {
  const folded = fold(text).replace(RUNNING_IN, "");
  const hours = Number(HOURS.exec(folded)?.[1]?.replace(/\D/g, ""));
  const months =
    countOf(MONTHS.exec(folded)?.[1]) ||
    12 * countOf(YEARS.exec(folded)?.[1]) ||
    (YEARLY.test(folded) ? 12 : Number(MONTHLY.test(folded)));
  return hours || months ? { intervalHours: hours || null, intervalMonths: months || null } : undefined;
}

export function recursIn(text: string): boolean {
  const folded = fold(text);
  return RECURS.test(folded) || YEARLY.test(folded) || MONTHLY.test(folded);
}
