import { averageSeries, type PeriodMean } from "@/lib/domain/trends/averageSeries";
import {
  formatDate,
  formatFullDate,
  formatMonthDay,
  formatRelativeDate,
  formatShortMonth,
} from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import {
  addDays,
  countDaysBetween,
  isInRange,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";
import type { AxisLabel } from "@/lib/ui/charts/ChartAxes";
import type { Readout } from "@/lib/ui/charts/ChartFrame";
import type { LineChartProps } from "@/lib/ui/charts/LineChart";
import { toIndexedPoints } from "@/lib/ui/charts/lineGeometry";

import { describeAverage, formatWithUnit } from "./describeTrend";
import type { TrendContext, TrendMetric } from "./TrendMetric";

const WEEK_DAY_COUNT = 7;
/** Above these counts a day is narrower than the line, so a point stands for a week. */
const MAX_CHART_DAY_COUNT = 90;
const MAX_SPARKLINE_DAY_COUNT = 30;

/** `weeks` is null for one point a day. The `x` of a point is a day index either way. */
function buildPlot(metric: TrendMetric, weeks: readonly PeriodMean[] | null): LineChartProps {
  const { series, axisOptions, bands = [], isYesNo = false } = metric;
  return {
    points:
      weeks?.map(({ lastDayIndex, mean }) => ({ x: lastDayIndex, value: mean })) ??
      toIndexedPoints(series.values),
    xRange: { start: 0, end: series.dayCount - 1 },
    axisOptions,
    bands,
    isScatter: isYesNo && !weeks,
  };
}

function listWeeks({ series }: TrendMetric, maxDayCount: number): PeriodMean[] | null {
  return series.dayCount > maxDayCount ? averageSeries(series, WEEK_DAY_COUNT) : null;
}

export function buildSparkline(metric: TrendMetric): LineChartProps {
  return buildPlot(metric, listWeeks(metric, MAX_SPARKLINE_DAY_COUNT));
}

function listDateLabels({ series }: TrendMetric, { range, t }: TrendContext): AxisLabel[] {
  const lastIndex = series.dayCount - 1;
  const formatLabel = (dayIndex: number): string => {
    const date = addDays(range.startDate, dayIndex);
    return series.dayCount > MAX_CHART_DAY_COUNT
      ? `${formatShortMonth(date)} ${date.slice(0, 4)}`
      : formatMonthDay(date);
  };
  return [
    ...[0, Math.round(lastIndex / 2)].map((x) => ({ x, text: formatLabel(x) })),
    { x: lastIndex, text: t("common.today") },
  ];
}

/** The doses and the warning sign of `period`. */
export function listEventLabels(
  { doses = [], warningDates = [] }: TrendMetric,
  period: DateRange,
  t: Translate,
): string[] {
  const doseLabels = doses
    .filter(({ date }) => isInRange(date, period))
    .map(({ medicationName }) => t("trends.doseOf", { name: medicationName }));
  const hasWarningSign = warningDates.some((date) => isInRange(date, period));
  return [...new Set(doseLabels), ...(hasWarningSign ? [t("checkIn.warning.label")] : [])];
}

function describeDay(metric: TrendMetric, dayIndex: number, { range, t }: TrendContext): Readout {
  const date = addDays(range.startDate, dayIndex);
  const value = metric.series.values[dayIndex] ?? null;
  const eventLabels = listEventLabels(metric, { startDate: date, endDate: date }, t);
  return {
    title: value === null ? t("trends.noValue") : metric.formatDayValue(value),
    detail: [formatRelativeDate(date, range.endDate, t), ...eventLabels].join(" · "),
  };
}

function describeWeek(metric: TrendMetric, week: PeriodMean, { range, t }: TrendContext): Readout {
  const period = {
    startDate: addDays(range.startDate, week.firstDayIndex),
    endDate: addDays(range.startDate, week.lastDayIndex),
  };
  const dates = `${formatMonthDay(period.startDate)} – ${formatDate(period.endDate, range.endDate)}`;
  return {
    title:
      week.mean === null
        ? t("trends.noValue")
        : t("trends.averageValue", { mean: formatWithUnit(metric, week.mean) }),
    detail: [dates, ...listEventLabels(metric, period, t)].join(" · "),
  };
}

function buildSpokenSummary(metric: TrendMetric, context: TrendContext): string {
  const { min, max, latest } = metric.series;
  const average = describeAverage(metric, context);
  const summary = context.t("trends.spoken.chart", { title: metric.title, average });
  if (min === null || max === null || !latest || metric.isYesNo) return summary;
  const extremes = context.t("trends.spoken.extremes", {
    min: metric.formatDayValue(min),
    max: metric.formatDayValue(max),
    latest: metric.formatDayValue(latest.value),
    date: formatFullDate(latest.date),
  });
  return `${summary} ${extremes}`;
}

/** The full chart of any metric. */
export function buildMetricChart(metric: TrendMetric, context: TrendContext): LineChartProps {
  const { doses = [], warningDates = [] } = metric;
  const { axisTitle } = metric.getChartText();
  const weeks = listWeeks(metric, MAX_CHART_DAY_COUNT);
  const getDayIndex = (date: LocalDate): number => countDaysBetween(context.range.startDate, date);
  const getPointIndex = (dayIndex: number): number =>
    weeks?.findIndex(({ lastDayIndex }) => lastDayIndex >= dayIndex) ?? dayIndex;
  const isShareOfDays = weeks !== null && metric.isYesNo;
  return {
    ...buildPlot(metric, weeks),
    markers: doses.map(({ date }) => getDayIndex(date)),
    alertIndexes: [...new Set(warningDates.map((date) => getPointIndex(getDayIndex(date))))],
    labels: {
      summary: buildSpokenSummary(metric, context),
      unitLabel: weeks ? context.t("trends.axisTitles.weekly", { axisTitle }) : axisTitle,
      xLabels: listDateLabels(metric, context),
      formatTick: isShareOfDays ? metric.formatNumber : (metric.formatTick ?? metric.formatNumber),
      describePoint: (index) => {
        const week = weeks?.[index];
        return week ? describeWeek(metric, week, context) : describeDay(metric, index, context);
      },
    },
  };
}
