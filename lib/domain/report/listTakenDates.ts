import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { isInRange, type DateRange, type LocalDate } from "@/lib/time/localDate";

import { getTakenDate } from "../doses/Dose";

/** The distinct dates on which any of `medications` was taken, within `range` if given, oldest first. */
export function listTakenDates(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  range?: DateRange,
): LocalDate[] {
  const medicationIds = new Set(medications.map(({ id }) => id));
  const dates = doseEvents
    .filter((event) => event.status === "taken" && medicationIds.has(event.medicationId))
    .map(getTakenDate)
    .filter((date) => !range || isInRange(date, range));
  return [...new Set(dates)].sort();
}
