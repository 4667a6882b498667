import { MEASURES, type Quantity } from "../manual/quantities";

/** A run of digits and letters with a digit in it: a number, a part number or a code. */
const FIGURE = /(?<![\p{L}\p{N}])(?:\p{L}{1,4}-?)?\d(?:[\p{L}\p{N}]|[.,/-](?=[\p{Lu}\p{N}]))*/gu;
const SPELLED_OUT =
  /\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve|\w+teen|\w{3,5}ty|hundred|dos|tres|cuatro|cinco|diez|veinte|due|tre|quattro|cinque|dieci|venti|deux|trois|quatre|cinq|dix|vingt|zwei|drei|vier|fünf|zehn|zwanzig|dois|três|quatro|dez|vinte)\b/giu;
const KINDS = (Object.keys(MEASURES) as Quantity[]).filter((kind) => kind !== "interval");
/** The crew's own guess at one of these is no source for it. */
const FROM_RECORDS_ONLY: Quantity[] = ["torque", "volume"];
const UNIT_REACH = 16;

interface Figure {
  printed: string;
  start: number;
  /** What must be found in the context: `4.7 l` for a measure, `tw447102` for anything else. */
  keys: string[];
  kind: Quantity | undefined;
}

function figuresIn(text: string): Figure[] {
  return [...text.matchAll(FIGURE)].map(({ 0: printed, index: start }) => {
    const numbers = /^\d+(?:[.,]\d+)?(?:[-/]\d+(?:[.,]\d+)?)*/.exec(printed)?.[0] ?? "";
    const afterNumber = `0${text.slice(start + numbers.length, start + numbers.length + UNIT_REACH)}`;
    const kind = numbers ? KINDS.find((one) => MEASURES[one].exec(afterNumber)?.index === 0) : undefined;
    if (!kind)
      return {
        printed,
        start,
        kind,
        keys: [
          printed
            .toLowerCase()
            .replace(/(?<=\d),(?=\d)/g, ".")
            .replace(/[-/]/g, ""),
        ],
      };
    // The unit's first letter tells newton metres from foot pounds, and litres from quarts, in any language.
    const unit = /[\p{L}"”°º]/u.exec(afterNumber)?.[0].toLowerCase();
    return {
      printed,
      start,
      kind,
      keys: numbers.split(/[-/]/).map((number) => `${Number(number.replace(",", "."))} ${kind} ${unit}`),
    };
  });
}

const keysOf = (figures: Figure[]): string[] =>
  figures.flatMap(({ keys, printed }) => [...keys, ...(printed.match(/\d+(?:[.,]\d+)?/g) ?? [])]);

/** Makes a test of whether a line of the model's holds only figures that its context gave it, each with the same unit. */
export function figureGuard(records: string, crewsWords: string): (line: string) => boolean {
  const fromCrew = figuresIn(crewsWords).filter(({ kind }) => !kind || !FROM_RECORDS_ONLY.includes(kind));
  const known = new Set([...keysOf(figuresIn(records)), ...keysOf(fromCrew)]);
  return (line) => {
    const spelled = figuresIn(line.replace(SPELLED_OUT, "0.0001")).some(
      ({ printed, kind }) => printed === "0.0001" && kind && kind !== "duration",
    );
    // A lone digit with no unit counts things, as in "both 2 screws", and a wait is no specification.
    const isHarmless = ({ printed, kind }: Figure): boolean => !kind && /^\d$/.test(printed);
    return (
      !spelled && figuresIn(line).every((figure) => isHarmless(figure) || figure.keys.every((key) => known.has(key)))
    );
  };
}
