import { addDays, type DateRange, type LocalDate } from "@/lib/time/localDate";
import type { LocalTime } from "@/lib/time/zonedTime";

const MAX_BACKDATE_DAYS = 7;

/** Before this time, a person who checks in usually means the day that has just ended. */
const LATE_NIGHT_END: LocalTime = "04:00";

/** The dates for which a check-in can be added or edited on `today`. */
export function getEditableRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, -MAX_BACKDATE_DAYS), endDate: today };
}

/** Includes tomorrow, which has records after a westward flight has turned the date back. */
export function getRecentEntryRange(today: LocalDate): DateRange {
  return { ...getEditableRange(today), endDate: addDays(today, 1) };
}

export function isLateNight(time: LocalTime): boolean {
  return time < LATE_NIGHT_END;
}
