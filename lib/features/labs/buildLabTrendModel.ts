import type { LabTest } from "@/lib/contracts/records";
import { compareLabValues, type LabChange } from "@/lib/domain/labs/compareLabValues";
import { getCanonicalUnit } from "@/lib/domain/labs/labUnits";
import type { LabResult, LabSeries } from "@/lib/domain/labs/listLabResults";
import {
  formatDate,
  formatFullDate,
  formatMonthDay,
  formatNumber,
  formatShortMonth,
} from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { addDays, toEpochDay, type LocalDate } from "@/lib/time/localDate";
import type { AxisLabel } from "@/lib/ui/charts/ChartAxes";
import type { LineChartLabels } from "@/lib/ui/charts/LineChart";
import type { LinePoint } from "@/lib/ui/charts/lineGeometry";
import type { ValueAxisOptions } from "@/lib/ui/charts/valueAxis";
import type { Tone } from "@/lib/ui/theme/colors";

import { formatLabNumber, formatLabValue, getLabTestName } from "../records/formatLabValue";

export type LabTrendModel = {
  caption: string;
  valueText: string;
  unit: string;
  change: { label: string; tone: Tone } | null;
  /** Null for a single result. */
  chart: { points: LinePoint[]; axisOptions: ValueAxisOptions; labels: LineChartLabels } | null;
  /** Whether a point of the chart stands for a bound, such as `<5`. */
  hasBounds: boolean;
};

/** Lower is better for these. For the other tests, neither direction is good or bad in itself. */
const INFLAMMATION_MARKERS: LabTest[] = ["calprotectin", "crp"];
const MAX_DAY_LABEL_SPAN_DAYS = 120;

function getChangeTone(test: LabTest, change: LabChange): Tone {
  if (!INFLAMMATION_MARKERS.includes(test)) return "neutral";
  if (change === "down") return "positive";
  return change === "up" ? "caution" : "neutral";
}

/** Labels both ends of the time axis, and its middle when there are days enough between them. */
function buildXLabels(first: LabResult, latest: LabResult): AxisLabel[] {
  const start = toEpochDay(first.date);
  const spanDays = toEpochDay(latest.date) - start;
  const offsets = spanDays < 7 ? [0, spanDays] : [0, Math.round(spanDays / 2), spanDays];
  return [...new Set(offsets)].map((offset) => {
    const date = addDays(first.date, offset);
    const monthText = `${formatShortMonth(date)} ${date.slice(0, 4)}`;
    return {
      x: start + offset,
      text: spanDays <= MAX_DAY_LABEL_SPAN_DAYS ? formatMonthDay(date) : monthText,
    };
  });
}

function buildChart({ results, latest }: LabSeries, t: Translate): LabTrendModel["chart"] {
  const { test } = latest;
  const [first] = results;
  if (!first || results.length < 2) return null;
  const describeResult = (result: LabResult): string =>
    `${formatLabValue(result)}, ${formatFullDate(result.date)}`;
  return {
    points: results.map(({ date, value }) => ({ x: toEpochDay(date), value })),
    axisOptions: INFLAMMATION_MARKERS.includes(test) ? { includedValues: [0] } : {},
    labels: {
      summary: t("records.labs.chartSummary", {
        name: getLabTestName(latest, t),
        total: results.length,
        first: describeResult(first),
        latest: describeResult(latest),
      }),
      unitLabel: getCanonicalUnit(test),
      xLabels: buildXLabels(first, latest),
      formatTick: (value) => formatNumber(value),
      describePoint(index) {
        const result = results[index] ?? latest;
        return { title: formatLabValue(result), detail: formatFullDate(result.date) };
      },
    },
  };
}

export function buildLabTrendModel(
  series: LabSeries,
  today: LocalDate,
  t: Translate,
): LabTrendModel {
  const { results, latest } = series;
  const { test } = latest;
  const previous = results.at(-2);
  const change = previous && compareLabValues(previous, latest);
  return {
    caption: `${getLabTestName(latest, t)} · ${formatDate(latest.date, today)}`,
    valueText: formatLabNumber(latest),
    unit: getCanonicalUnit(test),
    change:
      previous && change
        ? {
            label: t(`records.labs.changes.${change}`, { value: formatLabNumber(previous) }),
            tone: getChangeTone(test, change),
          }
        : null,
    chart: buildChart(series, t),
    hasBounds: results.some(({ comparator }) => comparator !== undefined),
  };
}
