export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Null for no values: a missing mean is never 0. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

/** The variance with n - 1 in the denominator, and 0 for fewer than two values. */
export function calculateSampleVariance(values: readonly number[]): number {
  if (values.length < 2) return 0;
  const mean = calculateSum(values) / values.length;
  return calculateSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1);
}
