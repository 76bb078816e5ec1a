import type { HealthSample } from "@/lib/contracts/health";
import type { LocalDate } from "@/lib/time/localDate";

import {
  compareWithBaseline,
  getComparisonWindows,
  Z_SCORE_THRESHOLD,
  type BaselineComparison,
} from "../health/compareWithBaseline";
import { assessScoreTrend, type ScoredCheckIn, type ScoreTrend } from "./assessScoreTrend";

export const FLARE_METRICS = ["rhr", "hrv", "sleepMin", "temp"] as const;
export type FlareMetric = (typeof FLARE_METRICS)[number];

export type RiskLevel = "insufficientData" | "low" | "watch" | "elevated";
export type FlareRiskDriver = "risingScore" | "highScore" | FlareMetric;
export type FlareRisk = { riskLevel: RiskLevel; drivers: FlareRiskDriver[] };

export type FlareRiskInput = {
  date: LocalDate;
  checkIns: readonly ScoredCheckIn[];
  /** Already passed through `filterGrantedSamples`. */
  healthSamples: readonly HealthSample[];
};

export type FlareRiskAnalysis = FlareRisk & {
  /** One for each of `FLARE_METRICS`, in that order. */
  comparisons: BaselineComparison[];
  /** Null without a check-in in the recent window. */
  scoreTrend: ScoreTrend | null;
};

/** The sign of an adverse z-score. */
const ADVERSE_SIGNS: Partial<Record<HealthSample["metric"], 1 | -1>> = {
  rhr: 1,
  hrv: -1,
  sleepMin: -1,
  temp: 1,
};
/** Absorbs floating-point error, so that a z-score of exactly the threshold reaches it. */
const Z_SCORE_TOLERANCE = 1e-9;
const ELEVATED_METRIC_COUNT = 2;

export function isOutsideUsualRange({ zScore }: BaselineComparison): boolean {
  return zScore !== null && Math.abs(zScore) >= Z_SCORE_THRESHOLD - Z_SCORE_TOLERANCE;
}

/** Always false for a metric that is not one of `FLARE_METRICS`. */
export function isAdverseChange(comparison: BaselineComparison): boolean {
  return (
    isOutsideUsualRange(comparison) &&
    Math.sign(comparison.zScore ?? 0) === ADVERSE_SIGNS[comparison.metric]
  );
}

function classifyRisk(
  comparisons: readonly BaselineComparison[],
  scoreTrend: ScoreTrend | null,
): FlareRisk {
  const adverseMetrics = FLARE_METRICS.filter((metric) =>
    comparisons.some((comparison) => comparison.metric === metric && isAdverseChange(comparison)),
  );
  if (scoreTrend?.isRising) {
    return { riskLevel: "elevated", drivers: ["risingScore", ...adverseMetrics] };
  }
  if (comparisons.every(({ zScore }) => zScore === null)) {
    return { riskLevel: "insufficientData", drivers: [] };
  }
  // A long flare becomes its own baseline, so steady metrics must not outweigh a high score.
  if (scoreTrend?.isHigh) {
    return { riskLevel: "elevated", drivers: ["highScore", ...adverseMetrics] };
  }
  if (adverseMetrics.length === 0) return { riskLevel: "low", drivers: [] };
  const riskLevel = adverseMetrics.length >= ELEVATED_METRIC_COUNT ? "elevated" : "watch";
  return { riskLevel, drivers: adverseMetrics };
}

/** The flare risk on `date` with the figures behind it. Records may be in any order. */
export function analyzeFlareRisk({
  date,
  checkIns,
  healthSamples,
}: FlareRiskInput): FlareRiskAnalysis {
  const windows = getComparisonWindows(date);
  const comparisons = FLARE_METRICS.map((metric) =>
    compareWithBaseline(healthSamples, metric, windows),
  );
  const scoreTrend = assessScoreTrend(checkIns, windows);
  return { ...classifyRisk(comparisons, scoreTrend), comparisons, scoreTrend };
}

export function assessFlareRisk(input: FlareRiskInput): FlareRisk {
  const { riskLevel, drivers } = analyzeFlareRisk(input);
  return { riskLevel, drivers };
}
