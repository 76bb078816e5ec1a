import type { ScoreType } from "@/lib/contracts/checkIn";
import { isExceededByStoolLog } from "@/lib/domain/checkIns/checkInDraft";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";
import { describeScoredDay } from "@/lib/features/scores/describeScoredDay";
import type { Translate } from "@/lib/i18n/translate";
import type { LocalDate } from "@/lib/time/localDate";

export const WEEK_DAY_COUNT = 7;

export type TodayModel = {
  title: string;
  subtitle: string;
  /** The last seven days, ending today. */
  week: ScoredDay[];
  hasCheckIns: boolean;
  isCheckedIn: boolean;
  canRepeatYesterday: boolean;
  /** True when the day's stool entries exceed its saved check-in. */
  isTodayOutdated: boolean;
  isYesterdayOutdated: boolean;
};

type TodayInput = {
  today: LocalDate;
  week: ScoredDay[];
  scoreType: ScoreType;
  hasCheckIns: boolean;
};

function isOutdated(day: ScoredDay | undefined): boolean {
  return day?.checkIn !== undefined && isExceededByStoolLog(day.checkIn, day.stoolEntries);
}

export function buildTodayModel(
  { today, week, scoreType, hasCheckIns }: TodayInput,
  t: Translate,
): TodayModel {
  const [previousDay, currentDay] = week.slice(-2);
  const isCheckedIn = currentDay?.checkIn !== undefined;
  const lastScoredDay = week.findLast(({ checkIn }) => checkIn);

  const heading = hasCheckIns
    ? {
        title: t(isCheckedIn ? "home.checkedIn" : "home.question"),
        subtitle: lastScoredDay
          ? describeScoredDay(lastScoredDay, today, t)
          : t("home.noRecentCheckIn"),
      }
    : { title: t("home.first.title"), subtitle: t("home.first.subtitle") };

  return {
    ...heading,
    week,
    hasCheckIns,
    isCheckedIn,
    canRepeatYesterday: !isCheckedIn && previousDay?.checkIn?.scoreType === scoreType,
    isTodayOutdated: isOutdated(currentDay),
    isYesterdayOutdated: isOutdated(previousDay),
  };
}
