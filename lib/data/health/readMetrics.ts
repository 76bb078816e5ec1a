import type { HealthMetric, HealthReading } from "@/lib/contracts/health";
import { averageReadings } from "@/lib/domain/health/selectDailyReadings";
import { summarizeSleep } from "@/lib/domain/health/summarizeSleep";
import { HealthPermissionError, type HealthData } from "@/lib/ports/HealthData";
import { isInRange, type DateRange } from "@/lib/time/localDate";

import type { AppThunk } from "../store";
import type { MetricRead } from "./storeReadings";

export type ReadRequest = { metric: HealthMetric; range: DateRange };

async function readDailyReadings(
  healthData: HealthData,
  { metric, range }: ReadRequest,
  timeZone: string,
): Promise<HealthReading[]> {
  const readings =
    metric === "sleepMin"
      ? summarizeSleep(await healthData.readSleepSessions(range, timeZone))
      : await healthData.readMeasurements(metric, range, timeZone);
  return averageReadings(readings.filter(({ date }) => isInRange(date, range)));
}

/** Resolves to the reads that succeeded, so that one failing metric does not block the others. */
export function readMetrics(requests: readonly ReadRequest[]): AppThunk<Promise<MetricRead[]>> {
  return async (_dispatch, _getState, { healthData, clock, crashReporter }) => {
    const reads: MetricRead[] = [];
    for (const request of requests) {
      try {
        const readings = await readDailyReadings(healthData, request, clock.getTimeZone());
        reads.push({ ...request, readings });
      } catch (error) {
        // A refusal is expected for old dates and when the app leaves the foreground.
        if (!(error instanceof HealthPermissionError)) crashReporter.reportError(error);
      }
    }
    return reads;
  };
}
