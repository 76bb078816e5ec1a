import type { CheckIn } from "@/lib/contracts/checkIn";
import { compareChronologically, isInRange } from "@/lib/time/localDate";

import type { ComparisonWindows } from "../health/compareWithBaseline";
import { getScoreBand, type ScoreBand } from "../scoring/scoreBands";

export type ScoredCheckIn = Pick<CheckIn, "date" | "score" | "scoreType">;

export type ScoreTrend = {
  /** The latest check-in of the recent window. */
  latest: ScoredCheckIn;
  band: ScoreBand;
  /** The last earlier check-in of the same index whose band differs from `band`. */
  previous: ScoredCheckIn | null;
  /** True when `previous` is in a lower band. */
  isRising: boolean;
  /** True when `band` is moderate, severe or active. */
  isHigh: boolean;
};

/** Null without a check-in in `windows.recent`. */
export function assessScoreTrend(
  checkIns: readonly ScoredCheckIn[],
  windows: ComparisonWindows,
): ScoreTrend | null {
  const [latest, ...earlierCheckIns] = checkIns
    .filter(({ date }) => isInRange(date, windows.whole))
    .sort((first, second) => compareChronologically(second.date, first.date));
  if (!latest || !isInRange(latest.date, windows.recent)) return null;

  const band = getScoreBand(latest);
  const previous = earlierCheckIns.find(
    (checkIn) => checkIn.scoreType === latest.scoreType && getScoreBand(checkIn) !== band,
  );
  return {
    latest,
    band,
    previous: previous ?? null,
    isRising: previous !== undefined && previous.score < latest.score,
    isHigh: band !== "remission" && band !== "mild",
  };
}
