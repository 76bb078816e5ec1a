export type Random = {
  /** From 0 up to, but not including, 1. */
  nextFraction(): number;
  /** Normally distributed. */
  nextNormal(mean: number, standardDeviation: number): number;
  nextBoolean(probability: number): boolean;
  nextId(): string;
};

/** The Park-Miller generator: the same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  const MODULUS = 2_147_483_647;
  let state = ((seed + 1) * 2_654_435_761) % MODULUS;
  const nextFraction = (): number => (state = (state * 48_271) % MODULUS) / MODULUS;
  const nextHex = (): string => (2 ** 32 * (1 + nextFraction())).toString(16).slice(1, 9);
  return {
    nextFraction,
    nextNormal: (mean, standardDeviation) =>
      mean +
      standardDeviation *
        Math.sqrt(-2 * Math.log(nextFraction())) *
        Math.cos(2 * Math.PI * nextFraction()),
    nextBoolean: (probability) => nextFraction() < probability,
    nextId: () =>
      `${nextHex()}${nextHex()}${nextHex()}${nextHex()}`.replace(
        /(.{8})(.{4})(.{4})(.{4})/,
        "$1-$2-$3-$4-",
      ),
  };
}
