import * as ExpoNotifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";

import { reminderActionSchema, type ReminderTarget } from "@/lib/contracts/reminder";
import type { Notifications, ReminderResponse } from "@/lib/ports/Notifications";

import { parseReminder } from "./parseReminder";

export const ACTION_TASK_NAME = "ebbline-reminder-action";

type ResponseRouter = Pick<Notifications, "setActionHandler" | "addOpenListener"> & {
  clearUndelivered(): void;
};

/**
 * Android delivers a response to the listener in the foreground, to the listener and the task in
 * the background, and to the task and `getLastNotificationResponse` when the app was killed.
 */
export function createResponseRouter(): ResponseRouter {
  let openListener: ((target: ReminderTarget) => void) | null = null;
  let undeliveredTarget: ReminderTarget | null = null;

  async function routeResponse(
    { actionIdentifier, notification }: ExpoNotifications.NotificationResponse,
    handleAction: (response: ReminderResponse) => Promise<void>,
  ): Promise<void> {
    const reminder = parseReminder(notification.request);
    if (!reminder) return;
    const action = reminderActionSchema.safeParse(actionIdentifier).data;
    if (action) await handleAction({ reminder, action });
    else if (openListener) openListener(reminder.target);
    else undeliveredTarget = reminder.target;
  }

  return {
    setActionHandler(handleAction) {
      TaskManager.defineTask<ExpoNotifications.NotificationTaskPayload>(
        ACTION_TASK_NAME,
        async ({ data }) => {
          if ("actionIdentifier" in data) await routeResponse(data, handleAction);
        },
      );

      const consumeResponse = (response: ExpoNotifications.NotificationResponse): void => {
        ExpoNotifications.clearLastNotificationResponse();
        void routeResponse(response, handleAction);
      };
      ExpoNotifications.addNotificationResponseReceivedListener(consumeResponse);
      const lastResponse = ExpoNotifications.getLastNotificationResponse();
      if (lastResponse) consumeResponse(lastResponse);
    },

    addOpenListener(listener) {
      openListener = listener;
      if (undeliveredTarget) listener(undeliveredTarget);
      undeliveredTarget = null;
      return () => {
        if (openListener === listener) openListener = null;
      };
    },

    clearUndelivered() {
      undeliveredTarget = null;
      ExpoNotifications.clearLastNotificationResponse();
    },
  };
}
