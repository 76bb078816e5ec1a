import type { ReactElement } from "react";

import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction } from "@/lib/features/shell/useAction";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { Button } from "@/lib/ui/Button";
import { Notice } from "@/lib/ui/Notice";

import { requestReminderPermission } from "./requestReminderPermission";
import type { AccessState } from "./useNotificationAccess";
import { useSystemSettings } from "./useSystemSettings";

/** Says why reminders cannot be shown, with the one action that turns them on. */
export function AccessNotice({ channel, access, refreshAccess }: AccessState): ReactElement | null {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const { openNotificationSettings } = useSystemSettings();
  const requestPermission = useAction(() =>
    dispatch(requestReminderPermission()).then(refreshAccess),
  );
  if (access === "granted") return null;

  const isRequestable = access === "requestable";
  return (
    <Notice
      tone="caution"
      icon="notifications-off"
      title={
        access === "channelBlocked"
          ? t(`reminders.access.channelTitles.${channel}`)
          : t("reminders.access.title")
      }
      message={t(`reminders.access.${access}`, { channel: t(`reminders.channels.${channel}`) })}
    >
      <Button
        label={t(isRequestable ? "reminders.access.allow" : "reminders.access.openSettings")}
        onPress={isRequestable ? requestPermission.run : openNotificationSettings.run}
      />
    </Notice>
  );
}
