import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import type { Appointment } from "@/lib/contracts/records";
import { APPOINTMENT_REMINDER_TIME } from "@/lib/contracts/reminderSettings";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { addDays, compareChronologically, listDates, type LocalDate } from "@/lib/time/localDate";
import { toEpochMs, toInstant, type Instant, type LocalTime } from "@/lib/time/zonedTime";

import { GUARANTEED_DOSE_COUNT, planDoseReminders } from "./planDoseReminders";
import { getSchedulingWindow, type PlannedReminder, type PlanningClock } from "./PlannedReminder";

/** Android refuses an app's 501st alarm. */
export const MAX_SCHEDULED_COUNT = 400;
const MAX_APPOINTMENT_COUNT = 50;

export type ReminderSources = {
  medications: readonly Medication[];
  /** The events of every range from `listDoseRanges`. */
  doseEvents: readonly DoseEvent[];
  appointments: readonly Appointment[];
  checkInReminderTime: LocalTime | null;
  hasCheckInToday: boolean;
};

function toZonedInstant(date: LocalDate, time: LocalTime, timeZone: string): Instant {
  return toInstant(toEpochMs({ date, time }, timeZone));
}

function planCheckInReminders(
  { checkInReminderTime: time, hasCheckInToday }: ReminderSources,
  { timeZone, today }: PlanningClock,
): PlannedReminder[] {
  if (time === null) return [];
  const startDate = hasCheckInToday ? addDays(today, 1) : today;
  return listDates({ ...getSchedulingWindow(today), startDate }).map((date) => ({
    kind: "checkIn",
    id: `checkIn_${date}_${time}`,
    triggerAt: toZonedInstant(date, time, timeZone),
    expiresAt: toZonedInstant(addDays(date, 1), "00:00", timeZone),
  }));
}

function planAppointmentReminders(
  appointments: readonly Appointment[],
  { timeZone, today }: PlanningClock,
): PlannedReminder[] {
  return appointments
    .filter(({ hasReminder, date }) => hasReminder && date >= today)
    .map((appointment) => ({
      kind: "appointment",
      id: `appointment_${appointment.date}_${appointment.id}`,
      triggerAt: toZonedInstant(addDays(appointment.date, -1), APPOINTMENT_REMINDER_TIME, timeZone),
      expiresAt: toZonedInstant(appointment.date, appointment.time, timeZone),
      appointment,
    }));
}

/** The next appointments, and the next doses of each interval medication. */
function listGuaranteed(upcoming: readonly PlannedReminder[]): PlannedReminder[] {
  const intervalReminders = upcoming
    .filter((reminder) => reminder.kind === "dose")
    .filter(({ intervalDays }) => intervalDays !== null);
  const remindersByMedication = groupBy(intervalReminders, ({ doses }) => doses[0].medicationId);
  return [
    ...[...remindersByMedication.values()].flatMap((reminders) =>
      reminders.slice(0, GUARANTEED_DOSE_COUNT),
    ),
    ...upcoming.filter(({ kind }) => kind === "appointment").slice(0, MAX_APPOINTMENT_COUNT),
  ];
}

/** Keeps what Android can hold, and puts a notice in place of the first dose that is left out. */
function limitUpcoming(upcoming: readonly PlannedReminder[], today: LocalDate): PlannedReminder[] {
  const { endDate } = getSchedulingWindow(today);
  const inWindow = upcoming.filter(
    (reminder) =>
      reminder.kind === "checkIn" ||
      (reminder.kind === "dose" && reminder.doses[0].date <= endDate),
  );
  const byPriority = [...new Set([...listGuaranteed(upcoming), ...inWindow])];
  const kept = new Set(byPriority.slice(0, MAX_SCHEDULED_COUNT - 1));
  const firstOmitted = upcoming.find((reminder) => reminder.kind === "dose" && !kept.has(reminder));

  return upcoming.flatMap((reminder): PlannedReminder[] => {
    if (reminder !== firstOmitted) return kept.has(reminder) ? [reminder] : [];
    // With the same `id`, the real reminder replaces the notice once the window includes it.
    const { id, triggerAt, expiresAt } = reminder;
    return [{ kind: "windowEnd", id, triggerAt, expiresAt }];
  });
}

/** Every reminder that should be scheduled or may be displayed now, earliest first. */
export function planReminders(sources: ReminderSources, clock: PlanningClock): PlannedReminder[] {
  const now = toInstant(clock.now);
  const reminders = [
    ...planDoseReminders(sources.medications, sources.doseEvents, clock),
    ...planCheckInReminders(sources, clock),
    ...planAppointmentReminders(sources.appointments, clock),
  ]
    .filter(({ expiresAt }) => expiresAt > now)
    .sort((first, second) => compareChronologically(first.triggerAt, second.triggerAt));
  const due = reminders.filter(({ triggerAt }) => triggerAt <= now);
  return [...due, ...limitUpcoming(reminders.slice(due.length), clock.today)];
}
