/** A calendar date as `YYYY-MM-DD`. Two dates compare correctly as strings. */
export type LocalDate = string;
/** A calendar month as `YYYY-MM`. */
export type MonthKey = string;
/** Both ends are inclusive. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970-01-01. UTC only serves as a calendar without daylight saving here. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekdayIndex(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** The range of `dayCount` days whose last day is `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(endDate, 1 - dayCount), endDate };
}

export function countDays(range: DateRange): number {
  return countDaysBetween(range.startDate, range.endDate) + 1;
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function listDates(range: DateRange): LocalDate[] {
  const startDay = toEpochDay(range.startDate);
  return Array.from({ length: countDays(range) }, (_, index) => fromEpochDay(startDay + index));
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

/** Orders dates, times or ISO instants. Unlike `localeCompare`, it does not call into `Intl`. */
export function compareChronologically(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getMonthKey(date: LocalDate): MonthKey {
  return date.slice(0, 7);
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1 + monthCount;
  return `${Math.floor(monthIndex / 12)}-${String((monthIndex % 12) + 1).padStart(2, "0")}`;
}

export function getMonthRange(month: MonthKey): DateRange {
  return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Every month that `range` touches, oldest first. */
export function listMonths(range: DateRange): MonthKey[] {
  const months: MonthKey[] = [];
  const lastMonth = getMonthKey(range.endDate);
  for (let month = getMonthKey(range.startDate); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
