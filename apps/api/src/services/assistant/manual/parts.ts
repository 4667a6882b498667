import { firstOfEach, leaders, lineFit, linesOf, withStanding, type Line } from "./lines";
import { clip, type ManualPage } from "./pages";
import { partNumbersIn } from "./quantities";
import { coverage, focus } from "./subject";
import type { Question, Quotation } from "./values";
import { identified, marksOf } from "./variants";

export interface ListedPart extends Quotation {
  partNo: string;
  /** What the manual calls it, or the models that it is for. */
  label: string;
}

/** A crew that asks for a part says more than its name; a name that we look up ourselves must be all there. */
const LEAST_FIT = { loosely: 0.55, exactly: 0.7 };
export type Match = keyof typeof LEAST_FIT;

const AS_GOOD = 0.97;
const MAX_ALTERNATIVES = 3;
const SAYS_PART_NUMBER = /#part-number|#spare/;

const wordsIn = (text: string): string => text.replace(/^[\s|:;,()•-]+|[\s|:;,(•-]+$/g, "").replaceAll(" | ", " · ");

/** Each part number of a line with the words that belong to it, since parts lists often stand side by side. */
function listingsOf(line: Line, model: string): { partNo: string; label: string; line: Line }[] {
  const { text, block } = line;
  const numbers = partNumbersIn(text).filter(
    ({ partNo }) =>
      !model
        .toUpperCase()
        .split(/[\s,/]+/)
        .includes(partNo),
  );
  const numberLeads = !/\p{L}{3}/u.test(text.slice(0, numbers[0]?.start));
  return numbers.map(({ partNo, start, end }, index) => {
    const [before, after] = [
      text.slice(numbers[index - 1]?.end ?? 0, start),
      text.slice(end, numbers[index + 1]?.start),
    ];
    const own = numbers.length === 1 ? `${before} ${after.replace(/^[\s|)]+/, "")}` : numberLeads ? after : before;
    const column =
      block.kind === "row" ? (block.header[block.cells.findIndex((cell) => cell.includes(partNo))] ?? "") : "";
    const words = /\p{L}{3}/u.test(own) ? own : text.slice(0, numbers[0]?.start);
    const label = [wordsIn(words), marksOf(column).length ? column : ""].filter(Boolean).join(" · ");
    return { partNo, label, line: { ...line, text: label } };
  });
}

/** The part that a question names, or its alternatives where nothing says which model is aboard. Never a near miss. */
export function findParts(
  pages: ManualPage[],
  question: Pick<Question, "text" | "model" | "subject">,
  match: Match,
): ListedPart[] {
  const { subject, model } = question;
  const scored = pages
    .flatMap(linesOf)
    .flatMap((line) => listingsOf(line, model))
    .flatMap((listing) => {
      const { line, label } = listing;
      const { termsOf, hit } = line.page;
      const named = coverage(
        subject,
        [termsOf(label), 1],
        [termsOf(line.header), 1],
        [termsOf(line.block.kind === "row" ? line.near : ""), 1],
      );
      const fit = lineFit(line, subject);
      if (!named || fit < LEAST_FIT[match]) return [];
      const listed =
        hit.traits.includes("parts") ||
        SAYS_PART_NUMBER.test([...termsOf(`${line.header} ${label} ${line.near}`)].join());
      return {
        ...listing,
        score: withStanding(fit * 2, line.page) + 0.5 * focus(subject, label, line.page) + (listed ? 0.2 : 0),
      };
    });
  const [first] = leaders(scored, 1);
  const alternatives = leaders(scored, AS_GOOD).filter(({ line }) => line.page === first?.line.page);
  const meant = identified(
    firstOfEach(alternatives, ({ partNo }) => partNo),
    ({ label }) => label,
    question.text,
    model,
  );
  return meant.slice(0, MAX_ALTERNATIVES).map(({ partNo, label, line }) => ({
    partNo,
    label: clip(label, 120),
    text: `${clip(label, 200)} · ${partNo}`,
    source: line.page.source,
  }));
}
