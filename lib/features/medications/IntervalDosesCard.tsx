import type { ReactElement } from "react";

import type { MedicationState } from "@/lib/domain/doses/buildMedicationStates";
import { canRecordDose, getDoseKey, MAX_EARLY_DAY_COUNT } from "@/lib/domain/doses/Dose";
import { findCurrentPhase } from "@/lib/domain/doses/findPhase";
import { getCreatedDate } from "@/lib/domain/doses/getMedicationStatus";
import { getIntervalDays } from "@/lib/domain/doses/listScheduledDoses";
import { describeDoseStatus, DOSE_STATUS_ICONS } from "@/lib/features/doses/describeDose";
import type { DoseNavigation } from "@/lib/features/doses/DoseListCard";
import { useDoses } from "@/lib/features/doses/useDoses";
import { useTextContext } from "@/lib/features/doses/useTextContext";
import { RangePlaceholder } from "@/lib/features/shell/RangePlaceholder";
import { formatWeekdayDate } from "@/lib/i18n/format";
import { addDays } from "@/lib/time/localDate";
import { ListCard } from "@/lib/ui/ListCard";
import { ListRow } from "@/lib/ui/ListRow";
import { SectionHeader } from "@/lib/ui/SectionHeader";

import { formatDoseAmount } from "./describeSchedule";

const LISTED_DOSE_COUNT = 4;

type Props = DoseNavigation & { state: MedicationState; onMoveDose: () => void };

/** The last doses of an interval medication, with the actions for its next and earlier ones. */
export function IntervalDosesCard({
  state,
  onOpenDose,
  onAddDose,
  onMoveDose,
}: Props): ReactElement {
  const context = useTextContext();
  const { t, today, timeZone } = context;
  const { medication, nextOpenDate } = state;
  const phase = findCurrentPhase(medication, today);
  const intervalDays = phase ? getIntervalDays(phase) : 1;
  const { status, doses } = useDoses(
    {
      startDate: addDays(today, -LISTED_DOSE_COUNT * intervalDays),
      endDate: addDays(today, MAX_EARLY_DAY_COUNT),
    },
    medication.id,
  );
  if (status !== "ready") return <RangePlaceholder status={status} />;

  const nextDose = doses.find((dose) => dose.date === nextOpenDate && canRecordDose(dose, today));
  const pastDoses = doses.filter((dose) => dose.status !== "pending").slice(-LISTED_DOSE_COUNT);
  const createdDate = getCreatedDate(medication, timeZone);
  const precedingDate = addDays(doses[0]?.date ?? nextOpenDate ?? today, -intervalDays);
  const suggestedEarlierDate =
    precedingDate <= createdDate ? precedingDate : addDays(createdDate, -intervalDays);

  return (
    <>
      {nextOpenDate !== undefined && (
        <ListCard>
          {nextDose && (
            <ListRow
              icon="checkmark-done"
              title={t("medications.detail.recordNext")}
              subtitle={t("medications.detail.recordNextHint")}
              onPress={() => onOpenDose(nextDose)}
            />
          )}
          <ListRow
            icon="calendar"
            title={t("medications.detail.move")}
            subtitle={t("medications.detail.moveHint")}
            onPress={onMoveDose}
          />
        </ListCard>
      )}
      <SectionHeader title={t("medications.detail.recentDoses")} />
      <ListCard>
        {pastDoses.reverse().map((dose) => (
          <ListRow
            key={getDoseKey(dose)}
            {...DOSE_STATUS_ICONS[dose.status]}
            title={formatWeekdayDate(dose.date, today)}
            subtitle={`${formatDoseAmount(dose)} · ${describeDoseStatus(dose, dose.date, context)}`}
            onPress={() => onOpenDose(dose)}
          />
        ))}
        <ListRow
          icon="add"
          title={t("medications.detail.addEarlier")}
          subtitle={t("medications.detail.addEarlierHint")}
          onPress={() => onAddDose(medication.id, suggestedEarlierDate)}
        />
      </ListCard>
    </>
  );
}
