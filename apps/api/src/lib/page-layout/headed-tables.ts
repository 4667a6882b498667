import { COLUMN_NAME } from "./blocks";
import { middleY, onOneLine, overlapX, widthOf, type Word } from "./geometry";
import type { Grid, Line } from "./ruled-tables";
import { stretchesOf } from "./text-boxes";

const MAX_LABEL_LENGTH = 32;
const MAX_SECTION_LENGTH = 60;
const MAX_HEADERS = 12;
const FOOTNOTE = /^[*†‡]/;

const isLabel = ({ text }: Word): boolean => text.length <= MAX_LABEL_LENGTH && /^\p{Lu}\D*$/u.test(text);
const midSentence = ({ text }: Word): boolean => /^[\p{Ll}(]/u.test(text);

function linesAcross(stretches: Word[]): Word[][] {
  const lines: Word[][] = [];
  for (const stretch of stretches.toSorted((a, b) => middleY(a) - middleY(b))) {
    const line = lines.at(-1);
    if (line?.[0] && onOneLine(line[0], stretch)) line.push(stretch);
    else lines.push([stretch]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

/** Runs of column names on one line. A name that comes again opens a second table beside the first. */
function headersOn(line: Word[]): Word[][] {
  const runs: Word[][] = [[]];
  for (const stretch of line) {
    if (!isLabel(stretch) || runs.at(-1)?.[0]?.text === stretch.text) runs.push([]);
    if (isLabel(stretch)) runs.at(-1)?.push(stretch);
  }
  return runs.filter((run) => run.filter(({ text }) => COLUMN_NAME.test(text)).length > 1);
}

function bodyUnder(header: Word[], first: Word, last: Word, below: Word[][]): Word[][] {
  const body: Word[][] = [];
  let bottom = first.bottom;
  for (const whole of below) {
    const line = whole.filter(
      ({ left, right }) => right > first.left - first.size && left < last.right + 2 * last.size,
    );
    const [opener] = line;
    if (!opener) continue;
    const spans = line.some(
      (stretch) => header.filter((label) => overlapX(label, stretch) > widthOf(label) / 2).length > 1,
    );
    const isProse =
      (spans && line.length === 1 && opener.text.length > MAX_SECTION_LENGTH) || (spans && FOOTNOTE.test(opener.text));
    const isTitle = opener.size > first.size * 1.25 || (body.length > 0 && headersOn(line).length > 0);
    if (isProse || isTitle || opener.top - bottom > opener.size * 3) break;
    body.push(line);
    bottom = opener.bottom;
  }
  return body;
}

/** Between two column names, the place that the least text runs across. */
function gutter(before: Word, after: Word, stretches: Word[]): number {
  const places = [after.left, ...stretches.map(({ left }) => left).filter((x) => x > before.right && x < after.left)];
  const crossings = (x: number): number => stretches.filter(({ left, right }) => left < x - 1 && right > x).length;
  return [...new Set(places.map(Math.floor))].reduce((best, x) => (crossings(x) < crossings(best) ? x : best)) - 1;
}

function gridUnder(header: Word[], below: Word[][], drawn: Line[]): Grid | undefined {
  const [first, last] = [header[0], header.at(-1)];
  if (!first || !last) return undefined;
  const body = bodyUnder(header, first, last, below);
  if (body.filter((line) => line.length > 1).length < 2) return undefined;
  const all = [...header, ...body.flat()];
  const [left, right] = [Math.min(...all.map((box) => box.left)) - 1, Math.max(...all.map((box) => box.right)) + 1];
  const [top, bottom] = [first.top, Math.max(...all.map((box) => box.bottom))];

  const ruled = drawn.filter(
    ({ at, from, to }) => at > middleY(first) && at < bottom && from < last.left && to > last.left,
  );
  const opensRow = (line: Word[], index: number): boolean => {
    const endsHeader =
      index === 0 && line.length < header.length && line.every((word) => isLabel(word) && !/\p{Ll}/u.test(word.text));
    if (endsHeader) return false;
    const carriedOn = line.filter(midSentence).length;
    if (ruled.length > 2)
      return (
        index > 0 && line.length === header.length && !carriedOn && /\d{4}/.test(line.map(({ text }) => text).join())
      );
    const gap = (line[0]?.top ?? 0) - (body[index - 1]?.[0]?.bottom ?? -Infinity);
    return (
      gap > first.size * 0.6 ||
      (line.length > 1 && carriedOn < line.length / 2) ||
      line.some(({ text }) => /^[\d.-]{5,}$/.test(text))
    );
  };
  const implied = body
    .filter(opensRow)
    .map(([opener = first]) => ({ at: opener.top + opener.size / 8, from: left, to: right }));
  const levels = [...(ruled.length > 2 ? ruled : []), ...implied];
  const uprights = header
    .slice(1)
    .map((label, index) => ({ at: gutter(header[index] ?? first, label, all), from: top, to: bottom }));
  return { left, right, top, bottom, levels, uprights };
}

/** The grids that tables with no upright lines would have, found by their column names, whatever order they were drawn in. */
export function impliedGrids(words: Word[], levels: Line[]): Grid[] {
  const lines = linesAcross(stretchesOf(words));
  return lines
    .flatMap((line, index) => headersOn(line).map((header) => ({ header, index })))
    .slice(0, MAX_HEADERS)
    .flatMap(({ header, index }) => gridUnder(header, lines.slice(index + 1), levels) ?? []);
}
