import type { CheckIn, ScoreType } from "@/lib/contracts/checkIn";
import {
  addDays,
  countDays,
  getTrailingRange,
  isInRange,
  type DateRange,
} from "@/lib/time/localDate";

import { getScoreType } from "../scoring/scoreBands";
import { buildScoreSeries, type DailySeries } from "../trends/dailySeries";
import { listLoggedDays, type LoggedDay } from "./listLoggedDays";
import { listWarningEpisodes, type WarningEpisode } from "./listWarningEpisodes";
import type { ReportSource } from "./ReportSource";

export const COMPARED_DAY_COUNT = 7;

export type SymptomSummary = {
  /** That of the latest check-in in the range, or else that of the profile's condition. */
  scoreType: ScoreType;
  scoreSeries: DailySeries;
  /** Those in the range, of both score types. */
  checkIns: CheckIn[];
  loggedDays: LoggedDay[];
  warningEpisodes: WarningEpisode[];
};

/** `recent` is the last week of `range`, or all of a shorter one. `previous` is the week before. */
export function getComparedRanges(range: DateRange): { recent: DateRange; previous: DateRange } {
  const recent = getTrailingRange(range.endDate, Math.min(COMPARED_DAY_COUNT, countDays(range)));
  return { recent, previous: getTrailingRange(addDays(recent.startDate, -1), COMPARED_DAY_COUNT) };
}

export function summarizeSymptoms(source: ReportSource): SymptomSummary {
  const { range, profile, stoolEntries } = source;
  const checkIns = source.checkIns.filter(({ date }) => isInRange(date, range));
  const scoreType = checkIns.at(-1)?.scoreType ?? getScoreType(profile.condition);
  const loggedDays = listLoggedDays(checkIns, stoolEntries);
  return {
    scoreType,
    scoreSeries: buildScoreSeries(range, checkIns, scoreType),
    checkIns,
    loggedDays,
    warningEpisodes: listWarningEpisodes(loggedDays),
  };
}
