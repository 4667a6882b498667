import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeChatContent } from "./order-merge";

const names = fc.uniqueArray(fc.constantFrom(..."abcdef"));
const content = fc.record({
  equipmentId: fc.constant(null),
  faultSummary: fc.constantFrom("stops", "smokes"),
  rootCause: fc.constantFrom("", "impeller", "strainer"),
  certainty: fc.constantFrom("suspected", "confirmed"),
  urgency: fc.constantFrom("low", "urgent"),
  codes: fc.constant([]),
  citations: fc.constant([]),
  checks: names.chain((ids) =>
    fc.tuple(...ids.map((id) => fc.record({ id: fc.constant(id), answer: fc.constantFrom("yes", "no") }))),
  ),
  parts: names.map((list) => list.map((desc) => ({ partNo: null, desc, qty: 1 }))),
  tools: names,
  photoKeys: names,
});
const holds = (...property) => fc.assert(fc.property(...property), { seed: 6 });

test("a chat with nothing new changes nothing", () =>
  holds(content, content, (before, mine) => void expect(mergeChatContent(before, mine, before)).toEqual(mine)));

test("a draft with no edits follows the chat", () =>
  holds(content, content, (before, now) => {
    const merged = mergeChatContent(before, before, now);
    expect(merged.rootCause).toBe(now.rootCause);
    for (const list of ["checks", "parts", "tools"]) expect(new Set(merged[list])).toEqual(new Set(now[list]));
  }));

test("what the user added, changed or removed stays so", () =>
  holds(content, content, content, (before, mine, now) => {
    const merged = mergeChatContent(before, mine, now);
    if (mine.rootCause !== before.rootCause) expect(merged.rootCause).toBe(mine.rootCause);
    for (const tool of mine.tools) if (!before.tools.includes(tool)) expect(merged.tools).toContain(tool);
    for (const tool of before.tools) if (!mine.tools.includes(tool)) expect(merged.tools).not.toContain(tool);
    for (const check of mine.checks)
      if (before.checks.find(({ id }) => id === check.id)?.answer !== check.answer)
        expect(merged.checks).toContainEqual(check);
  }));
