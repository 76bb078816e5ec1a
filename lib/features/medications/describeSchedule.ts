import type { Medication, MedicationPhase } from "@/lib/contracts/medication";
import { MAX_DOSE_FRACTION_DIGITS } from "@/lib/domain/doses/buildStepPhases";
import { findPhaseAfterInduction } from "@/lib/domain/doses/findPhaseAfterInduction";
import { getIntervalDays } from "@/lib/domain/doses/listScheduledDoses";
import { formatNumber } from "@/lib/i18n/format";
import type { Translate } from "@/lib/i18n/translate";

/** `40 mg` */
export function formatDoseAmount({ dose, unit }: { dose: number; unit: string }): string {
  return `${formatNumber(dose, MAX_DOSE_FRACTION_DIGITS)} ${unit}`;
}

/** `every 2 weeks` or `every 10 days` */
export function describeInterval(intervalDays: number, t: Translate): string {
  return intervalDays % 7 === 0
    ? t("medications.schedule.everyWeeks", { count: intervalDays / 7 })
    : t("medications.schedule.everyDays", { count: intervalDays });
}

/** `every 2 weeks`, `twice a day` or `as needed` */
function describeFrequency(phase: MedicationPhase, t: Translate): string {
  if (phase.scheduleType === "asNeeded") return t("medications.schedule.asNeeded");
  if (phase.scheduleType === "interval") return describeInterval(getIntervalDays(phase), t);
  return phase.times.length === 2
    ? t("medications.schedule.twiceDaily")
    : t("medications.schedule.daily", { count: phase.times.length });
}

/** The frequency of `phase`, or `induction, then every 8 weeks` for an induction dose. */
export function describeRegimen(
  medication: Pick<Medication, "phases">,
  phase: MedicationPhase,
  t: Translate,
): string {
  const regularPhase = findPhaseAfterInduction(medication, phase);
  if (!regularPhase) return describeFrequency(phase, t);
  return t("medications.schedule.induction", { frequency: describeFrequency(regularPhase, t) });
}

/** `40 mg every 2 weeks` */
export function describeSchedule(phase: MedicationPhase, t: Translate): string {
  return t("medications.schedule.summary", {
    amount: formatDoseAmount(phase),
    frequency: describeFrequency(phase, t),
  });
}
