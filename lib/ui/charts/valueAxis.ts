export type ValueAxis = { min: number; max: number; ticks: number[] };

export type ValueAxisOptions = {
  /** The axis also spans these values, such as 0 or both ends of a fixed scale. */
  includedValues?: readonly number[];
  /** The tick step is this value times 1, 2, 5, 10, 20 and so on. The default is 1. */
  minStep?: number;
};

const MAX_INTERVAL_COUNT = 4;

function chooseStep(lowest: number, highest: number, minStep: number): number {
  for (let magnitude = minStep; Number.isFinite(magnitude); magnitude *= 10) {
    for (const step of [magnitude, 2 * magnitude, 5 * magnitude]) {
      if (Math.ceil(highest / step) - Math.floor(lowest / step) <= MAX_INTERVAL_COUNT) return step;
    }
  }
  throw new RangeError(`Axis values must be finite: lowest=${lowest}, highest=${highest}`);
}

/** An axis of two to five round ticks that spans every value. Null values are ignored. */
export function buildValueAxis(
  values: readonly (number | null)[],
  { includedValues = [], minStep = 1 }: ValueAxisOptions = {},
): ValueAxis {
  const spannedValues = [...values, ...includedValues].filter((value) => value !== null);
  if (spannedValues.length === 0) spannedValues.push(0);
  const lowest = Math.min(...spannedValues);
  const highest = Math.max(...spannedValues);

  const step = chooseStep(lowest, highest, minStep);
  const firstIndex = Math.floor(lowest / step);
  const lastIndex = Math.max(Math.ceil(highest / step), firstIndex + 1);
  // toPrecision removes the binary error of a product such as 366 * 0.1.
  const getTick = (index: number): number => Number((index * step).toPrecision(12));
  return {
    min: getTick(firstIndex),
    max: getTick(lastIndex),
    ticks: Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => getTick(firstIndex + i)),
  };
}
