import {
  addDays,
  getEarlierDate,
  getLaterDate,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";

/** What Health Connect allows without the history permission. It also bounds the size of a read. */
const MAX_READ_DAYS = 30;
/** Watches deliver data late and rewrite it, so this many imported days are read again. */
const REREAD_DAYS = 7;
const BACKFILL_DAYS = 365;

/** The range that ends on `today`. `importedRange` is undefined before the first read. */
export function getRecentReadRange(
  importedRange: DateRange | undefined,
  today: LocalDate,
): DateRange {
  const maxRange = getTrailingRange(today, MAX_READ_DAYS);
  if (!importedRange) return maxRange;
  const rereadRange = getTrailingRange(getEarlierDate(importedRange.endDate, today), REREAD_DAYS);
  return { startDate: getLaterDate(rereadRange.startDate, maxRange.startDate), endDate: today };
}

/** The range just before `importedRange`, or null once that reaches back a year. */
export function getBackfillReadRange(importedRange: DateRange, today: LocalDate): DateRange | null {
  const earliestDate = getTrailingRange(today, BACKFILL_DAYS).startDate;
  if (importedRange.startDate <= earliestDate) return null;
  const range = getTrailingRange(addDays(importedRange.startDate, -1), MAX_READ_DAYS);
  return { ...range, startDate: getLaterDate(range.startDate, earliestDate) };
}

/** When a gap separates the two, the result is `readRange` alone, and the backfill fills the gap. */
export function extendImportedRange(
  importedRange: DateRange | undefined,
  readRange: DateRange,
): DateRange {
  const isContiguous =
    importedRange !== undefined &&
    readRange.startDate <= addDays(importedRange.endDate, 1) &&
    importedRange.startDate <= addDays(readRange.endDate, 1);
  if (!isContiguous) return readRange;
  return {
    startDate: getEarlierDate(importedRange.startDate, readRange.startDate),
    endDate: getLaterDate(importedRange.endDate, readRange.endDate),
  };
}
