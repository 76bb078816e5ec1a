import { randomUUID } from "node:crypto";

import {
  HEALTH_METRICS,
  type HealthMetric,
  type HealthSample,
  type SleepSession,
  type TimeInterval,
  type WearableLink,
} from "@/lib/contracts/health";
import { addDays } from "@/lib/time/localDate";

import { TODAY } from "./FakeClock";

export const WATCH_APP = "com.example.watch";

export function buildHealthSample(overrides: Partial<HealthSample> = {}): HealthSample {
  return {
    id: randomUUID(),
    metric: "rhr",
    date: TODAY,
    value: 60,
    sourceDevice: WATCH_APP,
    ...overrides,
  };
}

/** One sample a day for each of `values`, the last of them on `endDate`. */
export function buildHealthSeries(
  metric: HealthMetric,
  values: readonly number[],
  { endDate = TODAY, sourceDevice = WATCH_APP } = {},
): HealthSample[] {
  return values.map((value, index) =>
    buildHealthSample({
      metric,
      value,
      sourceDevice,
      date: addDays(endDate, index + 1 - values.length),
    }),
  );
}

/** A constant 28-day baseline, then a constant recent week that ends today. */
export function buildShiftedSeries(
  metric: HealthMetric,
  baselineValue: number,
  recentValue = baselineValue,
): HealthSample[] {
  return buildHealthSeries(metric, [
    ...Array<number>(28).fill(baselineValue),
    ...Array<number>(7).fill(recentValue),
  ]);
}

/** Every metric is granted unless `overrides` says otherwise. */
export function buildWearableLink(overrides: Partial<WearableLink> = {}): WearableLink {
  return { linkedAt: "2026-10-01T08:00:00.000Z", grantedMetrics: HEALTH_METRICS, ...overrides };
}

/** `start` and `end` are `YYYY-MM-DDTHH:mm` in UTC. */
export function buildTimeInterval(start: string, end: string): TimeInterval {
  return { startMs: Date.parse(`${start}Z`), endMs: Date.parse(`${end}Z`) };
}

export function buildSleepSession(
  start: string,
  end: string,
  overrides: Partial<SleepSession> = {},
): SleepSession {
  return {
    ...buildTimeInterval(start, end),
    endDate: end.slice(0, 10),
    awakeIntervals: [],
    sourceDevice: WATCH_APP,
    ...overrides,
  };
}
