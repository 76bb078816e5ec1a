import type { AppThunk } from "@/lib/data/store";

import { configureNotifications } from "./configureNotifications";

/**
 * Shows Android's notification prompt, if Android still allows one. Dispatch it after saving
 * something that has a reminder. It never rejects, because that save has already succeeded.
 */
export function requestReminderPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications, crashReporter }) => {
    try {
      if ((await notifications.getAccess("doses")) !== "requestable") return;
      // Android 13 shows the prompt only once a channel exists.
      await dispatch(configureNotifications());
      await notifications.requestPermission();
    } catch (error) {
      crashReporter.reportError(error);
    }
  };
}
