import { selectLoadedCheckInCount } from "@/lib/data/storage/storageSelectors";
import { WELLNESS_WINDOW_DAYS } from "@/lib/domain/scoring/calculateWellnessScore";
import { useAppSelector, useToday } from "@/lib/features/shell/storeHooks";
import { useRecords } from "@/lib/features/shell/useRecords";
import { getTrailingRange } from "@/lib/time/localDate";

import { buildWellnessModel, type WellnessModel } from "./buildWellnessModel";

export function useWellness(): WellnessModel {
  const range = getTrailingRange(useToday(), WELLNESS_WINDOW_DAYS);
  const checkIns = useRecords("checkIns", range);
  const stoolEntries = useRecords("stoolEntries", range);
  const checkInCount = useAppSelector(selectLoadedCheckInCount);
  // With a month missing, the last record may not be the latest check-in.
  const recentCheckIns = checkIns.status === "ready" ? checkIns.records : [];
  return buildWellnessModel(recentCheckIns, stoolEntries.records, checkInCount);
}
