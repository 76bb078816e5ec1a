import { DAY_MS, type LocalDate } from "./localDate";

/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;
/** An ISO 8601 instant in UTC, as `Date.toISOString` writes it. */
export type Instant = string;
export type LocalDateTime = { date: LocalDate; time: LocalTime };

const WEEK_MS = 7 * DAY_MS;

type ZoneCache = { formatter: Intl.DateTimeFormat; offsetsByWeek: Map<number, number> };
const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timeZone: string): ZoneCache {
  const cache = zoneCaches.get(timeZone) ?? {
    formatter: new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    }),
    offsetsByWeek: new Map(),
  };
  zoneCaches.set(timeZone, cache);
  return cache;
}

function calculateOffsetMs(epochMs: number, { formatter }: ZoneCache): number {
  const parts = formatter.formatToParts(epochMs);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallClockMs = Date.UTC(
    readPart("year"),
    readPart("month") - 1,
    readPart("day"),
    // With hour12 off, some engines format midnight as hour 24.
    readPart("hour") % 24,
    readPart("minute"),
    readPart("second"),
  );
  return wallClockMs - Math.floor(epochMs / 1000) * 1000;
}

function getWeekStartOffsetMs(weekIndex: number, cache: ZoneCache): number {
  const offsetMs =
    cache.offsetsByWeek.get(weekIndex) ?? calculateOffsetMs(weekIndex * WEEK_MS, cache);
  cache.offsetsByWeek.set(weekIndex, offsetMs);
  return offsetMs;
}

/** `Intl` is slow on Hermes, so it runs once a week of dates, except in a week with a transition. */
function getOffsetMs(epochMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const weekIndex = Math.floor(epochMs / WEEK_MS);
  const offsetMs = getWeekStartOffsetMs(weekIndex, cache);
  const hasTransition = offsetMs !== getWeekStartOffsetMs(weekIndex + 1, cache);
  return hasTransition ? calculateOffsetMs(epochMs, cache) : offsetMs;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getZoneCache(timeZone);
    return true;
  } catch {
    return false;
  }
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function toLocalDateTime(epochMs: number, timeZone: string): LocalDateTime {
  const wallClock = toInstant(epochMs + getOffsetMs(epochMs, timeZone));
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function toLocalDate(epochMs: number, timeZone: string): LocalDate {
  return toLocalDateTime(epochMs, timeZone).date;
}

/**
 * The epoch milliseconds at which clocks in `timeZone` show `date` and `time`. A time that daylight
 * saving skips moves forward by the gap, and a repeated time resolves to its first occurrence.
 */
export function toEpochMs({ date, time }: LocalDateTime, timeZone: string): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetBeforeMs = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfterMs = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const isValidOffset = (offsetMs: number): boolean =>
    getOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs;
  const isAfterTransition =
    offsetBeforeMs !== offsetAfterMs &&
    !isValidOffset(offsetBeforeMs) &&
    isValidOffset(offsetAfterMs);
  return wallClockMs - (isAfterTransition ? offsetAfterMs : offsetBeforeMs);
}
