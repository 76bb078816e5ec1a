import type { MedicationPhase } from "@/lib/contracts/medication";
import { getIntervalDays, listDoseDates } from "@/lib/domain/doses/listScheduledDoses";
import { haveSameTiming, isAdjacentPhase } from "@/lib/domain/doses/phaseOperations";
import { toDecimalText } from "@/lib/domain/input/parseDecimal";
import { countDays, countDaysBetween, type LocalDate } from "@/lib/time/localDate";

import {
  chooseIntervalUnit,
  DAYS_PER_UNIT,
  type ScheduleValues,
  type StepValues,
} from "./MedicationValues";

export function createScheduleValues(startDate: LocalDate): ScheduleValues {
  return {
    dose: "",
    unit: "mg",
    scheduleType: "daily",
    times: ["08:00"],
    intervalCount: "",
    intervalUnit: "weeks",
    startDate,
    endDate: null,
    taperMode: "none",
    taperDecrement: "",
    taperDayCount: "7",
    taperSteps: [],
    inductionSteps: [],
  };
}

export function toTaperStepValues({ dose, startDate, endDate }: MedicationPhase): StepValues {
  const duration = endDate ? String(countDays({ startDate, endDate })) : "";
  return { dose: toDecimalText(dose), duration };
}

/** The last phases that one form can express. Daily steps have no gap between them. */
function listEditablePhases(phases: readonly MedicationPhase[]): MedicationPhase[] {
  const startIndex = phases.findLastIndex((phase, index) => {
    const previous = phases[index - 1];
    if (!previous || !haveSameTiming(previous, phase) || phase.scheduleType === "asNeeded") {
      return true;
    }
    return phase.scheduleType === "daily" && !isAdjacentPhase(previous, phase);
  });
  return phases.slice(startIndex);
}

/** Each dose before `lastPhase` becomes an induction dose, with the wait until the next one. */
function toIntervalValues(
  phases: readonly MedicationPhase[],
  lastPhase: MedicationPhase,
): Partial<ScheduleValues> {
  const steps = phases
    .slice(0, -1)
    .flatMap((phase) =>
      listDoseDates(phase, { startDate: phase.startDate, endDate: lastPhase.startDate }).map(
        (date) => ({ date, dose: phase.dose }),
      ),
    )
    .map(({ date, dose }, index, doses) => ({
      dose,
      dayCount: countDaysBetween(date, doses[index + 1]?.date ?? lastPhase.startDate),
    }));
  const intervalDays = getIntervalDays(lastPhase);
  const intervalUnit = chooseIntervalUnit([intervalDays, ...steps.map((step) => step.dayCount)]);
  const formatDuration = (dayCount: number): string =>
    String(dayCount / DAYS_PER_UNIT[intervalUnit]);
  return {
    intervalUnit,
    intervalCount: formatDuration(intervalDays),
    inductionSteps: steps.map(({ dose, dayCount }) => ({
      dose: toDecimalText(dose),
      duration: formatDuration(dayCount),
    })),
  };
}

/** The inverse of the schedule schema. With no phases, the values of a new medication. */
export function toScheduleValues(
  allPhases: readonly MedicationPhase[],
  defaultStartDate: LocalDate,
): ScheduleValues {
  const phases = listEditablePhases(allPhases);
  const defaults = createScheduleValues(phases[0]?.startDate ?? defaultStartDate);
  const lastPhase = phases.at(-1);
  if (!lastPhase) return defaults;

  const { scheduleType, unit, times, dose, endDate } = lastPhase;
  const values = {
    ...defaults,
    scheduleType,
    unit,
    dose: toDecimalText(dose),
    times: times.length > 0 ? times : defaults.times,
    endDate: endDate ?? null,
  };
  if (scheduleType === "interval") return { ...values, ...toIntervalValues(phases, lastPhase) };
  if (phases.length === 1) return values;
  return {
    ...values,
    dose: toDecimalText(phases[0]?.dose ?? dose),
    endDate: null,
    taperMode: "custom",
    taperSteps: phases.map(toTaperStepValues),
  };
}
