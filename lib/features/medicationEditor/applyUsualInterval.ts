import { chooseIntervalUnit, DAYS_PER_UNIT, type MedicationForm } from "./MedicationValues";

/** Sets the schedule to one dose every `intervalDays`, or to daily without it. */
export function applyUsualInterval(form: MedicationForm, intervalDays: number | undefined): void {
  const options = { shouldDirty: true };
  form.setValue("schedule.scheduleType", intervalDays ? "interval" : "daily", options);
  if (!intervalDays) return;
  const intervalUnit = chooseIntervalUnit([intervalDays]);
  form.setValue("schedule.intervalUnit", intervalUnit, options);
  form.setValue("schedule.intervalCount", String(intervalDays / DAYS_PER_UNIT[intervalUnit]), {
    ...options,
    shouldValidate: form.formState.isSubmitted,
  });
}
