import { applyReminderAction } from "@/lib/data/reminders/reminderThunks";
import type { AppThunk } from "@/lib/data/store";
import { reminders } from "@/lib/i18n/en/reminders";
import type { ReminderResponse } from "@/lib/ports/Notifications";
import type { LocalDate } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import { reconcileReminders } from "./reconcileReminders";

const SAVE_FAILURE_ID = "saveFailure";

function displaySaveFailure(date: LocalDate): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { notifications, clock }) =>
    notifications.display(
      {
        ...reminders.saveFailure,
        id: SAVE_FAILURE_ID,
        triggerAt: toInstant(clock.getNow()),
        target: { kind: "saveFailure", date },
      },
      { isSilent: false },
    );
}

/**
 * Handles Taken, Skip and Snooze. A repeated delivery changes nothing. The reminder is dismissed
 * only once the action is stored, so that after a failure its buttons are still there.
 */
export function handleReminderAction({
  reminder: { id, target },
  action,
}: ReminderResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications }) => {
    const { status, documents } = getState().storage;
    const isDataDeleted = status === "ready" && !documents.profile;
    if (target.kind === "dose" && !isDataDeleted) {
      try {
        await dispatch(applyReminderAction(target, action));
      } catch (error) {
        await dispatch(displaySaveFailure(target.date));
        throw error;
      }
      await notifications.dismissDisplayed(SAVE_FAILURE_ID);
    }
    await notifications.dismissDisplayed(id);
    await dispatch(reconcileReminders());
  };
}
