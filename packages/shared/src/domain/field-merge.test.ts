import fc from "fast-check";
import { expect, test } from "vitest";
import { editTime, mergeFields } from "./field-merge";

const applyAll = (edits) =>
  edits.reduce((row, { fields, at }) => ({ ...row, ...mergeFields(row.fieldTimes, fields, at) }), { fieldTimes: {} });

test("edits give the same row in any order of arrival, repeats included", () => {
  const edit = fc.record({
    at: fc.integer({ min: 1 }),
    fields: fc.record({ maker: fc.string(), notes: fc.string() }, { requiredKeys: [] }),
  });
  fc.assert(
    fc.property(fc.uniqueArray(edit, { selector: ({ at }) => at }), (edits) => {
      const inOrder = [...edits].sort((a, b) => a.at - b.at);
      expect(applyAll([...edits, ...edits])).toEqual(applyAll(inOrder));
    }),
    { seed: 1 },
  );
});

test("an edit from the future counts as made now", () => {
  const now = new Date("2027-03-01T10:00:00Z");
  expect(editTime("2031-01-01T00:00:00Z", now)).toBe(now.getTime());
  expect(editTime("2027-03-01T09:00:00Z", now)).toBe(now.getTime() - 3_600_000);
});
