import type { ReportQuota } from "@/lib/domain/entitlement/getReportQuota";
import { formatFullDate } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";
import { toLocalDate, type Instant } from "@/lib/time/zonedTime";

export function formatInstantDate(instant: Instant, timeZone: string): string {
  return formatFullDate(toLocalDate(Date.parse(instant), timeZone));
}

export function describeReportQuota(quota: ReportQuota, timeZone: string, t: Translate): string {
  const { entitlement, freeReportsLeft, refillAt } = quota;
  if (entitlement.status === "premium") return t("billing.quota.premium");
  if (entitlement.status === "trial") {
    return t("billing.quota.trial", { count: entitlement.daysLeft });
  }
  if (freeReportsLeft === 0 && refillAt) {
    return t("billing.quota.exhausted", { date: formatInstantDate(refillAt, timeZone) });
  }
  return t("billing.quota.free", { count: freeReportsLeft });
}
