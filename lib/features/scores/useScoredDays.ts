import { useMemo } from "react";

import type { RangeStatus } from "@/lib/data/storage/storageSelectors";
import { useRecords } from "@/lib/features/shell/useRecords";
import type { DateRange, LocalDate } from "@/lib/time/localDate";

import { buildScoredDays, type ScoredDay } from "./buildScoredDays";

/** `status` is that of the check-ins. Unreadable stool entries do not hide a day's score. */
export function useScoredDays({ startDate, endDate }: DateRange): {
  status: RangeStatus;
  days: ScoredDay[];
} {
  const checkIns = useRecords("checkIns", { startDate, endDate });
  const stoolEntries = useRecords("stoolEntries", { startDate, endDate });
  return useMemo(
    () => ({
      status: checkIns.status,
      days: buildScoredDays({ startDate, endDate }, checkIns.records, stoolEntries.records),
    }),
    [startDate, endDate, checkIns, stoolEntries],
  );
}

export function useScoredDay(date: LocalDate): { status: RangeStatus; day: ScoredDay } {
  const { status, days } = useScoredDays({ startDate: date, endDate: date });
  return {
    status,
    day: days[0] ?? { date, checkIn: undefined, stoolEntries: [], warningSigns: [] },
  };
}
