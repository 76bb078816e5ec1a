import type {
  DoseEvent,
  Medication,
  MedicationClass,
  MedicationPhase,
} from "@/lib/contracts/medication";
import { addDays, getEarlierDate, listDates, type LocalDate } from "@/lib/time/localDate";
import { toEpochMs, toInstant } from "@/lib/time/zonedTime";

import type { SampleContext } from "./SampleContext";

export function buildDailyPhase(
  startDate: LocalDate,
  dose: number,
  times: string[],
): MedicationPhase {
  return { startDate, dose, unit: "mg", scheduleType: "daily", times };
}

export function buildIntervalPhase(
  startDate: LocalDate,
  dose: number,
  intervalDays: number,
): MedicationPhase {
  return { startDate, dose, unit: "mg", scheduleType: "interval", times: ["20:00"], intervalDays };
}

/** 40 mg, then 5 mg less each week. */
export function buildPrednisonePhases(startDate: LocalDate): MedicationPhase[] {
  return Array.from({ length: 8 }, (_, week) => ({
    ...buildDailyPhase(addDays(startDate, 7 * week), 40 - 5 * week, ["12:00"]),
    endDate: addDays(startDate, 7 * week + 6),
  }));
}

export function buildSampleMedication(
  { random, timeZone, today }: SampleContext,
  name: string,
  medicationClass: MedicationClass,
  phases: MedicationPhase[],
): Medication {
  const date = phases[0]?.startDate ?? today;
  return {
    id: random.nextId(),
    name,
    externalRef: name.toLowerCase(),
    class: medicationClass,
    phases,
    active: true,
    createdAt: toInstant(toEpochMs({ date, time: "00:00" }, timeZone)),
  };
}

/** An event for each past dose, except for a few daily ones that were forgotten. */
export function buildSampleDoseEvents(
  { random, timeZone, today, now }: SampleContext,
  medication: Medication,
): DoseEvent[] {
  return medication.phases
    .flatMap((phase) =>
      listDates({ ...phase, endDate: getEarlierDate(phase.endDate ?? today, today) })
        .filter((_, dayIndex) => dayIndex % (phase.intervalDays ?? 1) === 0)
        .flatMap((date) => phase.times.map((time) => ({ phase, date, time }))),
    )
    .filter(({ phase }) => phase.scheduleType === "interval" || random.nextBoolean(0.95))
    .map(({ phase, date, time }): DoseEvent => {
      const scheduledAt = toInstant(toEpochMs({ date, time }, timeZone));
      return {
        id: random.nextId(),
        medicationId: medication.id,
        date,
        time,
        scheduledAt,
        status: "taken",
        dose: phase.dose,
        unit: phase.unit,
        actedAt: scheduledAt,
        actedDate: date,
      };
    })
    .filter((event) => Date.parse(event.scheduledAt) <= now);
}
