import { calculateMean } from "../statistics/descriptiveStatistics";
import type { DailySeries } from "./dailySeries";

export type PeriodMean = {
  /** Indexes into the `values` of the series. Both are inclusive. */
  firstDayIndex: number;
  lastDayIndex: number;
  recordedDayCount: number;
  mean: number | null;
};

/** The mean of each `periodDays` days, oldest first. Only the oldest period can be shorter. */
export function averageSeries({ values }: DailySeries, periodDays: number): PeriodMean[] {
  const periods: PeriodMean[] = [];
  for (let lastDayIndex = values.length - 1; lastDayIndex >= 0; lastDayIndex -= periodDays) {
    const firstDayIndex = Math.max(lastDayIndex - periodDays + 1, 0);
    const recordedValues = values
      .slice(firstDayIndex, lastDayIndex + 1)
      .filter((value) => value !== null);
    periods.push({
      firstDayIndex,
      lastDayIndex,
      recordedDayCount: recordedValues.length,
      mean: calculateMean(recordedValues),
    });
  }
  return periods.reverse();
}
