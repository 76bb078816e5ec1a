import type { DoseEvent, Medication, MedicationPhase } from "@/lib/contracts/medication";

/** 100 mg at 08:00 from 2027-01-01. */
export function buildDailyPhase(overrides: Partial<MedicationPhase> = {}): MedicationPhase {
  return {
    startDate: "2027-01-01",
    dose: 100,
    unit: "mg",
    scheduleType: "daily",
    times: ["08:00"],
    ...overrides,
  };
}

/** 40 mg at 20:00 every 14 days from Monday 2027-01-04. */
export function buildIntervalPhase(overrides: Partial<MedicationPhase> = {}): MedicationPhase {
  return {
    startDate: "2027-01-04",
    dose: 40,
    unit: "mg",
    scheduleType: "interval",
    times: ["20:00"],
    intervalDays: 14,
    ...overrides,
  };
}

/** Azathioprine with `buildDailyPhase`, added before its first dose. */
export function buildMedication(overrides: Partial<Medication> = {}): Medication {
  return {
    id: "azathioprine",
    name: "Azathioprine",
    class: "immunomodulator",
    phases: [buildDailyPhase()],
    active: true,
    createdAt: "2026-12-31T00:00:00.000Z",
    ...overrides,
  };
}

/** Adalimumab with `buildIntervalPhase`, added before its first dose. */
export function buildBiologic(overrides: Partial<Medication> = {}): Medication {
  return buildMedication({
    id: "adalimumab",
    name: "Adalimumab",
    class: "biologic",
    phases: [buildIntervalPhase()],
    ...overrides,
  });
}

/** A dose of `medication` that was taken on `date`, at its phase's first time read as UTC. */
export function buildDoseEvent(
  medication: Medication,
  date: string,
  overrides: Partial<DoseEvent> = {},
): DoseEvent {
  const phase = medication.phases.findLast(({ startDate }) => startDate <= date);
  const { dose, unit, scheduleType, times } = phase ?? medication.phases[0] ?? buildDailyPhase();
  const time = overrides.time ?? times[0] ?? "08:00";
  const scheduledAt = `${date}T${time}:00.000Z`;
  return {
    id: `${medication.id}-${date}-${time.replace(":", "")}`,
    medicationId: medication.id,
    date,
    time,
    scheduledAt,
    status: "taken",
    dose,
    unit,
    scheduleType,
    actedAt: scheduledAt,
    actedDate: date,
    ...overrides,
  };
}
