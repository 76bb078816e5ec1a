import type { HealthReading, SleepSession, TimeInterval } from "@/lib/contracts/health";
import { HOUR_MS, MINUTE_MS } from "@/lib/time/localDate";

import { calculateSum } from "../statistics/descriptiveStatistics";
import { groupBy } from "../statistics/groupBy";

/** Sessions this close form one night, so that waking around midnight does not split it. */
const MAX_INTERRUPTION_MS = 2 * HOUR_MS;

function sortByStart<Interval extends TimeInterval>(intervals: readonly Interval[]): Interval[] {
  return [...intervals].sort((first, second) => first.startMs - second.startMs);
}

/** The time that at least one of `intervals` covers. */
function calculateUnionMs(intervals: readonly TimeInterval[]): number {
  let totalMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { startMs, endMs } of sortByStart(intervals)) {
    totalMs += Math.max(endMs - Math.max(startMs, coveredUntilMs), 0);
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return totalMs;
}

type SleepPeriod = { sessions: SleepSession[]; lastSession: SleepSession };

function groupIntoPeriods(sessions: readonly SleepSession[]): SleepPeriod[] {
  const periods: SleepPeriod[] = [];
  for (const session of sortByStart(sessions)) {
    const period = periods.at(-1);
    if (!period || session.startMs - period.lastSession.endMs > MAX_INTERRUPTION_MS) {
      periods.push({ sessions: [session], lastSession: session });
    } else {
      period.sessions.push(session);
      if (session.endMs > period.lastSession.endMs) period.lastSession = session;
    }
  }
  return periods;
}

/** Health Connect guarantees that the stages of a session lie within it. */
function calculateAsleepMs({ sessions }: SleepPeriod): number {
  const awakeIntervals = sessions.flatMap((session) => session.awakeIntervals);
  return calculateUnionMs(sessions) - calculateUnionMs(awakeIntervals);
}

/**
 * The minutes asleep on each wake date, naps included, with overlapping sessions counted once.
 * Each app that contributed to a date gets a reading of that total, so that the import can keep
 * the series under one source.
 */
export function summarizeSleep(sessions: readonly SleepSession[]): HealthReading[] {
  const periodsByDate = groupBy(groupIntoPeriods(sessions), (period) => period.lastSession.endDate);
  return [...periodsByDate].flatMap(([date, periods]) => {
    const value = calculateSum(periods.map(calculateAsleepMs)) / MINUTE_MS;
    if (value <= 0) return [];
    const sources = periods.flatMap((period) => period.sessions.map((item) => item.sourceDevice));
    return [...new Set(sources)].map((sourceDevice) => ({ date, value, sourceDevice }));
  });
}
