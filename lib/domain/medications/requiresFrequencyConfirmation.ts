import type { MedicationPhase } from "@/lib/contracts/medication";
import { getIntervalDays } from "@/lib/domain/doses/listScheduledDoses";

import { isMethotrexate } from "./searchCatalog";

export const METHOTREXATE_INTERVAL_DAYS = 7;

/** Methotrexate is a weekly medication, and taking it daily has been fatal. */
export function requiresFrequencyConfirmation(
  name: string,
  phases: readonly MedicationPhase[],
): boolean {
  return (
    isMethotrexate(name) &&
    phases.some((phase) => getIntervalDays(phase) < METHOTREXATE_INTERVAL_DAYS)
  );
}
