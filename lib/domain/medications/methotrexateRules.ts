import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { getTakenDate, isRecorded } from "@/lib/domain/doses/Dose";
import { listNextDoseDates } from "@/lib/domain/doses/listNextDoseDates";
import { getIntervalDays } from "@/lib/domain/doses/listScheduledDoses";
import { addDays, countDaysBetween, type LocalDate } from "@/lib/time/localDate";

import { isMethotrexate } from "./searchCatalog";

/** Methotrexate is a weekly medication, and taking it daily has been fatal. */
export const METHOTREXATE_INTERVAL_DAYS = 7;
const COMPARED_DOSE_COUNT = 12;

export type NamedSchedule = Pick<Medication, "name" | "phases">;
export type DoseGap = { firstDate: LocalDate; secondDate: LocalDate; dayCount: number };

type DoseSource = { medication: NamedSchedule; doses: MedicationState["doses"] };

export function requiresFrequencyConfirmation(
  name: string,
  phases: readonly MedicationPhase[],
): boolean {
  return (
    isMethotrexate(name) &&
    phases.some((phase) => getIntervalDays(phase) < METHOTREXATE_INTERVAL_DAYS)
  );
}

/** A taken dose counts on its real date. A missed one counts too, as it may be only unrecorded. */
function listDoseDatesNear({ medication, doses }: DoseSource, today: LocalDate): LocalDate[] {
  const recordedDates = doses.filter(isRecorded).map(({ date }) => date);
  const startDate = addDays(today, -METHOTREXATE_INTERVAL_DAYS);
  return [
    ...doses.flatMap(({ event }) => (event?.status === "taken" ? getTakenDate(event) : [])),
    ...listNextDoseDates(medication, startDate, COMPARED_DOSE_COUNT).filter(
      (date) => !recordedDates.includes(date),
    ),
  ];
}

/** The gaps under a week that end on or after `today`, across every methotrexate medication. */
function listShortGaps(sources: readonly DoseSource[], today: LocalDate): DoseGap[] {
  const dates = sources
    .filter(({ medication }) => isMethotrexate(medication.name))
    .flatMap((source) => listDoseDatesNear(source, today));
  return [...new Set(dates)]
    .sort()
    .flatMap((firstDate, index, sortedDates) => {
      const secondDate = sortedDates[index + 1];
      if (secondDate === undefined || secondDate < today) return [];
      return { firstDate, secondDate, dayCount: countDaysBetween(firstDate, secondDate) };
    })
    .filter(({ dayCount }) => dayCount < METHOTREXATE_INTERVAL_DAYS);
}

/**
 * The first gap under a week that saving `medication` would add between two methotrexate doses.
 * It replaces the medication with `medicationId`, or is new when that is undefined.
 */
export function findNewShortGap(
  states: readonly MedicationState[],
  { medicationId, medication }: { medicationId: string | undefined; medication: NamedSchedule },
  today: LocalDate,
): DoseGap | undefined {
  const replacedState = states.find((state) => state.medication.id === medicationId);
  const newSources = [
    ...states.filter((state) => state !== replacedState),
    { medication, doses: replacedState?.doses ?? [] },
  ];
  const currentGaps = listShortGaps(states, today);
  return listShortGaps(newSources, today).find(
    ({ firstDate, secondDate }) =>
      !currentGaps.some((gap) => gap.firstDate === firstDate && gap.secondDate === secondDate),
  );
}
