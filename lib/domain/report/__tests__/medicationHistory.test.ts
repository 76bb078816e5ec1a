import type { Medication } from "@/lib/contracts/medication";
import { buildDailyPhase, buildIntervalPhase, buildMedication } from "@/test/medicationBuilders";

import { listMedicationChanges } from "../medicationHistory";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };
const FIRST_PHASE = buildDailyPhase({ startDate: "2026-06-01", endDate: "2027-01-10" });

function listChanges(overrides: Partial<Medication>) {
  const changes = listMedicationChanges([buildMedication(overrides)], JANUARY);
  return changes.map(({ date, kind }) => `${date} ${kind}`);
}

test("a start and an end in the range are both listed", () => {
  expect(listChanges({ phases: [buildDailyPhase({ endDate: "2027-01-20" })] })).toEqual([
    "2027-01-01 started",
    "2027-01-20 ended",
  ]);
});

test("a new dose is a change", () => {
  const phases = [FIRST_PHASE, buildDailyPhase({ startDate: "2027-01-11", dose: 150 })];

  expect(listChanges({ phases })).toEqual(["2027-01-11 changed"]);
});

test("a new time of day is not a change", () => {
  const phases = [FIRST_PHASE, buildDailyPhase({ startDate: "2027-01-11", times: ["21:00"] })];

  expect(listChanges({ phases })).toEqual([]);
});

test("a gap in a daily medicine is a pause", () => {
  const phases = [FIRST_PHASE, buildDailyPhase({ startDate: "2027-01-12" })];

  expect(listChanges({ phases })).toEqual(["2027-01-10 paused", "2027-01-12 resumed"]);
});

test("a pause that has not ended is not an end", () => {
  const pausedPhases = [buildDailyPhase({ startDate: "2027-01-11" })];

  expect(listChanges({ phases: [FIRST_PHASE], pausedPhases })).toEqual(["2027-01-10 paused"]);
});

test("an infusion that moved by a week is not a pause", () => {
  const phases = [
    buildIntervalPhase({ startDate: "2026-11-16", endDate: "2027-01-11", intervalDays: 56 }),
    buildIntervalPhase({ startDate: "2027-01-18", intervalDays: 56 }),
  ];

  expect(listChanges({ phases })).toEqual([]);
});
