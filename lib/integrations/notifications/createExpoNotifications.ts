import Constants from "expo-constants";
import { ActivityAction, ResultCode, startActivityAsync } from "expo-intent-launcher";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import {
  REMINDER_PRESENTATION,
  reminderActionSchema,
  reminderChannelSchema,
  type Reminder,
  type ReminderChannel,
} from "@/lib/contracts/reminder";
import type {
  ExactAlarmDefault,
  NotificationAccess,
  NotificationLabels,
  Notifications,
} from "@/lib/ports/Notifications";

import { ACTION_TASK_NAME, createResponseRouter } from "./createResponseRouter";
import { parseReminders } from "./parseReminder";

const DOSE_CATEGORY_ID = "dose";
const ANDROID_12_API_LEVEL = 31;
const ANDROID_14_API_LEVEL = 34;

/** Android keeps the importance that a channel was created with, so a change needs a new version. */
function getChannelId(channel: ReminderChannel): string {
  return `${channel}-v1`;
}

function getPackageName(): string {
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) throw new Error("The app config has no android.package");
  return packageName;
}

async function configureNotifications({ channels, actions }: NotificationLabels): Promise<void> {
  const { HIGH, DEFAULT } = ExpoNotifications.AndroidImportance;
  for (const channel of reminderChannelSchema.options) {
    await ExpoNotifications.setNotificationChannelAsync(getChannelId(channel), {
      name: channels[channel],
      importance: channel === "doses" ? HIGH : DEFAULT,
      enableVibrate: true,
    });
  }
  await ExpoNotifications.setNotificationCategoryAsync(
    DOSE_CATEGORY_ID,
    reminderActionSchema.options.map((action) => ({
      identifier: action,
      buttonTitle: actions[action],
      options: { opensAppToForeground: false },
    })),
  );
  await ExpoNotifications.registerTaskAsync(ACTION_TASK_NAME);
}

async function getAccess(channel: ReminderChannel): Promise<NotificationAccess> {
  // `granted` covers only the runtime permission. `status` also covers the app's main switch.
  const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (status !== ExpoNotifications.PermissionStatus.GRANTED) {
    return canAskAgain && !granted ? "requestable" : "blocked";
  }
  const settings = await ExpoNotifications.getNotificationChannelAsync(getChannelId(channel));
  const isBlocked = settings?.importance === ExpoNotifications.AndroidImportance.NONE;
  return isBlocked ? "channelBlocked" : "granted";
}

function getExactAlarmDefault(): ExactAlarmDefault {
  const apiLevel = Number(Platform.Version);
  if (apiLevel < ANDROID_12_API_LEVEL) return "absent";
  return apiLevel < ANDROID_14_API_LEVEL ? "allowed" : "denied";
}

async function submitRequest(
  { id, triggerAt, title, body, target }: Reminder,
  { isImmediate, isSilent }: { isImmediate: boolean; isSilent: boolean },
): Promise<void> {
  const { channel, hasActions } = REMINDER_PRESENTATION[target.kind];
  const channelId = getChannelId(channel);
  const type = ExpoNotifications.SchedulableTriggerInputTypes.DATE;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { triggerAt, target },
      sound: !isSilent,
      ...(hasActions && { categoryIdentifier: DOSE_CATEGORY_ID }),
    },
    trigger: isImmediate ? { channelId } : { channelId, type, date: Date.parse(triggerAt) },
  });
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a reminder that is due while the app is in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const { setActionHandler, addOpenListener, clearUndelivered } = createResponseRouter();

  return {
    configure: configureNotifications,
    getAccess,
    getExactAlarmDefault,
    setActionHandler,
    addOpenListener,

    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync();
    },

    async openNotificationSettings() {
      await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
        extra: { "android.provider.extra.APP_PACKAGE": getPackageName() },
      });
    },

    async openExactAlarmSettings() {
      const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${getPackageName()}`,
      });
      return resultCode === ResultCode.Success;
    },

    async listScheduled() {
      return parseReminders(await ExpoNotifications.getAllScheduledNotificationsAsync());
    },

    async listDisplayed() {
      const notifications = await ExpoNotifications.getPresentedNotificationsAsync();
      return parseReminders(notifications.map(({ request }) => request));
    },

    schedule: (reminder) => submitRequest(reminder, { isImmediate: false, isSilent: false }),
    display: (reminder, { isSilent }) => submitRequest(reminder, { isImmediate: true, isSilent }),
    cancelScheduled: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    dismissDisplayed: (id) => ExpoNotifications.dismissNotificationAsync(id),

    async clearAll() {
      clearUndelivered();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
  };
}
