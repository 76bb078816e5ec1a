import type { DailySeries } from "@/lib/domain/trends/dailySeries";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { countDaysBetween } from "@/lib/time/localDate";

import type { TrendContext, TrendMetric } from "./TrendMetric";

/** With fewer days in either period, a change would mostly be noise. */
const MIN_COMPARED_DAY_COUNT = 3;
const MIN_COMPARED_FRACTION = 0.25;
const MIN_SCORE_CHANGE = 0.5;

/** `6.5 out of 10`, `97%` or `7 h 10`. */
export function formatWithUnit({ formatNumber, unit }: TrendMetric, value: number | null): string {
  return `${formatNumber(value)}${unit === "" || unit === "%" ? "" : " "}${unit}`;
}

/** `2 of 4 days`. The days before both onboarding and the first value are not counted. */
function describeCoverage(series: DailySeries, { trackingStartDate, t }: TrendContext): string {
  const firstValueIndex = series.values.findIndex((value) => value !== null);
  const trackingStartIndex = countDaysBetween(series.range.startDate, trackingStartDate);
  const skippedDayCount = Math.max(Math.min(firstValueIndex, trackingStartIndex), 0);
  return t("trends.coverage", {
    recordedCount: series.recordedDayCount,
    count: series.dayCount - skippedDayCount,
  });
}

/** `Average 7 over 2 of 4 days` */
export function describeAverage(metric: TrendMetric, context: TrendContext): string {
  const { t } = context;
  const { mean, values, recordedDayCount } = metric.series;
  if (mean === null) return t("trends.noValues");
  if (metric.isYesNo) {
    const yesCount = values.filter((value) => value === 1).length;
    return t("trends.yesCount", { yesCount, count: recordedDayCount });
  }
  return t("trends.average", {
    mean: formatWithUnit(metric, mean),
    coverage: describeCoverage(metric.series, context),
  });
}

/** The caption under a large mean: `Average over 2 of 4 days`. */
export function describeAverageBasis(metric: TrendMetric, context: TrendContext): string {
  if (metric.isYesNo) return describeAverage(metric, context);
  return context.t("trends.averageBasis", { coverage: describeCoverage(metric.series, context) });
}

/** Compares two score series of equal length. Null when either has too few days. */
export function describeScoreChange(
  series: DailySeries,
  previousSeries: DailySeries,
  t: Translate,
): string | null {
  const dayCount = Math.min(series.recordedDayCount, previousSeries.recordedDayCount);
  if (series.mean === null || previousSeries.mean === null) return null;
  if (dayCount < Math.max(MIN_COMPARED_DAY_COUNT, MIN_COMPARED_FRACTION * series.dayCount))
    return null;

  const change = series.mean - previousSeries.mean;
  const values = { previousMean: formatNumber(previousSeries.mean), dayCount: series.dayCount };
  if (Math.abs(change) < MIN_SCORE_CHANGE) return t("trends.change.same", values);
  return t(change > 0 ? "trends.change.higher" : "trends.change.lower", values);
}
