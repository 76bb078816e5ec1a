import { z } from "zod";

import { idSchema, instantSchema, localDateSchema } from "./primitives";

export const healthMetricSchema = z.enum([
  "hr",
  "hrv",
  "rhr",
  "spo2",
  "temp",
  "sleepMin",
  "steps",
  "exerciseMin",
  "activeKcal",
]);
export type HealthMetric = z.infer<typeof healthMetricSchema>;
export const HEALTH_METRICS = healthMetricSchema.options;

/** Ends the `sourceDevice` of a `temp` sample that is a skin temperature change, in °C. */
export const SKIN_TEMPERATURE_SUFFIX = "#skin";

/** One value for each metric and date. */
export const healthSampleSchema = z.object({
  id: idSchema,
  metric: healthMetricSchema,
  date: localDateSchema,
  value: z.number(),
  /** Identifies the series: only samples with the same `sourceDevice` are comparable. */
  sourceDevice: z.string(),
});
export type HealthSample = z.infer<typeof healthSampleSchema>;

export const wearableLinkSchema = z.object({
  linkedAt: instantSchema,
  grantedMetrics: z.array(healthMetricSchema),
  canReadInBackground: z.boolean().optional(),
  lastReadAt: instantSchema.optional(),
  /** True when the latest import could not read the recent days of every granted metric. */
  hasReadError: z.boolean().optional(),
  /** The contiguous dates that have been read for each metric. The next import resumes from them. */
  importedRanges: z
    .partialRecord(
      healthMetricSchema,
      z.object({ startDate: localDateSchema, endDate: localDateSchema }),
    )
    .optional(),
});
export type WearableLink = z.infer<typeof wearableLinkSchema>;

/** One measurement or daily total of one source app. A date can have many. */
export type HealthReading = Pick<HealthSample, "date" | "value" | "sourceDevice">;

/** Epoch milliseconds. `endMs` is exclusive. */
export type TimeInterval = { startMs: number; endMs: number };

export type SleepSession = TimeInterval & {
  /** The local date of `endMs`. */
  endDate: HealthSample["date"];
  awakeIntervals: TimeInterval[];
  sourceDevice: string;
};
