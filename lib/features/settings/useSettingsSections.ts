import { HEALTH_METRICS, type WearableLink } from "@/lib/contracts/health";
import { listActiveSymptoms } from "@/lib/domain/checkIns/listActiveSymptoms";
import {
  useIsQuotaReadable,
  useReportQuota,
  useReportQuotaDescription,
} from "@/lib/features/billing/useReportQuota";
import { useDocument, useProfile } from "@/lib/features/shell/storeHooks";
import type { Translate } from "@/lib/i18n/translate";
import { useTranslate } from "@/lib/i18n/useTranslate";
import type { IconName } from "@/lib/ui/Icon";

type Destination =
  | "Profile"
  | "CustomSymptoms"
  | "ReminderSettings"
  | "WearableSetup"
  | "ClinicSync"
  | "Paywall"
  | "Privacy"
  | "About";

type SettingsRow = { destination: Destination; icon: IconName; title: string; subtitle: string };
type SettingsSection = { title: string; rows: SettingsRow[] };

function describeWearableLink(link: WearableLink | null, t: Translate): string {
  if (!link) return t("settings.notLinked");
  const count = link.grantedMetrics.length;
  return t("wearables.status.title", { count, total: HEALTH_METRICS.length });
}

/** `Free trial · 12 days left` */
function usePlanSummary(): string {
  const t = useTranslate();
  const { entitlement } = useReportQuota();
  const quotaDescription = useReportQuotaDescription();
  if (!useIsQuotaReadable()) return t("settings.planHint");
  const detail =
    entitlement.status === "trial"
      ? t("settings.trialDaysLeft", { count: entitlement.daysLeft })
      : quotaDescription;
  return `${t(`billing.statusNames.${entitlement.status}`)} · ${detail}`;
}

export function useSettingsSections(): SettingsSection[] {
  const t = useTranslate();
  const { careeName, condition, careTeamPhone } = useProfile();
  const symptomCount = listActiveSymptoms(useDocument("customSymptoms")).length;
  const wearableLink = useDocument("wearableLink");
  const clinicLink = useDocument("clinicLink");

  const planSummary = usePlanSummary();

  const buildRow = (
    destination: Destination,
    icon: IconName,
    title: string,
    subtitle: string,
  ): SettingsRow => ({ destination, icon, title, subtitle });
  const profileSummary = [careeName, t(`common.conditions.${condition}`)]
    .filter(Boolean)
    .join(" · ");

  return [
    {
      title: t("settings.sections.tracking"),
      rows: [
        buildRow("Profile", "person", t("settings.profile.title"), profileSummary),
        buildRow(
          "Profile",
          "call",
          t("settings.careTeam"),
          careTeamPhone ?? t("settings.noCareTeam"),
        ),
        buildRow(
          "CustomSymptoms",
          "list",
          t("settings.symptoms"),
          t("settings.symptomCount", { count: symptomCount }),
        ),
        buildRow(
          "ReminderSettings",
          "notifications",
          t("settings.reminders"),
          t("settings.remindersHint"),
        ),
      ],
    },
    {
      title: t("settings.sections.connections"),
      rows: [
        buildRow(
          "WearableSetup",
          "watch",
          t("settings.wearable"),
          describeWearableLink(wearableLink, t),
        ),
        buildRow(
          "ClinicSync",
          "business",
          t("settings.clinic"),
          clinicLink?.clinicName ?? t("settings.notLinked"),
        ),
      ],
    },
    {
      title: t("common.appName"),
      rows: [
        buildRow("Paywall", "star", t("settings.plan"), planSummary),
        buildRow("Privacy", "lock-closed", t("settings.privacy"), t("settings.privacyHint")),
        buildRow(
          "About",
          "information-circle",
          t("settings.about.title"),
          t("settings.about.hint"),
        ),
      ],
    },
  ];
}
