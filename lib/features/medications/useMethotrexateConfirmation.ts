import type { MedicationPhase } from "@/lib/contracts/medication";
import {
  findNewShortGap,
  requiresFrequencyConfirmation,
  type NamedSchedule,
} from "@/lib/domain/medications/methotrexateRules";
import { useMedicationStates } from "@/lib/features/doses/useMedicationStates";
import { useToday } from "@/lib/features/shell/storeHooks";
import { useConfirmation } from "@/lib/features/shell/useConfirmation";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { useTranslate } from "@/lib/i18n/useTranslate";

type ScheduleChange = {
  /** Undefined for a new medication. */
  medicationId: string | undefined;
  /** As it would be after the change. */
  medication: NamedSchedule;
  /** The phases whose frequency the change sets. */
  enteredPhases?: readonly MedicationPhase[];
};

/**
 * Returns the function that asks before methotrexate is scheduled more often than weekly. It
 * resolves to true on consent, and without asking for any other change.
 */
export function useMethotrexateConfirmation(): (change: ScheduleChange) => Promise<boolean> {
  const t = useTranslate();
  const today = useToday();
  const requestConfirmation = useConfirmation();
  const { states } = useMedicationStates();

  function describeRisk(change: ScheduleChange): string | undefined {
    const warning = t("medications.methotrexate.message");
    if (requiresFrequencyConfirmation(change.medication.name, change.enteredPhases ?? [])) {
      return warning;
    }
    const gap = findNewShortGap(states, change, today);
    if (!gap) return undefined;
    return t("medications.methotrexate.shortGap", {
      count: gap.dayCount,
      firstDate: formatWeekdayDate(gap.firstDate, today),
      secondDate: formatWeekdayDate(gap.secondDate, today),
      warning,
    });
  }

  return async (change) => {
    const message = describeRisk(change);
    if (message === undefined) return true;
    return requestConfirmation({
      title: t("medications.methotrexate.title"),
      message,
      confirmLabel: t("medications.methotrexate.confirm"),
      cancelLabel: t("medications.methotrexate.cancel"),
    });
  };
}
