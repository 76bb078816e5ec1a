import type { DoseEvent, Medication } from "@/lib/contracts/medication";
import { addDays, isInRange, type DateRange, type LocalDate } from "@/lib/time/localDate";

import { getTakenDate, MAX_EARLY_DAY_COUNT } from "../doses/Dose";

const MAX_LATE_DAY_COUNT = 31;

export type TakenDose = { date: LocalDate; medicationName: string };

/** Events are stored by scheduled date, so those that were taken in `range` can lie outside it. */
export function getDoseEventRange({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: addDays(startDate, -MAX_LATE_DAY_COUNT),
    endDate: addDays(endDate, MAX_EARLY_DAY_COUNT),
  };
}

/** The doses of biologics, on the dates in `range` on which they were really taken. */
export function listTakenBiologicDoses(
  medications: readonly Medication[],
  doseEvents: readonly DoseEvent[],
  range: DateRange,
): TakenDose[] {
  return medications
    .filter((medication) => medication.class === "biologic")
    .flatMap(({ id, name }) =>
      doseEvents
        .filter((event) => event.medicationId === id && event.status === "taken")
        .map((event) => ({ date: getTakenDate(event), medicationName: name })),
    )
    .filter(({ date }) => isInRange(date, range));
}
