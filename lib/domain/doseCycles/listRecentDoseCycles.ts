import type { Medication } from "@/lib/contracts/medication";
import type { LocalDate } from "@/lib/time/localDate";

import { getMedicationStatus } from "../doses/getMedicationStatus";
import {
  buildDoseCycleSummary,
  getCycleIntervalDays,
  type DoseCycleInput,
  type DoseCycleSummary,
} from "./buildDoseCycleSummary";
import { getDoseCycleRange } from "./getDoseCycleRange";

/** The biologics on an interval that have not been stopped or finished. */
export function listCycleMedications(
  medications: readonly Medication[],
  date: LocalDate,
): Medication[] {
  return medications.filter(
    (medication) =>
      getCycleIntervalDays(medication, date) !== null &&
      ["current", "paused"].includes(getMedicationStatus(medication, date)),
  );
}

/** The summary of each of `listCycleMedications`, over its own `getDoseCycleRange`. */
export function listRecentDoseCycles(
  medications: readonly Medication[],
  input: Omit<DoseCycleInput, "medication">,
): { medication: Medication; summary: DoseCycleSummary }[] {
  return listCycleMedications(medications, input.date).flatMap((medication) => {
    const { startDate } = getDoseCycleRange([medication], input.date);
    const doseEvents = input.doseEvents.filter((event) => event.date >= startDate);
    const summary = buildDoseCycleSummary({ ...input, medication, doseEvents });
    return summary ? [{ medication, summary }] : [];
  });
}
