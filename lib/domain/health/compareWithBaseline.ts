import type { HealthMetric, HealthSample } from "@/lib/contracts/health";
import { getTrailingRange, isInRange, type DateRange, type LocalDate } from "@/lib/time/localDate";

import { calculateMean, calculateSampleVariance } from "../statistics/descriptiveStatistics";
import { selectComparableSeries, type SeriesKind } from "./comparableSeries";

export const RECENT_WINDOW_DAYS = 7;
const BASELINE_WINDOW_DAYS = 28;
export const COMPARISON_WINDOW_DAYS = RECENT_WINDOW_DAYS + BASELINE_WINDOW_DAYS;
export const MIN_RECENT_DAY_COUNT = 4;
export const MIN_BASELINE_DAY_COUNT = 21;
export const Z_SCORE_THRESHOLD = 1.5;

/** Keeps a nearly constant baseline from turning a negligible change into a large z-score. */
const MIN_STANDARD_DEVIATIONS: Record<HealthMetric, number> = {
  hr: 1,
  hrv: 2,
  rhr: 1,
  spo2: 0.5,
  temp: 0.1,
  sleepMin: 15,
  steps: 500,
  exerciseMin: 5,
  activeKcal: 25,
};

/** `min` and `max` are `Z_SCORE_THRESHOLD` standard deviations from the baseline `mean`. */
export type UsualRange = { mean: number; standardDeviation: number; min: number; max: number };

export type ComparisonWindows = { whole: DateRange; recent: DateRange };

export type BaselineComparison = {
  metric: HealthMetric;
  kind: SeriesKind;
  recentDayCount: number;
  baselineDayCount: number;
  /** Null without a recent sample. */
  recentMean: number | null;
  /** Null below `MIN_BASELINE_DAY_COUNT`. */
  usualRange: UsualRange | null;
  /** Null without a `usualRange`, or below `MIN_RECENT_DAY_COUNT`. */
  zScore: number | null;
};

/** `recent` is the 7 days that end on `date`. The baseline is the 28 days of `whole` before it. */
export function getComparisonWindows(date: LocalDate): ComparisonWindows {
  return {
    whole: getTrailingRange(date, COMPARISON_WINDOW_DAYS),
    recent: getTrailingRange(date, RECENT_WINDOW_DAYS),
  };
}

function calculateUsualRange(
  values: readonly number[],
  metric: HealthMetric,
  kind: SeriesKind,
): UsualRange | null {
  const mean = calculateMean(values);
  if (mean === null || values.length < MIN_BASELINE_DAY_COUNT) return null;
  const standardDeviation = Math.max(
    Math.sqrt(calculateSampleVariance(values)),
    MIN_STANDARD_DEVIATIONS[metric],
  );
  const margin = Z_SCORE_THRESHOLD * standardDeviation;
  const min = kind === "skinTemp" ? mean - margin : Math.max(mean - margin, 0);
  const max = kind === "spo2" ? Math.min(mean + margin, 100) : mean + margin;
  return { mean, standardDeviation, min, max };
}

/** Compares the recent mean of `metric` with its baseline. Samples outside `windows` are ignored. */
export function compareWithBaseline(
  samples: readonly HealthSample[],
  metric: HealthMetric,
  windows: ComparisonWindows,
): BaselineComparison {
  const series = selectComparableSeries(
    samples.filter((sample) => sample.metric === metric && isInRange(sample.date, windows.whole)),
    metric,
  );
  const recentValues: number[] = [];
  const baselineValues: number[] = [];
  for (const { date, value } of series.samples) {
    (isInRange(date, windows.recent) ? recentValues : baselineValues).push(value);
  }

  const recentMean = calculateMean(recentValues);
  const usualRange = calculateUsualRange(baselineValues, metric, series.kind);
  const isComparable =
    usualRange !== null && recentMean !== null && recentValues.length >= MIN_RECENT_DAY_COUNT;
  return {
    metric,
    kind: series.kind,
    recentDayCount: recentValues.length,
    baselineDayCount: baselineValues.length,
    recentMean,
    usualRange,
    zScore: isComparable ? (recentMean - usualRange.mean) / usualRange.standardDeviation : null,
  };
}
