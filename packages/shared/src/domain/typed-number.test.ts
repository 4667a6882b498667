import fc from "fast-check";
import { expect, test } from "vitest";
import { LANGUAGES } from "../locales";
import { readTypedNumber } from "./typed-number";

test.each([
  ["12,5", "en", "12.5"],
  ["12.5", "de", "12.5"],
  ["1.250,50", "it", "1250.50"],
  ["1,250.50", "it", "1250.50"],
  ["1.250", "de", "1250"],
  ["1.250", "en", "1.250"],
  ["0.250", "de", "0.250"],
  ["1 250,5", "fr", "1250.5"],
  [",5", "es", "0.5"],
  ["12 5", "fr", null],
  ["1,2,3", "en", null],
  ["12 h", "en", null],
  [".", "en", null],
])("%s in %s is %s", (typed, language, expected) => {
  expect(readTypedNumber(typed, language)).toBe(expected);
});

test("reads back whatever each language prints", () => {
  fc.assert(
    fc.property(fc.nat(2_000_000_000), fc.constantFrom(...LANGUAGES), (cents, language) => {
      expect(Number(readTypedNumber((cents / 100).toLocaleString(language), language))).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});
