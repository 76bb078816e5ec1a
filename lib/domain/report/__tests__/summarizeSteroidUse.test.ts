import type { DoseEvent } from "@/lib/contracts/medication";
import { buildDailyPhase, buildDoseEvent, buildMedication } from "@/test/medicationBuilders";

import { summarizeSteroidUse } from "../summarizeSteroidUse";

const prednisone = buildMedication({ id: "prednisone", class: "steroid" });
const budesonide = buildMedication({ id: "budesonide", class: "steroid" });
const azathioprine = buildMedication();

function summarizeEvents(events: DoseEvent[]) {
  return summarizeSteroidUse([prednisone, budesonide, azathioprine], events, "2027-01-10");
}

function summarizeDates(dates: string[]) {
  return summarizeEvents(dates.map((date) => buildDoseEvent(prednisone, date)));
}

test("two steroids on one date are one steroid day", () => {
  const events = [prednisone, budesonide].map((steroid) => buildDoseEvent(steroid, "2027-01-05"));

  expect(summarizeEvents(events).dayCount).toBe(1);
});

test("a skipped steroid and another class of medicine do not count", () => {
  const events = [
    buildDoseEvent(prednisone, "2027-01-05", { status: "skipped" }),
    buildDoseEvent(azathioprine, "2027-01-06"),
  ];

  expect(summarizeEvents(events)).toEqual({ dayCount: 0, courseCount: 0, lastDate: undefined });
});

test("the window is exactly 365 days", () => {
  expect(summarizeDates(["2026-01-10", "2026-01-11"]).dayCount).toBe(1);
});

test.each([
  ["2026-12-16", 1],
  ["2026-12-17", 2],
])("doses on 2026-12-01 and %s are %i courses", (secondDate, courseCount) => {
  expect(summarizeDates(["2026-12-01", secondDate]).courseCount).toBe(courseCount);
});

test("weeks without a logged dose do not split a scheduled course", () => {
  const phases = [buildDailyPhase({ startDate: "2026-11-01", endDate: "2026-12-31" })];
  const steroid = buildMedication({ class: "steroid", phases });
  const events = ["2026-11-01", "2026-12-20"].map((date) => buildDoseEvent(steroid, date));

  expect(summarizeSteroidUse([steroid], events, "2027-01-10").courseCount).toBe(1);
});
