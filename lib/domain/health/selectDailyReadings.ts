import type { HealthReading } from "@/lib/contracts/health";

import { calculateSum } from "../statistics/descriptiveStatistics";
import { groupBy } from "../statistics/groupBy";
import { isSkinTemperature } from "./comparableSeries";

const STORED_FRACTION_DIGITS = 2;

/** One reading for each date and source: the mean of that source's readings on that date. */
export function averageReadings(readings: readonly HealthReading[]): HealthReading[] {
  return [...groupBy(readings, ({ date }) => date)].flatMap(([date, dateReadings]) =>
    [...groupBy(dateReadings, ({ sourceDevice }) => sourceDevice)].map(([sourceDevice, group]) => {
      const mean = calculateSum(group.map(({ value }) => value)) / group.length;
      return { date, sourceDevice, value: Number(mean.toFixed(STORED_FRACTION_DIGITS)) };
    }),
  );
}

function createSourceCounter(readings: readonly HealthReading[]): (item: HealthReading) => number {
  const groups = groupBy(readings, ({ sourceDevice }) => sourceDevice);
  return ({ sourceDevice }) => groups.get(sourceDevice)?.length ?? 0;
}

/**
 * Keeps one of `dailyReadings` for each date. Body temperature precedes skin temperature. Then the
 * source with the most `storedReadings` wins, so that a second app does not restart the baseline,
 * and after that the source that covers the most dates.
 */
export function selectDailyReadings(
  dailyReadings: readonly HealthReading[],
  storedReadings: readonly HealthReading[],
): HealthReading[] {
  const countStoredDates = createSourceCounter(storedReadings);
  const countReadDates = createSourceCounter(dailyReadings);
  const comparePriority = (first: HealthReading, second: HealthReading): number =>
    Number(isSkinTemperature(first)) - Number(isSkinTemperature(second)) ||
    countStoredDates(second) - countStoredDates(first) ||
    countReadDates(second) - countReadDates(first) ||
    (first.sourceDevice < second.sourceDevice ? -1 : 1);

  return [...groupBy(dailyReadings, ({ date }) => date).values()].flatMap((candidates) =>
    candidates.sort(comparePriority).slice(0, 1),
  );
}
