import { z } from "zod";

import { localTimeSchema } from "./primitives";

export const reminderSettingsSchema = z.object({
  showsMedicationNames: z.boolean(),
  /** Null while the daily check-in reminder is off. */
  checkInReminderTime: localTimeSchema.nullable(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  showsMedicationNames: false,
  checkInReminderTime: null,
};
