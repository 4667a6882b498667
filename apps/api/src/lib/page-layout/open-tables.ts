import { tableBlocks, type Block } from "./blocks";
import { onOneLine, overlapX, overlapY, widthOf, type Box } from "./geometry";
import type { Line } from "./ruled-tables";
import { carriesOn, extend, ruledBetween, textOf, type TextBox } from "./text-boxes";

/** Boxes that stand side by side. One alone is a paragraph. */
export type Row = [TextBox, ...TextBox[]];

const lastOf = (row: Row): TextBox => row.at(-1) ?? row[0];
const isProse = (box: TextBox): boolean => box.lines.length > 5 && widthOf(box) > box.size * 14;

/** Adds a box to the cell of the row that it carries on, for tables that are drawn line by line. */
function joinsCell(row: Row, box: TextBox, next: TextBox | undefined, levels: Line[]): boolean {
  const index = row.findIndex((cell) => overlapX(cell, box) > 0);
  const [cell, after] = [row[index], row[index + 1]];
  if (row.length < 2 || !cell || (after && overlapX(after, box) > 0) || !carriesOn(cell, box, levels)) return false;
  const midSentence = /^[\p{Ll}(]/u.test(box.text);
  if (!midSentence && (index === 0 || (next && onOneLine(box, next)))) return false;
  extend(cell, box.lines);
  return true;
}

/** Splits columns that were drawn whole, one after the other, back into rows. */
function unzipped(row: Row): Row[] {
  const [first, ...others] = row;
  const isList = first.lines.length > 2 && first.lines.every(({ text }) => !/^\p{Ll}/u.test(text));
  if (!others.length || !isList || others.some(({ lines }) => lines.length < first.lines.length)) return [row];
  return first.lines.map((line, index): Row => {
    const [from, to] = [index ? line.top : -Infinity, first.lines[index + 1]?.top ?? Infinity];
    const beside = others.flatMap(({ lines }) => {
      const own = lines.filter(({ top, size }) => top + size / 2 >= from && top + size / 2 < to);
      return own[0] ? [{ ...own[0], lines: own }] : [];
    });
    return [{ ...line, lines: [line] }, ...beside];
  });
}

/** Pairs short labels with the text level with them, where a column of each was drawn apart. */
function pairLabels(rows: Row[]): Row[] {
  const lone = rows.filter((row) => row.length === 1).slice(0, 400);
  const pairs = lone.flatMap((label) => {
    const [box] = label;
    if (widthOf(box) > box.size * 10) return [];
    const level = ([other]: Row): boolean =>
      Math.abs(other.top - box.top) < box.size / 3 && other.left > box.right && other.left - box.left < box.size * 14;
    const partner = lone.find(level);
    return partner ? [{ label, partner }] : [];
  });
  const aligned = (a: Row, b: Row): boolean => Math.abs(a[0].left - b[0].left) < a[0].size;
  const moved = new Set<Row>();
  for (const { label, partner } of pairs.toReversed()) {
    const alike = pairs.filter((other) => aligned(other.label, label) && aligned(other.partner, partner));
    if (alike.length < 3 || moved.has(partner) || moved.has(label)) continue;
    label.push(...partner);
    moved.add(partner);
  }
  return rows.filter((row) => !moved.has(row));
}

export function rowsOf(boxes: TextBox[], levels: Line[]): Row[] {
  const rows: Row[] = [];
  boxes.forEach((box, index) => {
    const row = rows.at(-1);
    if (!row) return void rows.push([box]);
    const last = lastOf(row);
    const beside = box.left >= last.right - 1 && row.some((cell) => overlapY(cell, box) > box.size / 3);
    if (beside && !(isProse(last) && isProse(box))) return void row.push(box);
    if (joinsCell(row, box, boxes[index + 1], levels)) return;
    // A list inside a cell comes as one box an item.
    const listed = row.length > 1 && overlapX(last, box) > 0 && box.left > last.left - box.size && box.top > last.top;
    if (listed && box.top - last.bottom < box.size && !ruledBetween(levels, last, box)) extend(last, box.lines);
    else rows.push([box]);
  });
  return pairLabels(rows.flatMap(unzipped));
}

function columnOf(columns: Box[], cell: Box): number {
  const overlaps = columns.map((column) => overlapX(column, cell) - Math.abs(column.left - cell.left));
  return overlaps.indexOf(Math.max(...overlaps));
}

/** Lines cells up under the fullest row.  */
export function openTable(rows: Row[]): Block[] {
  const columns = rows.reduce((fullest, row) => (row.length > fullest.length ? row : fullest));

  return tableBlocks(
    rows.map((row) => {
      const cells = columns.map(() => "");
      row.forEach((cell, index) => {
        const column = row.length === columns.length ? index : columnOf(columns, cell);
        cells[column] = `${cells[column]} ${textOf(cell)}`.trim();
      });

      return { cells, bold: row.every(({ bold }) => bold) };
    }),
  );
}
