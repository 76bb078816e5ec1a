import { compareChronologically, type DateRange } from "@/lib/time/localDate";

import type { WarningSign } from "../scoring/detectWarningSigns";
import { groupBy } from "../statistics/groupBy";
import { groupConsecutiveDays } from "./groupConsecutiveDays";
import type { LoggedDay } from "./listLoggedDays";

/** One warning sign on consecutive days. */
export type WarningEpisode = DateRange & { sign: WarningSign; maxStoolCount: number };

/** Latest first. */
export function listWarningEpisodes(days: readonly LoggedDay[]): WarningEpisode[] {
  const occurrences = days.flatMap(({ date, checkIn, stoolLog, warningSigns }) =>
    warningSigns.map((sign) => ({
      date,
      sign,
      stoolCount: Math.max(checkIn?.stools ?? 0, stoolLog?.stools ?? 0),
    })),
  );
  return [...groupBy(occurrences, ({ sign }) => sign)]
    .flatMap(([sign, signDays]) =>
      groupConsecutiveDays(signDays).map(({ startDate, endDate, days: episodeDays }) => ({
        sign,
        startDate,
        endDate,
        maxStoolCount: Math.max(...episodeDays.map((day) => day.stoolCount)),
      })),
    )
    .sort((first, second) => compareChronologically(second.endDate, first.endDate));
}
