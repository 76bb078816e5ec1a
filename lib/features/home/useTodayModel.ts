import { selectLoadedCheckInCount, type RangeStatus } from "@/lib/data/storage/storageSelectors";
import { getScoreType } from "@/lib/domain/scoring/scoreBands";
import { useScoredDays } from "@/lib/features/scores/useScoredDays";
import { useAppSelector, useProfile, useToday } from "@/lib/features/shell/storeHooks";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { getTrailingRange } from "@/lib/time/localDate";

import { buildTodayModel, WEEK_DAY_COUNT, type TodayModel } from "./buildTodayModel";

export function useTodayModel(): { status: RangeStatus; model: TodayModel } {
  const t = useTranslate();
  const today = useToday();
  const scoreType = getScoreType(useProfile().condition);
  const { status, days } = useScoredDays(getTrailingRange(today, WEEK_DAY_COUNT));
  const hasCheckIns = useAppSelector((state) => selectLoadedCheckInCount(state) > 0);
  return { status, model: buildTodayModel({ today, week: days, scoreType, hasCheckIns }, t) };
}
