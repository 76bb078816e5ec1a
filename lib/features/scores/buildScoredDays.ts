import type { CheckIn, StoolEntry } from "@/lib/contracts/checkIn";
import { detectWarningSigns, type WarningSign } from "@/lib/domain/scoring/detectWarningSigns";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { listDates, type DateRange, type LocalDate } from "@/lib/time/localDate";

export type ScoredDay = {
  date: LocalDate;
  checkIn: CheckIn | undefined;
  stoolEntries: StoolEntry[];
  warningSigns: WarningSign[];
};

/** One item for each date of `range`, oldest first. */
export function buildScoredDays(
  range: DateRange,
  checkIns: readonly CheckIn[],
  stoolEntries: readonly StoolEntry[],
): ScoredDay[] {
  const checkInsByDate = new Map(checkIns.map((checkIn) => [checkIn.date, checkIn]));
  const entriesByDate = groupBy(stoolEntries, (entry) => entry.date);
  return listDates(range).map((date) => {
    const checkIn = checkInsByDate.get(date);
    const entries = entriesByDate.get(date) ?? [];
    return {
      date,
      checkIn,
      stoolEntries: entries,
      warningSigns: detectWarningSigns(checkIn, entries),
    };
  });
}
