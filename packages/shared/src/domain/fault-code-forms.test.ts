import fc from "fast-check";
import { expect, test } from "vitest";
import {
  findFaultCodes,
  mentionsFaultCode,
  normalizeFaultCode,
  parseFaultCodes,
  sameFaultCode,
} from "./fault-code-forms";

const check = (property) => fc.assert(property, { seed: 7, numRuns: 200 });
const number = fc.integer({ min: 1, max: 999 });

test.each([
  ["SPN 110 FMI 0", ["110-0", "spn110 fmi0", "SPN 110, FMI 00"], ["110-1", "110"]],
  ["MID 128, SID 6, FMI 6", ["sid6 fmi6"], ["psid6 fmi6", "pid6 fmi6"]],
  ["P0217", ["p217", "P 0217", "code P0217"], ["P2170", "U0217", "217"]],
  ["P000F", ["p000f"], ["PF"]],
  ["VE.Bus Error 11", ["E11", "err #11", "11", "E–11", "e 11"], ["E1", "E111", "F11"]],
  ["0x0001000C", ["1000c", "0001000C", "0x1000c"], ["1000"]],
  ["3 flashes", ["three flashes", "3x", "blinks 3 times", "tres destellos", "blinkt dreimal"], ["33 flashes", "3"]],
  ["LOP", ["lop", "alarm LOP"], ["LO"]],
  ["Low Oil", ["low oil"], ["low"]],
])("%s is matched however it is typed, and only whole", (printed, same, different) => {
  for (const typed of same) {
    expect(sameFaultCode(printed, typed), typed).toBe(true);
    expect(mentionsFaultCode(`The panel shows ${printed}. Stop.`, typed), typed).toBe(true);
  }
  for (const typed of different) expect(sameFaultCode(printed, typed), typed).toBe(false);
});

test("a field may hold several codes", () => {
  const normals = (field) => parseFaultCodes(field).map(({ normal }) => normal);
  expect(normals("E11, P0217 and LOP; 110-0")).toEqual(["11", "p217", "lop", "spn110 fmi0"]);
  expect(normals("MID 128, SID 6, FMI 6, E4 E5")).toEqual(["sid6 fmi6", "4", "5"]);
  expect(normals(" ,, ")).toEqual([]);
});

test("ordinary words and numbers are not codes", () => {
  expect(findFaultCodes("Fill 11 litres, tra 3 e 5 bar, then wait 2.5 hours")).toEqual([]);
  expect(mentionsFaultCode("Then he stops", "HE")).toBe(false);
});

test("padding, case and separators never change a code", () =>
  check(
    fc.property(fc.constantFrom("E", "P", "AL"), number, fc.constantFrom("", "-", " "), (prefix, n, gap) => {
      const padded = prefix + gap + String(n).padStart(4, "0");
      expect(normalizeFaultCode(padded)).toBe(normalizeFaultCode(prefix.toLowerCase() + n));
    }),
  ));

test("one number is never found in another", () =>
  check(fc.property(number, number, (a, b) => mentionsFaultCode(`Error ${a}: stop`, `E${b}`) === (a === b))));

test("what is found stands at its place in the text", () =>
  check(
    fc.property(fc.string(), number, (noise, n) => {
      const text = `${noise} | E-${n} | ${noise}`;
      const found = findFaultCodes(text);
      expect(found.map(({ normal }) => normal)).toContain(String(n));
      for (const { typed, start, end } of found) expect(text.slice(start, end)).toBe(typed);
    }),
  ));
