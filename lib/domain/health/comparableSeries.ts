import {
  SKIN_TEMPERATURE_SUFFIX,
  type HealthMetric,
  type HealthSample,
} from "@/lib/contracts/health";
import { compareChronologically } from "@/lib/time/localDate";

import { groupBy } from "../statistics/groupBy";

/** A `temp` series is either body temperature or `skinTemp`, a signed change in °C. */
export type SeriesKind = HealthMetric | "skinTemp";

export type ComparableSeries = {
  kind: SeriesKind;
  /** Oldest first, all with the same `sourceDevice`. */
  samples: HealthSample[];
};

const SOURCE_SELECTION_SAMPLE_COUNT = 7;

export function isSkinTemperature({ sourceDevice }: Pick<HealthSample, "sourceDevice">): boolean {
  return sourceDevice.endsWith(SKIN_TEMPERATURE_SUFFIX);
}

/**
 * The samples of `metric` that can share a baseline, a mean or a line: those of the source that
 * wrote most of the latest seven. The source of the newer sample wins a tie.
 */
export function selectComparableSeries(
  samples: readonly HealthSample[],
  metric: HealthMetric,
): ComparableSeries {
  const metricSamples = samples
    .filter((sample) => sample.metric === metric)
    .sort((first, second) => compareChronologically(first.date, second.date));
  const newestFirst = metricSamples.slice(-SOURCE_SELECTION_SAMPLE_COUNT).reverse();
  const [largestGroup] = [...groupBy(newestFirst, (sample) => sample.sourceDevice).values()].sort(
    (first, second) => second.length - first.length,
  );
  const reference = largestGroup?.[0];
  return {
    kind: reference && isSkinTemperature(reference) ? "skinTemp" : metric,
    samples: metricSamples.filter((sample) => sample.sourceDevice === reference?.sourceDevice),
  };
}
