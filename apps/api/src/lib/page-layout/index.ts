import { COLUMN_NAME, tidy, type Block } from "./blocks";
import { heightOf, overlapX, type Box, type Word } from "./geometry";
import { impliedGrids } from "./headed-tables";
import { openTable, rowsOf, type Row } from "./open-tables";
import { drawnGrids, linesOf, takeTables, type Line } from "./ruled-tables";
import { textBoxesOf, textOf, type TextBox } from "./text-boxes";

interface Page {
  box: Box;
  bodySize: number;
  levels: Line[];
}

/** Blocks with the place on the page where they begin. */
interface Placed {
  at: Box;
  blocks: Block[];
  /** Set for a lone line of column names. */
  names?: string[];
}

const MAX_HEADING_LENGTH = 100;
/** The share of the page, at its top and at its foot, that holds running titles and page numbers. */
const MARGIN = 0.06;

function proseBlock(box: TextBox, { bodySize, box: page }: Page): Block {
  const inMargin = Math.min(box.bottom - page.top, page.bottom - box.top) < heightOf(page) * MARGIN;
  const text = tidy(textOf(box));
  const capitals = /\p{Lu}{4}/u.test(text) && !/\p{Ll}/u.test(text);
  const standsOut = box.size > bodySize * 1.2 || box.bold || capitals;
  const titleLike = text.length <= MAX_HEADING_LENGTH && /\p{L}{3}/u.test(text) && !/[.,;]$/.test(text);
  return { kind: standsOut && titleLike && !inMargin ? "heading" : "paragraph", text };
}

/** Whether `row` belongs to the table whose rows so far are `table`. */
function continues(table: Row[], row: Row): boolean {
  const above = table.at(-1);
  if (!above || above.length < 2 || row.length < 2) return false;
  const gap = row[0].top - Math.max(...above.map(({ bottom }) => bottom));
  const isNewHeader = row.every(({ bold }) => bold) && !above.every(({ bold }) => bold);
  return row[0].top > above[0].top && gap < row[0].size * 4 && !isNewHeader;
}

function flowing(words: Word[], page: Page): Placed[] {
  const groups: [Row, ...Row[]][] = [];
  for (const row of rowsOf(textBoxesOf(words, page.levels), page.levels)) {
    const group = groups.at(-1);
    if (group && continues(group, row)) group.push(row);
    else groups.push([row]);
  }
  return groups.map((rows) => {
    const [row] = rows;
    const whole = { ...(row.at(-1) ?? row[0]), lines: row.flatMap(({ lines }) => lines) };
    if (rows.length > 1) return { at: row[0], blocks: openTable(rows) };
    const names = row.map((box) => tidy(textOf(box)));
    const isHeader = names.filter((name) => name.length < 30 && COLUMN_NAME.test(name)).length > 1;
    return { at: row[0], blocks: [proseBlock(whole, page)], names: isHeader ? names : undefined };
  });
}

/** Layout programs often draw headings last. Each goes before the text that stands under it. */
function withHeadingsInPlace(parts: Placed[]): Placed[] {
  const ordered = [...parts];
  for (const heading of parts.filter(({ blocks }) => blocks.length === 1 && blocks[0]?.kind === "heading").reverse()) {
    const drop = ({ at }: Placed): number =>
      at.top > heading.at.top && overlapX(at, heading.at) > 0 ? at.top - heading.at.bottom : Infinity;
    const under = parts.reduce((nearest, part) => (drop(part) < drop(nearest) ? part : nearest));
    if (drop(under) > heightOf(heading.at) * 3) continue;
    ordered.splice(ordered.indexOf(heading), 1);
    ordered.splice(ordered.indexOf(under), 0, heading);
  }
  return ordered;
}

/** A header that is set apart from its table still names the columns of the rows that follow. */
function withLooseHeaders(parts: Placed[]): Block[] {
  let header: string[] = [];
  return parts.flatMap(({ blocks, names }) => {
    header = names ?? header;
    return blocks.map((block) =>
      block.kind === "row" && !block.header.length && block.cells.length === header.length
        ? { ...block, header }
        : block,
    );
  });
}

/** A lone number is a page number, or a call-out in a drawing. */
const saysSomething = (block: Block): boolean =>
  block.kind === "row" ? block.cells.some(Boolean) : block.text.length > 2;

/** Rebuilds headings, paragraphs and table rows from words in the order they were drawn, and the page's ruled lines. */
export function layOut(words: Word[], rules: Box[], box: Box): Block[] {
  const { levels, uprights } = linesOf(rules);
  const tables = new Map<Word, Block[]>();
  const unruled = takeTables(words, drawnGrids(levels, uprights), tables);
  const free = new Set(takeTables(unruled, impliedGrids(unruled, levels), tables));
  const page = { box, levels, bodySize: words.map(({ size }) => size).sort((a, b) => a - b)[words.length >> 1] ?? 0 };
  const parts: Placed[] = [];
  let run: Word[] = [];
  for (const word of words) {
    const blocks = tables.get(word);
    if (blocks) {
      parts.push(...flowing(run, page), { at: word, blocks });
      run = [];
    } else if (free.has(word)) run.push(word);
  }
  parts.push(...flowing(run, page));
  return withLooseHeaders(withHeadingsInPlace(parts)).filter(saysSomething);
}
