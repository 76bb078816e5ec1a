import type { Control, UseFormReturn } from "react-hook-form";

import type { MedicationClass, ScheduleType } from "@/lib/contracts/medication";
import type { MedicationDraft } from "@/lib/data/medications/medicationThunks";
import type { LocalDate } from "@/lib/time/localDate";
import type { LocalTime } from "@/lib/time/zonedTime";

export const MAX_DAILY_TIME_COUNT = 8;
export const MAX_INTERVAL_DAYS = 365;
export const MAX_STEP_COUNT = 52;

export const DAYS_PER_UNIT = { days: 1, weeks: 7 } as const;
export type IntervalUnit = keyof typeof DAYS_PER_UNIT;

/** `duration` is in days for a taper step, and in `intervalUnit` for an induction dose. */
export type StepValues = { dose: string; duration: string };

export type ScheduleValues = {
  dose: string;
  unit: string;
  scheduleType: ScheduleType;
  /** An interval schedule uses the first. */
  times: LocalTime[];
  intervalCount: string;
  intervalUnit: IntervalUnit;
  startDate: LocalDate;
  endDate: LocalDate | null;
  /** `even` derives its steps from `dose` and the two fields below. `custom` lists them. */
  taperMode: "none" | "even" | "custom";
  taperDecrement: string;
  taperDayCount: string;
  taperSteps: StepValues[];
  inductionSteps: StepValues[];
};

export type MedicationValues = {
  name: string;
  medicationClass: MedicationClass;
  schedule: ScheduleValues;
};

export type MedicationForm = UseFormReturn<MedicationValues, unknown, MedicationDraft>;
export type MedicationControl = Control<MedicationValues, unknown, MedicationDraft>;

/** The taper fields keep their values while another schedule type hides them. */
export function getTaperMode(values: ScheduleValues): ScheduleValues["taperMode"] {
  return values.scheduleType === "daily" ? values.taperMode : "none";
}

/** Weeks when every one of `dayCounts` is a whole number of weeks. */
export function chooseIntervalUnit(dayCounts: readonly number[]): IntervalUnit {
  return dayCounts.every((dayCount) => dayCount % DAYS_PER_UNIT.weeks === 0) ? "weeks" : "days";
}
