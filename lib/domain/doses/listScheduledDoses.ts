import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import {
  addDays,
  compareChronologically,
  countDaysBetween,
  getEarlierDate,
  type DateRange,
  type LocalDate,
} from "@/lib/time/localDate";
import { toEpochMs, toInstant, type Instant, type LocalTime } from "@/lib/time/zonedTime";

export type ScheduledDose = {
  date: LocalDate;
  time: LocalTime;
  scheduledAt: Instant;
  dose: number;
};
export type ScheduleQuery = DateRange & { timeZone: string };

export function getIntervalDays(phase: MedicationPhase): number {
  return phase.scheduleType === "interval" ? (phase.intervalDays ?? 1) : 1;
}

/** The first date on or after `date` that fits the interval of `phase`. It ignores `endDate`. */
export function getFirstDoseDate(phase: MedicationPhase, date: LocalDate): LocalDate {
  const intervalDays = getIntervalDays(phase);
  const elapsedDayCount = Math.max(0, countDaysBetween(phase.startDate, date));
  return addDays(phase.startDate, Math.ceil(elapsedDayCount / intervalDays) * intervalDays);
}

export function listDoseDates(phase: MedicationPhase, range: DateRange): LocalDate[] {
  const lastDate = getEarlierDate(phase.endDate ?? range.endDate, range.endDate);
  const isOutsideRange = lastDate < range.startDate || phase.startDate > lastDate;
  if (phase.scheduleType === "asNeeded" || isOutsideRange) return [];

  const intervalDays = getIntervalDays(phase);
  const firstDate = getFirstDoseDate(phase, range.startDate);
  const dateCount = Math.floor(countDaysBetween(firstDate, lastDate) / intervalDays) + 1;
  return Array.from({ length: dateCount }, (_, index) => addDays(firstDate, index * intervalDays));
}

/** The doses that the phases schedule in the range, in time order, one for each date and time. */
export function listScheduledDoses(
  { phases }: Pick<Medication, "phases">,
  query: ScheduleQuery,
): ScheduledDose[] {
  const dosesByDateTime = new Map<string, ScheduledDose>();
  for (const phase of phases) {
    for (const date of listDoseDates(phase, query)) {
      for (const time of phase.times) {
        const scheduledAt = toInstant(toEpochMs({ date, time }, query.timeZone));
        dosesByDateTime.set(`${date} ${time}`, { date, time, scheduledAt, dose: phase.dose });
      }
    }
  }
  return [...dosesByDateTime.values()].sort((first, second) =>
    compareChronologically(first.scheduledAt, second.scheduledAt),
  );
}
