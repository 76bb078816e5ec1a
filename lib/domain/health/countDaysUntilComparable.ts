import type { HealthMetric, HealthSample } from "@/lib/contracts/health";
import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";

import { selectComparableSeries } from "./comparableSeries";
import {
  COMPARISON_WINDOW_DAYS,
  MIN_BASELINE_DAY_COUNT,
  MIN_RECENT_DAY_COUNT,
  RECENT_WINDOW_DAYS,
} from "./compareWithBaseline";

/** The result for a metric that has no sample. */
export const MAX_DAYS_UNTIL_COMPARABLE = MIN_BASELINE_DAY_COUNT + RECENT_WINDOW_DAYS;

/** The days until `metric` has a z-score, if every day after `date` brings a sample. */
export function countDaysUntilComparable(
  samples: readonly HealthSample[],
  metric: HealthMetric,
  date: LocalDate,
): number {
  let agesInDays = selectComparableSeries(samples, metric).samples.map((sample) =>
    countDaysBetween(sample.date, date),
  );
  for (let dayCount = 0; dayCount < MAX_DAYS_UNTIL_COMPARABLE; dayCount += 1) {
    const recentCount = agesInDays.filter((age) => age < RECENT_WINDOW_DAYS).length;
    const windowCount = agesInDays.filter((age) => age < COMPARISON_WINDOW_DAYS).length;
    const baselineCount = windowCount - recentCount;
    if (recentCount >= MIN_RECENT_DAY_COUNT && baselineCount >= MIN_BASELINE_DAY_COUNT) {
      return dayCount;
    }
    agesInDays = [0, ...agesInDays.map((age) => age + 1)];
  }
  return MAX_DAYS_UNTIL_COMPARABLE;
}
