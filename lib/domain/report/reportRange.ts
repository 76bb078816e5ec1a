import {
  countDays,
  getLaterDate,
  getTrailingRange,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";

export const MAX_REPORT_YEAR_COUNT = 5;
export const MAX_REPORT_DAY_COUNT = MAX_REPORT_YEAR_COUNT * 365 + 2;

export type RangeProblem = "reversed" | "future" | "tooLong";

export function findRangeProblem(range: DateRange, today: LocalDate): RangeProblem | null {
  if (range.startDate > range.endDate) return "reversed";
  if (range.endDate > today) return "future";
  return countDays(range) > MAX_REPORT_DAY_COUNT ? "tooLong" : null;
}

/** From the day of the visit to `today`, shortened to the longest range that a report covers. */
export function getRangeSinceVisit(visitDate: LocalDate, today: LocalDate): DateRange {
  const { startDate } = getTrailingRange(today, MAX_REPORT_DAY_COUNT);
  return { startDate: getLaterDate(visitDate, startDate), endDate: today };
}
