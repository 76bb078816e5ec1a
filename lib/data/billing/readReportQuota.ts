import { getReportQuota, type ReportQuota } from "@/lib/domain/entitlement/getReportQuota";

import type { Transaction } from "../storage/Transaction";

/** The quota as stored, for the check inside the transaction that records a report. */
export async function readReportQuota(transaction: Transaction, now: number): Promise<ReportQuota> {
  return getReportQuota({
    trial: await transaction.readDocument("trial"),
    premiumGrant: await transaction.readDocument("premiumGrant"),
    reports: await transaction.readDocument("reports"),
    now,
  });
}
