import { calculateMean, calculateSampleVariance } from "./descriptiveStatistics";

export const MIN_COMPARED_DAY_COUNT = 14;
export const MIN_GROUP_SIZE = 4;
const MIN_T_STATISTIC = 3;

export type GroupSummary = { mean: number; dayCount: number };

export type GroupComparison = {
  exposed: GroupSummary;
  control: GroupSummary;
  /** The exposed mean minus the control mean. */
  difference: number;
  /** True with enough days in both groups and |t| of 3 or more. */
  isSignificant: boolean;
};

/**
 * The standard error of Welch's t, with each variance raised to the pooled variance. Answers are
 * small integers, so a small group often has equal values by chance, which would inflate t.
 */
function calculateStandardError(first: readonly number[], second: readonly number[]): number {
  const firstVariance = calculateSampleVariance(first);
  const secondVariance = calculateSampleVariance(second);
  const pooledVariance =
    ((first.length - 1) * firstVariance + (second.length - 1) * secondVariance) /
    (first.length + second.length - 2);
  return Math.sqrt(
    Math.max(firstVariance, pooledVariance) / first.length +
      Math.max(secondVariance, pooledVariance) / second.length,
  );
}

/** Compares the daily values with and without some exposure. Null when either group is empty. */
export function compareGroups(
  exposedValues: readonly number[],
  controlValues: readonly number[],
): GroupComparison | null {
  const exposedMean = calculateMean(exposedValues);
  const controlMean = calculateMean(controlValues);
  if (exposedMean === null || controlMean === null) return null;

  const difference = exposedMean - controlMean;
  const hasEnoughDays =
    exposedValues.length + controlValues.length >= MIN_COMPARED_DAY_COUNT &&
    Math.min(exposedValues.length, controlValues.length) >= MIN_GROUP_SIZE;
  return {
    exposed: { mean: exposedMean, dayCount: exposedValues.length },
    control: { mean: controlMean, dayCount: controlValues.length },
    difference,
    isSignificant:
      hasEnoughDays &&
      difference !== 0 &&
      Math.abs(difference) >=
        MIN_T_STATISTIC * calculateStandardError(exposedValues, controlValues),
  };
}
