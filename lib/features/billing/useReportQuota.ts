import { useMemo } from "react";

import { getReportQuota, type ReportQuota } from "@/lib/domain/entitlement/getReportQuota";
import { useTranslate } from "@/lib/i18n/useTranslate";

import { useDocument, useIsDocumentUnreadable, useNow, useTimeZone } from "../shell/storeHooks";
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

/** While this is false, the quota is derived from default values and must not be shown. */
export function useIsQuotaReadable(): boolean {
  return ![
    useIsDocumentUnreadable("trial"),
    useIsDocumentUnreadable("premiumGrant"),
    useIsDocumentUnreadable("reports"),
  ].includes(true);
}

/** One line, such as `2 free reports left`. Null while the quota is unreadable. */
export function useReportQuotaDescription(): string | null {
  const description = describeReportQuota(useReportQuota(), useTimeZone(), useTranslate());
  return useIsQuotaReadable() ? description : null;
}
