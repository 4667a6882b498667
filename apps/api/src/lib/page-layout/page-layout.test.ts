import fc from "fast-check";
import { expect, test } from "vitest";
import { layOut } from ".";
import { blocksText } from "./blocks";

const PAGE = { left: 0, top: 0, right: 600, bottom: 800 };

/** The words of a line of 10-point text. */
function at(left, top, line, bold = false) {
  return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => {
    const start = left + index * 5;
    return { text, left: start, right: start + text.length * 5, top, bottom: top + 10, size: 10, bold };
  });
}
const level = (y, left = 40, right = 560) => ({ left, right, top: y, bottom: y });
const upright = (x, top, bottom) => ({ left: x, right: x, top, bottom });
const cells = (blocks) => blocks.map((block) => block.cells ?? block.text);

test("two columns of prose are read one after the other, and a word broken at the line's end is mended", () => {
  const column = (left, word) =>
    [0, 1, 2, 3, 4, 5, 6].flatMap((line) =>
      at(left, 100 + line * 12, `${word} side of the page goes on and on, impel-`.replace(/^/, line ? "ler " : "")),
    );
  const blocks = layOut([...column(40, "left"), ...column(320, "right")], [], PAGE);
  expect(blocks.map(({ kind }) => kind)).toEqual(["paragraph", "paragraph"]);
  expect(blocks[0].text).toContain("impeller left side");
  expect(blocks[0].text).not.toContain("right");
});

test("a cell that spans rows is repeated in each", () => {
  const words = [
    at(50, 105, "Symptom", true),
    at(250, 105, "Cause", true),
    at(50, 125, "No water"),
    at(250, 125, "Seacock shut"),
    at(250, 145, "Impeller worn"),
  ];
  const rules = [
    level(100),
    level(120),
    level(140, 240),
    level(160),
    ...[40, 240, 560].map((x) => upright(x, 100, 160)),
  ];
  expect(cells(layOut(words.flat(), rules, PAGE))).toEqual([
    ["No water", "Seacock shut"],
    ["No water", "Impeller worn"],
  ]);
});

test("an unruled parts list gives the same rows in whatever order its cells were drawn", () => {
  const rows = [
    ["Key", "Description", "Qty", "Part No."],
    ["1", "Cover plate", "1", "4410-22"],
    ["2", "Shaft seal", "2", "4410-37"],
    ["3", "Drain plug", "1", "5120-04"],
  ];
  const pieces = rows.flatMap((row, line) =>
    row.map((text, column) => at([40, 90, 220, 280][column], 100 + line * 12, text, !line)),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(pieces, { minLength: pieces.length }), (drawn) => {
      expect(layOut(drawn.flat(), [], PAGE)).toEqual(
        rows.slice(1).map((row) => ({ kind: "row", header: rows[0], cells: row })),
      );
    }),
    { seed: 7, numRuns: 50 },
  );
});

test("no word is lost, wherever words and lines lie", () => {
  const place = fc.integer({ min: 10, max: 50 }).map((step) => step * 8);
  const rule = fc.oneof(
    place.map((y) => level(y)),
    place.map((x) => upright(x, 80, 400)),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(place, place, fc.boolean()), { maxLength: 60 }), fc.array(rule), (places, rules) => {
      const words = places.flatMap(([x, y, bold], index) => at(x, y, `Word${index}x`, bold));
      const text = blocksText(layOut(words, rules, PAGE));
      expect(words.filter((word) => !text.includes(word.text))).toEqual([]);
    }),
    { seed: 7, numRuns: 300 },
  );
});
