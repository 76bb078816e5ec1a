import type { Medication } from "@/lib/contracts/medication";
import { addDays } from "@/lib/time/localDate";
import { buildCheckIn } from "@/test/checkInBuilders";
import { buildBiologic, buildDoseEvent, buildIntervalPhase } from "@/test/medicationBuilders";

import { buildDoseCycleSummary, type DoseCycleInput } from "../buildDoseCycleSummary";

const getDate = (dayIndex: number) => addDays("2027-01-04", dayIndex);
const biologic = buildBiologic();

function buildDoses(dayIndexes: number[], medication: Medication = biologic) {
  return dayIndexes.map((dayIndex) => buildDoseEvent(medication, getDate(dayIndex)));
}

function buildScores(scoresByDayIndex: Record<number, number>) {
  return Object.entries(scoresByDayIndex).map(([dayIndex, liquidStools]) =>
    buildCheckIn({ date: getDate(Number(dayIndex)), liquidStools }),
  );
}

function buildSummary(overrides: Partial<DoseCycleInput>) {
  return buildDoseCycleSummary({
    medication: biologic,
    doseEvents: buildDoses([0, 14]),
    checkIns: [],
    scoreType: "HBI",
    date: getDate(27),
    ...overrides,
  });
}

test("a bucket averages the same day of each cycle", () => {
  const summary = buildSummary({ checkIns: buildScores({ 3: 2, 17: 5 }) });

  expect(summary?.dayBuckets[3]).toEqual({ meanScore: 3.5, checkInCount: 2 });
});

test("a day without a check-in has no mean", () => {
  const summary = buildSummary({ checkIns: buildScores({ 3: 2 }) });

  expect(summary?.dayBuckets[4]).toEqual({ meanScore: null, checkInCount: 0 });
});

test("the days before a late dose land in the overdue bucket, and its real date is day 0", () => {
  const lateDose = buildDoseEvent(biologic, getDate(14), { actedDate: getDate(17) });

  const summary = buildSummary({
    doseEvents: [...buildDoses([0]), lateDose],
    checkIns: buildScores({ 14: 6, 16: 8, 17: 3 }),
  });

  expect(summary?.overdueBucket).toEqual({ meanScore: 7, checkInCount: 2 });
  expect(summary?.dayBuckets[0]).toEqual({ meanScore: 3, checkInCount: 1 });
});

test("a skipped dose starts no cycle", () => {
  const skippedDose = buildDoseEvent(biologic, getDate(14), { status: "skipped" });

  const summary = buildSummary({
    doseEvents: [...buildDoses([0]), skippedDose],
    checkIns: buildScores({ 15: 6 }),
  });

  expect(summary?.overdueBucket.checkInCount).toBe(1);
});

test.each([
  [26, 1],
  [27, 2],
])("on day %i there are %i full cycles", (dayIndex, expectedCount) => {
  const summary = buildSummary({ checkIns: buildScores({ 3: 2, 17: 5 }), date: getDate(dayIndex) });

  expect(summary?.fullCycleCount).toBe(expectedCount);
});

test("an early dose completes the cycle before it", () => {
  const earlyDose = buildDoseEvent(biologic, getDate(14), { actedDate: getDate(11) });

  const summary = buildSummary({
    doseEvents: [...buildDoses([0]), earlyDose],
    checkIns: buildScores({ 3: 2 }),
    date: getDate(11),
  });

  expect(summary?.fullCycleCount).toBe(1);
});

test("a cycle without a check-in is not full", () => {
  expect(buildSummary({ checkIns: buildScores({ 17: 5 }) })?.fullCycleCount).toBe(1);
});

test("induction cycles at another interval are left out", () => {
  const medication = buildBiologic({
    phases: [
      buildIntervalPhase({ endDate: getDate(13) }),
      buildIntervalPhase({ startDate: getDate(14), intervalDays: 56 }),
    ],
  });

  const summary = buildSummary({
    medication,
    doseEvents: buildDoses([0, 14], medication),
    checkIns: buildScores({ 3: 9, 17: 2 }),
  });

  expect(summary?.dayBuckets[3]).toEqual({ meanScore: 2, checkInCount: 1 });
});

test("check-ins of the other index are left out", () => {
  const summary = buildSummary({ checkIns: buildScores({ 3: 2 }), scoreType: "SCCAI" });

  expect(summary?.dayBuckets[3]?.checkInCount).toBe(0);
});

test("no day is overdue after the schedule has ended", () => {
  const medication = buildBiologic({ phases: [buildIntervalPhase({ endDate: getDate(10) })] });

  const summary = buildSummary({
    medication,
    doseEvents: buildDoses([0]),
    checkIns: buildScores({ 20: 4 }),
  });

  expect(summary?.overdueBucket.checkInCount).toBe(0);
});

test("a weekly medication that is not a biologic has no summary", () => {
  expect(buildSummary({ medication: buildBiologic({ class: "immunomodulator" }) })).toBeNull();
});
