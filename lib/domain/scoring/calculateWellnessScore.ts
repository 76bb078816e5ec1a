import type { CheckIn, ScoreType } from "@/lib/contracts/checkIn";

/** The wellness score is provisional until this many check-ins exist. */
export const BASELINE_CHECK_IN_COUNT = 14;
/** The wellness score comes from the latest check-in of this many days, today included. */
export const WELLNESS_WINDOW_DAYS = 7;

/** The score that counts as the worst. HBI has no upper bound, so it is the start of "severe". */
const WORST_SCORE: Record<ScoreType, number> = { HBI: 17, SCCAI: 19 };

export function calculateWellnessScore({
  scoreType,
  score,
  pain,
  energy,
}: Pick<CheckIn, "scoreType" | "score" | "pain" | "energy">): number {
  const normalizedScore = Math.min(score / WORST_SCORE[scoreType], 1);
  const wellness = 100 - normalizedScore * 60 - (pain / 3) * 20 - ((10 - energy) / 10) * 20;
  return Math.round(Math.min(Math.max(wellness, 0), 100));
}
