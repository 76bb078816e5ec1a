import { buildCheckIn } from "@/test/checkInBuilders";

import { averageSeries } from "../averageSeries";
import { buildScoreSeries } from "../dailySeries";

const range = { startDate: "2027-01-07", endDate: "2027-01-10" };
const checkIns = [
  buildCheckIn({ date: "2027-01-07", liquidStools: 8 }),
  buildCheckIn({ date: "2027-01-10", liquidStools: 6 }),
];

test("scores 8, none, none, 6 average 7 over 2 of 4 days", () => {
  expect(buildScoreSeries(range, checkIns, "HBI")).toMatchObject({
    values: [8, null, null, 6],
    mean: 7,
    recordedDayCount: 2,
    dayCount: 4,
    latest: { date: "2027-01-10", value: 6 },
  });
});

test("a score of 0 is a value, not a gap", () => {
  const series = buildScoreSeries(range, [buildCheckIn({ date: "2027-01-08" })], "HBI");

  expect(series).toMatchObject({ values: [null, 0, null, null], mean: 0, recordedDayCount: 1 });
});

test("a check-in of the other index is a gap", () => {
  const colitisCheckIn = buildCheckIn({ date: "2027-01-08", scoreType: "SCCAI", blood: 1 });

  const series = buildScoreSeries(range, [...checkIns, colitisCheckIn], "HBI");

  expect(series.values).toEqual([8, null, null, 6]);
});

test("a range without check-ins has no mean, extremes or latest value", () => {
  const series = buildScoreSeries(range, [buildCheckIn({ date: "2027-01-06" })], "HBI");

  expect(series).toMatchObject({ mean: null, min: null, max: null, latest: null });
});

test("periods end on the last day and leave missing days out of their means", () => {
  expect(averageSeries(buildScoreSeries(range, checkIns, "HBI"), 3)).toEqual([
    { firstDayIndex: 0, lastDayIndex: 0, recordedDayCount: 1, mean: 8 },
    { firstDayIndex: 1, lastDayIndex: 3, recordedDayCount: 1, mean: 6 },
  ]);
});
