import type { DoseClock } from "@/lib/domain/doses/buildMedicationStates";
import { getTakenDateTime, MAX_EARLY_DAY_COUNT, type Dose } from "@/lib/domain/doses/Dose";
import { addDays, getEarlierDate, type LocalDate } from "@/lib/time/localDate";
import { toLocalDateTime, type LocalDateTime } from "@/lib/time/zonedTime";

import type { DoseEntry } from "./useDoseForm";

function getTakenAt(
  { status, event, date, time }: Dose,
  { now, timeZone }: DoseClock,
): LocalDateTime {
  if (event && status === "taken") return getTakenDateTime(event, timeZone);
  const current = toLocalDateTime(now, timeZone);
  return status === "pending" || date >= current.date ? current : { date, time };
}

/** The form for correcting `dose` opens with these values, and offers dates between the bounds. */
export function getCorrectionDefaults(
  dose: Dose,
  clock: DoseClock,
): { entry: DoseEntry; minDate: LocalDate; maxDate: LocalDate } {
  const isInterval = dose.scheduleType === "interval";
  return {
    entry: {
      ...getTakenAt(dose, clock),
      status: dose.status === "skipped" ? "skipped" : "taken",
      dose: dose.dose,
      injectionSite: dose.event?.injectionSite,
    },
    minDate: addDays(dose.date, isInterval ? -MAX_EARLY_DAY_COUNT : -1),
    maxDate: isInterval ? clock.today : getEarlierDate(addDays(dose.date, 1), clock.today),
  };
}
