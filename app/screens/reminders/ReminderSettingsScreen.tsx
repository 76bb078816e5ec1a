import type { ReactElement } from "react";

import type { StackScreenProps } from "@/app/navigation/routeTypes";
import { StackScreen } from "@/app/navigation/StackScreen";
import { ReminderOptionsCard } from "@/lib/features/reminders/ReminderOptionsCard";
import { ReminderStatusCard } from "@/lib/features/reminders/ReminderStatusCard";
import { SystemSettingsCard } from "@/lib/features/reminders/SystemSettingsCard";
import { UpcomingRemindersCard } from "@/lib/features/reminders/UpcomingRemindersCard";
import { useNotificationAccess } from "@/lib/features/reminders/useNotificationAccess";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { SectionHeader } from "@/lib/ui/SectionHeader";
import { Text } from "@/lib/ui/Text";

export function ReminderSettingsScreen({
  navigation,
}: StackScreenProps<"ReminderSettings">): ReactElement {
  const t = useTranslate();
  const accessState = useNotificationAccess("doses");
  return (
    <StackScreen title={t("reminders.settings.title")}>
      <ReminderStatusCard doses={accessState} />
      <SectionHeader title={t("reminders.settings.options")} />
      <ReminderOptionsCard />
      {accessState.access === "granted" && (
        <>
          <SectionHeader title={t("reminders.settings.upcoming")} />
          <UpcomingRemindersCard onAddMedication={() => navigation.navigate("MedicationEditor")} />
        </>
      )}
      <SectionHeader title={t("reminders.settings.phone")} />
      <SystemSettingsCard />
      <Text variant="caption" color="secondary" style={{ paddingHorizontal: 4 }}>
        {t("reminders.settings.advice")}
      </Text>
    </StackScreen>
  );
}
