import type { Medication } from "@/lib/contracts/medication";
import { calculateAdherence, type Adherence } from "@/lib/domain/doses/calculateAdherence";
import type { Dose } from "@/lib/domain/doses/Dose";
import { groupBy } from "@/lib/domain/statistics/groupBy";
import { MISSING_VALUE } from "@/lib/i18n/format";
import { getTrailingRange, isInRange, type LocalDate } from "@/lib/time/localDate";

export const SHORT_PERIOD_DAY_COUNT = 30;
export const LONG_PERIOD_DAY_COUNT = 90;

export type PeriodAdherence = { short: Adherence | null; long: Adherence | null };
export type AdherenceModel = {
  total: PeriodAdherence;
  /** Only the medications with a due dose in the long period. */
  medications: (PeriodAdherence & { medication: Medication })[];
};

/** `doses` are those of the long period. */
export function calculatePeriodAdherence(
  doses: readonly Dose[],
  today: LocalDate,
): PeriodAdherence {
  const shortRange = getTrailingRange(today, SHORT_PERIOD_DAY_COUNT);
  return {
    short: calculateAdherence(doses.filter((dose) => isInRange(dose.date, shortRange))),
    long: calculateAdherence(doses),
  };
}

export function buildAdherenceModel(
  medications: readonly Medication[],
  doses: readonly Dose[],
  today: LocalDate,
): AdherenceModel {
  const dosesByMedicationId = groupBy(doses, (dose) => dose.medicationId);
  return {
    total: calculatePeriodAdherence(doses, today),
    medications: medications
      .map((medication) => ({
        medication,
        ...calculatePeriodAdherence(dosesByMedicationId.get(medication.id) ?? [], today),
      }))
      .filter(({ long }) => long !== null),
  };
}

export function formatAdherence(adherence: Adherence | null): string {
  return adherence ? `${adherence.percent}%` : MISSING_VALUE;
}
