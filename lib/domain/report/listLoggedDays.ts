import type { CheckIn, StoolEntry } from "@/lib/contracts/checkIn";
import { compareChronologically, type LocalDate } from "@/lib/time/localDate";

import { detectWarningSigns, type WarningSign } from "../scoring/detectWarningSigns";
import { summarizeStoolEntries, type StoolSummary } from "../scoring/summarizeStoolEntries";
import { groupBy } from "../statistics/groupBy";

/** A day with a check-in, stool entries, or both. */
export type LoggedDay = {
  date: LocalDate;
  checkIn: CheckIn | undefined;
  stoolLog: StoolSummary | undefined;
  hasBlood: boolean;
  warningSigns: WarningSign[];
};

/** Oldest first. */
export function listLoggedDays(
  checkIns: readonly CheckIn[],
  stoolEntries: readonly StoolEntry[],
): LoggedDay[] {
  const checkInsByDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const entriesByDate = groupBy(stoolEntries, (entry) => entry.date);
  return [...new Set([...checkInsByDate.keys(), ...entriesByDate.keys()])]
    .sort(compareChronologically)
    .map((date) => {
      const checkIn = checkInsByDate.get(date);
      const entries = entriesByDate.get(date);
      const stoolLog = entries && summarizeStoolEntries(entries);
      return {
        date,
        checkIn,
        stoolLog,
        hasBlood: Math.max(checkIn?.blood ?? 0, stoolLog?.blood ?? 0) > 0,
        warningSigns: detectWarningSigns(checkIn, entries ?? []),
      };
    });
}
