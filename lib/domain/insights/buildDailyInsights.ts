import type { CheckIn } from "@/lib/contracts/checkIn";
import type { HealthSample } from "@/lib/contracts/health";
import { compareChronologically, toEpochDay, type LocalDate } from "@/lib/time/localDate";

import { COMPARISON_WINDOW_DAYS } from "../health/compareWithBaseline";
import { BASELINE_CHECK_IN_COUNT, calculateWellnessScore } from "../scoring/calculateWellnessScore";
import { groupBy } from "../statistics/groupBy";
import {
  assessFlareRisk,
  FLARE_METRICS,
  type FlareRiskDriver,
  type RiskLevel,
} from "./assessFlareRisk";

export type DailyInsight = {
  date: LocalDate;
  wellness: number;
  provisional: boolean;
  flareRisk: RiskLevel;
  drivers: FlareRiskDriver[];
};

type DailyInsightsInput = {
  checkIns: readonly CheckIn[];
  /** Already passed through `filterGrantedSamples`. */
  healthSamples: readonly HealthSample[];
};

/** One insight for each check-in, oldest first. Each visits only its own comparison window. */
export function buildDailyInsights({
  checkIns,
  healthSamples,
}: DailyInsightsInput): DailyInsight[] {
  const flareMetrics = new Set<string>(FLARE_METRICS);
  const samplesByDay = groupBy(
    healthSamples.filter(({ metric }) => flareMetrics.has(metric)),
    ({ date }) => toEpochDay(date),
  );
  const sortedCheckIns = [...checkIns].sort((first, second) =>
    compareChronologically(first.date, second.date),
  );

  return sortedCheckIns.map((checkIn, index) => {
    const checkInCount = index + 1;
    const lastDay = toEpochDay(checkIn.date);
    const windowSamples: HealthSample[] = [];
    for (let day = lastDay - COMPARISON_WINDOW_DAYS + 1; day <= lastDay; day += 1) {
      windowSamples.push(...(samplesByDay.get(day) ?? []));
    }
    const { riskLevel, drivers } = assessFlareRisk({
      date: checkIn.date,
      // A date has at most one check-in, so this slice covers the window.
      checkIns: sortedCheckIns.slice(
        Math.max(checkInCount - COMPARISON_WINDOW_DAYS, 0),
        checkInCount,
      ),
      healthSamples: windowSamples,
    });
    return {
      date: checkIn.date,
      wellness: calculateWellnessScore(checkIn),
      provisional: checkInCount < BASELINE_CHECK_IN_COUNT,
      flareRisk: riskLevel,
      drivers,
    };
  });
}
