import { blockText } from "../../search";
import { firstOfEach, leaders, lineFit, linesOf, type Line } from "./lines";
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

const LEAST_FIT_OF_A_WHOLE_NAME = 0.4;
const LEAST_NAMED = 0.3;
const LEAST_FOCUS_IN_PROSE = 0.2;
const AS_GOOD = 0.95;
const MAX_ALTERNATIVES = 3;
const SAYS_PART_NUMBER = /#part-number|#spare/;

const wordsIn = (text: string): string =>
  text
    .replace(/[*†‡…]|\bpart (?:no\.?|number)/gi, "")
    .split("|")
    .map((cell) => cell.replace(/^[\s:;,)•-]+|[\s:;,(#•-]+$/g, ""))
    .filter((cell) => /\p{L}/u.test(cell))
    .join(" · ");

const PART_LABEL = /\b(?:part|p\/n|item|order|art|no|nr|number|and|or)\b|#/gi;
const MAX_CAPTION_LENGTH = 150;
const namesSomething = (text: string): boolean => /(?<![\p{L}\d])\p{L}{3}/u.test(text.replace(PART_LABEL, ""));

/** What names a part that is listed only by model or as "Part no.": what a heading is over, or else the words before. */
function captionOf({ page: { blocks }, block, index, heading }: Line): string {
  const [before, further, after] = [index - 1, index - 2, index + 1].map((at) =>
    blocks[at] ? blockText(blocks[at]) : "",
  );
  const around = block.kind === "heading" ? [clip(after ?? "", MAX_CAPTION_LENGTH), before] : [before, further, after];
  return (
    around.find(
      (text = "") => namesSomething(text) && text.length <= MAX_CAPTION_LENGTH + 2 && !partNumbersIn(text).length,
    ) ?? heading
  );
}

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
  const opening = text.slice(0, numbers[0]?.start);
  return numbers.flatMap(({ partNo, start, end }, index) => {
    const [before, after] = [
      text.slice(numbers[index - 1]?.end ?? 0, start),
      text.slice(end, numbers[index + 1]?.start),
    ];
    const own = after.startsWith(" …")
      ? after
      : numbers.length === 1
        ? `${before} ${after.replace(/^[\s|)]+/, "")}`
        : /\p{L}/u.test(opening)
          ? before
          : after;
    // A number that stands alone is a drawing's or the page's.
    if (!/\p{L}/u.test(own + opening)) return [];
    const column =
      block.kind === "row" ? (block.header[block.cells.findIndex((cell) => cell.includes(partNo))] ?? "") : "";
    const words = namesSomething(own)
      ? [own]
      : namesSomething(opening)
        ? [opening, own]
        : [captionOf(line), marksOf(own).length ? own : ""];
    const label = [...words, marksOf(column).length ? column : ""].map(wordsIn).filter(Boolean).join(" · ");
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
      const [fit, focused] = [
        lineFit(line, subject, match === "loosely" ? 0.35 : 0),
        focus(subject, label.replace(PART_LABEL, ""), line.page),
      ];
      const named = coverage(subject, [termsOf(label), 1]);
      // A crew's description is wordier than a list's, so a name that it says in full needs less of the rest.
      const isMeant =
        named >= LEAST_NAMED &&
        (match === "exactly"
          ? fit >= LEAST_FIT.exactly && focused >= 0.5
          : fit >= (focused >= 0.5 ? LEAST_FIT_OF_A_WHOLE_NAME : LEAST_FIT.loosely));

      const listed =
        hit.traits.includes("parts") ||
        SAYS_PART_NUMBER.test([...termsOf(`${line.header} ${label} ${line.near}`)].join());
      // A number in a long sentence is seldom that of the thing which the sentence is about.
      if (!isMeant || (!listed && focused < LEAST_FOCUS_IN_PROSE)) return [];
      return { ...listing, score: fit + named + 0.4 * line.page.standing + 0.4 * focused + (listed ? 0.2 : 0) };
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
