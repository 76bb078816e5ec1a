import type { ReadRecordsOptions } from "react-native-health-connect";

import { addDays, type DateRange, type LocalDate } from "@/lib/time/localDate";
import { toEpochMs, toInstant } from "@/lib/time/zonedTime";

/** The local midnights around `range` as instants, which is the only form that the library parses. */
export function buildTimeRangeFilter(
  range: DateRange,
  timeZone: string,
): ReadRecordsOptions["timeRangeFilter"] {
  const getMidnight = (date: LocalDate): string =>
    toInstant(toEpochMs({ date, time: "00:00" }, timeZone));
  return {
    operator: "between",
    startTime: getMidnight(range.startDate),
    endTime: getMidnight(addDays(range.endDate, 1)),
  };
}
