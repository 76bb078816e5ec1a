import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { isRecorded, MISSED_AFTER_MS } from "@/lib/domain/doses/Dose";
import { findPhaseOnDate } from "@/lib/domain/doses/findPhase";
import { findPhaseAfterInduction } from "@/lib/domain/doses/findPhaseAfterInduction";
import { listDoses } from "@/lib/domain/doses/listDoses";
import { listNextDoseDates } from "@/lib/domain/doses/listNextDoseDates";
import { addDays, DAY_MS, type DateRange, type LocalDate } from "@/lib/time/localDate";
import { toInstant } from "@/lib/time/zonedTime";

import {
  getSchedulingWindow,
  LOOKBACK_DAY_COUNT,
  type PlannedDoseReminder,
  type PlanningClock,
  type RemindedDose,
} from "./PlannedReminder";

/** This many upcoming doses of each interval medication have a reminder, however far ahead. */
export const GUARANTEED_DOSE_COUNT = 3;
const WEEKLY_INTERVAL_DAYS = 7;

/** The scheduling window, then the guaranteed dates after it, and one more to end the plan on. */
export function listDoseRanges(medication: Medication, today: LocalDate): DateRange[] {
  const window = getSchedulingWindow(today);
  const firstLaterDate = addDays(window.endDate, 1);
  const laterDates = listNextDoseDates(medication, firstLaterDate, GUARANTEED_DOSE_COUNT + 1);
  return [window, ...laterDates.map((date) => ({ startDate: date, endDate: date }))];
}

function planSingleDose(medication: Medication, dose: RemindedDose): PlannedDoseReminder {
  const phase = findPhaseOnDate(medication, dose.date);
  const intervalDays = phase?.scheduleType === "interval" ? (phase.intervalDays ?? 1) : null;
  const snoozedUntil = dose.event?.snoozedUntil;
  // After a flight to the west, a snooze can end before the dose is due.
  const isSnoozeLater = snoozedUntil !== undefined && snoozedUntil > dose.scheduledAt;
  const triggerAt = isSnoozeLater ? snoozedUntil : dose.scheduledAt;
  // A more frequent dose expires once missed, so that it is never displayed beside the next one.
  const isInfrequent = intervalDays !== null && intervalDays >= WEEKLY_INTERVAL_DAYS;
  const lifetimeMs = isInfrequent ? LOOKBACK_DAY_COUNT * DAY_MS : MISSED_AFTER_MS;
  const groupName = intervalDays === null ? "daily" : medication.id;
  return {
    kind: "dose",
    id: ["dose", dose.date, dose.time, groupName, snoozedUntil].filter(Boolean).join("_"),
    triggerAt,
    expiresAt: toInstant(Date.parse(triggerAt) + lifetimeMs),
    doses: [dose],
    intervalDays,
    isInduction: Boolean(phase && findPhaseAfterInduction(medication, phase)),
  };
}

/** One reminder for the unrecorded daily doses of each time, and one for each interval dose. */
export function planDoseReminders(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  { now, timeZone, today }: PlanningClock,
): PlannedDoseReminder[] {
  const remindersById = new Map<string, PlannedDoseReminder>();
  // A stop or a pause keeps earlier doses in the schedule, and those must not remind either.
  const runningMedications = medications.filter(
    ({ active, pausedPhases }) => active && !pausedPhases,
  );
  for (const medication of runningMedications) {
    const doses = listDoseRanges(medication, today)
      .flatMap((range) => listDoses([medication], doseEvents, { ...range, now, timeZone }))
      .filter((dose) => !isRecorded(dose))
      .filter((dose) => dose.scheduledAt >= medication.createdAt || dose.event?.snoozedUntil);
    for (const dose of doses) {
      const reminder = planSingleDose(medication, { ...dose, medicationName: medication.name });
      const sharedReminder = remindersById.get(reminder.id);
      if (sharedReminder) sharedReminder.doses.push(...reminder.doses);
      else remindersById.set(reminder.id, reminder);
    }
  }
  return [...remindersById.values()];
}
