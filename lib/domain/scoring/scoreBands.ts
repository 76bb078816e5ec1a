import type { ScoreType } from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";

export type ScoreBand = "remission" | "mild" | "moderate" | "severe" | "active";

/** The bands of each index in ascending order, with the lowest score of each. */
export const SCORE_BANDS: Record<ScoreType, readonly { band: ScoreBand; minScore: number }[]> = {
  HBI: [
    { band: "remission", minScore: 0 },
    { band: "mild", minScore: 5 },
    { band: "moderate", minScore: 8 },
    { band: "severe", minScore: 17 },
  ],
  SCCAI: [
    { band: "remission", minScore: 0 },
    { band: "mild", minScore: 3 },
    { band: "active", minScore: 5 },
  ],
};

export function getScoreType(condition: Condition): ScoreType {
  return condition === "crohns" ? "HBI" : "SCCAI";
}

export function getScoreBand(result: { scoreType: ScoreType; score: number }): ScoreBand {
  const entry = SCORE_BANDS[result.scoreType].findLast(({ minScore }) => result.score >= minScore);
  return entry?.band ?? "remission";
}

export function getScoredCondition(scoreType: ScoreType): Condition {
  return scoreType === "HBI" ? "crohns" : "uc";
}
