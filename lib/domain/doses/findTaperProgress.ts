import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import { countDaysBetween, type LocalDate } from "@/lib/time/localDate";

import { findCurrentPhase } from "./findPhase";

/** A longer gap between two phases separates two courses. A shorter one is a pause. */
const MAX_PAUSE_DAY_COUNT = 14;

export type TaperProgress = {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  stepDoses: number[];
  /** The first phase of the next step, absent on the last step. */
  nextPhase: MedicationPhase | undefined;
  /** Absent when the last step continues. */
  endDate: LocalDate | undefined;
};

function continuesTaper(previous: MedicationPhase, phase: MedicationPhase): boolean {
  return (
    previous.scheduleType === "daily" &&
    phase.scheduleType === "daily" &&
    phase.unit === previous.unit &&
    phase.dose <= previous.dose &&
    countDaysBetween(previous.endDate ?? phase.startDate, phase.startDate) <= MAX_PAUSE_DAY_COUNT
  );
}

/** The run of daily phases with a falling dose that contains `currentPhase`. */
function listTaperPhases(
  phases: readonly MedicationPhase[],
  currentPhase: MedicationPhase,
): MedicationPhase[] {
  let taperPhases: MedicationPhase[] = [];
  for (const phase of phases) {
    const previous = taperPhases.at(-1);
    if (previous && !continuesTaper(previous, phase)) {
      if (taperPhases.includes(currentPhase)) break;
      taperPhases = [];
    }
    taperPhases.push(phase);
  }
  return taperPhases;
}

/** Null unless `date` is in a taper. A lower dose that simply continues is no longer one. */
export function findTaperProgress(
  medication: Pick<Medication, "phases">,
  date: LocalDate,
): TaperProgress | null {
  const currentPhase = findCurrentPhase(medication, date);
  if (!currentPhase?.endDate || currentPhase.endDate < date) return null;

  const taperPhases = listTaperPhases(medication.phases, currentPhase);
  const stepDoses = [...new Set(taperPhases.map((phase) => phase.dose))];
  if (stepDoses.length < 2) return null;
  return {
    stepNumber: stepDoses.indexOf(currentPhase.dose) + 1,
    stepCount: stepDoses.length,
    stepDoses,
    nextPhase: taperPhases.find((phase) => phase.dose < currentPhase.dose),
    endDate: taperPhases.at(-1)?.endDate,
  };
}
