import type { MedicationPhase } from "@/lib/contracts/medication";
import type { LocalDate } from "@/lib/time/localDate";

type Schedule = { phases: readonly MedicationPhase[] };

export function endsOnOrAfter(phase: MedicationPhase, date: LocalDate): boolean {
  return phase.endDate === undefined || phase.endDate >= date;
}

export function findPhaseOnDate(
  { phases }: Schedule,
  date: LocalDate,
): MedicationPhase | undefined {
  return phases.findLast((phase) => phase.startDate <= date && endsOnOrAfter(phase, date));
}

/** The phase that covers `date`, or else the next one, or else the last one. */
export function findCurrentPhase(
  { phases }: Schedule,
  date: LocalDate,
): MedicationPhase | undefined {
  return phases.find((phase) => endsOnOrAfter(phase, date)) ?? phases.at(-1);
}
