import type { DoseEvent, DoseStatus, ScheduleType } from "@/lib/contracts/medication";
import { addDays, HOUR_MS, type LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime, type LocalDateTime, type LocalTime } from "@/lib/time/zonedTime";

import type { ScheduledDose } from "./listScheduledDoses";

export const MISSED_AFTER_MS = 12 * HOUR_MS;
export const SNOOZE_MINUTES = 30;
/** An interval dose can be recorded this many days before its scheduled date. */
export const MAX_EARLY_DAY_COUNT = 14;

/** The scheduled date and time, which stay the same in every time zone. */
export type DoseIdentity = { medicationId: string; date: LocalDate; time: LocalTime };

/** A scheduled or recorded dose, with its status at one instant. */
export type Dose = DoseIdentity &
  ScheduledDose & {
    unit: string;
    scheduleType: ScheduleType;
    status: DoseStatus;
    event?: DoseEvent;
  };

export function getDoseKey({ medicationId, date, time }: DoseIdentity): string {
  return `${date} ${time} ${medicationId}`;
}

/** True for taken and skipped, which only the user can set. */
export function isRecorded({ status }: { status: DoseStatus }): boolean {
  return status === "taken" || status === "skipped";
}

/** The date on which the dose was really taken. It differs from `date` when late or early. */
export function getTakenDate(event: DoseEvent): LocalDate {
  return event.actedDate ?? event.date;
}

/** The date and time of the dose where it was taken. `timeZone` serves an event without them. */
export function getTakenDateTime(event: DoseEvent, timeZone: string): LocalDateTime {
  const takenAtMs = Date.parse(event.actedAt ?? event.scheduledAt);
  const time = event.actedTime ?? toLocalDateTime(takenAtMs, timeZone).time;
  return { date: getTakenDate(event), time };
}

/** A daily dose can be recorded from its own date on, and an interval dose some days earlier. */
export function canRecordDose(dose: Dose, today: LocalDate): boolean {
  return dose.date <= addDays(today, dose.scheduleType === "interval" ? MAX_EARLY_DAY_COUNT : 0);
}
