import { tableBlocks, tidy, type Block } from "./blocks";
import { grow, heightOf, joinText, middleX, middleY, overlapX, overlapY, widthOf, type Box, type Word } from "./geometry";

/** A level or upright line: where it lies, and how far it runs. */
export interface Line {
  at: number;
  from: number;
  to: number;
}

interface Grid extends Box {
  levels: Line[];
  uprights: Line[];
}

interface Cell extends Box {
  words: Word[];
}

const SLACK = 3;
/** A cell with more words than this is a frame around prose, or a column with no lines between its rows. */
const MAX_CELL_WORDS = 150;

function joinLines(pieces: Line[]): Line[] {
  let at = -Infinity;
  for (const piece of pieces.sort((a, b) => a.at - b.at)) piece.at = at = piece.at - at > SLACK ? piece.at : at;
  const lines: Line[] = [];
  for (const piece of pieces.sort((a, b) => a.at - b.at || a.from - b.from)) {
    const last = lines.at(-1);
    if (last?.at === piece.at && piece.from <= last.to + SLACK) last.to = Math.max(last.to, piece.to);
    else lines.push(piece);
  }
  return lines;
}

export function linesOf(rules: Box[]): { levels: Line[]; uprights: Line[] } {
  const levels = rules.filter((rule) => widthOf(rule) > heightOf(rule));
  const uprights = rules.filter((rule) => widthOf(rule) <= heightOf(rule));
  return {
    levels: joinLines(levels.map((rule) => ({ at: middleY(rule), from: rule.left, to: rule.right }))),
    uprights: joinLines(uprights.map((rule) => ({ at: middleX(rule), from: rule.top, to: rule.bottom }))),
  };
}

const reaches = (line: Line, place: number, slack = 0): boolean => line.from - slack <= place && place <= line.to + slack;

function gridsOf(levels: Line[], uprights: Line[]): Grid[] {
  let grids: Grid[] = [];
  for (const upright of uprights) {
    const crossed = levels.filter((level) => reaches(level, upright.at, SLACK) && reaches(upright, level.at, SLACK));
    if (!crossed.length) continue;
    const grid = { left: upright.at, right: upright.at, top: upright.from, bottom: upright.to, levels: crossed, uprights: [upright] };
    for (const { at, from, to } of crossed) grow(grid, { left: from, right: to, top: at, bottom: at });
    grids = grids.filter((other) => {
      if (!crossed.some((level) => other.levels.includes(level))) return true;
      grow(grid, other);
      grid.levels = [...new Set([...grid.levels, ...other.levels])];
      grid.uprights.push(...other.uprights);
      return false;
    });
    grids.push(grid);
  }
  return grids.filter((grid) => grid.levels.length > 2).sort((a, b) => widthOf(a) * heightOf(a) - widthOf(b) * heightOf(b));
}

function between(lines: Line[], place: number, along: number, low: number, high: number): [number, number] {
  for (const line of lines) {
    if (!reaches(line, along)) continue;
    if (line.at <= place) low = Math.max(low, line.at);
    else high = Math.min(high, line.at);
  }
  return [low, high];
}

function cellsOf(grid: Grid, words: Word[]): Cell[] {
  const cells = new Map<string, Cell>();
  for (const word of words) {
    const [x, y] = [middleX(word), middleY(word)];
    if (x < grid.left || x > grid.right || y < grid.top || y > grid.bottom) continue;
    const [left, right] = between(grid.uprights, x, y, grid.left, grid.right);
    const [top, bottom] = between(grid.levels, y, x, grid.top, grid.bottom);
    const key = `${Math.round(left)} ${Math.round(top)}`;
    const cell = cells.get(key) ?? { left, right, top, bottom, words: [] };
    cell.words.push(word);
    cells.set(key, cell);
  }
  return [...cells.values()];
}

/** The narrowest bands into which cells divide a table along one axis. */
function bands(spans: [number, number][]): number[] {
  const starts = [...new Set(spans.map(([from]) => from))].sort((a, b) => a - b);
  return starts.filter((start, index) => (starts[index + 1] ?? Infinity) - start > SLACK).map((start) => start + SLACK / 2);
}

function blocksOf(cells: Cell[]): Block[] {
  const columns = bands(cells.map(({ left, right }) => [left, right]));
  const blocks: Block[] = [];
  const rows = bands(cells.map(({ top, bottom }) => [top, bottom])).map((y) => cells.filter(({ top, bottom }) => top <= y && y < bottom));
  // Lone cells above the header are the table's title.
  while (rows[0]?.length === 1 && rows.length > 2) {
    const text = tidy(joinText(rows.shift()?.[0]?.words ?? []));
    blocks.push({ kind: text.length > 100 ? "paragraph" : "heading", text });
  }
  const texts = rows.map((row) => {
    const owners = columns.map((x) => row.find(({ left, right }) => left <= x && x < right));
    return {
      cells: owners.map((cell, index) => (cell && cell !== owners[index - 1] ? joinText(cell.words) : "")),
      bold: row.every(({ words }) => words[0]?.bold),
    };
  });
  return [...blocks, ...tableBlocks(texts)];
}

/** Tables drawn as a grid, each under the first of its words, and all the words that they hold. */
export function ruledTables(words: Word[], levels: Line[], uprights: Line[]): { tables: Map<Word, Block[]>; taken: Set<Word> } {
  const tables = new Map<Word, Block[]>();
  const taken = new Set<Word>();
  for (const grid of gridsOf(levels, uprights)) {
    const cells = cellsOf(grid, words.filter((word) => !taken.has(word)));
    const inRows = cells.filter((cell) => cells.some((other) => overlapY(cell, other) > SLACK && overlapX(cell, other) <= 0));
    const first = cells[0]?.words[0];
    if (!first || inRows.length < 4 || cells.some((cell) => cell.words.length > MAX_CELL_WORDS)) continue;
    tables.set(first, blocksOf(cells));
    for (const cell of cells) for (const word of cell.words) taken.add(word);
  }
  return { tables, taken };
}
