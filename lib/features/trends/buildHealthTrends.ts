import type { HealthMetric, HealthSample, WearableLink } from "@/lib/contracts/health";
import { selectComparableSeries, type SeriesKind } from "@/lib/domain/health/comparableSeries";
import {
  compareWithBaseline,
  COMPARISON_WINDOW_DAYS,
  getComparisonWindows,
  type ComparisonWindows,
} from "@/lib/domain/health/compareWithBaseline";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { buildDailySeries } from "@/lib/domain/trends/dailySeries";
import {
  formatMetricNumber,
  formatMetricValue,
  formatUsualRange,
  getMetricName,
  getMetricUnit,
  METRIC_DISPLAY_ORDER,
} from "@/lib/features/wearables/metricPresentation";
import { getEarlierDate, type DateRange } from "@/lib/time/localDate";

import type { ChartText, TrendContext, TrendMetric } from "./TrendMetric";

const AXIS_STEPS: Partial<Record<SeriesKind, number>> = { sleepMin: 60, temp: 0.1, skinTemp: 0.1 };
/** These grow during the day, so today's value would pull the line and the mean down. */
const CUMULATIVE_METRICS: readonly HealthMetric[] = ["steps", "exerciseMin", "activeKcal"];

/** `range`, extended to the days that the usual range comes from. */
export function getHealthSampleRange({ startDate, endDate }: DateRange): DateRange {
  const baselineStartDate = getComparisonWindows(endDate).whole.startDate;
  return { startDate: getEarlierDate(startDate, baselineStartDate), endDate };
}

function buildHealthTrend(
  metric: HealthMetric,
  metricSamples: readonly HealthSample[],
  windows: ComparisonWindows,
  { range, t }: TrendContext,
): TrendMetric {
  const { kind, samples } = selectComparableSeries(metricSamples, metric);
  const { usualRange } = compareWithBaseline(
    samples.slice(-COMPARISON_WINDOW_DAYS),
    metric,
    windows,
  );
  const isCumulative = CUMULATIVE_METRICS.includes(metric);
  const title = getMetricName(kind, t);
  const unit = getMetricUnit(kind, t);

  function getChartText(): ChartText {
    const hasOtherSource = metricSamples.some(
      ({ date, sourceDevice }) =>
        sourceDevice !== samples[0]?.sourceDevice && date >= range.startDate,
    );
    return {
      axisTitle: unit === "" ? title : t("trends.axisTitles.withUnit", { title, unit }),
      usualRangeLabel:
        usualRange &&
        t("trends.legend.usualRange", { range: formatUsualRange(kind, usualRange, t) }),
      notes: [
        kind === "skinTemp" && t("trends.notes.skinTemperature"),
        isCumulative && t("trends.notes.cumulative"),
        hasOtherSource && t("trends.notes.otherSource"),
      ].filter((note) => note !== false),
    };
  }

  return {
    key: metric,
    title,
    series: buildDailySeries(range, samples, ({ date, value }) =>
      isCumulative && date === range.endDate ? null : value,
    ),
    unit,
    axisOptions: {
      minStep: AXIS_STEPS[kind] ?? 1,
      includedValues: usualRange ? [usualRange.min, usualRange.max] : [],
    },
    formatNumber: (value) => formatMetricNumber(kind, value, t),
    formatDayValue: (value) => formatMetricValue(kind, value, t),
    bands: usualRange ? [{ from: usualRange.min, to: usualRange.max, tone: "neutral" }] : [],
    getChartText,
  };
}

/** One trend for each granted metric. `healthSamples` covers `getHealthSampleRange`. */
export function buildHealthTrends(
  healthSamples: readonly HealthSample[],
  wearableLink: WearableLink | null,
  context: TrendContext,
): TrendMetric[] {
  const windows = getComparisonWindows(context.range.endDate);
  const samplesByMetric = groupBy(healthSamples, ({ metric }) => metric);
  return METRIC_DISPLAY_ORDER.filter((metric) => wearableLink?.grantedMetrics.includes(metric)).map(
    (metric) => buildHealthTrend(metric, samplesByMetric.get(metric) ?? [], windows, context),
  );
}
