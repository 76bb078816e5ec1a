import type { CheckIn, StoolEntry } from "@/lib/contracts/checkIn";
import { getRecentEntryRange } from "@/lib/domain/checkIns/checkInDates";
import { addDays, listDates, type LocalDate } from "@/lib/time/localDate";

import { detectWarningSigns, type WarningSign } from "./detectWarningSigns";

export type WarningDay = { date: LocalDate; signs: WarningSign[] };

/**
 * The latest day of `getRecentEntryRange` with a warning sign. A day before yesterday counts only
 * while no later day has a check-in.
 */
export function findWarningDay(
  today: LocalDate,
  checkIns: readonly CheckIn[],
  stoolEntries: readonly StoolEntry[],
): WarningDay | null {
  const yesterday = addDays(today, -1);
  let hasLaterCheckIn = false;
  for (const date of listDates(getRecentEntryRange(today)).reverse()) {
    if (hasLaterCheckIn && date < yesterday) break;
    const checkIn = checkIns.find((candidate) => candidate.date === date);
    const entries = stoolEntries.filter((entry) => entry.date === date);
    const signs = detectWarningSigns(checkIn, entries);
    if (signs.length > 0) return { date, signs };
    hasLaterCheckIn ||= checkIn !== undefined;
  }
  return null;
}
