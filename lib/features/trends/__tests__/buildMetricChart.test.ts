import type { CheckIn } from "@/lib/contracts/checkIn";
import type { DoseEvent } from "@/lib/contracts/medication";
import { createTranslate } from "@/lib/i18n/translate";
import { getTrailingRange } from "@/lib/time/localDate";
import { buildCheckIn } from "@/test/checkInBuilders";
import { TODAY } from "@/test/FakeClock";
import { buildHealthSeries, buildShiftedSeries, buildWearableLink } from "@/test/healthBuilders";
import { buildBiologic, buildDoseEvent } from "@/test/medicationBuilders";

import { buildHealthTrends } from "../buildHealthTrends";
import { buildMetricChart } from "../buildMetricChart";
import { buildScoreTrends } from "../buildScoreTrends";
import { buildSymptomTrends } from "../buildSymptomTrends";
import { describeAverage } from "../describeTrend";

const biologic = buildBiologic();

function buildContext(dayCount = 7) {
  const range = getTrailingRange(TODAY, dayCount);
  return { range, trackingStartDate: "2025-01-01", t: createTranslate("patient") };
}

function buildScoreChart(checkIns: CheckIn[], doseEvents: DoseEvent[] = [], dayCount = 7) {
  const context = buildContext(dayCount);
  const records = { checkIns, stoolEntries: [], medications: [biologic], doseEvents };
  return buildMetricChart(buildScoreTrends(records, context)[0]!, context);
}

test("a dose is marked on the day it was really taken", () => {
  const lateDose = buildDoseEvent(biologic, "2026-12-21", { actedDate: "2027-01-06" });

  expect(buildScoreChart([buildCheckIn()], [lateDose]).markers).toEqual([2]);
});

test("a remission score with a warning sign is flagged", () => {
  const chart = buildScoreChart([buildCheckIn({ pain: 3 })]);

  expect(chart.alertIndexes).toEqual([6]);
  expect(chart.labels?.describePoint(6).detail).toBe("Today · Warning sign");
});

test("a year has one point a week, and a warning sign flags its week", () => {
  const checkIns = [buildCheckIn({ date: "2027-01-05", pain: 3 }), buildCheckIn({ pain: 1 })];

  const chart = buildScoreChart(checkIns, [], 365);

  expect(chart.alertIndexes).toEqual([52]);
  expect(chart.labels?.describePoint(52)).toEqual({
    title: "Average 2",
    detail: "Jan 4 – Jan 10 · Warning sign",
  });
});

test("the days since onboarding count as missed, also before the first check-in", () => {
  const context = { ...buildContext(30), trackingStartDate: "2027-01-06" };

  const [energy] = buildSymptomTrends([buildCheckIn({ energy: 6 })], [], context);

  expect(describeAverage(energy!, context)).toBe("Average 6 out of 10 over 1 of 5 days");
});

test("an unanswered yes/no symptom is not counted as a no", () => {
  const symptom = { id: "dairy", name: "Dairy", type: "bool", archived: false, order: 0 } as const;
  const checkIns = [
    buildCheckIn({ date: "2027-01-08", customValues: [{ symptomId: "dairy", value: 1 }] }),
    buildCheckIn({ date: "2027-01-09" }),
    buildCheckIn({ customValues: [{ symptomId: "dairy", value: 0 }] }),
  ];

  const trend = buildSymptomTrends(checkIns, [symptom], buildContext()).at(-1)!;

  expect(describeAverage(trend, buildContext())).toBe("Yes on 1 of 2 answered days");
});

test("today's partial step count is left out of the average", () => {
  const link = buildWearableLink({ grantedMetrics: ["steps"] });

  const [steps] = buildHealthTrends(buildHealthSeries("steps", [8000, 300]), link, buildContext());

  expect(steps?.series.mean).toBe(8000);
});

test("the usual range of a 7-day chart comes from the weeks before it", () => {
  const link = buildWearableLink({ grantedMetrics: ["rhr"] });

  const [heartRate] = buildHealthTrends(buildShiftedSeries("rhr", 60, 70), link, buildContext());

  expect(heartRate?.bands).toEqual([{ from: 58.5, to: 61.5, tone: "neutral" }]);
});
