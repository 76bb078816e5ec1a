import type { LocalDate } from "@/lib/time/localDate";

import type { ScoreType } from "./checkIn";
import type { HealthMetric } from "./health";

/** Inclusive. `firestore.rules` repeats these limits, and the rules tests hold the two together. */
export const METRIC_RANGES: Record<HealthMetric, { min: number; max: number }> = {
  hr: { min: 20, max: 300 },
  hrv: { min: 0, max: 500 },
  rhr: { min: 20, max: 300 },
  spo2: { min: 0, max: 100 },
  temp: { min: 20, max: 45 },
  sleepMin: { min: 0, max: 1500 },
  steps: { min: 0, max: 200_000 },
  exerciseMin: { min: 0, max: 1500 },
  activeKcal: { min: 0, max: 20_000 },
};

/** Everything about one day that leaves the phone. An unknown value is absent. */
export type DailyAggregate = {
  score?: number;
  scoreType?: ScoreType;
  adherencePct?: number;
  metricMeans?: Partial<Record<HealthMetric, number>>;
};

/** A null `aggregate` removes the day, whose entries were deleted or never existed. */
export type DailyUpload = { date: LocalDate; aggregate: DailyAggregate | null };
