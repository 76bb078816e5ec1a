import type { ScoreType } from "@/lib/contracts/checkIn";
import type { Medication } from "@/lib/contracts/medication";
import {
  REQUIRED_CYCLE_COUNT,
  type DoseCycleBucket,
  type DoseCycleSummary,
} from "@/lib/domain/doseCycles/buildDoseCycleSummary";
import { calculateSum } from "@/lib/domain/statistics/descriptiveStatistics";
import { describeInterval } from "@/lib/features/medications/describeSchedule";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import type { Bar, BarChartLabels } from "@/lib/ui/charts/BarChart";
import type { Readout } from "@/lib/ui/charts/ChartFrame";
import type { Tone } from "@/lib/ui/theme/colors";

import type { LegendEntry } from "./ChartLegend";

export type DoseCycleModel = { medicationId: string; subtitle: string; message: string } & (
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

type BucketGroup = { tone: Tone; label: string; buckets: DoseCycleBucket[] };

/** The last days get their own color only when their scores are higher. */
function groupBuckets(summary: DoseCycleSummary, t: Translate): BucketGroup[] {
  const { dayBuckets, overdueBucket, lastDaysStart, lastDaysComparison, intervalDays } = summary;
  const buildGroup = (tone: Tone, first: number, last: number): BucketGroup => ({
    tone,
    label:
      first === last ? formatCycleDay(first, summary, t) : t("trends.cycles.days", { first, last }),
    buckets: dayBuckets.slice(first, last + 1),
  });
  const groups =
    (lastDaysComparison?.difference ?? 0) >= MIN_SCORE_DIFFERENCE
      ? [
          buildGroup("biologic", 0, lastDaysStart - 1),
          buildGroup("caution", lastDaysStart, intervalDays - 1),
        ]
      : [buildGroup("biologic", 0, intervalDays - 1)];
  if (overdueBucket.checkInCount > 0) {
    groups.push({ tone: "critical", label: t("trends.cycles.overdue"), buckets: [overdueBucket] });
  }
  return groups;
}

function buildLegendEntry({ tone, label, buckets }: BucketGroup, t: Translate): LegendEntry {
  const count = calculateSum(buckets.map(({ checkInCount }) => checkInCount));
  return {
    shape: "square",
    tone,
    label: `${label}: ${t("trends.cycles.checkInCount", { count })}`,
  };
}

function describeProgress({ daysSinceLastDose }: DoseCycleSummary, t: Translate): string {
  return t(daysSinceLastDose === null ? "trends.cycles.needsDose" : "trends.cycles.needsCycles");
}

export function buildDoseCycleModel(
  { medication, summary }: { medication: Medication; summary: DoseCycleSummary },
  scoreType: ScoreType,
  t: Translate,
): DoseCycleModel {
  const { id: medicationId, name } = medication;
  const { fullCycleCount: count, intervalDays } = summary;
  const interval = describeInterval(intervalDays, t);
  if (!summary.hasEnoughCycles) {
    return {
      status: "inProgress",
      medicationId,
      subtitle: t("trends.cycles.interval", { name, interval }),
      message: describeProgress(summary, t),
      progressFraction: count / REQUIRED_CYCLE_COUNT,
      progressLabel: t("trends.cycles.progress", { count, requiredCount: REQUIRED_CYCLE_COUNT }),
    };
  }

  const groups = groupBuckets(summary, t);
  const bars = groups.flatMap(({ tone, buckets }) =>
    buckets.map(({ meanScore }) => ({ value: meanScore, tone })),
  );
  const message = describePattern(summary, t);
  const labeledDays = new Set([0, Math.floor(intervalDays / 2), bars.length - 1]);
  return {
    status: "ready",
    medicationId,
    subtitle: t("trends.cycles.cycleCount", { name, interval, count }),
    message,
    bars,
    legend: groups.map((group) => buildLegendEntry(group, t)),
    labels: {
      summary: t("trends.spoken.cycles", { name, message }),
      unitLabel: t("trends.axisTitles.cycles", { scoreType }),
      xLabels: [...labeledDays].map((x) => ({ x, text: formatCycleDay(x, summary, t) })),
      formatTick: formatNumber,
      describeBar: (day) => describeBucket(day, summary, t),
    },
  };
}
