import type { Appointment } from "@/lib/contracts/records";
import type { Dose } from "@/lib/domain/doses/Dose";
import { addDays, type DateRange, type LocalDate } from "@/lib/time/localDate";
import type { Instant } from "@/lib/time/zonedTime";

export const WINDOW_DAY_COUNT = 30;
/** How long the displayed reminder of a weekly or rarer dose stays while the dose is unrecorded. */
export const LOOKBACK_DAY_COUNT = 3;

export type PlanningClock = { now: number; timeZone: string; today: LocalDate };

export type RemindedDose = Dose & { medicationName: string };

type ReminderBase = {
  id: string;
  triggerAt: Instant;
  /** When a displayed reminder is no longer of use. */
  expiresAt: Instant;
};

export type PlannedDoseReminder = ReminderBase & {
  kind: "dose";
  /** All have the same date and time. */
  doses: [RemindedDose, ...RemindedDose[]];
  /** Null for daily doses. */
  intervalDays: number | null;
  isInduction: boolean;
};

/** A reminder without its text. One whose `triggerAt` has passed may stay displayed. */
export type PlannedReminder =
  | PlannedDoseReminder
  | (ReminderBase & { kind: "checkIn" })
  | (ReminderBase & { kind: "appointment"; appointment: Appointment })
  | (ReminderBase & { kind: "windowEnd" });

/** The dates whose reminders are all planned. */
export function getSchedulingWindow(today: LocalDate): DateRange {
  return {
    startDate: addDays(today, -LOOKBACK_DAY_COUNT),
    endDate: addDays(today, WINDOW_DAY_COUNT),
  };
}
