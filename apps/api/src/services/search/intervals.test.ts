import fc from "fast-check";
import { expect, test } from "vitest";
import { intervalIn } from "./intervals";
import { faultCodesOn, tasksOn } from "./proposals";

const page = (...blocks) => ({ page: 1, language: "en", blocks });
const paragraph = (text) => ({ kind: "paragraph", text });
const heading = (text) => ({ kind: "heading", text });
const rows = (header, ...body) => body.map((cells) => ({ kind: "row", header, cells }));

test.each([
  ["Every 1,000 hours or two years", 1000, 24],
  ["after the first 50 hours, then every 200 hours", 200, null],
  ["Après les 50 premières heures, puis toutes les 300 heures", 300, null],
  ["alle 500 Betriebsstunden oder jährlich", 500, 12],
  ["cada seis meses", null, 6],
  ["ogni 100 ore", 100, null],
])("%s", (text, intervalHours, intervalMonths) => expect(intervalIn(text)).toEqual({ intervalHours, intervalMonths }));

test("any whole number of hours and months is read back", () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 20_000 }),
      fc.integer({ min: 1, max: 99 }),
      (intervalHours, intervalMonths) => {
        expect(intervalIn(`every ${intervalHours.toLocaleString("en")} h or ${intervalMonths} months`)).toEqual({
          intervalHours,
          intervalMonths,
        });
      },
    ),
    { seed: 7 },
  ));

test("a chart gives the recurring tick, a list takes its heading's interval, and a warranty is no task", () => {
  const chart = rows(
    ["Item", "First 20 hours", "Every 100 hours", "Every 300 hours"],
    ["Change the gear oil", "x", "", "x"],
  );
  const prose = [
    heading("Every 6 months"),
    paragraph("• Grease the hinge."),
    paragraph("The warranty lasts 24 months."),
  ];
  expect(tasksOn(page(...chart, ...prose))).toMatchObject([
    { title: "Change the gear oil", intervalHours: 300 },
    { title: "Grease the hinge", intervalMonths: 6 },
  ]);
});

test("codes are taken from fault tables and lists, but a bolt is not one", () => {
  const engine = rows(["SPN", "FMI", "Description"], ["110", "0", "Coolant too hot"]);
  const bolts = [heading("Fasteners"), ...rows(["Thread", "Use"], ["M8", "Pump cover"])];
  const blinks = [heading("Fault light"), heading("2 flashes"), paragraph("The fan is blocked.")];
  expect(faultCodesOn(page(...engine, ...bolts, ...blinks))).toEqual([
    { code: "SPN 110 FMI 0", meaning: "Coolant too hot" },
    { code: "2 flashes", meaning: "The fan is blocked." },
  ]);
});
