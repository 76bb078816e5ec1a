import type { DoseTarget, ReminderAction } from "@/lib/contracts/reminder";
import type { ReminderSettings } from "@/lib/contracts/reminderSettings";

import { recordDoses, snoozeDoses } from "../doses/doseThunks";
import { updateDocument } from "../storage/runTransaction";
import type { AppThunk } from "../store";

export function updateReminderSettings(
  changes: Partial<ReminderSettings>,
): AppThunk<Promise<void>> {
  return updateDocument("reminderSettings", (settings) => ({ ...settings, ...changes }));
}

/** Applies `action` to each dose of `target` that still exists and is not recorded. */
export function applyReminderAction(
  { date, time, medicationIds }: DoseTarget,
  action: ReminderAction,
): AppThunk<Promise<unknown>> {
  const doses = medicationIds.map((medicationId) => ({ medicationId, date, time }));
  return action === "snoozed"
    ? snoozeDoses({ doses })
    : recordDoses({ doses, status: action, onlyIfUnrecorded: true });
}
