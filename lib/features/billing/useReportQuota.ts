import { useMemo } from "react";

import { getReportQuota, type ReportQuota } from "@/lib/domain/entitlement/getReportQuota";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { useDocument, useNow, useTimeZone } from "../shell/storeHooks";
import { describeReportQuota } from "./describeReportQuota";

export function useReportQuota(): ReportQuota {
  const trial = useDocument("trial");
  const premiumGrant = useDocument("premiumGrant");
  const reports = useDocument("reports");
  const now = useNow();
  return useMemo(
    () => getReportQuota({ trial, premiumGrant, reports, now }),
    [trial, premiumGrant, reports, now],
  );
}

/** One line, such as `2 free reports left`. */
export function useReportQuotaDescription(): string {
  return describeReportQuota(useReportQuota(), useTimeZone(), useTranslate());
}
