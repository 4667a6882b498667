import { tableBlocks, type Block } from "./blocks";
import {
  grow,
  heightOf,
  joinText,
  middleX,
  middleY,
  overlapX,
  overlapY,
  widthOf,
  type Box,
  type Word,
} from "./geometry";

/** A level or upright line: where it lies, and how far it runs. */
export interface Line {
  at: number;
  from: number;
  to: number;
}

export interface Grid extends Box {
  levels: Line[];
  uprights: Line[];
}

interface Cell extends Box {
  words: Word[];
}

const SLACK = 3;
const NOWHERE: Box = { left: 0, right: 0, top: Infinity, bottom: Infinity };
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

const reaches = (line: Line, place: number, slack = 0): boolean =>
  line.from - slack <= place && place <= line.to + slack;

export function drawnGrids(levels: Line[], uprights: Line[]): Grid[] {
  let grids: Grid[] = [];
  for (const upright of uprights) {
    const crossed = levels.filter((level) => reaches(level, upright.at, SLACK) && reaches(upright, level.at, SLACK));
    if (!crossed.length) continue;
    const grid = {
      left: upright.at,
      right: upright.at,
      top: upright.from,
      bottom: upright.to,
      levels: crossed,
      uprights: [upright],
    };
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
  return grids
    .filter((grid) => grid.levels.length > 2)
    .sort((a, b) => widthOf(a) * heightOf(a) - widthOf(b) * heightOf(b));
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
  return starts
    .filter((start, index) => (starts[index + 1] ?? Infinity) - start > SLACK)
    .map((start) => start + SLACK / 2);
}

function blocksOf(cells: Cell[]): Block[] {
  const columns = bands(cells.map(({ left, right }) => [left, right]));

  const rows = bands(cells.map(({ top, bottom }) => [top, bottom])).map((y) =>
    cells.filter(({ top, bottom }) => top <= y && y < bottom),
  );
  // Of a header in two tiers, the lower one names the columns.
  const [upper = [], lower = []] = rows;
  if (lower.length > upper.length && upper.some((cell) => lower.includes(cell) && cell.words[0]?.bold)) rows.shift();
  const texts = rows.map((row) => {
    const owners = columns.map((x) => row.find(({ left, right }) => left <= x && x < right));
    return {
      cells: owners.map((cell, index) => (cell && cell !== owners[index - 1] ? joinText(cell.words) : "")),
      bold: row.every(({ words }) => words[0]?.bold),
    };
  });
  return tableBlocks(texts);
}

/** Six numbers, one under the other: the rows have no lines between them. */
const isWholeColumn = ({ words }: Cell): boolean =>
  words.length > 5 &&
  words.every((word, index) => /\d/.test(word.text) && overlapY(word, words[index + 1] ?? NOWHERE) < word.size / 2);

/** Adds the grids that hold tables to `tables`, each under the first of its words, and gives back the words left over. */
export function takeTables(words: Word[], grids: Grid[], tables: Map<Word, Block[]>): Word[] {
  return grids.reduce((left, grid) => {
    const cells = cellsOf(grid, left);
    const first = cells[0]?.words[0];
    if (!first || cells.some((cell) => cell.words.length > MAX_CELL_WORDS || isWholeColumn(cell))) return left;
    const inRows = cells.filter((cell) =>
      cells.some((other) => overlapY(cell, other) > SLACK && overlapX(cell, other) <= 0),
    );
    if (inRows.length < 4) return left;
    tables.set(first, blocksOf(cells));
    const taken = new Set(cells.flatMap((cell) => cell.words));
    return left.filter((word) => !taken.has(word));
  }, words);
}
