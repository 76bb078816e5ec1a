import type { CheckIn, ScoreType } from "@/lib/contracts/checkIn";
import {
  addDays,
  countDays,
  toEpochDay,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";

import { calculateMean } from "../statistics/descriptiveStatistics";

export type DailySeries = {
  range: DateRange;
  /** One value for each day of `range`, oldest first. A day without a value is null, never 0. */
  values: (number | null)[];
  dayCount: number;
  /** The number of days that have a value. Only they enter `mean`, `min` and `max`. */
  recordedDayCount: number;
  mean: number | null;
  min: number | null;
  max: number | null;
  latest: { date: LocalDate; value: number } | null;
};

/**
 * Builds the series of `range` from at most one record a day. Records outside `range`, and those
 * for which `getValue` returns null, are left out.
 */
export function buildDailySeries<DatedRecord extends { date: LocalDate }>(
  range: DateRange,
  records: readonly DatedRecord[],
  getValue: (record: DatedRecord) => number | null,
): DailySeries {
  const dayCount = countDays(range);
  const startDay = toEpochDay(range.startDate);
  const values = new Array<number | null>(dayCount).fill(null);
  for (const record of records) {
    const dayIndex = toEpochDay(record.date) - startDay;
    if (dayIndex >= 0 && dayIndex < dayCount) values[dayIndex] = getValue(record);
  }

  const recordedValues = values.filter((value) => value !== null);
  const latestValue = recordedValues.at(-1);
  const isEmpty = latestValue === undefined;
  return {
    range,
    values,
    dayCount,
    recordedDayCount: recordedValues.length,
    mean: calculateMean(recordedValues),
    min: isEmpty ? null : Math.min(...recordedValues),
    max: isEmpty ? null : Math.max(...recordedValues),
    latest: isEmpty
      ? null
      : { date: addDays(range.startDate, values.lastIndexOf(latestValue)), value: latestValue },
  };
}

/** A check-in of another `scoreType` is a missing day, because the two indices do not compare. */
export function buildScoreSeries(
  range: DateRange,
  checkIns: readonly CheckIn[],
  scoreType: ScoreType,
): DailySeries {
  return buildDailySeries(range, checkIns, (checkIn) =>
    checkIn.scoreType === scoreType ? checkIn.score : null,
  );
}
