import type { CheckInAnswers, ScoreType } from "@/lib/contracts/checkIn";
import type { Condition } from "@/lib/contracts/profile";

import { getScoreBand, getScoreType, type ScoreBand } from "./scoreBands";

export type ClinicalScore = { scoreType: ScoreType; score: number; band: ScoreBand };

/** SCCAI gives one point for each threshold that a stool count reaches. */
const DAY_STOOL_THRESHOLDS = [4, 7, 10];
const NIGHT_STOOL_THRESHOLDS = [1, 4];

function countReachedThresholds(stoolCount: number, thresholds: number[]): number {
  return thresholds.filter((threshold) => stoolCount >= threshold).length;
}

function calculateHbi(answers: CheckInAnswers): number {
  return (
    answers.wellbeing +
    answers.pain +
    answers.liquidStools +
    (answers.abdominalMass ?? 0) +
    new Set(answers.complications).size
  );
}

function calculateSccai(answers: CheckInAnswers): number {
  return (
    countReachedThresholds(answers.stools - answers.nightStools, DAY_STOOL_THRESHOLDS) +
    countReachedThresholds(answers.nightStools, NIGHT_STOOL_THRESHOLDS) +
    answers.urgency +
    answers.blood +
    answers.wellbeing +
    new Set(answers.extraIntestinal).size
  );
}

export function calculateClinicalScore(
  condition: Condition,
  answers: CheckInAnswers,
): ClinicalScore {
  const scoreType = getScoreType(condition);
  const score = scoreType === "HBI" ? calculateHbi(answers) : calculateSccai(answers);
  return { scoreType, score, band: getScoreBand({ scoreType, score }) };
}
