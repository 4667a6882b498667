import { tidy, type Block } from "./blocks";
import type { Box, Word } from "./geometry";
import { openTable, rowsOf, type Row } from "./open-tables";
import { linesOf, ruledTables, type Line } from "./ruled-tables";
import { textBoxesOf, textOf, type TextBox } from "./text-boxes";

const MAX_HEADING_LENGTH = 100;

function proseBlock(box: TextBox, bodySize: number): Block {
  const text = tidy(textOf(box));
  const capitals = /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text);
  const standsOut = box.size > bodySize * 1.2 || box.bold || capitals;
  const titleLike = text.length <= MAX_HEADING_LENGTH && /\p{L}{3}/u.test(text) && !/[.,;]$/.test(text);
  return { kind: standsOut && titleLike ? "heading" : "paragraph", text };
}

/** Whether `row` belongs to the table whose rows so far are `table`. */
function continues(table: Row[], row: Row): boolean {
  const above = table.at(-1);
  if (!above || above.length < 2 || row.length < 2) return false;
  const gap = row[0].top - Math.max(...above.map(({ bottom }) => bottom));
  const isNewHeader = row.every(({ bold }) => bold) && !above.every(({ bold }) => bold);
  return row[0].top > above[0].top && gap < row[0].size * 4 && !isNewHeader;
}

function flowingBlocks(words: Word[], levels: Line[], bodySize: number): Block[] {
  const groups: Row[][] = [];
  for (const row of rowsOf(textBoxesOf(words, levels), levels)) {
    const group = groups.at(-1);
    if (group && continues(group, row)) group.push(row);
    else groups.push([row]);
  }
  return groups.flatMap((rows) => {
    const [row] = rows;
    if (!row || rows.length > 1) return openTable(rows);
    return [proseBlock({ ...(row.at(-1) ?? row[0]), lines: row.flatMap(({ lines }) => lines) }, bodySize)];
  });
}

/** Rebuilds headings, paragraphs and table rows from words in the order they were drawn, and the page's ruled lines. */
export function layOut(words: Word[], rules: Box[]): Block[] {
  const { levels, uprights } = linesOf(rules);
  const { tables, taken } = ruledTables(words, levels, uprights);
  const bodySize = words.map(({ size }) => size).sort((a, b) => a - b)[words.length >> 1] ?? 0;
  const parts: Block[][] = [];
  let flowing: Word[] = [];
  for (const word of words) {
    const table = tables.get(word);
    if (table) {
      parts.push(flowingBlocks(flowing, levels, bodySize), table);
      flowing = [];
    } else if (!taken.has(word)) flowing.push(word);
  }
  parts.push(flowingBlocks(flowing, levels, bodySize));
  return parts.flat().filter((block) => (block.kind === "row" ? block.cells.some(Boolean) : block.text));
}
