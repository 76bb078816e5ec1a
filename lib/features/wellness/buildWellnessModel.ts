import type { CheckIn, StoolEntry } from "@/lib/contracts/checkIn";
import {
  BASELINE_CHECK_IN_COUNT,
  calculateWellnessScore,
} from "@/lib/domain/scoring/calculateWellnessScore";
import { detectWarningSigns } from "@/lib/domain/scoring/detectWarningSigns";

export type WellnessModel = {
  isProvisional: boolean;
  checkInCount: number;
  /** Null without a recent check-in. */
  latest: { value: number; checkIn: CheckIn; hasWarningSigns: boolean } | null;
};

export function buildWellnessModel(
  recentCheckIns: readonly CheckIn[],
  recentStoolEntries: readonly StoolEntry[],
  checkInCount: number,
): WellnessModel {
  const isProvisional = checkInCount < BASELINE_CHECK_IN_COUNT;
  const checkIn = recentCheckIns.at(-1);
  if (!checkIn) return { isProvisional, checkInCount, latest: null };

  const stoolEntries = recentStoolEntries.filter(({ date }) => date === checkIn.date);
  const hasWarningSigns = detectWarningSigns(checkIn, stoolEntries).length > 0;
  const value = calculateWellnessScore(checkIn);
  return { isProvisional, checkInCount, latest: { value, checkIn, hasWarningSigns } };
}
