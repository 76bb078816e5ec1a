import type { ScoreType } from "@/lib/contracts/checkIn";
import type { Medication } from "@/lib/contracts/medication";
import {
  REQUIRED_CYCLE_COUNT,
  type DoseCycleSummary,
} from "@/lib/domain/doseCycles/buildDoseCycleSummary";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { Bar, BarChartLabels } from "@/lib/ui/charts/BarChart";
import type { Readout } from "@/lib/ui/charts/ChartFrame";

import type { LegendEntry } from "./ChartLegend";

export type DoseCycleModel = { subtitle: string; message: string } & (
  | { status: "inProgress"; progressFraction: number; progressLabel: string }
  | { status: "ready"; bars: Bar[]; labels: BarChartLabels; legend: LegendEntry[] }
);

const MIN_SCORE_DIFFERENCE = 1;

function describePattern(summary: DoseCycleSummary, t: Translate): string {
  const comparison = summary.lastDaysComparison;
  if (!comparison) return t("trends.cycles.pattern.incomplete");
  const values = {
    lastDays: t("common.dayCount", { count: summary.intervalDays - summary.lastDaysStart }),
    lateMean: formatNumber(comparison.exposed.mean),
    earlyMean: formatNumber(comparison.control.mean),
  };
  if (Math.abs(comparison.difference) < MIN_SCORE_DIFFERENCE) {
    return t("trends.cycles.pattern.steady", values);
  }
  const direction = comparison.difference > 0 ? "higher" : "lower";
  const sentence = t(`trends.cycles.pattern.${direction}`, values);
  return comparison.isSignificant
    ? sentence
    : `${sentence} ${t("trends.cycles.pattern.uncertain")}`;
}

function formatCycleDay(day: number, { intervalDays }: DoseCycleSummary, t: Translate): string {
  if (day >= intervalDays) return t("trends.cycles.overdue");
  return day === 0 ? t("trends.cycles.doseDay") : t("trends.cycles.day", { day });
}

/** The bar at index `intervalDays` is the overdue bucket. */
function describeBucket(day: number, summary: DoseCycleSummary, t: Translate): Readout {
  const { meanScore, checkInCount } = summary.dayBuckets[day] ?? summary.overdueBucket;
  const dayLabel = formatCycleDay(day, summary, t);
  if (meanScore === null) return { title: t("trends.noValue"), detail: dayLabel };
  return {
    title: t("trends.averageValue", { mean: formatNumber(meanScore) }),
    detail: `${dayLabel} · ${t("trends.cycles.checkInCount", { count: checkInCount })}`,
  };
}

function buildBars({ dayBuckets, overdueBucket, lastDaysStart }: DoseCycleSummary): Bar[] {
  const bars = dayBuckets.map(({ meanScore }, day): Bar => ({
    value: meanScore,
    tone: day < lastDaysStart ? "biologic" : "caution",
  }));
  if (overdueBucket.meanScore === null) return bars;
  return [...bars, { value: overdueBucket.meanScore, tone: "critical" }];
}

function buildLegend(summary: DoseCycleSummary, t: Translate): LegendEntry[] {
  const { dayBuckets, overdueBucket, lastDaysStart, intervalDays } = summary;
  const formatDays = (first: number, last: number): string =>
    first === last ? formatCycleDay(first, summary, t) : t("trends.cycles.days", { first, last });
  const groups = [
    ["biologic", formatDays(0, lastDaysStart - 1), dayBuckets.slice(0, lastDaysStart)],
    ["caution", formatDays(lastDaysStart, intervalDays - 1), dayBuckets.slice(lastDaysStart)],
    ["critical", t("trends.cycles.overdue"), [overdueBucket]],
  ] as const;
  return groups.flatMap(([tone, days, buckets]) => {
    const count = calculateSum(buckets.map(({ checkInCount }) => checkInCount));
    if (count === 0) return [];
    return {
      shape: "square",
      tone,
      label: `${days}: ${t("trends.cycles.checkInCount", { count })}`,
    };
  });
}

function describeProgress({ daysSinceLastDose }: DoseCycleSummary, t: Translate): string {
  return t(daysSinceLastDose === null ? "trends.cycles.needsDose" : "trends.cycles.needsCycles");
}

export function buildDoseCycleModel(
  { medication, summary }: { medication: Medication; summary: DoseCycleSummary },
  scoreType: ScoreType,
  t: Translate,
): DoseCycleModel {
  const { name } = medication;
  const { fullCycleCount: count, intervalDays } = summary;
  if (!summary.hasEnoughCycles) {
    return {
      status: "inProgress",
      subtitle: t("trends.cycles.interval", { name, intervalDays }),
      message: describeProgress(summary, t),
      progressFraction: count / REQUIRED_CYCLE_COUNT,
      progressLabel: t("trends.cycles.progress", { count, requiredCount: REQUIRED_CYCLE_COUNT }),
    };
  }

  const bars = buildBars(summary);
  const message = describePattern(summary, t);
  const labeledDays = new Set([0, Math.floor(intervalDays / 2), bars.length - 1]);
  return {
    status: "ready",
    subtitle: t("trends.cycles.cycleCount", { name, count, intervalDays }),
    message,
    bars,
    legend: buildLegend(summary, t),
    labels: {
      summary: t("trends.spoken.cycles", { name, message }),
      unitLabel: t("trends.axisTitles.cycles", { scoreType }),
      xLabels: [...labeledDays].map((x) => ({ x, text: formatCycleDay(x, summary, t) })),
      formatTick: formatNumber,
      describeBar: (day) => describeBucket(day, summary, t),
    },
  };
}
