import type { MedicationPhase } from "@/lib/contracts/medication";
import { addDays, countDaysBetween, getEarlierDate, type LocalDate } from "@/lib/time/localDate";

import { endsOnOrAfter, findPhaseOnDate } from "./findPhase";
import { getFirstDoseDate, getIntervalDays } from "./listScheduledDoses";

type Phases = readonly MedicationPhase[];

/** The part of the schedule before `date`. */
export function slicePhasesBefore(phases: Phases, date: LocalDate): MedicationPhase[] {
  const endDate = addDays(date, -1);
  return phases
    .filter((phase) => phase.startDate < date)
    .map((phase) => (endsOnOrAfter(phase, date) ? { ...phase, endDate } : phase));
}

/** The part of the schedule from `date` on. Each phase starts with its first remaining dose. */
export function slicePhasesFrom(phases: Phases, date: LocalDate): MedicationPhase[] {
  return phases
    .map((phase) => ({ ...phase, startDate: getFirstDoseDate(phase, date) }))
    .filter((phase) => endsOnOrAfter(phase, phase.startDate));
}

/** Moves every phase by the same number of days, so that the first starts on `startDate`. */
export function shiftPhases(phases: Phases, startDate: LocalDate): MedicationPhase[] {
  const dayCount = countDaysBetween(phases[0]?.startDate ?? startDate, startDate);
  return phases.map((phase) => ({
    ...phase,
    startDate: addDays(phase.startDate, dayCount),
    ...(phase.endDate && { endDate: addDays(phase.endDate, dayCount) }),
  }));
}

/** True when the phases differ in nothing but their dates, dose and interval. */
export function haveSameTiming(first: MedicationPhase, second: MedicationPhase): boolean {
  return (
    first.scheduleType === second.scheduleType &&
    first.unit === second.unit &&
    first.times.join() === second.times.join()
  );
}

export function isAdjacentPhase(previous: MedicationPhase, phase: MedicationPhase): boolean {
  return previous.endDate === addDays(phase.startDate, -1);
}

function continuesPhase(previous: MedicationPhase, phase: MedicationPhase): boolean {
  return (
    isAdjacentPhase(previous, phase) &&
    haveSameTiming(previous, phase) &&
    previous.dose === phase.dose &&
    previous.intervalDays === phase.intervalDays &&
    getFirstDoseDate(previous, phase.startDate) === phase.startDate
  );
}

/** Appends `later` to `earlier`, with one phase where the two that meet are the same schedule. */
export function joinPhases(earlier: Phases, later: Phases): MedicationPhase[] {
  const previous = earlier.at(-1);
  const [phase, ...remainingPhases] = later;
  if (!previous || !phase || !continuesPhase(previous, phase)) return [...earlier, ...later];
  return [...earlier.slice(0, -1), { ...phase, startDate: previous.startDate }, ...remainingPhases];
}

export type DoseMove = { date: LocalDate; newDate: LocalDate; movesLaterDoses: boolean };

/**
 * Moves the interval dose of `date`. `newDate` must be after the previous dose, and before the
 * following one unless `movesLaterDoses` is set.
 */
export function moveDose(
  phases: Phases,
  { date, newDate, movesLaterDoses }: DoseMove,
): MedicationPhase[] {
  const phase = findPhaseOnDate({ phases }, date);
  if (!phase || date === newDate) return [...phases];
  const earlierPhases = slicePhasesBefore(phases, getEarlierDate(date, newDate));
  if (movesLaterDoses) {
    return [...earlierPhases, ...shiftPhases(slicePhasesFrom(phases, date), newDate)];
  }

  const laterPhases = slicePhasesFrom(phases, addDays(date, 1));
  const nextDate = laterPhases[0]?.startDate ?? addDays(newDate, 1);
  const endDate = addDays(getEarlierDate(nextDate, addDays(newDate, getIntervalDays(phase))), -1);
  return [...earlierPhases, { ...phase, startDate: newDate, endDate }, ...laterPhases];
}
