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
  /** Today or yesterday, when its stool entries exceed its saved check-in. */
  outdatedDate: LocalDate | null;
  /** Today with a warning sign, or yesterday with one until today has a check-in. */
  warningDay: ScoredDay | null;
};

type TodayInput = {
  today: LocalDate;
  week: ScoredDay[];
  scoreType: ScoreType;
  hasCheckIns: boolean;
};

export function buildTodayModel(
  { today, week, scoreType, hasCheckIns }: TodayInput,
  t: Translate,
): TodayModel {
  const latestDays = week.slice(-2).reverse();
  const [currentDay, previousDay] = latestDays;
  const isCheckedIn = currentDay?.checkIn !== undefined;
  const lastScoredDay = week.findLast(({ checkIn }) => checkIn);
  const outdatedDay = latestDays.find(
    ({ checkIn, stoolEntries }) => checkIn && isExceededByStoolLog(checkIn, stoolEntries),
  );
  const warningCandidates = isCheckedIn ? latestDays.slice(0, 1) : latestDays;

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
    outdatedDate: outdatedDay?.date ?? null,
    warningDay: warningCandidates.find(({ warningSigns }) => warningSigns.length > 0) ?? null,
  };
}
