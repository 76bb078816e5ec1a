import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import { countDaysBetween } from "@/lib/time/localDate";

import { getIntervalDays } from "./listScheduledDoses";

/** True for an interval phase that ends before its second dose. Its interval is only a wait. */
export function isSingleDosePhase(phase: MedicationPhase): boolean {
  return (
    phase.scheduleType === "interval" &&
    phase.endDate !== undefined &&
    countDaysBetween(phase.startDate, phase.endDate) < getIntervalDays(phase)
  );
}

/**
 * The regular phase that `phase` leads to. Undefined unless `phase` is an induction dose, which is
 * a single dose with a shorter wait than the regular interval.
 */
export function findPhaseAfterInduction(
  { phases }: Pick<Medication, "phases">,
  phase: MedicationPhase,
): MedicationPhase | undefined {
  if (!isSingleDosePhase(phase)) return undefined;
  const regularPhase = phases.find(
    (candidate) => candidate.startDate > phase.startDate && !isSingleDosePhase(candidate),
  );
  const isLonger = regularPhase && getIntervalDays(regularPhase) > getIntervalDays(phase);
  return isLonger ? regularPhase : undefined;
}
