import { blockText } from "../../search";
import { firstOfEach, leaders, lineFit, linesOf, withStanding, type Line } from "./lines";
import { clip, MAX_QUOTE_LENGTH, unbulleted, type ManualPage, type ManualSource } from "./pages";
import { MEASURES, type Quantity } from "./quantities";
import { coverage, focus, type Subject } from "./subject";
import { identified, marksOf } from "./variants";

export interface Question {
  text: string;
  /** The item's model, which picks a column where the question does not. */
  model: string;
  subject: Subject;
  /** The subject without the words that only name the kind of figure. */
  thing: Subject;
  quantities: Quantity[];
}

export interface Quotation {
  text: string;
  source: ManualSource;
}

export interface Answer {
  quotations: Quotation[];
  /** The models that the answer differs by, if nothing says which one is aboard. */
  variants: string[];
  /** Some of what was asked is not in the line, so it may be about something else. */
  isLoose: boolean;
}

interface Candidate {
  line: Line;
  /** The table rows that it leads in to. */
  rows: Line[];
  isSure: boolean;
  score: number;
}

const LEAST_FIT = 0.36;
const SURE_FIT = 0.7;
/** What a line is worth that names the figure and has a number, but in no unit that we know. */
const ODDLY_PRINTED = 0.7;
/** A section under the very words of the question is a better answer than a sentence. */
const WHOLE_SECTION = 1.25;
const WORTH_A_MENTION = 0.68;
const AS_GOOD = 0.97;
const MAX_LABEL_LENGTH = 70;
const MAX_ROWS = 6;
const MAX_QUOTATIONS = 3;
const MAX_SECTION_LENGTH = 480;
/** Figures of the unit as a whole, which a table lists without saying again what they are of. */
const OF_THE_WHOLE: Quantity[] = ["weight", "current", "voltage", "power"];
const REFERENCE = /\([^()]*\)|(?:page|figure|fig|section|seite|p[aá]gina)\W+[\d.]+/gi;

function sayProse({ block, text, page, index }: Line, { quantities }: Question): string {
  if (block.kind === "heading") {
    const below = page.blocks.slice(index + 1);
    const end = below.findIndex(({ kind }) => kind === "heading");
    return clip([text, ...below.slice(0, end < 0 ? undefined : end).map(blockText)].join("\n"), MAX_SECTION_LENGTH);
  }
  const paragraph = blockText(block);
  const from = paragraph.length > MAX_QUOTE_LENGTH ? Math.max(0, paragraph.indexOf(text)) : 0;
  return clip(unbulleted(quantities.length ? text : paragraph.slice(from)));
}

/** A row with its column names, and only the column of the model that is meant. */
function sayLine(line: Line, question: Question): { text: string; variants: string[] } {
  const { block, names } = line;
  if (block.kind !== "row") return { text: sayProse(line, question), variants: [] };
  const columns = block.cells
    .map((cell, index) => ({ cell: unbulleted(cell), name: names[index] ?? "" }))
    .filter(({ cell }) => cell);
  const byModel = columns.filter(({ name }, index) => index > 0 && marksOf(name).length > 0);
  const meant = identified(byModel, ({ name }) => name, question.text, question.model);
  const shown = columns.filter((column) => !byModel.includes(column) || meant.includes(column));
  const said = shown.map(({ cell, name }, index) =>
    name && name !== cell && (index || !/\p{L}{4}/u.test(cell)) ? `${name}: ${cell}` : cell,
  );
  const differs = new Set(meant.map(({ cell }) => cell)).size > 1 && meant.length === byModel.length;
  return {
    text: clip([...new Set(said)].join(" · ")),
    variants: differs ? [...new Set(meant.map(({ name }) => name))] : [],
  };
}

function namesKind({ termsOf }: ManualPage, text: string, { subject, thing }: Question): boolean {
  const kind = subject.filter((notion) => !thing.some(({ stem }) => stem === notion.stem));
  return coverage(kind, [termsOf(text), 1]) > 0;
}

/** A table often prints the unit, or just the name of the figure, above its numbers. */
function holdsFigure({ page, block, text, header, near }: Line, question: Question): boolean {
  const isMeasure = (words: string): boolean => question.quantities.some((quantity) => MEASURES[quantity].test(words));
  if (isMeasure(text)) return true;
  if (
    block.kind !== "row" ||
    !block.cells.slice(1).some((cell) => /^\W?\d/.test(cell)) ||
    (block.cells[0]?.length ?? 0) > MAX_LABEL_LENGTH
  )
    return false;
  const labels = `${/\p{L}{3}/u.test(header) ? header : near} | ${text}`;
  return labels.split(/[|(]/).some((label) => isMeasure(`1 ${label.trim()}`)) || namesKind(page, labels, question);
}

function rowsAfter(line: Line, lines: Line[], question: Question): Line[] {
  const rows = lines.filter(
    (next) =>
      next.page === line.page &&
      next.block.kind === "row" &&
      next.index > line.index &&
      next.index <= line.index + MAX_ROWS &&
      holdsFigure(next, question),
  );
  return rows[0] && rows[0].index <= line.index + 3 ? rows : [];
}

/** How well a line answers; `null` if it does not. A line that only speaks of a figure, without giving it, does not. */
function judge(line: Line, lines: Line[], question: Question): Candidate | null {
  const { subject, thing, quantities } = question;
  const whole = lineFit(line, subject);
  const candidate = (fit: number, worth = 1, rows: Line[] = []): Candidate | null => {
    if (fit < LEAST_FIT) return null;
    const score = worth * withStanding(fit + 0.5 * whole + 0.25 * focus(subject, line.text, line.page), line.page);
    return { line, rows, score, isSure: fit >= SURE_FIT && worth >= 1 };
  };
  // A few words alone are a label in a drawing or a list of contents.
  if (!quantities.length && line.block.kind !== "heading")
    return line.text.split(" ").length > 4 ? candidate(whole) : null;
  if (!quantities.length) return candidate(whole, focus(subject, line.text, line.page) >= SURE_FIT ? WHOLE_SECTION : 1);

  const onPage = line.block.kind === "row" && quantities.some((quantity) => OF_THE_WHOLE.includes(quantity)) ? 0.5 : 0;
  const fit = thing.length ? lineFit(line, thing, onPage) : 1;
  if (fit < LEAST_FIT) return null;
  if (holdsFigure(line, question)) return candidate(fit);
  if (!namesKind(line.page, line.text, question) && fit < SURE_FIT) return null;
  const rows = line.block.kind === "row" && /\| \W?\d/.test(line.text) ? [] : rowsAfter(line, lines, question);
  if (rows.length) return candidate(fit, 0.9, rows);
  const hasNumber = /\d/.test(unbulleted(line.text).replace(REFERENCE, "")) && line.block.kind === "paragraph";
  return hasNumber && fit >= SURE_FIT && thing.length && namesKind(line.page, line.text, question)
    ? candidate(fit, ODDLY_PRINTED)
    : null;
}

const rowLabel = ({ text }: Line): string => text.split(" | ")[0] ?? "";

/** The lines that answer a question: with a figure of the kind asked for, if it asks for one. */
export function findAnswer(pages: ManualPage[], question: Question): Answer {
  const lines = pages.flatMap(linesOf);
  const ranked = leaders(
    lines.flatMap((line) => judge(line, lines, question) ?? []),
    WORTH_A_MENTION,
  );
  const [best] = ranked;
  if (!best) return { quotations: [], variants: [], isLoose: false };
  const { page, header } = best.line;

  // The rows of one table may each be for one model, voltage or length of run.
  const isVariant = (line: Line): boolean =>
    line.page === page && line.block.kind === "row" && line.header === header && /\d/.test(rowLabel(line));
  const tied = isVariant(best.line)
    ? leaders(ranked, AS_GOOD)
        .map(({ line }) => line)
        .filter(isVariant)
    : [];
  const meant = identified(best.rows.length ? best.rows : tied, rowLabel, question.text, question.model);
  const own = tied.length ? meant : [best.line, ...meant];
  const said = own.slice(0, MAX_ROWS).map((line) => sayLine(line, question));

  const others = ranked.filter(
    ({ line }) =>
      line.page.language === page.language &&
      !isVariant(line) &&
      line.block !== best.line.block &&
      !best.rows.includes(line),
  );
  const more = firstOfEach(others, ({ line }) => line.page).map(({ line, rows }) => ({
    text: [line, ...identified(rows, rowLabel, question.text, question.model)]
      .map((one) => sayLine(one, question).text)
      .join("\n"),
    source: line.page.source,
  }));
  const quotations = [{ text: said.map(({ text }) => text).join("\n"), source: page.source }, ...more];
  return {
    quotations: firstOfEach(quotations, ({ text }) => text).slice(
      0,
      best.isSure && question.quantities.length ? MAX_QUOTATIONS - 1 : MAX_QUOTATIONS,
    ),
    variants: said[0]?.variants ?? [],
    isLoose: !best.isSure,
  };
}
