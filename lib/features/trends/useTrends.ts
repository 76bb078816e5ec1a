import { useMemo } from "react";

import { scoreTypeSchema } from "@/lib/contracts/checkIn";
import { healthMetricSchema } from "@/lib/contracts/health";
import type { RangeStatus } from "@/lib/data/storage/storageSelectors";
import { buildScoreSeries } from "@/lib/domain/trends/dailySeries";
import { getDoseEventRange } from "@/lib/domain/trends/takenDoses";
import { useDocument, useProfile, useTimeZone, useToday } from "@/lib/features/shell/storeHooks";
import { combineStatuses, useRecords } from "@/lib/features/shell/useRecords";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { addDays, getTrailingRange } from "@/lib/time/localDate";
import { toLocalDate } from "@/lib/time/zonedTime";

import { buildHealthTrends, getHealthSampleRange } from "./buildHealthTrends";
import { buildScoreTrends, type ScoreTrend } from "./buildScoreTrends";
import { buildSymptomTrends } from "./buildSymptomTrends";
import { describeScoreChange } from "./describeTrend";
import type { TrendContext, TrendDayCount, TrendMetric } from "./TrendMetric";

/** `metrics` is empty unless `status` is `ready`. */
export type TrendsResult<Metric = TrendMetric> = { status: RangeStatus; metrics: Metric[] };

export function useTrendContext(dayCount: TrendDayCount): TrendContext {
  const t = useTranslate();
  const today = useToday();
  const trackingStartDate = toLocalDate(Date.parse(useProfile().createdAt), useTimeZone());
  return useMemo(
    () => ({ range: getTrailingRange(today, dayCount), trackingStartDate, t }),
    [today, dayCount, trackingStartDate, t],
  );
}

export function useScoreTrends(context: TrendContext): TrendsResult<ScoreTrend> {
  const medications = useDocument("medications");
  const checkIns = useRecords("checkIns", context.range);
  const stoolEntries = useRecords("stoolEntries", context.range);
  const doseEvents = useRecords("doseEvents", getDoseEventRange(context.range));
  return useMemo(() => {
    const status = combineStatuses(checkIns, stoolEntries, doseEvents);
    const records = {
      medications,
      checkIns: checkIns.records,
      stoolEntries: stoolEntries.records,
      doseEvents: doseEvents.records,
    };
    return { status, metrics: status === "ready" ? buildScoreTrends(records, context) : [] };
  }, [medications, checkIns, stoolEntries, doseEvents, context]);
}

export function useSymptomTrends(context: TrendContext): TrendsResult {
  const customSymptoms = useDocument("customSymptoms");
  const { status, records } = useRecords("checkIns", context.range);
  return useMemo(() => {
    const metrics = status === "ready" ? buildSymptomTrends(records, customSymptoms, context) : [];
    return { status, metrics };
  }, [status, records, customSymptoms, context]);
}

export function useHealthTrends(context: TrendContext): TrendsResult {
  const wearableLink = useDocument("wearableLink");
  const { status, records } = useRecords("healthSamples", getHealthSampleRange(context.range));
  return useMemo(() => {
    const metrics = status === "ready" ? buildHealthTrends(records, wearableLink, context) : [];
    return { status, metrics };
  }, [status, records, wearableLink, context]);
}

/** The sentence that compares `trend` with the period before it, once that has loaded. */
export function useScoreChange({ series, scoreType }: ScoreTrend): string | null {
  const t = useTranslate();
  const previousRange = getTrailingRange(addDays(series.range.startDate, -1), series.dayCount);
  const { status, records } = useRecords("checkIns", previousRange);
  if (status !== "ready") return null;
  return describeScoreChange(series, buildScoreSeries(previousRange, records, scoreType), t);
}

type MetricResult = {
  status: RangeStatus;
  source: "checkIns" | "watch";
  /** Undefined until `status` is `ready`, and when the range no longer holds the metric. */
  metric: TrendMetric | undefined;
};

export function useMetricTrend(metricKey: string, context: TrendContext): MetricResult {
  const scores = useScoreTrends(context);
  const symptoms = useSymptomTrends(context);
  const health = useHealthTrends(context);
  const isScore = scoreTypeSchema.safeParse(metricKey).success;
  const isHealthMetric = healthMetricSchema.safeParse(metricKey).success;
  const checkInResult = isScore ? scores : symptoms;
  const { status, metrics } = isHealthMetric ? health : checkInResult;
  return {
    status,
    source: isHealthMetric ? "watch" : "checkIns",
    metric: metrics.find(({ key }) => key === metricKey),
  };
}
