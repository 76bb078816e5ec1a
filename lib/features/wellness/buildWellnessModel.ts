import type { CheckIn } from "@/lib/contracts/checkIn";
import {
  BASELINE_CHECK_IN_COUNT,
  calculateWellnessScore,
} from "@/lib/domain/scoring/calculateWellnessScore";
import type { ScoredDay } from "@/lib/features/scores/buildScoredDays";

export type WellnessModel = {
  isProvisional: boolean;
  checkInCount: number;
  /** Null without a recent check-in. */
  latest: { value: number; checkIn: CheckIn; hasWarningSigns: boolean } | null;
};

export function buildWellnessModel(recentDays: ScoredDay[], checkInCount: number): WellnessModel {
  const isProvisional = checkInCount < BASELINE_CHECK_IN_COUNT;
  const day = recentDays.findLast(({ checkIn }) => checkIn);
  if (!day?.checkIn) return { isProvisional, checkInCount, latest: null };

  const latest = {
    value: calculateWellnessScore(day.checkIn),
    checkIn: day.checkIn,
    hasWarningSigns: day.warningSigns.length > 0,
  };
  return { isProvisional, checkInCount, latest };
}
