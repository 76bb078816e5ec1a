import {
  aggregateGroupByPeriod,
  type AggregateResult,
  type AggregateResultRecordType,
} from "react-native-health-connect";

import type { HealthReading } from "@/lib/contracts/health";
import type { DateRange, LocalDate } from "@/lib/time/localDate";

import { callHealthConnect } from "./callHealthConnect";
import { buildTimeRangeFilter } from "./timeRangeFilter";

/** Health Connect deduplicates activity across apps, so its totals form one series. */
const COMBINED_SOURCE = "Health Connect";
const SECONDS_PER_MINUTE = 60;

type DailyAggregate<Type extends AggregateResultRecordType> = {
  date: LocalDate;
  result: AggregateResult<Type>;
};

async function readDailyAggregates<Type extends AggregateResultRecordType>(
  recordType: Type,
  range: DateRange,
  timeZone: string,
  dataOriginFilter: string[] = [],
): Promise<DailyAggregate<Type>[]> {
  const buckets = await callHealthConnect(
    aggregateGroupByPeriod({
      recordType,
      timeRangeFilter: buildTimeRangeFilter(range, timeZone),
      timeRangeSlicer: { period: "DAYS", length: 1 },
      dataOriginFilter,
    }),
  );
  // `startTime` is a local date and time without a zone. A day without data may have no bucket.
  return buckets.map(({ startTime, result }) => ({ date: startTime.slice(0, 10), result }));
}

/** The library reports a missing aggregate as 0, which cannot be told from a measured 0. */
function buildReadings<Type extends AggregateResultRecordType>(
  aggregates: DailyAggregate<Type>[],
  getValue: (result: AggregateResult<Type>) => number,
  sourceDevice = COMBINED_SOURCE,
): HealthReading[] {
  return aggregates
    .map(({ date, result }) => ({ date, value: getValue(result), sourceDevice }))
    .filter(({ value }) => value > 0);
}

export async function readSteps(range: DateRange, timeZone: string): Promise<HealthReading[]> {
  const aggregates = await readDailyAggregates("Steps", range, timeZone);
  return buildReadings(aggregates, (result) => result.COUNT_TOTAL);
}

export async function readExerciseMinutes(
  range: DateRange,
  timeZone: string,
): Promise<HealthReading[]> {
  const aggregates = await readDailyAggregates("ExerciseSession", range, timeZone);
  return buildReadings(
    aggregates,
    (result) => result.EXERCISE_DURATION_TOTAL.inSeconds / SECONDS_PER_MINUTE,
  );
}

export async function readActiveCalories(
  range: DateRange,
  timeZone: string,
): Promise<HealthReading[]> {
  const aggregates = await readDailyAggregates("ActiveCaloriesBurned", range, timeZone);
  return buildReadings(aggregates, (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories);
}

/** A heart-rate aggregate mixes every app, so it is repeated for each app when there are several. */
export async function readHeartRate(range: DateRange, timeZone: string): Promise<HealthReading[]> {
  const combined = await readDailyAggregates("HeartRate", range, timeZone);
  const dataOrigins = [...new Set(combined.flatMap(({ result }) => result.dataOrigins))];
  if (dataOrigins.length <= 1) {
    return buildReadings(combined, (result) => result.BPM_AVG, dataOrigins[0]);
  }
  const readings: HealthReading[] = [];
  for (const dataOrigin of dataOrigins) {
    const aggregates = await readDailyAggregates("HeartRate", range, timeZone, [dataOrigin]);
    readings.push(...buildReadings(aggregates, (result) => result.BPM_AVG, dataOrigin));
  }
  return readings;
}
