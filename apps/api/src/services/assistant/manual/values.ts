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
}

const LEAST_FIT = 0.42;
const NEARLY_AS_GOOD = 0.8;
const MAX_QUOTATIONS = 3;

/** A row with its column names, and only the column of the model that is meant. */
function sayLine({ block, text }: Line, question: Question): { text: string; variants: string[] } {
  if (block.kind !== "row") return { text: clip(text), variants: [] };
  const columns = block.cells
    .map((cell, index) => ({ cell, name: block.header[index] ?? "" }))
    .filter(({ cell }) => cell);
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
  if (line.block.kind !== "row" || !/\d/.test(line.text)) return false;
  const labels = `${line.header} | ${line.text}`;
  const kind = subject.filter((notion) => !thing.some(({ terms }) => terms[0] === notion.terms[0]));
  const unitNamed = labels
    .split(/[|(]/)
    .some((label) => quantities.some((quantity) => MEASURES[quantity].test(`1 ${label.trim()}`)));
  return unitNamed || coverage(kind, [line.page.termsOf(labels), 1]) > 0;
}

/** The lines that answer a question: with a figure of the kind asked for, if it asks for one. */
export function findAnswer(pages: ManualPage[], question: Question): Answer {
  const { subject, thing, quantities } = question;
  const scored = pages
    .flatMap(linesOf)
    .filter((line) => line.block.kind !== "heading" && (!quantities.length || holdsFigure(line, question)))
    .map((line) => ({
      line,
      fit: quantities.length && !thing.length ? 1 : lineFit(line, quantities.length ? thing : subject),
    }))
    .filter(({ fit }) => fit >= LEAST_FIT)
    .map(({ line, fit }) => ({
      line,
      score: withStanding(fit + 0.5 * lineFit(line, subject) + 0.25 * focus(subject, line.text, line.page), line.page),
    }));
  const best = leaders(scored, NEARLY_AS_GOOD).map(({ line }) => line);
  const [first] = best;
  if (!first) return { quotations: [], variants: [] };
  // The rows of one table may each be for one model or voltage.
  const siblings = leaders(scored, 0.97)
    .map(({ line }) => line)
    .filter((line) => line.page === first.page && line.header && line.header === first.header);
  const own =
    siblings.length > 1
      ? identified(siblings, ({ text }) => text.split(" | ")[0] ?? "", question.text, question.model)
      : [first];
  const elsewhere = firstOfEach(best, ({ page }) => page).filter(
    ({ page }) => page !== first.page && page.language === first.page.language,
  );
  const said = [...own, ...elsewhere].map((line) => ({ ...sayLine(line, question), source: line.page.source }));
  return {
    quotations: firstOfEach(said, ({ text }) => text)
      .slice(0, MAX_QUOTATIONS)
      .map(({ text, source }) => ({ text, source })),
    variants: said[0]?.variants ?? [],
  };
}
