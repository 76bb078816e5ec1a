import { APPOINTMENT_REMINDER_TIME } from "@/lib/contracts/reminderSettings";
import { addDays, type LocalDate } from "@/lib/time/localDate";
import { toEpochMs } from "@/lib/time/zonedTime";

/** Whether the reminder of an appointment on `date` can still fire. */
export function isReminderTimeAhead(date: LocalDate, now: number, timeZone: string): boolean {
  return now < toEpochMs({ date: addDays(date, -1), time: APPOINTMENT_REMINDER_TIME }, timeZone);
}
