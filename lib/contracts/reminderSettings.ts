import { z } from "zod";

import { localTimeSchema } from "./primitives";

/** On the day before the appointment. */
export const APPOINTMENT_REMINDER_TIME = "18:00";

export const reminderSettingsSchema = z.object({
  showsMedicationNames: z.boolean(),
  /** Null while the daily check-in reminder is off. */
  checkInReminderTime: localTimeSchema.nullable(),
  /** True once the user has answered the offer to allow exact alarms. */
  hasAnsweredExactAlarmOffer: z.boolean().optional(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  showsMedicationNames: false,
  checkInReminderTime: null,
};
