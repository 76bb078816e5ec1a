import type { Report } from "@/lib/contracts/report";
import { DAY_MS } from "@/lib/time/localDate";
import { toInstant, type Instant } from "@/lib/time/zonedTime";

import { getEntitlement, type Entitlement, type EntitlementInput } from "./getEntitlement";

export const FREE_REPORT_COUNT = 2;
const QUOTA_WINDOW_MS = 365 * DAY_MS;

export type ReportQuota = {
  /** A new report has `countedFree` when the status is `free`. */
  entitlement: Entitlement;
  isAllowed: boolean;
  freeReportsLeft: number;
  /** When `freeReportsLeft` next rises, or null while no report counts. */
  refillAt: Instant | null;
};

export function getReportQuota(
  input: EntitlementInput & { reports: readonly Report[] },
): ReportQuota {
  const entitlement = getEntitlement(input);
  // A restore can merge more counted reports than there are slots. The newest ones hold the slots.
  const refillTimes = input.reports
    .filter((report) => report.countedFree)
    .map((report) => Date.parse(report.createdAt) + QUOTA_WINDOW_MS)
    .filter((refillTime) => input.now < refillTime)
    .sort((first, second) => first - second)
    .slice(-FREE_REPORT_COUNT);
  const freeReportsLeft = FREE_REPORT_COUNT - refillTimes.length;
  return {
    entitlement,
    isAllowed: entitlement.status !== "free" || freeReportsLeft > 0,
    freeReportsLeft,
    refillAt: refillTimes[0] === undefined ? null : toInstant(refillTimes[0]),
  };
}
