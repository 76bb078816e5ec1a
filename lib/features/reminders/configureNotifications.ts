import type { AppThunk } from "@/lib/data/store";
import { reminders } from "@/lib/i18n/en/reminders";

/** Gives Android the names of the channels and of the action buttons. */
export function configureNotifications(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { notifications }) =>
    notifications.configure({ channels: reminders.channels, actions: reminders.actions });
}
