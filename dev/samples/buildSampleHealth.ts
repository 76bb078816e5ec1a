import { healthMetricSchema, type HealthMetric, type HealthSample } from "@/lib/contracts/health";

import type { SampleContext, SampleDay } from "./SampleContext";

/** The mean when well, the change in a severe flare, and the day-to-day standard deviation. */
const DISTRIBUTIONS: Record<HealthMetric, [mean: number, flareChange: number, deviation: number]> =
  {
    hr: [72, 10, 2],
    hrv: [48, -14, 4],
    rhr: [60, 12, 1.2],
    spo2: [97.2, -0.3, 0.5],
    temp: [36.6, 0.4, 0.12],
    sleepMin: [450, -20, 25],
    steps: [8600, -4500, 1400],
    exerciseMin: [38, -25, 8],
    activeKcal: [460, -220, 70],
  };
const SHORT_SLEEP_DEFICIT_MINUTES = 130;

export function buildSampleHealth({ random }: SampleContext, day: SampleDay): HealthSample[] {
  return healthMetricSchema.options.map((metric) => {
    const [mean, flareChange, deviation] = DISTRIBUTIONS[metric];
    const deficit = metric === "sleepMin" && day.hadShortSleep ? SHORT_SLEEP_DEFICIT_MINUTES : 0;
    const value = random.nextNormal(mean + flareChange * day.activity - deficit, deviation);
    return {
      id: random.nextId(),
      metric,
      date: day.date,
      value: Math.max(Number(value.toFixed(deviation < 1 ? 1 : 0)), 1),
      sourceDevice: "com.example.watch",
    };
  });
}
