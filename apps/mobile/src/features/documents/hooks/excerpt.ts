import type { SearchHit } from "@ledger/shared";

const LENGTH = 240;
const LEAD_IN = 90;

/** A few lines from about the first marked word, cut into marked and plain pieces. */
export function excerptOf({ text, marks }: Pick<SearchHit, "text" | "marks">): { text: string; marked: boolean }[] {
  const first = marks[0]?.start ?? 0;
  const from = first > LEAD_IN ? text.lastIndexOf(" ", first - LEAD_IN) + 1 : 0;
  const to = Math.max(from + LENGTH, marks[0]?.end ?? 0);
  const shown = marks.filter(({ end }) => end <= to);
  const cuts = [from, ...shown.flatMap(({ start, end }) => [start, end]), to];
  const pieces = cuts.slice(1).map((cut, index) => ({
    text: text.slice(cuts[index], cut).replace(/\n/g, " · "),
    marked: index % 2 === 1,
  }));
  const more = { text: "…", marked: false };
  return [from ? more : [], pieces, to < text.length ? more : []].flat();
}
