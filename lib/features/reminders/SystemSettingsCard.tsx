import type { ReactElement } from "react";

import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";

import { useSystemSettings } from "./useSystemSettings";

export function SystemSettingsCard(): ReactElement {
  const t = useTranslate();
  const { notifications } = useServices();
  const { openExactAlarmSettings, openNotificationSettings } = useSystemSettings();
  return (
    <ListCard>
      {notifications.getExactAlarmDefault() !== "absent" && (
        <ListRow
          icon="alarm"
          title={t("reminders.exactAlarms.title")}
          subtitle={t("reminders.exactAlarms.hint")}
          onPress={openExactAlarmSettings.run}
        />
      )}
      <ListRow
        icon="volume-medium"
        title={t("reminders.settings.sound")}
        subtitle={t("reminders.settings.soundHint")}
        onPress={openNotificationSettings.run}
      />
    </ListCard>
  );
}
