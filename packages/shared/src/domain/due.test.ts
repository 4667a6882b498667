import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { translator } from "../locales";
import { addMonths, dueList, dueState, watchFrom } from "./due";
import { dueReason } from "./due-words";
import { addReading, meterOf } from "./hour-meter";

const seeded = { seed: 7, numRuns: 300 };
const NO_TIMING = {
  intervalHours: null,
  intervalMonths: null,
  lastDoneDate: null,
  lastDoneHours: null,
  lastDoneHoursAt: null,
};
const task = (fields) => ({ ...NO_TIMING, ...fields });
const meter = (runHours) => ({ runHours, readings: [] });
const minute = (index) => new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
const dates = fc
  .date({ min: new Date("1990-01-01"), max: new Date("2110-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const tenths = (max, min = 0) => fc.integer({ min, max: max * 10 }).map((value) => value / 10);
const anyTask = fc.record({
  intervalHours: fc.option(tenths(2000, 1)),
  intervalMonths: fc.option(fc.integer({ min: 1, max: 120 })),
  lastDoneDate: fc.option(dates),
  lastDoneHours: fc.option(tenths(3000)),
  lastDoneHoursAt: fc.constant(null),
});
const anyMeter = fc.option(tenths(5000)).map(meter);

afterEach(() => vi.unstubAllEnvs());

test.each([
  [1224.9, "ok"],
  [1225, "soon"],
  [1249.9, "soon"],
  [1250, "due"],
])("250 h after 1000 h, at %s h it is %s", (hours, status) => {
  expect(dueState(task({ intervalHours: 250, lastDoneHours: 1000 }), meter(hours), "2026-01-01").status).toBe(status);
});

test.each([
  ["2024-02-14", "ok"],
  ["2024-02-15", "soon"],
  ["2024-02-28", "soon"],
  ["2024-02-29", "due"],
])("a month after 31 January of a leap year, on %s it is %s", (today, status) => {
  expect(dueState(task({ intervalMonths: 1, lastDoneDate: "2024-01-31" }), meter(null), today).status).toBe(status);
});

test("months clamp to the month's end, in every time zone", () => {
  const isLeap = (year) => year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const zones = fc.constantFrom(
    "Pacific/Honolulu",
    "America/Sao_Paulo",
    "Europe/Rome",
    "Asia/Kolkata",
    "Pacific/Auckland",
    "Pacific/Tongatapu",
  );
  fc.assert(
    fc.property(dates, fc.integer({ min: 1, max: 240 }), zones, (date, months, zone) => {
      vi.stubEnv("TZ", zone);
      const [year, month, day] = date.split("-").map(Number);
      const total = year * 12 + month - 1 + months;
      const [toYear, toMonth] = [Math.floor(total / 12), total % 12];
      const length = [31, isLeap(toYear) ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][toMonth];
      const expected = [toYear, toMonth + 1, Math.min(day, length)]
        .map((part) => String(part).padStart(2, "0"))
        .join("-");
      expect(addMonths(date, months)).toBe(expected);
      expect(dueState(task({ intervalMonths: months, lastDoneDate: date }), meter(null), expected)).toMatchObject({
        status: "due",
        daysLeft: 0,
      });
    }),
    seeded,
  );
});

test("tenths never drift: a task falls due on the very tenth", () => {
  fc.assert(
    fc.property(fc.nat(500_000), fc.integer({ min: 1, max: 50_000 }), (done, interval) => {
      const timing = task({ intervalHours: interval / 10, lastDoneHours: done / 10 });
      expect(dueState(timing, meter((done + interval) / 10), "2026-01-01").status).toBe("due");
      expect(dueState(timing, meter((done + interval - 1) / 10), "2026-01-01").status).not.toBe("due");
    }),
    seeded,
  );
});

test("a condition that lacks a value is skipped and named; with none left, the task is due", () => {
  fc.assert(
    fc.property(anyTask, anyMeter, dates, (timing, reading, today) => {
      const { status, hoursLeft, daysLeft, missing } = dueState(timing, reading, today);
      if (hoursLeft === null && daysLeft === null) expect(status).toBe("due");
      expect(missing.some((name) => name.endsWith("Hours"))).toBe(timing.intervalHours !== null && hoursLeft === null);
      expect(missing.includes("lastDoneDate")).toBe(timing.intervalMonths !== null && daysLeft === null);
    }),
    seeded,
  );
});

test("the day from which a task is watched agrees with the due rule", () => {
  fc.assert(
    fc.property(anyTask, anyMeter, dates, (timing, reading, someDay) => {
      const from = watchFrom(timing, reading);
      const edge = from && from < "9999" ? [from, new Date(Date.parse(from) - 1).toISOString().slice(0, 10)] : [];
      for (const today of [someDay, ...edge])
        expect(dueState(timing, reading, today).status !== "ok").toBe(from <= today);
    }),
    seeded,
  );
});

test("hours run since a service carry over any number of meters, whatever order the readings arrive in", () => {
  const step = fc.record({ run: fc.nat(3000), newMeter: fc.option(fc.nat(500), { freq: 2 }), arrival: fc.nat() });
  fc.assert(
    fc.property(fc.array(step, { minLength: 1, maxLength: 30 }), (steps) => {
      let [shown, run] = [10_000, 0];
      const entries = steps.map((next, index) => {
        if (next.newMeter === null) run += next.run;
        shown = next.newMeter ?? shown + next.run;
        const meterReplaced = next.newMeter !== null;
        return {
          id: String(index),
          hours: shown / 10,
          readAt: minute(index + 1),
          meterReplaced,
          arrival: meterReplaced ? -1 : next.arrival,
        };
      });
      let log = [{ id: "first", hours: 1000, readAt: minute(0), meterReplaced: false }];
      for (const entry of entries.sort((a, b) => a.arrival - b.arrival)) log = addReading(log, entry).log;
      const timing = task({ intervalHours: 250, lastDoneHours: 1000, lastDoneHoursAt: minute(0) });
      expect(meterOf(log).runHours).toBe(shown / 10);
      expect(dueState(timing, meterOf(log), "2026-01-01").hoursLeft).toBe((2500 - run) / 10);
    }),
    seeded,
  );
});

test("the list puts due before soon, each with its reason", () => {
  const item = { id: "e", name: "", maker: "Kohler", model: "20EFOZD", ...meter(1280) };
  const tasks = [
    task({ id: "soon", intervalMonths: 1, lastDoneDate: "2026-01-10" }),
    task({ id: "fine", intervalHours: 500, lastDoneHours: 1000 }),
    task({ id: "never", intervalMonths: 6 }),
    task({ id: "over", intervalHours: 250, lastDoneHours: 1000, intervalMonths: 12, lastDoneDate: "2026-01-01" }),
  ].map((timing) => ({ ...timing, equipmentId: "e" }));
  expect(
    dueList(tasks, [item], "2026-02-01").map((entry) => [entry.taskId, dueReason(entry, translator("en"), String)]),
  ).toEqual([
    ["over", "30 h over"],
    ["never", "date last done unknown"],
    ["soon", "in 9 days"],
  ]);
});
