import type { CheckIn } from "@/lib/contracts/checkIn";
import {
  METRIC_RANGES,
  type DailyAggregate,
  type DailyUpload,
} from "@/lib/contracts/dailyAggregate";
import type { HealthSample } from "@/lib/contracts/health";
import type { LocalDate } from "@/lib/time/localDate";

import { calculateAdherence } from "../doses/calculateAdherence";
import type { Dose } from "../doses/Dose";
import { isSkinTemperature } from "../health/comparableSeries";

type Sources = {
  checkIns: readonly CheckIn[];
  doses: readonly Dose[];
  healthSamples: readonly HealthSample[];
};

/**
 * A skin temperature is a change, which a clinic would misread as a body temperature. A value out
 * of range would make the server refuse its whole batch on every retry.
 */
function isUploadable(sample: HealthSample): boolean {
  const { min, max } = METRIC_RANGES[sample.metric];
  return !isSkinTemperature(sample) && sample.value >= min && sample.value <= max;
}

function buildAggregate(date: LocalDate, sources: Sources): DailyAggregate | null {
  const isOnDate = (record: { date: LocalDate }): boolean => record.date === date;
  const checkIn = sources.checkIns.find(isOnDate);
  const adherence = calculateAdherence(sources.doses.filter(isOnDate));
  const samples = sources.healthSamples.filter(isOnDate).filter(isUploadable);
  if (!checkIn && !adherence && samples.length === 0) return null;
  return {
    ...(checkIn && { score: checkIn.score, scoreType: checkIn.scoreType }),
    ...(adherence && { adherencePct: adherence.percent }),
    ...(samples.length > 0 && {
      metricMeans: Object.fromEntries(samples.map(({ metric, value }) => [metric, value])),
    }),
  };
}

export function buildDailyUploads(dates: readonly LocalDate[], sources: Sources): DailyUpload[] {
  return dates.map((date) => ({ date, aggregate: buildAggregate(date, sources) }));
}
