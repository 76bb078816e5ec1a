import { useDocument, useProfile } from "@/lib/features/shell/storeHooks";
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

export function useSettingsSections(): SettingsSection[] {
  const t = useTranslate();
  const { careeName, condition, careTeamPhone } = useProfile();
  const symptomCount = useDocument("customSymptoms").filter(({ archived }) => !archived).length;
  const wearableLink = useDocument("wearableLink");
  const clinicLink = useDocument("clinicLink");

  const buildRow = (
    destination: Destination,
    icon: IconName,
    title: string,
    subtitle: string,
  ): SettingsRow => ({ destination, icon, title, subtitle });
  const profileSummary = [careeName, t(`common.conditions.${condition}`)]
    .filter(Boolean)
    .join(" · ");
  const notLinked = t("settings.notLinked");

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
          wearableLink ? t("settings.wearableLinked") : notLinked,
        ),
        buildRow(
          "ClinicSync",
          "business",
          t("settings.clinic"),
          clinicLink?.clinicName ?? notLinked,
        ),
      ],
    },
    {
      title: t("common.appName"),
      rows: [
        buildRow("Paywall", "star", t("settings.plan"), t("settings.planHint")),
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
