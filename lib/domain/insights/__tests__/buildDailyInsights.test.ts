import { SAMPLE_BUILDERS } from "@/dev/samples/sampleBuilders";
import { readClock } from "@/lib/data/clock/clockSlice";
import { getTrailingRange, listDates } from "@/lib/time/localDate";
import { buildCheckIn } from "@/test/checkInBuilders";
import { FakeClock, TODAY } from "@/test/FakeClock";

import { assessFlareRisk } from "../assessFlareRisk";
import { buildDailyInsights } from "../buildDailyInsights";

test("an insight holds the wellness score and the flare risk of its check-in", () => {
  const checkIns = [
    buildCheckIn({ score: 8, pain: 2, energy: 5 }),
    buildCheckIn({ date: "2027-01-09" }),
  ];
  expect(buildDailyInsights({ checkIns, healthSamples: [] }).at(-1)).toEqual({
    date: TODAY,
    wellness: 48,
    provisional: true,
    flareRisk: "elevated",
    drivers: ["risingScore"],
  });
});

test("the 14th check-in is the first that is not provisional", () => {
  const checkIns = listDates(getTrailingRange(TODAY, 15)).map((date) => buildCheckIn({ date }));
  const insights = buildDailyInsights({ checkIns, healthSamples: [] });
  expect(insights.slice(12).map(({ provisional }) => provisional)).toEqual([true, false, false]);
});

test("each insight equals an assessment over the whole history", () => {
  const sample = SAMPLE_BUILDERS["Crohn’s on a biologic"](readClock(new FakeClock()));
  const { checkIns = [], healthSamples = [] } = sample;

  const risks = buildDailyInsights({ checkIns, healthSamples }).map(({ flareRisk, drivers }) => ({
    riskLevel: flareRisk,
    drivers,
  }));

  expect(risks.length).toBeGreaterThan(250);
  expect(risks).toEqual(
    checkIns.map(({ date }) => assessFlareRisk({ date, checkIns, healthSamples })),
  );
});
