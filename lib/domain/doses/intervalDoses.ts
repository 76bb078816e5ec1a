import type { Medication } from "@/lib/contracts/medication";
import { addDays, countDaysBetween, type LocalDate } from "@/lib/time/localDate";

import { getTakenDate, isRecorded, MISSED_AFTER_MS, type Dose } from "./Dose";
import { endsOnOrAfter, findPhaseOnDate } from "./findPhase";
import { getMedicationStatus } from "./getMedicationStatus";
import { listNextDoseDates } from "./listNextDoseDates";
import { getIntervalDays } from "./listScheduledDoses";

// In this module, `doses` are the recent doses of `medication` alone, in time order.

/** A missed interval dose stays overdue until it is recorded, moved, or the next one is due. */
export function findOverdueDose(
  medication: Medication,
  doses: readonly Dose[],
  today: LocalDate,
): Dose | undefined {
  const lastDose = doses.findLast((dose) => dose.date <= today || isRecorded(dose));
  if (lastDose?.scheduleType !== "interval" || lastDose.status !== "missed") return undefined;

  const phase = findPhaseOnDate(medication, lastDose.date);
  const status = getMedicationStatus(medication, today);
  if (status === "finished") return lastDose;
  return status === "current" && phase && endsOnOrAfter(phase, today) ? lastDose : undefined;
}

/** The date of the first dose that still needs recording. It is before `today` when overdue. */
export function findNextOpenDate(
  medication: Medication,
  doses: readonly Dose[],
  today: LocalDate,
): LocalDate | undefined {
  const openDose =
    findOverdueDose(medication, doses, today) ?? doses.find((dose) => dose.status === "pending");
  if (openDose) return openDose.date;
  const lastDate = doses.at(-1)?.date;
  const startDate = lastDate !== undefined && lastDate >= today ? addDays(lastDate, 1) : today;
  return listNextDoseDates(medication, startDate, 1)[0];
}

/** The choice that a late or early interval dose leaves open. */
export type RescheduleProposal = {
  dose: Dose;
  /** Negative for an early dose. */
  lateDayCount: number;
  scheduledNextDate: LocalDate;
  /** From the date on which the dose was taken to `scheduledNextDate`. */
  keptGapDayCount: number;
  /** One interval after the date on which the dose was taken. */
  movedNextDate: LocalDate;
};

/** It is derived from the stored event, so a dose recorded from a reminder raises it too. */
export function findRescheduleProposal(
  medication: Medication,
  doses: readonly Dose[],
  today: LocalDate,
): RescheduleProposal | undefined {
  const dose = doses.findLast(isRecorded);
  const event = dose?.event;
  if (dose?.status !== "taken" || !event?.actedAt || event.isScheduleReviewed) return undefined;

  const phase = findPhaseOnDate(medication, dose.date);
  const [scheduledNextDate] = listNextDoseDates(medication, addDays(dose.date, 1), 1);
  if (phase?.scheduleType !== "interval" || !scheduledNextDate) return undefined;

  // A dose taken just past midnight is on time, although its date differs.
  const delayMs = Date.parse(event.actedAt) - Date.parse(event.scheduledAt);
  const lateDayCount = countDaysBetween(dose.date, getTakenDate(event));
  if (lateDayCount === 0 || Math.abs(delayMs) < MISSED_AFTER_MS) return undefined;

  const movedNextDate = addDays(getTakenDate(event), getIntervalDays(phase));
  const canMove = movedNextDate > dose.date && movedNextDate >= today;
  if (!canMove || movedNextDate === scheduledNextDate) return undefined;
  const keptGapDayCount = countDaysBetween(getTakenDate(event), scheduledNextDate);
  return { dose, lateDayCount, scheduledNextDate, keptGapDayCount, movedNextDate };
}
