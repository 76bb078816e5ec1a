import {
  readRecords,
  SleepStageType,
  type Metadata,
  type RecordResult,
  type RecordType,
} from "react-native-health-connect";

import {
  SKIN_TEMPERATURE_SUFFIX,
  type HealthReading,
  type SleepSession,
  type TimeInterval,
} from "@/lib/contracts/health";
import { HealthPermissionError } from "@/lib/ports/HealthData";
import { addDays, isInRange, type DateRange, type LocalDate } from "@/lib/time/localDate";
import { toInstant, toLocalDate } from "@/lib/time/zonedTime";

import { callHealthConnect } from "./callHealthConnect";
import { buildTimeRangeFilter } from "./timeRangeFilter";

/** The native module sends a zone offset, or null, with every record. The typings omit most. */
type ZoneOffset = { totalSeconds: number } | null;
type PointRecord = { time: string; zoneOffset?: ZoneOffset; metadata?: Metadata };
type IntervalRecord = { endTime: string; endZoneOffset?: ZoneOffset; metadata?: Metadata };

/** The library's constants lack this stage, but the native module passes it through. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: number[] = [
  SleepStageType.AWAKE,
  SleepStageType.OUT_OF_BED,
  AWAKE_IN_BED_STAGE,
];

async function readAllPages<Type extends RecordType>(
  recordType: Type,
  range: DateRange,
  timeZone: string,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = buildTimeRangeFilter(range, timeZone);
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await callHealthConnect(
      readRecords(recordType, { timeRangeFilter, ...(pageToken && { pageToken }) }),
    );
    records.push(...page.records);
    pageToken = page.pageToken;
    // The token after the last page is null, or an empty string through Android 13.
  } while (pageToken);
  return records;
}

/** Adds a day on each side of `range`, for nights and for records from another time zone. */
async function readRecordsAround<Type extends RecordType>(
  recordType: Type,
  range: DateRange,
  timeZone: string,
): Promise<RecordResult<Type>[]> {
  const endDate = addDays(range.endDate, 1);
  const readFrom = (startDate: LocalDate): Promise<RecordResult<Type>[]> =>
    readAllPages(recordType, { startDate, endDate }, timeZone);
  try {
    return await readFrom(addDays(range.startDate, -1));
  } catch (error) {
    // Without the history permission, the added day can be the first one that is refused.
    if (error instanceof HealthPermissionError) return readFrom(range.startDate);
    throw error;
  }
}

/** The date where the record was made, so that travel does not move earlier days. */
function getRecordDate(
  epochMs: number,
  zoneOffset: ZoneOffset | undefined,
  timeZone: string,
): LocalDate {
  if (!zoneOffset) return toLocalDate(epochMs, timeZone);
  return toInstant(epochMs + zoneOffset.totalSeconds * 1000).slice(0, 10);
}

/** `endTime` is exclusive, so a record that ends at midnight belongs to the day before. */
function getEndDate(record: IntervalRecord, timeZone: string): LocalDate {
  return getRecordDate(Date.parse(record.endTime) - 1, record.endZoneOffset, timeZone);
}

function getSource(record: { metadata?: Metadata }): string {
  return record.metadata?.dataOrigin ?? "";
}

/** Some apps write 0 for a failed measurement. No vital sign can be 0. */
function buildPointReadings<Point extends PointRecord>(
  records: Point[],
  getValue: (record: Point) => number,
  range: DateRange,
  timeZone: string,
): HealthReading[] {
  return records
    .map((record) => ({
      date: getRecordDate(Date.parse(record.time), record.zoneOffset, timeZone),
      value: getValue(record),
      sourceDevice: getSource(record),
    }))
    .filter(({ date, value }) => value > 0 && isInRange(date, range));
}

export async function readRestingHeartRate(
  range: DateRange,
  timeZone: string,
): Promise<HealthReading[]> {
  const records = await readRecordsAround("RestingHeartRate", range, timeZone);
  return buildPointReadings(records, (record) => record.beatsPerMinute, range, timeZone);
}

export async function readHeartRateVariability(
  range: DateRange,
  timeZone: string,
): Promise<HealthReading[]> {
  const records = await readRecordsAround("HeartRateVariabilityRmssd", range, timeZone);
  return buildPointReadings(
    records,
    (record) => record.heartRateVariabilityMillis,
    range,
    timeZone,
  );
}

export async function readOxygenSaturation(
  range: DateRange,
  timeZone: string,
): Promise<HealthReading[]> {
  const records = await readRecordsAround("OxygenSaturation", range, timeZone);
  return buildPointReadings(records, (record) => record.percentage, range, timeZone);
}

export async function readBodyTemperature(
  range: DateRange,
  timeZone: string,
): Promise<HealthReading[]> {
  const records = await readRecordsAround("BodyTemperature", range, timeZone);
  return buildPointReadings(records, (record) => record.temperature.inCelsius, range, timeZone);
}

/** Changes from the watch's own baseline, dated like sleep by the end of their record. */
export async function readSkinTemperature(
  range: DateRange,
  timeZone: string,
): Promise<HealthReading[]> {
  const records = await readRecordsAround("SkinTemperature", range, timeZone);
  return records.flatMap((record) => {
    const date = getEndDate(record, timeZone);
    if (!isInRange(date, range)) return [];
    const sourceDevice = `${getSource(record)}${SKIN_TEMPERATURE_SUFFIX}`;
    return record.deltas.map(({ delta }) => ({ date, value: delta.inCelsius, sourceDevice }));
  });
}

function parseInterval(interval: { startTime: string; endTime: string }): TimeInterval {
  return { startMs: Date.parse(interval.startTime), endMs: Date.parse(interval.endTime) };
}

export async function readSleepSessions(
  range: DateRange,
  timeZone: string,
): Promise<SleepSession[]> {
  const records = await readRecordsAround("SleepSession", range, timeZone);
  return records.map((record) => ({
    ...parseInterval(record),
    endDate: getEndDate(record, timeZone),
    awakeIntervals: (record.stages ?? [])
      .filter(({ stage }) => AWAKE_STAGES.includes(stage))
      .map(parseInterval),
    sourceDevice: getSource(record),
  }));
}
