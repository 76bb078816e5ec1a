import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isInRange,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";

import { MAX_EARLY_DAY_COUNT, MISSED_AFTER_MS, type Dose } from "./Dose";
import { getCreatedDate } from "./getMedicationStatus";
import { getFirstDoseDate, listScheduledDoses } from "./listScheduledDoses";
import { joinPhases, shiftPhases, slicePhasesBefore, slicePhasesFrom } from "./phaseOperations";

const WEEK_DAY_COUNT = 7;

/** `doses` are those of one medication, in time order, from yesterday to its last recorded one. */
export type ChangeContext = {
  doses: readonly Dose[];
  now: number;
  today: LocalDate;
  timeZone: string;
};

export function getChangeContextRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, -1), endDate: addDays(today, MAX_EARLY_DAY_COUNT) };
}

/** Taken, skipped or missed. An as-needed dose fills no slot of a schedule, so it is not settled. */
function isSettled(dose: Dose): boolean {
  return dose.status !== "pending" && dose.scheduleType !== "asNeeded";
}

/** Without a history, an edit corrects the whole schedule, and its start date can be any date. */
export function hasDoseHistory(
  medication: Medication,
  { doses, today, timeZone }: ChangeContext,
): boolean {
  const createdDate = getCreatedDate(medication, timeZone);
  const startDate = medication.phases[0]?.startDate ?? today;
  const range = getChangeContextRange(today);
  const hasSettledDose = doses.some((dose) => isSettled(dose) && isInRange(dose.date, range));
  return hasSettledDose || getLaterDate(createdDate, startDate) < today;
}

/** Today, unless the doses of today, or of a later date, are all settled. */
export function getEarliestChangeDate({ doses, today }: ChangeContext): LocalDate {
  const lastDate = doses.findLast(isSettled)?.date;
  if (lastDate === undefined || lastDate < today) return today;
  const hasPendingDose = doses.some((dose) => dose.date === lastDate && dose.status === "pending");
  return hasPendingDose ? lastDate : addDays(lastDate, 1);
}

function hasMissedTimeToday(
  phases: MedicationPhase[],
  { now, today, timeZone }: ChangeContext,
): boolean {
  return listScheduledDoses({ phases }, { startDate: today, endDate: today, timeZone }).some(
    ({ scheduledAt }) => Date.parse(scheduledAt) <= now - MISSED_AFTER_MS,
  );
}

/** True when the new times would add a dose to a day that has begun, or one that is already missed. */
function conflictsWithToday(newPhases: MedicationPhase[], context: ChangeContext): boolean {
  const { doses, today, timeZone } = context;
  const todayQuery = { startDate: today, endDate: today, timeZone };
  const newDoses = listScheduledDoses({ phases: newPhases }, todayQuery);
  const currentDoses = doses.filter((dose) => dose.date === today);
  const joinTimes = (list: { time: string }[]): string => list.map(({ time }) => time).join();
  if (joinTimes(newDoses) === joinTimes(currentDoses)) return false;

  const addsMissedDose =
    newPhases[0]?.scheduleType === "daily" && hasMissedTimeToday(newPhases, context);
  return addsMissedDose || currentDoses.some(isSettled);
}

/** The date from which `newPhases` apply. It is later than their start when today must stay. */
export function getEffectiveDate(newPhases: MedicationPhase[], context: ChangeContext): LocalDate {
  const { today } = context;
  const firstOpenDate = conflictsWithToday(newPhases, context) ? addDays(today, 1) : today;
  const earliestDate = getLaterDate(firstOpenDate, getEarliestChangeDate(context));
  return getLaterDate(newPhases[0]?.startDate ?? today, earliestDate);
}

/**
 * Replaces the future of the schedule with `newPhases`. A daily schedule runs until they start. An
 * interval schedule gives no further dose, because the user has entered the next one.
 */
export function replaceSchedule(
  medication: Medication,
  newPhases: MedicationPhase[],
  context: ChangeContext,
): Medication {
  const restarted = { ...medication, active: true, pausedPhases: undefined };
  if (!hasDoseHistory(medication, context)) return { ...restarted, phases: newPhases };

  const effectiveDate = getEffectiveDate(newPhases, context);
  const nextIntervalPhase = slicePhasesFrom(medication.phases, getEarliestChangeDate(context)).find(
    (phase) => phase.scheduleType === "interval",
  );
  const cutoffDate = getEarlierDate(effectiveDate, nextIntervalPhase?.startDate ?? effectiveDate);
  const phases = joinPhases(
    slicePhasesBefore(medication.phases, cutoffDate),
    slicePhasesFrom(newPhases, effectiveDate),
  );
  return { ...restarted, phases };
}

export function pauseSchedule(medication: Medication, context: ChangeContext): Medication {
  if (medication.pausedPhases) return medication;
  const date = getEarliestChangeDate(context);
  return {
    ...medication,
    phases: slicePhasesBefore(medication.phases, date),
    pausedPhases: slicePhasesFrom(medication.phases, date),
  };
}

/** The first date whose doses would not be missed at once. A weekly dose keeps its weekday. */
export function suggestResumeDate(
  pausedPhases: MedicationPhase[],
  context: ChangeContext,
): LocalDate {
  const { today } = context;
  const isTooLate = hasMissedTimeToday(shiftPhases(pausedPhases, today), context);
  const date = getLaterDate(addDays(today, isTooLate ? 1 : 0), getEarliestChangeDate(context));
  const [phase] = pausedPhases;
  if (phase?.intervalDays === WEEK_DAY_COUNT) return getFirstDoseDate(phase, date);
  return getLaterDate(phase?.startDate ?? date, date);
}

/** Continues where the pause began, so that a taper or a course loses none of its doses. */
export function resumeSchedule(
  medication: Medication,
  resumeDate: LocalDate,
  context: ChangeContext,
): Medication {
  if (!medication.pausedPhases) return medication;
  const startDate = getLaterDate(resumeDate, getEarliestChangeDate(context));
  const phases = joinPhases(
    slicePhasesBefore(medication.phases, startDate),
    shiftPhases(medication.pausedPhases, startDate),
  );
  return { ...medication, phases, pausedPhases: undefined };
}

export function stopSchedule(medication: Medication, context: ChangeContext): Medication {
  const phases = slicePhasesBefore(medication.phases, getEarliestChangeDate(context));
  return { ...medication, phases, pausedPhases: undefined, active: false };
}
