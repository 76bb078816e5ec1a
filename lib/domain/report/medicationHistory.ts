import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import {
  compareChronologically,
  countDaysBetween,
  isInRange,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";

import { findPhaseAfterInduction } from "../doses/findPhaseAfterInduction";
import { getIntervalDays } from "../doses/listScheduledDoses";

/** Phases that follow one another. `endDate` is absent while the last one continues. */
export type Course = {
  startDate: LocalDate;
  endDate: LocalDate | undefined;
  phases: MedicationPhase[];
};

export type MedicationChange = { date: LocalDate; medication: Medication } & (
  | { kind: "started" | "resumed"; phase: MedicationPhase }
  | { kind: "changed"; phase: MedicationPhase; previousPhase: MedicationPhase }
  | { kind: "paused" | "ended" }
);

/** The days between two phases, less one interval, within which a moved infusion stays. */
function countGapDays(previous: MedicationPhase, next: MedicationPhase): number {
  const distance = countDaysBetween(previous.endDate ?? next.startDate, next.startDate);
  return distance - getIntervalDays(previous);
}

/** Splits the phases wherever the gap between two of them exceeds `maxGapDays`. */
export function listCourses({ phases }: Medication, maxGapDays = 0): Course[] {
  const courses: Course[] = [];
  phases.forEach((phase, index) => {
    const course = courses.at(-1);
    const previous = phases[index - 1];
    if (course && previous && countGapDays(previous, phase) <= maxGapDays) {
      course.endDate = phase.endDate;
      course.phases.push(phase);
    } else {
      courses.push({ startDate: phase.startDate, endDate: phase.endDate, phases: [phase] });
    }
  });
  return courses;
}

export function overlapsRange(
  { startDate, endDate }: Pick<MedicationPhase, "startDate" | "endDate">,
  range: DateRange,
): boolean {
  return startDate <= range.endDate && (endDate === undefined || endDate >= range.startDate);
}

/** A new time of day, a moved infusion, or the next dose of an induction is the same prescription. */
function isSamePrescription(
  medication: Medication,
  first: MedicationPhase,
  second: MedicationPhase,
): boolean {
  const getRegularInterval = (phase: MedicationPhase): number =>
    getIntervalDays(findPhaseAfterInduction(medication, phase) ?? phase);
  return (
    first.dose === second.dose &&
    first.unit === second.unit &&
    first.scheduleType === second.scheduleType &&
    first.times.length === second.times.length &&
    getRegularInterval(first) === getRegularInterval(second)
  );
}

function listChanges(medication: Medication): MedicationChange[] {
  const courses = listCourses(medication);
  return courses.flatMap(({ phases, endDate }, courseIndex) => {
    const changes = phases.flatMap((phase, index): MedicationChange[] => {
      const change = { date: phase.startDate, medication, phase };
      const previousPhase = phases[index - 1];
      if (!previousPhase) return [{ ...change, kind: courseIndex === 0 ? "started" : "resumed" }];
      return isSamePrescription(medication, previousPhase, phase)
        ? []
        : [{ ...change, kind: "changed", previousPhase }];
    });
    if (endDate === undefined) return changes;
    const isPaused = courseIndex < courses.length - 1 || medication.pausedPhases !== undefined;
    return [...changes, { date: endDate, medication, kind: isPaused ? "paused" : "ended" }];
  });
}

/** Oldest first. The date of a pause or an end is the last day of the schedule. */
export function listMedicationChanges(
  medications: readonly Medication[],
  range: DateRange,
): MedicationChange[] {
  return medications
    .flatMap(listChanges)
    .filter(({ date }) => isInRange(date, range))
    .sort((first, second) => compareChronologically(first.date, second.date));
}
