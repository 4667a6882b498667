import { firstOfEach, leaders, lineFit, linesOf, withStanding, type Line } from "./lines";
import { clip, type ManualPage, type ManualSource } from "./pages";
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

const LEAST_FIT = 0.36;
const LEAST_FIT_WITHOUT_FIGURE = 0.5;
const WITHOUT_FIGURE = 0.7;
const SURE_FIT = 0.7;
const MAX_ROWS = 6;
const NEARLY_AS_GOOD = 0.8;
const WORTH_A_MENTION = 0.68;
const MAX_QUOTATIONS = 3;

/** A row with its column names, and only the column of the model that is meant. */
function sayLine({ block, text, header }: Line, question: Question): { text: string; variants: string[] } {
  if (block.kind !== "row")
    return {
      text: clip(
        question.quantities.length
          ? text
          : block.text.slice(Math.max(0, block.text.length > 320 ? block.text.indexOf(text) : 0)),
      ),
      variants: [],
    };
  const above = header.split(" | ");
  const names = block.header.length ? block.header : above.length === block.cells.length ? above : [];
  const columns = block.cells.map((cell, index) => ({ cell, name: names[index] ?? "" })).filter(({ cell }) => cell);
  const byModel = columns.filter(({ name }, index) => index > 0 && marksOf(name).length > 0);
  const meant = identified(byModel, ({ name }) => name, question.text, question.model);
  const shown = columns.filter((column) => !byModel.includes(column) || meant.includes(column));
  const said = shown.map(({ cell, name }, index) =>
    name && name !== cell && (index || !/\p{L}{4}/u.test(cell)) ? `${name}: ${cell}` : cell,
  );
  const differs = new Set(meant.map(({ cell }) => cell)).size > 1 && meant.length === columns.length - 1;
  return {
    text: clip([...new Set(said)].join(" · ")),
    variants: differs ? [...new Set(meant.map(({ name }) => name))] : [],
  };
}

/** A table often prints the unit, or just the name of the figure, in its header. */
function holdsFigure(line: Line, { quantities, subject, thing }: Question): boolean {
  if (quantities.some((quantity) => MEASURES[quantity].test(line.text))) return true;
  if (!quantities.length || line.block.kind !== "row" || !/\d/.test(line.text)) return false;
  const labels = `${line.header} | ${line.text}`;
  const kind = subject.filter((notion) => !thing.some(({ stem }) => stem === notion.stem));
  const unitNamed = labels
    .split(/[|(]/)
    .some((label) => quantities.some((quantity) => MEASURES[quantity].test(`1 ${label.trim()}`)));
  return unitNamed || coverage(kind, [line.page.termsOf(labels), 1]) > 0;
}

/** Figures of the unit as a whole, which a table lists without saying again what they are of. */
const OF_THE_WHOLE: Quantity[] = ["weight", "current", "voltage", "power"];

function judge(line: Line, question: Question): { line: Line; fit: number; score: number; hasFigure: boolean } {
  const { subject, thing, quantities } = question;
  const hasFigure = holdsFigure(line, question);
  const whole = lineFit(line, subject);
  const onPage = line.block.kind === "row" && quantities.some((quantity) => OF_THE_WHOLE.includes(quantity)) ? 0.5 : 0;
  // A line that only speaks of the figure may lead in to it, or print it in a way that we do not know.
  const worth = !quantities.length || hasFigure ? 1 : whole >= LEAST_FIT_WITHOUT_FIGURE ? WITHOUT_FIGURE : 0;
  const fit = !hasFigure ? whole : thing.length ? lineFit(line, thing, onPage) : 1;
  if (!worth || fit < LEAST_FIT) return { line, fit, score: 0, hasFigure };
  return {
    line,
    fit,
    hasFigure,
    score: worth * withStanding(fit + 0.5 * whole + 0.25 * focus(subject, line.text, line.page), line.page),
  };
}

/** The rows or sentences that a line leads in to. */
function sequel(line: Line, lines: Line[], question: Question): Line[] {
  const following = lines.filter(
    ({ page, index }) => page === line.page && index > line.index && index <= line.index + MAX_ROWS,
  );
  const figures = following.filter((next) => next.block.kind === "row" && holdsFigure(next, question));
  return figures[0] && figures[0].index <= line.index + 3 ? figures : [];
}

/** The lines that answer a question: with a figure of the kind asked for, if it asks for one. */
export function findAnswer(pages: ManualPage[], question: Question): Answer {
  const lines = pages.flatMap(linesOf).filter(({ block }) => block.kind !== "heading");
  const scored = lines.map((line) => judge(line, question)).filter(({ score }) => score > 0);
  const best = leaders(scored, NEARLY_AS_GOOD).map(({ line }) => line);
  const [first] = best;
  if (!first) return { quotations: [], variants: [], isLoose: false };
  // The rows of one table may each be for one model or voltage.
  const siblings = leaders(scored, 0.97)
    .map(({ line }) => line)
    .filter((line) => line.page === first.page && line.header && line.header === first.header);
  const leadsIn =
    question.quantities.length > 0 &&
    !question.quantities.some((quantity) => MEASURES[quantity].test(first.text)) &&
    !/\| ?\d/.test(first.text);
  const ledInTo = leadsIn ? sequel(first, lines, question) : [];
  const meant = (rows: Line[]): Line[] =>
    identified(rows, ({ text }) => text.split(" | ")[0] ?? "", question.text, question.model);
  const own = ledInTo.length ? [first, ...meant(ledInTo)] : siblings.length > 1 ? meant(siblings) : [first];
  const elsewhere = firstOfEach(
    leaders(scored, WORTH_A_MENTION).map(({ line }) => line),
    ({ page }) => page,
  ).filter(({ page }) => page !== first.page && page.language === first.page.language);
  const rows = own.slice(0, MAX_ROWS).map((line) => sayLine(line, question));
  const beside = firstOfEach(best, ({ block }) => block).filter(
    (line) => line.page === first.page && line.block !== first.block && !own.includes(line) && !line.header,
  );
  const said = [
    { text: rows.map(({ text }) => text).join("\n"), source: first.page.source },
    ...[...elsewhere, ...beside].map((line) => ({ text: sayLine(line, question).text, source: line.page.source })),
  ];
  return {
    quotations: firstOfEach(said, ({ text }) => text).slice(0, MAX_QUOTATIONS),
    variants: rows[0]?.variants ?? [],
    isLoose: !scored.some(
      ({ line, fit, hasFigure }) =>
        line === first && fit >= SURE_FIT && (hasFigure || ledInTo.length > 0 || !question.quantities.length),
    ),
  };
}
