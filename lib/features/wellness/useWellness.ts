import { selectLoadedCheckInCount } from "@/lib/data/storage/storageSelectors";
import { WELLNESS_WINDOW_DAYS } from "@/lib/domain/scoring/calculateWellnessScore";
import { useScoredDays } from "@/lib/features/scores/useScoredDays";
import { useAppSelector, useToday } from "@/lib/features/shell/storeHooks";
import { getTrailingRange } from "@/lib/time/localDate";

import { buildWellnessModel, type WellnessModel } from "./buildWellnessModel";

export function useWellness(): WellnessModel {
  const { status, days } = useScoredDays(getTrailingRange(useToday(), WELLNESS_WINDOW_DAYS));
  const checkInCount = useAppSelector(selectLoadedCheckInCount);
  // With a month missing, the last record may not be the latest check-in.
  return buildWellnessModel(status === "ready" ? days : [], checkInCount);
}
