import { updateReminderSettings } from "@/lib/data/reminders/reminderThunks";
import { useAppDispatch } from "@/lib/features/shell/storeHooks";
import { useAction, type Action } from "@/lib/features/shell/useAction";
import { useServices } from "@/lib/features/shell/useServices";
import { useTranslate } from "@/lib/i18n/useTranslate";
import { useSnackbar } from "@/lib/ui/Snackbar";

import { rearmReminders } from "./reconcileReminders";

type SystemSettings = {
  openNotificationSettings: Action<[]>;
  openExactAlarmSettings: Action<[]>;
  closeExactAlarmOffer: Action<[]>;
};

export function useSystemSettings(): SystemSettings {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { notifications } = useServices();
  const options = { describeError: () => t("reminders.access.openFailed") };

  const closeExactAlarmOffer = useAction(() =>
    dispatch(updateReminderSettings({ hasAnsweredExactAlarmOffer: true })),
  );
  const openExactAlarmSettings = useAction(async () => {
    const isAllowed = await notifications.openExactAlarmSettings();
    showSnackbar({ text: t(`reminders.exactAlarms.${isAllowed ? "allowed" : "denied"}`) });
    closeExactAlarmOffer.run();
    await dispatch(rearmReminders());
  }, options);
  const openNotificationSettings = useAction(
    () => notifications.openNotificationSettings(),
    options,
  );

  return { openNotificationSettings, openExactAlarmSettings, closeExactAlarmOffer };
}
