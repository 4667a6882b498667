/**
 * Fault codes as makers print them and as crews type them. Two spellings of one code share a normal form:
 * `SPN 110 FMI 0` and `110-0` are `spn110 fmi0`; `P0217` is `p217`; `Error 11` and `E11` are `11`;
 * `0x0001000C` is `1000c`; `three flashes` is `3x`; `LOP` is `lop`.
 */
export interface FoundFaultCode {
  /** As it stands in the text. */
  typed: string;
  normal: string;
  start: number;
  end: number;
}

const NUMBER_WORDS = [
  "one once un une uno una um uma ein eins einmal",
  "two twice dos due deux dois duas zwei zweimal",
  "three tres três tre trois drei dreimal",
  "four cuatro quattro quatre quatro vier viermal",
  "five cinco cinque cinq fünf fünfmal",
  "six seis sei sechs sechsmal",
  "seven siete sette sept sete sieben siebenmal",
  "eight ocho otto huit oito acht achtmal",
  "nine nueve nove neuf neun neunmal",
  "ten diez dieci dix dez zehn zehnmal",
].map((line) => line.split(" "));

const COUNT = String.raw`\d{1,2}|${NUMBER_WORDS.flat().join("|")}`;
const BLINK = String.raw`(?:flash|blink|parpade|destell|lampegg|clignot|pisca)\p{L}{0,10}`;
const TIMES = "times?|veces|volte|fois|mal|vezes";
const ERROR_WORD =
  "e|er|err|errors?|errore|erreur|erro|fehler|fehlercode|störung|fault|fallo|falha|guasto|défaut|alarma?|alarme|allarme|codes?|c[oó]digo|codice|dtc";
const GAP = String.raw`[\s,;:#=/-]{0,4}`;

const whole = (source: string, flags = "giu"): RegExp =>
  new RegExp(String.raw`(?<![\p{L}\p{N}])(?:${source})(?![\p{L}\p{N}]|[.,-]\d)`, flags);
const unpadded = (digits = ""): string => digits.replace(/^0+(?=\d)/, "").toLowerCase();
const blinks = (count = ""): string =>
  `${Number(count) || NUMBER_WORDS.findIndex((words) => words.includes(count.toLowerCase())) + 1}x`;

type Form = [pattern: RegExp, normal: (parts: (string | undefined)[]) => string];

/** Earlier forms take their text first. */
const PRINTED_FORMS: Form[] = [
  [
    whole(String.raw`(?:mid${GAP}\d{1,3}${GAP})?(spn|p?[ps]id)${GAP}(\d{1,7})(?:${GAP}fmi${GAP}(\d{1,2}))?`),
    ([kind = "", number, fmi]) => `${kind.toLowerCase()}${unpadded(number)}${fmi ? ` fmi${unpadded(fmi)}` : ""}`,
  ],
  [whole(String.raw`0x([\da-f]{1,16})`), ([digits = ""]) => digits.replace(/^0+(?=.)/, "").toLowerCase()],
  [
    whole(String.raw`(${COUNT})\)?[\s-]?(?:(?:x|${TIMES}|short|long|quick|slow|red|green)\s)?${BLINK}`),
    ([n]) => blinks(n),
  ],
  [whole(String.raw`${BLINK}\s(?:\p{L}{1,12}\s){0,2}?(${COUNT})[\s-]?(?:x|${TIMES})`), ([n]) => blinks(n)],
  [whole(String.raw`${BLINK}\s(?:\p{L}{1,12}\s)?(once|twice|\p{L}{3,6}mal)`), ([n]) => blinks(n)],
  [
    whole(String.raw`(?:${ERROR_WORD})(?:\s(?:no|nr|n°|number))?[\s:#.-]{0,3}(?<![\s.]e\s|^e\s(?!0))(\d{1,6})`),
    ([number]) => unpadded(number),
  ],
  [whole(String.raw`([a-z]{1,3})-?(\d{1,5}|\d[\da-f]{3})`), ([letters = "", n]) => letters.toLowerCase() + unpadded(n)],
];

/** Forms that would be an ordinary number or word in a sentence, but are codes where only a code can stand. */
const BARE_FORMS: Form[] = [
  [/^(\d{2,7})\s?[-./:]\s?([0-2]?\d|3[01])$/, ([spn, fmi]) => `spn${unpadded(spn)} fmi${unpadded(fmi)}`],
  [new RegExp(String.raw`^(${COUNT})\s?(?:x|×|${TIMES})$`, "iu"), ([count]) => blinks(count)],
  [/^(?:e\s|#\s?)?(\d[\da-f]{0,15})$/i, ([digits]) => unpadded(digits)],
  [/^([a-z]{1,3})[\s.](\d{1,5})$/i, ([letters = "", digits]) => letters.toLowerCase() + unpadded(digits)],
];

/** The codes in running text, in order. A bare number or a few letters are not taken for one. */
export function findFaultCodes(text: string): FoundFaultCode[] {
  const found: FoundFaultCode[] = [];
  let rest = text;
  for (const [pattern, normalOf] of PRINTED_FORMS) {
    rest = rest.replace(pattern, (typed: string, ...more: unknown[]) => {
      const start = more.at(-2) as number;
      const normal = normalOf(more.slice(0, -2) as (string | undefined)[]);
      if (normal === "0x") return typed;
      found.push({ typed, normal, start, end: start + typed.length });
      return "|".repeat(typed.length);
    });
  }
  return found.sort((a, b) => a.start - b.start);
}

function bareForm(text: string): string | undefined {
  for (const [pattern, normalOf] of BARE_FORMS) {
    const match = pattern.exec(text);
    if (match) return normalOf(match.slice(1));
  }
  return undefined;
}

const SEPARATOR = /[,;+&\n]|\s(?:and|und|et|y|\/)\s/i;
const LONE_ERROR_WORD = whole(ERROR_WORD);
const squashed = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

/** What was typed into a fault-code field: one code or several. A named alarm ("Low oil") is one code. */
export function parseFaultCodes(field: string): Pick<FoundFaultCode, "typed" | "normal">[] {
  const text = field.normalize("NFKC").replace(/\p{Pd}/gu, "-");
  // The commas inside "MID 128, SID 6, FMI 6" do not part codes.
  const pieces = text.replace(/(\d)\s?[,;]\s?(?=(?:fmi)|(?<=mid\s?\d{1,3}\s?[,;]\s?))/gi, "$1 ").split(SEPARATOR);
  const codes = pieces.flatMap((piece) => {
    const typed = piece.trim();
    const bare = bareForm(typed);
    const printed = findFaultCodes(typed);
    if (printed.length && (bare === undefined || printed[0]?.typed === typed))
      return printed.map((code) => ({ typed: code.typed, normal: code.normal }));
    const name = typed.replace(LONE_ERROR_WORD, "").trim() || typed;
    return [{ typed, normal: bare ?? bareForm(name) ?? squashed(name) }];
  });
  return [...new Map(codes.filter(({ normal }) => normal).map((code) => [code.normal, code])).values()];
}

export const normalizeFaultCode = (typed: string): string =>
  parseFaultCodes(typed)
    .map(({ normal }) => normal)
    .join(",");

/** Whether two fields have a code in common. */
export function sameFaultCode(one: string, other: string): boolean {
  const normals = new Set(parseFaultCodes(one).map(({ normal }) => normal));
  return parseFaultCodes(other).some(({ normal }) => normals.has(normal));
}

/** Whether text holds any of the typed codes whole: 3 is not 33, and the code HE is not the word "he". */
export function mentionsFaultCode(text: string, typed: string): boolean {
  const printed = new Set(findFaultCodes(text).map(({ normal }) => normal));
  return parseFaultCodes(typed).some(({ normal }) => {
    if (printed.has(normal)) return true;
    if (/\d/.test(normal)) return bareForm(text.trim()) === normal;
    const spelling = [...(normal.length > 3 ? normal : normal.toUpperCase())];
    return normal.length > 3 ? whole(spelling.join(GAP)).test(text) : whole(spelling.join(""), "u").test(text);
  });
}
