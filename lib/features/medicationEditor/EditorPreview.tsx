import type { ReactElement } from "react";

import type { MedicationPhase } from "@/lib/contracts/medication";
import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { getEffectiveDate, hasDoseHistory } from "@/lib/domain/doses/changeSchedule";
import { slicePhasesFrom } from "@/lib/domain/doses/phaseOperations";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { ScheduleCard } from "@/lib/features/medications/ScheduleCard";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { Notice } from "@/lib/ui/Notice";

type Props = { state: MedicationState | undefined; phases: MedicationPhase[] };

/** The dates that saving would give. A plain daily or as-needed schedule needs no preview. */
export function EditorPreview({ state, phases }: Props): ReactElement | null {
  const textContext = useTextContext();
  const { t, today } = textContext;
  const [firstPhase] = phases;
  if (!firstPhase) return null;

  const context = { ...textContext, doses: state?.doses ?? [] };
  const hasHistory = state !== undefined && hasDoseHistory(state.medication, context);
  const startDate = hasHistory ? getEffectiveDate(phases, context) : firstPhase.startDate;
  const effectivePhases = slicePhasesFrom(phases, startDate);
  const date = formatWeekdayDate(effectivePhases[0]?.startDate ?? startDate, today);
  const isPlain = firstPhase.scheduleType !== "interval" && !firstPhase.endDate;
  return (
    <>
      {startDate > firstPhase.startDate && (
        <Notice tone="accent" message={t("medications.editor.startsLater", { date })} />
      )}
      {!isPlain && (
        <ScheduleCard title={t("medications.editor.preview")} phases={effectivePhases} />
      )}
    </>
  );
}
