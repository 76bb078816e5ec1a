import type { DoseClock, MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { getEarliestChangeDate, hasDoseHistory } from "@/lib/domain/doses/changeSchedule";
import { slicePhasesFrom } from "@/lib/domain/doses/phaseOperations";
import type { LocalDate } from "@/lib/time/localDate";

import type { MedicationValues } from "./MedicationValues";
import { createScheduleValues, toScheduleValues } from "./toScheduleValues";

export type EditorSetup = {
  values: MedicationValues;
  /** False for a medication with nothing ahead, of which only the name and class are edited. */
  hasSchedule: boolean;
  /** Present when there is a dose history, which the edit must leave as it is. */
  minStartDate: LocalDate | undefined;
};

/** `state` is undefined for a new medication. A restart proposes the last timing, but no dose. */
export function buildEditorSetup(
  state: MedicationState | undefined,
  clock: DoseClock,
  isRestart: boolean,
): EditorSetup {
  if (!state) {
    const schedule = createScheduleValues(clock.today);
    const values: MedicationValues = { name: "", medicationClass: "other", schedule };
    return { values, hasSchedule: true, minStartDate: undefined };
  }

  const { medication, doses } = state;
  const context = { ...clock, doses };
  const startDate = getEarliestChangeDate(context);
  const minStartDate = hasDoseHistory(medication, context) ? startDate : undefined;
  const phases = minStartDate ? slicePhasesFrom(medication.phases, startDate) : medication.phases;
  const schedule = isRestart
    ? {
        ...toScheduleValues(medication.phases.slice(-1), startDate),
        dose: "",
        startDate,
        endDate: null,
      }
    : toScheduleValues(phases, startDate);
  return {
    values: { name: medication.name, medicationClass: medication.class, schedule },
    hasSchedule: isRestart || (state.status === "current" && phases.length > 0),
    minStartDate,
  };
}
