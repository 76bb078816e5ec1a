import { TRIAL_DAY_COUNT } from "@/lib/domain/entitlement/getEntitlement";
import { FREE_REPORT_COUNT, type ReportQuota } from "@/lib/domain/entitlement/getReportQuota";
import type { Translate } from "@/lib/i18n/translate";
import type { Tone } from "@/lib/ui/theme/colors";

import { formatInstantDate } from "./describeReportQuota";

export type PlanStatusModel = {
  name: string;
  tone: Tone;
  headline: string;
  detail: string;
  /** The share of the trial or of the free reports that is left. At 0, no bar is drawn. */
  remainingFraction: number;
};

export function buildPlanStatusModel(
  { entitlement, freeReportsLeft, refillAt }: ReportQuota,
  timeZone: string,
  t: Translate,
): PlanStatusModel {
  const name = t(`billing.statusNames.${entitlement.status}`);
  switch (entitlement.status) {
    case "trial":
      return {
        name,
        tone: "accent",
        headline: t("billing.trialDaysLeft", { count: entitlement.daysLeft }),
        detail: t("billing.trialDetail", { freeCount: FREE_REPORT_COUNT }),
        remainingFraction: entitlement.daysLeft / TRIAL_DAY_COUNT,
      };
    case "free":
      return {
        name,
        tone: "accent",
        headline:
          freeReportsLeft === 0
            ? t("billing.noReportsLeft")
            : t("billing.quota.free", { count: freeReportsLeft }),
        detail: refillAt
          ? t("billing.refillDetail", { date: formatInstantDate(refillAt, timeZone) })
          : t("billing.freeDetail", { freeCount: FREE_REPORT_COUNT }),
        remainingFraction: freeReportsLeft / FREE_REPORT_COUNT,
      };
    case "premium":
      return {
        name,
        tone: "positive",
        headline: t("billing.quota.premium"),
        detail: entitlement.expiresAt
          ? t("billing.subscriptionDetail", {
              plan: t(`billing.plans.${entitlement.plan}.name`),
              date: formatInstantDate(entitlement.expiresAt, timeZone),
            })
          : t("billing.lifetimeDetail"),
        remainingFraction: 0,
      };
  }
}
