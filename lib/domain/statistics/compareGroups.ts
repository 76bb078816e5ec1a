import { calculateMean, calculateSampleVariance, calculateSum } from "./descriptiveStatistics";

const MIN_COMPARED_DAY_COUNT = 14;
const MIN_GROUP_SIZE = 4;
const MIN_T_STATISTIC = 3;
const SMALL_GROUP_SIZE = 10;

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
 * The standard error of Welch's t. Answers are small integers, so a small group often has equal
 * values by chance, which would inflate t. Its variance is raised to the pooled variance.
 */
function calculateStandardError(first: readonly number[], second: readonly number[]): number {
  const groups = [first, second].map((values) => ({
    size: values.length,
    variance: calculateSampleVariance(values),
  }));
  const pooledVariance =
    calculateSum(groups.map(({ size, variance }) => (size - 1) * variance)) /
    (first.length + second.length - 2);
  const squaredErrors = groups.map(
    ({ size, variance }) => Math.max(variance, size < SMALL_GROUP_SIZE ? pooledVariance : 0) / size,
  );
  return Math.sqrt(calculateSum(squaredErrors));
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
