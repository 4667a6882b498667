import { grow, joinText, middleX, middleY, onOneLine, overlapX, type Word } from "./geometry";
import type { Line } from "./ruled-tables";

/** Lines that read as one paragraph, or as one cell. */
export interface TextBox extends Word {
  lines: Word[];
}

const MARKER = /^(?:[^\p{L}\p{N}\s]|\(?\d{1,2}[.)]|\(?[a-z]\)|\d{1,2}(?:\.\d{1,2}){2,3})$/u;
const LIST_ITEM = /^(?:[•·▪■●◆*\p{Co}-]|\d{1,2}[.)]\s)/u;

/** Joins words into stretches of one line that no wide gap interrupts. */
export function stretchesOf(words: Word[]): Word[] {
  const stretches: Word[] = [];
  for (const word of words) {
    const last = stretches.at(-1);
    const gap = last ? (word.left - last.right) / Math.max(last.size, word.size) : 0;
    if (last && onOneLine(last, word) && gap > -1 && gap < (MARKER.test(last.text) ? 3 : 0.7)) {
      // A bullet is often set in another font and size than the text that it leads.
      if (MARKER.test(last.text)) Object.assign(last, { size: word.size, bold: word.bold });
      last.text += ` ${word.text}`;
      last.bold &&= word.bold;
      grow(last, word);
    } else stretches.push({ ...word });
  }
  return stretches;
}

export const ruledBetween = (levels: Line[], above: Word, below: Word): boolean =>
  levels.some(
    ({ at, from, to }) =>
      at > above.bottom - above.size / 2 && at < middleY(below) && from < middleX(below) && to > below.right,
  );

/** Whether `line` carries on from the text above it. */
export function carriesOn(above: Word, line: Word, levels: Line[]): boolean {
  const gap = (line.top - above.bottom) / line.size;
  return (
    gap > -0.6 &&
    gap < (/^\p{Ll}/u.test(line.text) ? 0.9 : 0.5) &&
    overlapX(above, line) > 0 &&
    Math.abs(above.size - line.size) < line.size * 0.2 &&
    (above.bold === line.bold || /^\p{Ll}/u.test(line.text)) &&
    !ruledBetween(levels, above, line)
  );
}

export function extend(box: TextBox, lines: Word[]): void {
  box.lines.push(...lines);
  for (const line of lines) grow(box, line);
}

export const textOf = (box: TextBox): string => joinText(box.lines);

export function textBoxesOf(words: Word[], levels: Line[]): TextBox[] {
  const boxes: TextBox[] = [];
  const stretches = stretchesOf(words);
  stretches.forEach((line, index) => {
    const [box, next] = [boxes.at(-1), stretches[index + 1]];
    const above = box?.lines.at(-1);
    const opensRow = next && onOneLine(line, next) && next.left > line.right && !/^\p{Ll}/u.test(line.text);
    const opensItem = LIST_ITEM.test(line.text) || /(?:\. ?){4}\s?\d+$/.test(above?.text.slice(-20) ?? "");
    if (box && above && !opensRow && !opensItem && carriesOn(above, line, levels)) extend(box, [line]);
    else boxes.push({ ...line, lines: [line] });
  });
  return boxes;
}
