import type { Trial } from "@/lib/contracts/entitlement";
import type { Report } from "@/lib/contracts/report";
import { toInstant } from "@/lib/time/zonedTime";

/** The earliest start, and never one after `now`, so that a restore cannot extend the trial. */
export function mergeTrials(trials: (Trial | null)[], now: number): Trial {
  const startTimes = trials.flatMap((trial) => (trial ? Date.parse(trial.trialStart) : []));
  return { trialStart: toInstant(Math.min(now, ...startTimes)) };
}

/**
 * The restored reports, and without its PDF each counted report that only this phone has, so that
 * a restore refunds no free report.
 */
export function mergeReports(restoredReports: Report[], currentReports: Report[]): Report[] {
  const countedReports = currentReports.filter(({ countedFree }) => countedFree);
  const countedById = new Map(countedReports.map((report) => [report.id, report]));
  const restoredIds = new Set(restoredReports.map(({ id }) => id));
  return [
    ...restoredReports.map((report) => ({
      ...(countedById.get(report.id) ?? report),
      filePath: report.filePath,
    })),
    ...countedReports
      .filter(({ id }) => !restoredIds.has(id))
      .map((report) => ({ ...report, filePath: null })),
  ];
}
