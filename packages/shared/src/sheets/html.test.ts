import fc from "fast-check";
import { expect, test } from "vitest";
import { html } from "./html";

test("any value comes out as text that reads the same", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."<>&\"'#;60a \n") });
  fc.assert(
    fc.property(typed, (value) => {
      const { markup } = html`${[value]}`;
      expect(markup).not.toMatch(/[<>"']/);
      expect(markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(value);
    }),
    { seed: 1 },
  );
});

test("nests markup and drops what is absent, but not zero", () => {
  expect(html`<p>${[html`<b>${"<"}</b>`, false, null, undefined, 0]}</p>`.markup).toBe("<p><b>&#60;</b>0</p>");
});
