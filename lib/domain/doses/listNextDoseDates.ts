import type { Medication } from "@/lib/contracts/medication";
import { addDays, type LocalDate } from "@/lib/time/localDate";

import { endsOnOrAfter } from "./findPhase";
import { getFirstDoseDate, getIntervalDays, listDoseDates } from "./listScheduledDoses";

/** Up to `dateCount` dates with a scheduled dose, from `startDate` on, however far ahead. */
export function listNextDoseDates(
  { phases }: Pick<Medication, "phases">,
  startDate: LocalDate,
  dateCount: number,
): LocalDate[] {
  return phases
    .filter((phase) => endsOnOrAfter(phase, startDate))
    .flatMap((phase) => {
      const firstDate = getFirstDoseDate(phase, startDate);
      const endDate = addDays(firstDate, (dateCount - 1) * getIntervalDays(phase));
      return listDoseDates(phase, { startDate, endDate });
    })
    .slice(0, dateCount);
}
