import type { ReactElement } from "react";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { canRecordDose, isRecorded, type Dose } from "@/lib/domain/doses/Dose";
import { findLastInjectionSite, toInjectionSite } from "@/lib/domain/medications/injectionSites";
import { formatDoseAmount } from "@/lib/features/medications/describeSchedule";
import type { Translate } from "@/lib/i18n/translate";
import type { LocalDate } from "@/lib/time/localDate";
import { Button } from "@/lib/ui/Button";

import { ActionRow } from "./ActionRow";
import { describeDoseStatus, describeOverdueRisk, DOSE_STATUS_ICONS } from "./describeDose";
import { useDoseActions } from "./useDoseActions";
import { useTextContext } from "./useTextContext";

type Props = {
  state: MedicationState;
  dose: Dose;
  /** The day that the list shows. A dose of another day says its date. */
  listDate: LocalDate;
  isPrimary: boolean;
  onOpen: (dose: Dose) => void;
};

/** The site of a recorded dose, or the last one used before an open dose. */
function listSiteLines(state: MedicationState, dose: Dose, t: Translate): string[] {
  const [key, site] = isRecorded(dose)
    ? (["site", toInjectionSite(dose.event?.injectionSite)] as const)
    : (["lastSite", findLastInjectionSite(state.doses, dose)] as const);
  return site ? [t(`medications.dose.${key}`, { site: t(`medications.sites.${site}`) })] : [];
}

export function DoseRow({ state, dose, listDate, isPrimary, onOpen }: Props): ReactElement {
  const context = useTextContext();
  const { t, today, formatTime } = context;
  const { name } = state.medication;
  const openDose = (): void => onOpen(dose);
  const { takeDose, skipDose, clearRecord } = useDoseActions(state.medication, dose, openDose);
  const canRecord = canRecordDose(dose, today);
  const summaryParts = [formatDoseAmount(dose), describeDoseStatus(dose, listDate, context)];
  // The status of an open dose of another day is too long to share a line beside two buttons.
  const isSplit = dose.date !== listDate && !isRecorded(dose);
  const summaryLines = isSplit ? summaryParts : [summaryParts.join(" · ")];
  const getLabels = (label: string): { label: string; accessibilityLabel: string } => ({
    label,
    accessibilityLabel: t("medications.dose.actionLabel", {
      action: label,
      name,
      time: formatTime(dose.time),
    }),
  });

  return (
    <ActionRow
      {...DOSE_STATUS_ICONS[dose.status]}
      title={name}
      lines={[...summaryLines, ...listSiteLines(state, dose, t)]}
      warning={describeOverdueRisk(state, dose, context)}
      onPress={canRecord ? openDose : undefined}
    >
      {isRecorded(dose) && (
        <Button variant="text" {...getLabels(t("common.undo"))} onPress={clearRecord} />
      )}
      {!isRecorded(dose) && canRecord && (
        <>
          <Button variant="text" {...getLabels(t("medications.dose.skip"))} onPress={skipDose} />
          <Button
            variant={isPrimary ? "primary" : "secondary"}
            {...getLabels(t("medications.dose.taken"))}
            onPress={takeDose}
          />
        </>
      )}
    </ActionRow>
  );
}
