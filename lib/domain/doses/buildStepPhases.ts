import type { MedicationPhase } from "@/lib/contracts/medication";
import { addDays } from "@/lib/time/localDate";

export const MAX_DOSE_FRACTION_DIGITS = 4;

/** A step without `dayCount` continues, so it can only be the last. */
export type ScheduleStep = { dose: number; dayCount?: number | undefined };

type Taper = { startDose: number; decrement: number; dayCount: number };

function roundDose(value: number): number {
  return Number(value.toFixed(MAX_DOSE_FRACTION_DIGITS));
}

export function countTaperSteps({ startDose, decrement }: Taper): number {
  return Math.max(1, Math.ceil(roundDose(startDose / decrement)));
}

/** Lowers the dose by `decrement` at each step, for as long as it stays above zero. */
export function buildTaperSteps(taper: Taper): ScheduleStep[] {
  return Array.from({ length: countTaperSteps(taper) }, (_, index) => ({
    dose: roundDose(taper.startDose - index * taper.decrement),
    dayCount: taper.dayCount,
  }));
}

/**
 * One phase for each step, back to back from the start of `template`, which gives the other
 * fields. An interval step is one dose, and its `dayCount` is the wait until the next.
 */
export function buildStepPhases(
  template: Omit<MedicationPhase, "dose">,
  steps: readonly ScheduleStep[],
): MedicationPhase[] {
  let startDate = template.startDate;
  return steps.map(({ dose, dayCount }) => {
    const phase = { ...template, startDate, dose };
    if (dayCount === undefined) return phase;
    startDate = addDays(startDate, dayCount);
    return {
      ...phase,
      endDate: addDays(startDate, -1),
      ...(template.scheduleType === "interval" && { intervalDays: dayCount }),
    };
  });
}
