import type { AppThunk } from "@/lib/data/store";
import { reminders } from "@/lib/i18n/en/reminders";
import { toInstant } from "@/lib/time/zonedTime";

import { configureNotifications } from "./configureNotifications";

export const TEST_DELAY_SECONDS = 5;

/** Uses an alarm, as a real reminder does, and leaves time to lock the screen. */
export function sendTestReminder(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications, clock }) => {
    await dispatch(configureNotifications());
    await notifications.schedule({
      id: "test",
      triggerAt: toInstant(clock.getNow() + TEST_DELAY_SECONDS * 1000),
      title: reminders.test.title,
      body: reminders.test.body,
      target: { kind: "test" },
    });
  };
}
