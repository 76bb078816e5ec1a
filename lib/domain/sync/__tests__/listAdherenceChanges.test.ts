import type { Medication } from "@/lib/contracts/medication";
import { buildDailyPhase, buildMedication } from "@/test/medicationBuilders";

import { listAdherenceChanges } from "../listAdherenceChanges";

const RANGE = { startDate: "2027-01-08", endDate: "2027-01-10" };

function buildSnapshot(time: string, medications: Medication[] = [buildMedication()]) {
  return { medications, now: Date.parse(`${time}:00Z`), timeZone: "UTC" };
}

test.each([
  ["2027-01-10T09:00", "2027-01-10T19:59", []],
  ["2027-01-10T19:59", "2027-01-10T20:00", ["2027-01-10"]],
  ["2027-01-08T09:00", "2027-01-10T09:00", ["2027-01-08", "2027-01-09"]],
])("between %s and %s, the 08:00 dose turns missed on %j", (before, after, dates) => {
  expect(listAdherenceChanges(buildSnapshot(before), buildSnapshot(after), RANGE)).toEqual(dates);
});

test("an evening dose that turns missed the next morning changes its own date", () => {
  const medications = [buildMedication({ phases: [buildDailyPhase({ times: ["22:00"] })] })];
  const before = buildSnapshot("2027-01-10T09:00", medications);
  const after = buildSnapshot("2027-01-10T10:00", medications);

  expect(listAdherenceChanges(before, after, RANGE)).toEqual(["2027-01-09"]);
});

test("ending a phase changes only the dates after its end", () => {
  const ended = buildMedication({ phases: [buildDailyPhase({ endDate: "2027-01-09" })] });
  const after = buildSnapshot("2027-01-10T09:00", [ended]);

  expect(listAdherenceChanges(buildSnapshot("2027-01-10T09:00"), after, RANGE)).toEqual([
    "2027-01-10",
  ]);
});

test("deleting a medication changes each of its dates in the range", () => {
  const after = buildSnapshot("2027-01-10T09:00", []);

  expect(listAdherenceChanges(buildSnapshot("2027-01-10T09:00"), after, RANGE)).toEqual([
    "2027-01-08",
    "2027-01-09",
    "2027-01-10",
  ]);
});
