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

/** One value for each metric and date. */
export const healthSampleSchema = z.object({
  id: idSchema,
  metric: healthMetricSchema,
  date: localDateSchema,
  value: z.number(),
  sourceDevice: z.string(),
});
export type HealthSample = z.infer<typeof healthSampleSchema>;

export const wearableLinkSchema = z.object({
  linkedAt: instantSchema,
  grantedMetrics: z.array(healthMetricSchema),
  lastReadAt: instantSchema.optional(),
});
export type WearableLink = z.infer<typeof wearableLinkSchema>;
