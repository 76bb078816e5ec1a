import type { ScoreType } from "@/lib/contracts/checkIn";
import { SKIN_TEMPERATURE_SUFFIX, type HealthSample } from "@/lib/contracts/health";
import { addDays } from "@/lib/time/localDate";
import { TODAY } from "@/test/FakeClock";
import { buildHealthSeries, buildShiftedSeries, WATCH_APP } from "@/test/healthBuilders";

import { analyzeFlareRisk, assessFlareRisk } from "../assessFlareRisk";
import type { ScoredCheckIn } from "../assessScoreTrend";

const LAST_BASELINE_DATE = addDays(TODAY, -7);

function repeatValue(value: number, count: number): number[] {
  return Array<number>(count).fill(value);
}

/** One check-in a day, the last of them on `endDate`. */
function buildScores(scores: number[], scoreType: ScoreType = "HBI", endDate = TODAY) {
  return scores.map((score, index) => ({
    score,
    scoreType,
    date: addDays(endDate, index + 1 - scores.length),
  }));
}

function assessToday(healthSamples: HealthSample[], checkIns: ScoredCheckIn[] = []) {
  return assessFlareRisk({ date: TODAY, checkIns, healthSamples });
}

describe("required data", () => {
  test.each([
    [20, "insufficientData"],
    [21, "low"],
  ])("%i baseline days give %s", (baselineDayCount, expectedLevel) => {
    const samples = buildHealthSeries("rhr", repeatValue(60, baselineDayCount + 7));
    expect(assessToday(samples).riskLevel).toBe(expectedLevel);
  });

  test.each([
    [3, "insufficientData"],
    [4, "watch"],
  ])("%i recent days give %s", (recentDayCount, expectedLevel) => {
    const samples = [
      ...buildHealthSeries("rhr", repeatValue(60, 28), { endDate: LAST_BASELINE_DATE }),
      ...buildHealthSeries("rhr", repeatValue(70, recentDayCount)),
    ];
    expect(assessToday(samples).riskLevel).toBe(expectedLevel);
  });

  test("a sample 35 days old is outside the baseline", () => {
    const samples = [
      ...buildHealthSeries("rhr", [60], { endDate: addDays(TODAY, -35) }),
      ...buildHealthSeries("rhr", repeatValue(60, 27)),
    ];
    expect(assessToday(samples).riskLevel).toBe("insufficientData");
  });

  test("records after the date are ignored", () => {
    const endDate = addDays(TODAY, 7);
    const samples = [
      ...buildShiftedSeries("rhr", 60),
      ...buildHealthSeries("rhr", repeatValue(90, 7), { endDate }),
    ];
    expect(assessToday(samples, buildScores([1, 12], "HBI", endDate)).riskLevel).toBe("low");
  });

  test("a new source app does not inherit the baseline of the old one", () => {
    const samples = [
      ...buildHealthSeries("rhr", repeatValue(55, 28), { endDate: LAST_BASELINE_DATE }),
      ...buildHealthSeries("rhr", repeatValue(63, 7), { sourceDevice: "com.example.ring" }),
    ];
    expect(assessToday(samples).riskLevel).toBe("insufficientData");
  });

  test("a body temperature is left out of a skin temperature series", () => {
    const samples = [
      ...buildHealthSeries("temp", repeatValue(0, 34), {
        endDate: addDays(TODAY, -1),
        sourceDevice: `${WATCH_APP}${SKIN_TEMPERATURE_SUFFIX}`,
      }),
      ...buildHealthSeries("temp", [36.6]),
    ];
    expect(assessToday(samples).riskLevel).toBe("low");
  });
});

describe("wearable metrics", () => {
  const CHANGES = [
    ["rhr", 60, 66],
    ["hrv", 50, 40],
    ["sleepMin", 450, 380],
    ["temp", 36.6, 37],
  ] as const;

  test.each(CHANGES)("%s from %d to %d alone is watch", (metric, baseline, recent) => {
    const risk = assessToday(buildShiftedSeries(metric, baseline, recent));
    expect(risk).toEqual({ riskLevel: "watch", drivers: [metric] });
  });

  test.each(CHANGES)("a favorable change in %s triggers nothing", (metric, recent, baseline) => {
    const risk = assessToday(buildShiftedSeries(metric, baseline, recent));
    expect(risk).toEqual({ riskLevel: "low", drivers: [] });
  });

  test("two adverse metrics are elevated", () => {
    const samples = [...buildShiftedSeries("rhr", 60, 66), ...buildShiftedSeries("hrv", 50, 40)];
    expect(assessToday(samples)).toEqual({ riskLevel: "elevated", drivers: ["rhr", "hrv"] });
  });

  test("a constant baseline gives a z-score of 0, not NaN", () => {
    const healthSamples = buildShiftedSeries("rhr", 60);
    const { comparisons } = analyzeFlareRisk({ date: TODAY, checkIns: [], healthSamples });
    expect(comparisons[0]?.zScore).toBe(0);
  });

  test("the z-score divides by the sample standard deviation of the baseline", () => {
    const values = [...repeatValue(56, 14), ...repeatValue(64, 14), ...repeatValue(66, 7)];
    const healthSamples = buildHealthSeries("rhr", values);
    const { comparisons } = analyzeFlareRisk({ date: TODAY, checkIns: [], healthSamples });
    expect(comparisons[0]?.zScore).toBeCloseTo(6 / Math.sqrt((28 * 16) / 27));
  });

  test.each([
    [36.74, "low"],
    [36.75, "watch"],
  ])("a temperature of %d over a constant 36.6 is %s", (recent, expectedLevel) => {
    expect(assessToday(buildShiftedSeries("temp", 36.6, recent)).riskLevel).toBe(expectedLevel);
  });

  test("steps do not count", () => {
    const samples = [...buildShiftedSeries("rhr", 60), ...buildShiftedSeries("steps", 9000, 500)];
    expect(assessToday(samples).riskLevel).toBe("low");
  });
});

describe("clinical score", () => {
  test("HBI 3 then 9 is elevated with no wearable", () => {
    const risk = assessToday([], buildScores([3, 9]));
    expect(risk).toEqual({ riskLevel: "elevated", drivers: ["risingScore"] });
  });

  test.each([
    [[3, 5, 5], "elevated"],
    [[3, 14, 5], "low"],
    [[5, 7], "low"],
    [[0, 4], "low"],
  ])("HBI %j with steady metrics is %s", (scores, expectedLevel) => {
    const risk = assessToday(buildShiftedSeries("rhr", 60), buildScores(scores));
    expect(risk.riskLevel).toBe(expectedLevel);
  });

  test("SCCAI 2 then 3 is elevated", () => {
    expect(assessToday([], buildScores([2, 3], "SCCAI")).riskLevel).toBe("elevated");
  });

  test("six weeks at HBI 9 with steady wearable data never reads low", () => {
    const checkIns = buildScores(repeatValue(9, 42));
    const healthSamples = buildHealthSeries("rhr", repeatValue(60, 80));
    const levels = checkIns.map(
      ({ date }) => assessFlareRisk({ date, checkIns, healthSamples }).riskLevel,
    );
    expect(new Set(levels)).toEqual(new Set(["elevated"]));
  });

  test("a rise that is more than a week old no longer counts", () => {
    const checkIns = buildScores([3, 9], "HBI", LAST_BASELINE_DATE);
    expect(assessToday([], checkIns).riskLevel).toBe("insufficientData");
  });

  test("a change of index is not a rise", () => {
    const checkIns = [...buildScores([1], "HBI", addDays(TODAY, -1)), ...buildScores([3], "SCCAI")];
    expect(assessToday([], checkIns).riskLevel).toBe("insufficientData");
  });

  test("the order of the check-ins does not matter", () => {
    expect(assessToday([], buildScores([3, 9]).reverse()).riskLevel).toBe("elevated");
  });
});
